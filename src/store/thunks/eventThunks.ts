import * as v from "valibot";
import { isArrestRhythm, type RhythmCode } from "../../clinical/rhythms";
import { getNode } from "../../protocols/protocols";
import { findEntryRefusal } from "../../record/entryRules";
import {
  type AirwayMode,
  type EventData,
  eventDataSchema,
  type ReminderId,
} from "../../record/eventData";
import { CPR_START, CPR_STOP, markPulseLost } from "../../record/eventFactories";
import {
  correctionSchema,
  type Entry,
  type EventChange,
  type EventTime,
} from "../../record/sessionEvent";
import { isArrestTreatment } from "../../session/patient/applyCirculation";
import { getRhythmFacts } from "../../session/rhythmFacts";
import type { AppThunk } from "../createStore";
import { selectProtocolPosition } from "../selectors/protocolSelectors";
import {
  selectAirwayMode,
  selectEvent,
  selectEvents,
  selectPatient,
} from "../selectors/sessionSelectors";
import { entryAppended, protocolPositionSaved } from "../slices/activeRecordSlice";
import { toastRequested } from "../slices/toastSlice";
import { tickClock } from "./clockThunks";

/** Appends the entries that `createEntries` returns for this instant. Tells if they were taken. */
function appendEntries(
  createEntries: (enteredAtMs: number, sessionId: string) => Entry[],
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const clockAnchor = dispatch(tickClock());
    const record = getState().activeRecord;
    if (!clockAnchor || !record) return false;

    const entries = createEntries(clockAnchor.elapsedMs, record.session.id);
    const refusal = entries.map((entry) => findEntryRefusal(record, entry)).find(Boolean);
    if (refusal === "entryLimit" || refusal === "sessionIdle") dispatch(toastRequested(refusal));
    if (refusal || entries.length === 0) return false;
    dispatch(entryAppended({ entries, clockAnchor }));
    return true;
  };
}

/** Logs the facts of one tap, now or at `time`. Returns the last id, or `null` if none is logged. */
export function logEvents(facts: EventData[], time?: EventTime): AppThunk<string | null> {
  return logTimedEvents(facts.map((data) => ({ data, time })));
}

/** Like `logEvents`, with a time for each fact. */
export function logTimedEvents(
  facts: { data: EventData; time?: EventTime }[],
): AppThunk<string | null> {
  return (dispatch, getState, { services }) => {
    const isLogged = dispatch(
      appendEntries((enteredAtMs, sessionId) =>
        facts.map(({ data, time }) => ({
          ...v.parse(eventDataSchema, data),
          id: services.createId(),
          sessionId,
          tMs: time?.tMs ?? enteredAtMs,
          timing: time?.timing ?? "live",
          enteredAtMs,
        })),
      ),
    );
    return isLogged ? (selectEvents(getState()).at(-1)?.id ?? null) : null;
  };
}

export function logEvent(data: EventData, time?: EventTime): AppThunk<string | null> {
  return logEvents([data], time);
}

export function correctEvent(eventId: string, ...changes: EventChange[]): AppThunk<boolean> {
  return appendEntries((enteredAtMs) =>
    changes.map((change) => v.parse(correctionSchema, { eventId, enteredAtMs, change })),
  );
}

export function setCprOn(isCprOn: boolean): AppThunk {
  return (dispatch, getState) => {
    if (selectPatient(getState()).isCprOn !== isCprOn)
      dispatch(logEvent(isCprOn ? CPR_START : CPR_STOP));
  };
}

/** A different rhythm needs a different treatment, so it leaves the previous one's step. */
export function logRhythm(rhythm: RhythmCode): AppThunk {
  return (dispatch, getState) => {
    const patient = selectPatient(getState());
    const position = selectProtocolPosition(getState());
    const isLogged = dispatch(logEvents(getRhythmFacts(patient, rhythm))) !== null;
    const treatsRhythm = position !== null && getNode(position.nodeId).protocolId !== "postRosc";
    const isNewPulseRhythm =
      !isArrestRhythm(rhythm) && rhythm !== "organized" && rhythm !== patient.rhythm?.code;
    if (isLogged && treatsRhythm && isNewPulseRhythm) dispatch(protocolPositionSaved(null));
  };
}

export function setAirwayMode(mode: AirwayMode): AppThunk {
  return (dispatch, getState) => {
    if (selectAirwayMode(getState()) !== mode)
      dispatch(logEvent({ type: "airway", payload: { mode } }));
  };
}

export function dismissReminder(reminderId: ReminderId): AppThunk {
  return logEvent({ type: "reminder_dismissed", payload: { reminderId } });
}

export function voidEvents(eventIds: string[]): AppThunk<boolean> {
  return appendEntries((enteredAtMs) =>
    eventIds.map((eventId) => ({ eventId, enteredAtMs, change: { kind: "void" } })),
  );
}

/** Corrects an event's value and keeps its time. Returns `eventId`, or `null` if it is refused. */
export function replaceEvent(eventId: string, data: EventData): AppThunk<string | null> {
  return (dispatch, getState) => {
    const event = selectEvent(getState(), eventId);
    // Correcting a treatment does not take back that the pulse was lost.
    const keepsPulseLoss =
      event && isArrestTreatment(event) && event.payload.isPulseLost && isArrestTreatment(data);
    const change: EventChange = {
      kind: "replace",
      data: keepsPulseLoss ? markPulseLost(data) : data,
    };
    return dispatch(correctEvent(eventId, change)) ? eventId : null;
  };
}
