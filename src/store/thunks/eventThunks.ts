import { MAX_EVENT_COUNT } from "../../input/limits";
import {
  type AirwayMode,
  type EventData,
  getEntryTMs,
  type NotePayload,
  type ReminderId,
  type RhythmCode,
  type SessionEvent,
} from "../../record/sessionEvent";
import { appendRateTap, calculateRateBpm } from "../../session/compressionRate";
import type { AppThunk } from "../createStore";
import {
  selectAirwayMode,
  selectEvents,
  selectPhase,
  selectSnapshot,
  selectUndoableEvent,
} from "../selectors/sessionSelectors";
import { activeRecordChanged } from "../slices/activeRecordSlice";
import { rateRunChanged } from "../slices/liveSlice";
import { toastRequested } from "../slices/toastSlice";
import { tickClock } from "./clockThunks";

/** Appends one event at the current time. Returns its id, or `null` if it was refused. */
export function logEvent(data: EventData): AppThunk<string | null> {
  return (dispatch, getState, { services }) => {
    const clockAnchor = dispatch(tickClock());
    const { activeRecord } = getState();
    if (!clockAnchor || !activeRecord) return null;
    if (activeRecord.events.length >= MAX_EVENT_COUNT) {
      dispatch(toastRequested("eventLimit"));
      return null;
    }
    const id = services.createId();
    const event = { id, sessionId: activeRecord.session.id, tMs: clockAnchor.elapsedMs, ...data };
    dispatch(activeRecordChanged({ events: [...activeRecord.events, event], clockAnchor }));
    return id;
  };
}

export function setCprOn(isCprOn: boolean): AppThunk {
  return (dispatch, getState) => {
    if (selectSnapshot(getState()).isCprOn === isCprOn) return;
    dispatch(logEvent({ type: isCprOn ? "cpr_start" : "cpr_stop", payload: {} }));
  };
}

/** A pulse is a ROSC only in an arrest. */
export function logRhythm(rhythm: RhythmCode): AppThunk {
  return (dispatch, getState) => {
    const isRosc = rhythm === "organized" && selectPhase(getState()) === "arrest";
    dispatch(
      logEvent(isRosc ? { type: "rosc", payload: {} } : { type: "rhythm", payload: { rhythm } }),
    );
  };
}

export function setAirwayMode(mode: AirwayMode): AppThunk {
  return (dispatch, getState) => {
    if (selectAirwayMode(getState()) === mode) return;
    dispatch(logEvent({ type: "airway", payload: { mode } }));
  };
}

export function logNote(payload: NotePayload): AppThunk<string | null> {
  return logEvent({ type: "note", payload });
}

export function dismissReminder(reminderId: ReminderId): AppThunk {
  return logEvent({ type: "reminder_dismissed", payload: { reminderId } });
}

/** The sixth tap of a run writes a `rate_sample`; each later tap updates that same event. */
export function logRateTap(): AppThunk {
  return (dispatch, getState) => {
    dispatch(tickClock());
    const { rateRun, elapsedMs } = getState().live;
    const tapTimesMs = appendRateTap(rateRun.tapTimesMs, elapsedMs);
    const rateBpm = calculateRateBpm(tapTimesMs);
    if (rateBpm === null) {
      dispatch(rateRunChanged({ tapTimesMs, eventId: null }));
      return;
    }
    const sample = { type: "rate_sample", payload: { rateBpm } } as const;
    if (rateRun.eventId === null) {
      dispatch(rateRunChanged({ tapTimesMs, eventId: dispatch(logEvent(sample)) }));
    } else {
      dispatch(updateEvent(rateRun.eventId, (event) => ({ ...event, ...sample, tMs: elapsedMs })));
      dispatch(rateRunChanged({ ...rateRun, tapTimesMs }));
    }
  };
}

export function setEventVoided(eventId: string, isVoided: boolean): AppThunk {
  return updateEvent(eventId, (event) => ({ ...event, isVoided }));
}

export function undoLastEvent(): AppThunk {
  return (dispatch, getState) => {
    const event = selectUndoableEvent(getState());
    if (event) dispatch(setEventVoided(event.id, true));
  };
}

/** Moves an event to `requestedTMs`, limited to the range from 0:00 to its entry time. */
export function moveEvent(eventId: string, requestedTMs: number): AppThunk {
  return updateEvent(eventId, (event) => {
    const entryTMs = getEntryTMs(event);
    const tMs = Math.min(Math.max(requestedTMs, 0), entryTMs);
    return { ...event, tMs, originalTMs: tMs === entryTMs ? undefined : entryTMs };
  });
}

function updateEvent(
  eventId: string,
  transformEvent: (event: SessionEvent) => SessionEvent,
): AppThunk {
  return (dispatch, getState) => {
    const clockAnchor = dispatch(tickClock());
    if (!clockAnchor) return;
    const events = selectEvents(getState()).map((event) =>
      event.id === eventId ? transformEvent(event) : event,
    );
    dispatch(activeRecordChanged({ events, clockAnchor }));
  };
}
