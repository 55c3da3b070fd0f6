import {
  closeRecord,
  createSessionRecord,
  type MegacodeSetup,
  type Outcome,
} from "../../record/sessionRecord";
import { resolveArrestEndMs } from "../../session/arrestEnd";
import type { AppThunk } from "../createStore";
import { selectSessionEndMs, selectTimeline } from "../selectors/sessionSelectors";
import { idleSessionResumed, sessionEnded, sessionOpened } from "../slices/activeRecordSlice";
import { tickClock } from "./clockThunks";
import { logRhythm } from "./eventThunks";
import { finishRateRun } from "./rateThunks";

export interface SessionOptions {
  megacode?: MegacodeSetup;
  /** Starts the session with a pulse recorded. */
  hasPulse?: boolean;
}

/** Starts a session. An open one is first ended with no outcome. */
export function startSession({ megacode, hasPulse }: SessionOptions = {}): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(endSession(null));
    const identity = {
      id: services.createId(),
      utcOffsetMinutes: services.clock.getUtcOffsetMinutes(),
    };
    dispatch(sessionOpened(createSessionRecord(identity, services.clock.getReading(), megacode)));
    if (hasPulse) dispatch(logRhythm("organized"));
  };
}

/**
 * Ends the session now, or an idle one at its last entry. If the outcome closes an arrest that has
 * no entry for it, that is timed at `requestedEndMs`, or else at the time that the record suggests.
 */
export function endSession(outcome: Outcome | null, requestedEndMs?: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(tickClock());
    dispatch(finishRateRun());
    const { activeRecord } = getState();
    if (!activeRecord) return;

    const recordedMs = selectSessionEndMs(getState());
    const arrestEndMs = resolveArrestEndMs(
      selectTimeline(getState()),
      outcome,
      recordedMs,
      requestedEndMs,
    );
    dispatch(sessionEnded(closeRecord(activeRecord, recordedMs, { outcome, arrestEndMs })));
  };
}

export function resumeIdleSession(): AppThunk {
  return (dispatch) => {
    const clockAnchor = dispatch(tickClock());
    if (clockAnchor) dispatch(idleSessionResumed(clockAnchor));
  };
}
