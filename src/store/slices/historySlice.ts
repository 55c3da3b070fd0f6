import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { SessionRecord } from "../../record/sessionRecord";
import { createHistoryEntry, type HistoryEntry } from "../../review/historyEntry";
import { sessionEnded } from "./activeRecordSlice";

interface HistoryState {
  /** Newest first. */
  entries: HistoryEntry[];
  unreadableIds: string[];
  /** The ended records that were opened since the launch, by session id. */
  records: Record<string, SessionRecord>;
}

const initialState: HistoryState = { entries: [], unreadableIds: [], records: {} };

export const historySlice = createSlice({
  name: "history",
  initialState,
  reducers: {
    historyLoaded(state, action: PayloadAction<Omit<HistoryState, "records">>) {
      state.entries = sortNewestFirst(action.payload.entries);
      state.unreadableIds = action.payload.unreadableIds;
    },
    recordLoaded(state, action: PayloadAction<SessionRecord>) {
      state.records[action.payload.session.id] ??= action.payload;
    },
    recordEdited(state, action: PayloadAction<SessionRecord>) {
      state.records[action.payload.session.id] = action.payload;
    },
    recordScored: storeRecordWithEntry,
    recordFoundUnreadable(state, action: PayloadAction<string>) {
      removeSession(state, action);
      state.unreadableIds.push(action.payload);
    },
    sessionDeleted: removeSession,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, storeRecordWithEntry),
});

export const {
  historyLoaded,
  recordLoaded,
  recordEdited,
  recordScored,
  recordFoundUnreadable,
  sessionDeleted,
} = historySlice.actions;

function storeRecordWithEntry(
  state: HistoryState,
  { payload: record }: PayloadAction<SessionRecord>,
): void {
  const otherEntries = state.entries.filter((entry) => entry.id !== record.session.id);
  state.entries = sortNewestFirst([createHistoryEntry(record), ...otherEntries]);
  state.records[record.session.id] = record;
}

function removeSession(state: HistoryState, { payload: sessionId }: PayloadAction<string>): void {
  state.entries = state.entries.filter((entry) => entry.id !== sessionId);
  state.unreadableIds = state.unreadableIds.filter((id) => id !== sessionId);
  delete state.records[sessionId];
}

function sortNewestFirst(entries: HistoryEntry[]): HistoryEntry[] {
  // UTC timestamps in ISO 8601 sort as text.
  return [...entries].sort((first, second) => (first.startedAt > second.startedAt ? -1 : 1));
}
