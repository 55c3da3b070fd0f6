import { isArrestRhythm, isNonShockable } from "../../clinical/rhythms";
import { type EventData, getEventRhythm } from "../../record/eventData";
import { isLive, type SessionEvent } from "../../record/sessionEvent";
import { SECOND_MS } from "../../time/time";
import type { LoggedRhythm, PatientState } from "./patientState";

/** Recorders often log the shock first, so a rhythm this soon after it describes that shock. */
const LATE_RHYTHM_MS = 30 * SECOND_MS;

/** The same, while no new pause, PEA or asystole has followed the shock. */
const LATE_RHYTHM_WITHOUT_CHECK_MS = 90 * SECOND_MS;

/** A pause this long after a shockable rhythm is a new check, which asks for the rhythm again. */
const NEW_CHECK_MS = 90 * SECOND_MS;

/** A defibrillation implies a shockable rhythm only if PEA or asystole is older than this. */
const CURRENT_RHYTHM_MS = 30 * SECOND_MS;

/** Updates the rhythm of an arrest, and whether it awaits a shock. Reported events do neither. */
export function applyArrestRhythm(patient: PatientState, event: SessionEvent): PatientState {
  if (!isLive(event)) return patient;
  const code = getEventRhythm(event);
  if (code && isArrestRhythm(code)) return applyRhythm(patient, { code, tMs: event.tMs });
  if (isDefibrillation(event, patient)) return applyDefibrillation(patient, event.tMs);
  if (event.type === "cpr_stop") return applyPause(patient, event.tMs);
  return patient;
}

/** `patient` must already be in the phase that follows `data`. */
export function isDefibrillation(data: EventData, patient: PatientState): boolean {
  return data.type === "shock" && !data.payload.isSynchronized && patient.phase === "arrest";
}

function applyRhythm(previous: PatientState, rhythm: LoggedRhythm): PatientState {
  const { pause, recentShock, hasTorsades } = previous;
  const patient = { ...previous, rhythm, pause: pause && { ...pause, rhythmMs: rhythm.tMs } };
  if (isNonShockable(rhythm.code)) {
    return {
      ...patient,
      unshockedRhythm: null,
      recentShock: recentShock && { ...recentShock, isRechecked: true },
    };
  }

  const lateEntryMs = recentShock?.isRechecked ? LATE_RHYTHM_MS : LATE_RHYTHM_WITHOUT_CHECK_MS;
  const isLateEntry = recentShock !== null && rhythm.tMs - recentShock.tMs <= lateEntryMs;
  return {
    ...patient,
    unshockedRhythm: { ...rhythm, isLateEntry },
    hasTorsades: hasTorsades || rhythm.code === "torsades",
  };
}

function applyDefibrillation(patient: PatientState, tMs: number): PatientState {
  const { rhythm, pause } = patient;
  const impliesShockable =
    !rhythm || (isNonShockable(rhythm.code) && tMs - rhythm.tMs > CURRENT_RHYTHM_MS);
  return {
    ...patient,
    rhythm: impliesShockable ? { code: "shockable", tMs } : rhythm,
    pause: pause && { ...pause, hasShock: true },
    recentShock: { tMs, isRechecked: false },
    unshockedRhythm: null,
  };
}

function applyPause(patient: PatientState, tMs: number): PatientState {
  const { recentShock, unshockedRhythm } = patient;
  const isNewCheck = unshockedRhythm !== null && tMs - unshockedRhythm.tMs >= NEW_CHECK_MS;
  return {
    ...patient,
    recentShock: recentShock && { ...recentShock, isRechecked: true },
    unshockedRhythm: isNewCheck ? null : unshockedRhythm,
  };
}
