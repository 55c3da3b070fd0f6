import type { ScenarioId } from "../../record/megacodeRecord";
import {
  getEndedAt,
  getLastEntryMs,
  type Outcome,
  type SessionRecord,
} from "../../record/sessionRecord";
import type { AppThunk } from "../createStore";
import { selectIsIdle } from "../selectors/sessionSelectors";
import { activeRecordChanged, sessionEnded, sessionOpened } from "../slices/activeRecordSlice";
import { tickClock } from "./clockThunks";
import { logRhythm } from "./eventThunks";

export interface SessionOptions {
  megacode?: { scenarioId: ScenarioId; studentLabel: string | null };
  /** Starts the session with a pulse recorded. */
  hasPulse?: boolean;
}

/** Starts a session. An open one is first ended with no outcome; an idle one at its last event. */
export function startSession({ megacode, hasPulse }: SessionOptions = {}): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(tickClock());
    dispatch(endSession(null, selectIsIdle(getState()) ? "lastEvent" : "now"));
    const reading = services.clock.getReading();
    dispatch(
      sessionOpened({
        session: {
          id: services.createId(),
          kind: megacode ? "megacode" : "live",
          startedAt: new Date(reading.wallClockMs).toISOString(),
          utcOffsetMinutes: services.clock.getUtcOffsetMinutes(),
          endedAt: null,
          outcome: null,
          studentLabel: megacode?.studentLabel ?? null,
          scenarioId: megacode?.scenarioId ?? null,
          notes: "",
        },
        events: [],
        clockAnchor: { ...reading, elapsedMs: 0 },
        resumedAtMs: 0,
        megacodeProgress: megacode ? { stageIndex: 0, marks: {} } : null,
        score: null,
      }),
    );
    if (hasPulse) dispatch(logRhythm("organized"));
  };
}

export type EndTime = "now" | "lastEvent";

export function endSession(outcome: Outcome | null, endTime: EndTime = "now"): AppThunk {
  return (dispatch, getState) => {
    dispatch(tickClock());
    const { activeRecord, live } = getState();
    if (!activeRecord) return;
    const durationMs = endTime === "now" ? live.elapsedMs : getLastEntryMs(activeRecord.events);
    dispatch(closeRecord(activeRecord, durationMs, outcome));
  };
}

export function closeRecord(
  record: SessionRecord,
  durationMs: number,
  outcome: Outcome | null,
): AppThunk {
  return (dispatch, _getState, { storageWriter }) => {
    const endedAt = getEndedAt(record.session, durationMs);
    const endedRecord = { ...record, session: { ...record.session, endedAt, outcome } };
    storageWriter.saveRecord(endedRecord);
    dispatch(sessionEnded(endedRecord));
  };
}

export function resumeIdleSession(): AppThunk {
  return (dispatch) => {
    const clockAnchor = dispatch(tickClock());
    if (clockAnchor)
      dispatch(activeRecordChanged({ clockAnchor, resumedAtMs: clockAnchor.elapsedMs }));
  };
}
