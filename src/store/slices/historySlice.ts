import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import type { MegacodeScore } from "../../record/megacodeRecord";
import type { SessionRecord } from "../../record/sessionRecord";
import { createHistoryEntry, type HistoryEntry } from "../../review/historyEntry";
import { applyJudgment, judgmentChanged, sessionEnded } from "./activeRecordSlice";

interface HistoryState {
  /** Newest first. */
  entries: HistoryEntry[];
  unreadableIds: string[];
  /** The ended records that were opened since the launch, by session id. */
  records: Record<string, SessionRecord>;
  /** The sessions deleted since the launch. */
  deletedIds: string[];
}

const initialState: HistoryState = { entries: [], unreadableIds: [], records: {}, deletedIds: [] };

export const historySlice = createSlice({
  name: "history",
  initialState,
  reducers: {
    historyLoaded(state, action: PayloadAction<Pick<HistoryState, "entries" | "unreadableIds">>) {
      const knownIds = new Set([...state.entries.map(({ id }) => id), ...state.deletedIds]);
      const newEntries = action.payload.entries.filter(({ id }) => !knownIds.has(id));
      if (newEntries.length > 0) state.entries = sortNewestFirst([...state.entries, ...newEntries]);
      state.unreadableIds = action.payload.unreadableIds.filter((id) => !knownIds.has(id));
    },

    /** A stored session that was still open when a later one had begun. */
    replacedSessionEnded(state, { payload: record }: PayloadAction<SessionRecord>) {
      storeRecordWithEntry(state, record);
    },
    recordLoaded(state, action: PayloadAction<SessionRecord>) {
      state.records[action.payload.session.id] ??= action.payload;
    },
    notesEdited(state, action: PayloadAction<{ sessionId: string; notes: string }>) {
      const record = state.records[action.payload.sessionId];
      if (record) record.session.notes = action.payload.notes;
    },
    scoreSaved(state, { payload: score }: PayloadAction<MegacodeScore>) {
      const record = state.records[score.sessionId];
      if (record?.session.kind !== "megacode" || record.session.score) return;
      record.session.score = score;
      storeRecordWithEntry(state, current(record));
    },
    recordFoundUnreadable(state, { payload: sessionId }: PayloadAction<string>) {
      removeSession(state, sessionId);
      state.unreadableIds.push(sessionId);
    },
    sessionDeleted(state, { payload: sessionId }: PayloadAction<string>) {
      removeSession(state, sessionId);
      state.deletedIds.push(sessionId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, (state, action) => storeRecordWithEntry(state, action.payload))
      .addCase(judgmentChanged, (state, action) =>
        applyJudgment(state.records[action.payload.sessionId]?.session, action),
      ),
});

export const {
  historyLoaded,
  replacedSessionEnded,
  recordLoaded,
  notesEdited,
  scoreSaved,
  recordFoundUnreadable,
  sessionDeleted,
} = historySlice.actions;

function storeRecordWithEntry(state: HistoryState, record: SessionRecord): void {
  const otherEntries = current(state).entries.filter((entry) => entry.id !== record.session.id);
  state.entries = sortNewestFirst([createHistoryEntry(record), ...otherEntries]);
  state.records[record.session.id] = record;
}

function removeSession(state: HistoryState, sessionId: string): void {
  state.entries = state.entries.filter((entry) => entry.id !== sessionId);
  state.unreadableIds = state.unreadableIds.filter((id) => id !== sessionId);
  delete state.records[sessionId];
}

function sortNewestFirst(entries: HistoryEntry[]): HistoryEntry[] {
  // UTC timestamps in ISO 8601 sort as text.
  return [...entries].sort((first, second) => (first.startedAt > second.startedAt ? -1 : 1));
}
