import type { EventData } from "../../record/eventData";
import { ARREST } from "../../record/eventFactories";
import { type EventTime, UNKNOWN_TIME } from "../../record/sessionEvent";
import type { AppThunk } from "../createStore";
import { selectReportedArrest } from "../selectors/sessionSelectors";
import { correctEvent, logEvent, logEvents } from "./eventThunks";

/** Logs what was done before the recording, with its time unknown. The first also logs the arrest. */
export function reportEvents(facts: EventData[]): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      logEvents(selectReportedArrest(getState()) ? facts : [ARREST, ...facts], UNKNOWN_TIME),
    );
  };
}

/**
 * Saves the times chosen for the arrest and, by event id, for other reported events. An arrest
 * time of `null` means that the arrest was recognized at the start after all.
 */
export function saveReportedTimes(
  arrestTime: EventTime | null,
  timesMs: Record<string, number>,
): AppThunk {
  return (dispatch, getState) => {
    // Nothing may precede the arrest, so it moves back first, and moves forward last.
    const savedArrest = selectReportedArrest(getState());
    const widensRange =
      savedArrest?.timing === "reported" &&
      (arrestTime?.timing !== "reported" || arrestTime.tMs < savedArrest.tMs);
    if (widensRange) dispatch(saveArrestTime(arrestTime));
    for (const [eventId, tMs] of Object.entries(timesMs)) {
      dispatch(correctEvent(eventId, { kind: "move", time: { tMs, timing: "reported" } }));
    }
    if (!widensRange) dispatch(saveArrestTime(arrestTime));
  };
}

function saveArrestTime(time: EventTime | null): AppThunk {
  return (dispatch, getState) => {
    const arrest = selectReportedArrest(getState());
    if (arrest?.tMs === time?.tMs && arrest?.timing === time?.timing) return;
    if (arrest) dispatch(correctEvent(arrest.id, time ? { kind: "move", time } : { kind: "void" }));
    else if (time) dispatch(logEvent(ARREST, time));
  };
}
