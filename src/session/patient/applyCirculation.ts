import { isArrestRhythm } from "../../clinical/rhythms";
import { isArrestRegimen } from "../../drugs/regimens";
import { type DataOf, type EventData, getEventRhythm } from "../../record/eventData";
import { isLive, type SessionEvent } from "../../record/sessionEvent";
import { INITIAL_PHASE_STATE, type PatientState, type SessionPhase } from "./patientState";

/** Returns the phase that follows `data`. A pulse is only ever recorded, never inferred. */
export function getNextPhase(phase: SessionPhase, data: EventData): SessionPhase {
  if (recordsPulse(data)) return "pulse";
  if (data.type === "cpr_start") return "arrest";
  if (phase === "stopped") return data.type === "shock" ? "arrest" : "stopped";
  if (data.type === "efforts_stopped") return "stopped";
  if (data.type === "arrest" || isArrestRhythm(getEventRhythm(data))) return "arrest";
  // An arrest treatment at a time with a pulse was given with that pulse, unless it says otherwise.
  if (isArrestTreatment(data) && (phase === "unknown" || data.payload.isPulseLost)) return "arrest";
  return phase;
}

/** An unsynchronized shock, or a dose of an arrest regimen. */
export function isArrestTreatment(data: EventData): data is DataOf<"shock" | "drug"> {
  if (data.type === "shock") return !data.payload.isSynchronized;
  return (
    data.type === "drug" &&
    data.payload.regimenId !== null &&
    isArrestRegimen(data.payload.regimenId)
  );
}

function recordsPulse(data: EventData): boolean {
  const rhythm = getEventRhythm(data);
  if (data.type === "assessment") return rhythm !== undefined && !isArrestRhythm(rhythm);
  return rhythm === "organized";
}

/** Updates the phase, the episode, CPR and the pause. */
export function applyCirculation(previous: PatientState, event: SessionEvent): PatientState {
  const patient = applyPhase(previous, event);
  if (!isLive(event)) return patient;
  if (event.type === "cpr_start") return { ...patient, isCprOn: true, pause: null };
  if (event.type === "cpr_stop" && patient.isCprOn) {
    return {
      ...patient,
      isCprOn: false,
      pause: { startMs: event.tMs, hasShock: false, rhythmMs: null },
    };
  }
  return patient;
}

function applyPhase(patient: PatientState, event: SessionEvent): PatientState {
  const phase = getNextPhase(patient.phase, event);
  if (phase === patient.phase) return patient;

  // A first pulse confirms what was said before it, and a stop keeps the last rhythm in view.
  const keepsPhaseState = phase === "stopped" || (phase === "pulse" && patient.phase === "unknown");
  return {
    ...patient,
    ...(keepsPhaseState ? {} : INITIAL_PHASE_STATE),
    phase,
    phaseEvent: event,
    episodeCount: patient.episodeCount + (phase === "arrest" ? 1 : 0),
    isCprOn: false,
    pause: null,
    // The pacer may still run, but a capture from before an arrest says nothing after it.
    pacing:
      patient.pacing && phase === "arrest" ? { ...patient.pacing, capture: null } : patient.pacing,
  };
}
