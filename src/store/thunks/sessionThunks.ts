import {
  createSessionRecord,
  getEndedAt,
  getLastEntryMs,
  type MegacodeSetup,
  type Outcome,
  type SessionRecord,
} from "../../record/sessionRecord";
import type { AppThunk } from "../createStore";
import { selectIsIdle } from "../selectors/sessionSelectors";
import { idleSessionResumed, sessionEnded, sessionOpened } from "../slices/activeRecordSlice";
import { tickClock } from "./clockThunks";
import { logRhythm } from "./eventThunks";
import { finishRateRun } from "./rateThunks";

export interface SessionOptions {
  megacode?: MegacodeSetup;
  /** Starts the session with a pulse recorded. */
  hasPulse?: boolean;
}

/** Starts a session. An open one is first ended with no outcome; an idle one at its last event. */
export function startSession({ megacode, hasPulse }: SessionOptions = {}): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(tickClock());
    dispatch(endSession(null, selectIsIdle(getState()) ? "lastEvent" : "now"));
    const identity = {
      id: services.createId(),
      utcOffsetMinutes: services.clock.getUtcOffsetMinutes(),
    };
    dispatch(sessionOpened(createSessionRecord(identity, services.clock.getReading(), megacode)));
    if (hasPulse) dispatch(logRhythm("organized"));
  };
}

export type EndTime = "now" | "lastEvent";

export function endSession(outcome: Outcome | null, endTime: EndTime = "now"): AppThunk {
  return (dispatch, getState) => {
    dispatch(tickClock());
    dispatch(finishRateRun());
    const { activeRecord, live } = getState();
    if (!activeRecord) return;
    const durationMs = endTime === "now" ? live.elapsedMs : getLastEntryMs(activeRecord);
    dispatch(closeRecord(activeRecord, durationMs, outcome));
  };
}

export function closeRecord(
  record: SessionRecord,
  durationMs: number,
  outcome: Outcome | null,
): ReturnType<typeof sessionEnded> {
  const endedAt = getEndedAt(record.session, durationMs);
  return sessionEnded({
    ...record,
    session: { ...record.session, endedAt, outcome },
    protocol: null,
  });
}

export function resumeIdleSession(): AppThunk {
  return (dispatch) => {
    const clockAnchor = dispatch(tickClock());
    if (clockAnchor) dispatch(idleSessionResumed(clockAnchor));
  };
}
