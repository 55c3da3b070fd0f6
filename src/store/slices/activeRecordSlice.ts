import { createAction, createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import { findEntryRefusal } from "../../record/entryRules";
import { type Entry, isCorrection } from "../../record/sessionEvent";
import {
  type ArrestDetails,
  isMegacodeRecord,
  type MegacodeSession,
  type Session,
  type SessionRecord,
} from "../../record/sessionRecord";
import type { ClockAnchor } from "../../time/sessionClock";
import { settingsChanged } from "./settingsSlice";

/** Applies to the open session and to an ended one, until its score is saved. */
export const judgmentChanged = createAction<{
  sessionId: string;
  judgment: Partial<Pick<MegacodeSession, "marks" | "withdrawnErrorKeys">>;
}>("judgmentChanged");

/** The record of the open session. Every change to it is persisted. */
export const activeRecordSlice = createSlice({
  name: "activeRecord",
  initialState: null as SessionRecord | null,
  reducers: {
    sessionOpened: (_record, action: PayloadAction<SessionRecord>) => action.payload,
    /** The only way in for events and corrections. An entry that breaks an invariant is dropped. */
    entryAppended(record, action: PayloadAction<{ entries: Entry[]; clockAnchor: ClockAnchor }>) {
      const { entries, clockAnchor } = action.payload;
      if (!record || entries.some((entry) => findEntryRefusal(current(record), entry))) return;
      for (const entry of entries) {
        if (isCorrection(entry)) record.corrections.push(entry);
        else record.events.push(entry);
      }
      record.clockAnchor = clockAnchor;
    },
    clockAnchored(record, action: PayloadAction<ClockAnchor>) {
      if (record) record.clockAnchor = action.payload;
    },
    /** Only a practice run's clock can be moved on. */
    timeSkipped(record, action: PayloadAction<ClockAnchor>) {
      if (isMegacodeRecord(record) && record.session.practice) record.clockAnchor = action.payload;
    },

    idleSessionResumed(record, { payload: clockAnchor }: PayloadAction<ClockAnchor>) {
      if (record) Object.assign(record, { clockAnchor, resumedAtMs: clockAnchor.elapsedMs });
    },
    protocolPositionSaved(record, action: PayloadAction<SessionRecord["protocol"]>) {
      if (record) record.protocol = action.payload;
    },
    metronomeOverridden(record, action: PayloadAction<boolean>) {
      if (record) record.metronomeOverride = action.payload;
    },
    arrestDetailsChanged(record, action: PayloadAction<ArrestDetails>) {
      if (record) Object.assign(record.session.details, action.payload);
    },
    sessionEnded: (_record, _action: PayloadAction<SessionRecord>) => null,
  },
  extraReducers: (builder) =>
    builder
      .addCase(settingsChanged, (record, action) => {
        if (record && action.payload.metronomeOn !== undefined) record.metronomeOverride = null;
      })
      .addCase(judgmentChanged, (record, action) => applyJudgment(record?.session, action)),
});

export const {
  sessionOpened,
  entryAppended,
  clockAnchored,
  timeSkipped,
  idleSessionResumed,
  protocolPositionSaved,
  metronomeOverridden,
  arrestDetailsChanged,
  sessionEnded,
} = activeRecordSlice.actions;

export function applyJudgment(
  session: Session | undefined,
  { payload }: ReturnType<typeof judgmentChanged>,
): void {
  if (session?.kind === "megacode" && session.id === payload.sessionId && !session.score) {
    Object.assign(session, payload.judgment);
  }
}
