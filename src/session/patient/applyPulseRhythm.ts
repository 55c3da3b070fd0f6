import type { ObservationId } from "../../clinical/findings";
import { getRhythm, getRhythmCategory, isRhythmInGroup } from "../../clinical/rhythms";
import { getEventRhythm } from "../../record/eventData";
import { isLive, type SessionEvent } from "../../record/sessionEvent";
import type { LoggedRhythm, PatientState } from "./patientState";

/** Updates the rhythm, the QRS width and the stability outside an arrest. */
export function applyPulseRhythm(patient: PatientState, event: SessionEvent): PatientState {
  if (patient.phase === "arrest" || patient.phase === "stopped" || !isLive(event)) return patient;
  if (event.type === "observation")
    return { ...patient, ...OBSERVED_STATES[event.payload.observationId] };
  const code = getEventRhythm(event);
  // `organized` records a pulse and names no rhythm.
  return code && code !== "organized" ? applyRhythm(patient, { code, tMs: event.tMs }) : patient;
}

const OBSERVED_STATES: Partial<Record<ObservationId, Partial<PatientState>>> = {
  stable: { stability: "stable" },
  unstable: { stability: "unstable" },
  narrowQrs: { statedQrsWidth: "narrow" },
  wideQrs: { statedQrsWidth: "wide" },
  converted: { rhythm: null, statedQrsWidth: null, stability: null },
};

function applyRhythm(patient: PatientState, rhythm: LoggedRhythm): PatientState {
  const current = patient.rhythm;
  // "Too slow" agrees with a Mobitz II on record, and must not replace it.
  if (current && isRhythmInGroup(current.code, rhythm.code)) {
    return { ...patient, rhythm: { ...current, tMs: rhythm.tMs } };
  }

  const { category, qrsWidth } = getRhythm(rhythm.code);
  const isWidthOutdated =
    qrsWidth !== undefined || (current !== null && getRhythmCategory(current.code) !== category);
  return { ...patient, rhythm, statedQrsWidth: isWidthOutdated ? null : patient.statedQrsWidth };
}
