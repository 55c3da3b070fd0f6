import { isNonShockable, isShockable } from "../clinical/rhythms";
import { getFixedAmount } from "../drugs/doseAmounts";
import {
  getNextDoseOrder,
  getRegimen,
  type RegimenId,
  type RemindedRegimenId,
} from "../drugs/regimens";
import type { DoseData } from "../record/eventData";
import { createDoseData } from "../record/eventFactories";
import { type ConflictId, findConflict } from "./conflicts";
import { getRegimenDoses, hasFinding, type PatientState } from "./patient/patientState";

export const EPINEPHRINE_SHOCK_COUNT = 2;

/** Antiarrhythmic dose 1 follows shock 3, and dose 2 follows shock 5. */
export const ANTIARRHYTHMIC_SHOCK_COUNTS = { firstDose: 3, secondDose: 5 };

/** In order of preference. */
export const ANTIARRHYTHMIC_IDS = ["amiodaroneArrest", "lidocaineArrest"] as const;

export type HoldReasonId = ConflictId | "phase" | "awaitingRhythm" | "awaitingShock";

/** Tells whether the arrest sequence has reached the first dose of a regimen. */
export function isFirstDoseIndicated(patient: PatientState, regimenId: RemindedRegimenId): boolean {
  if (patient.phase !== "arrest") return false;
  const rhythm = patient.rhythm?.code;
  const shockCount = patient.defibrillations.length;
  switch (regimenId) {
    case "epinephrineArrest":
      return isNonShockable(rhythm) || shockCount >= EPINEPHRINE_SHOCK_COUNT;
    case "amiodaroneArrest":
    case "lidocaineArrest":
      return (
        isShockable(rhythm) &&
        shockCount >= ANTIARRHYTHMIC_SHOCK_COUNTS.firstDose &&
        regimenId === findAntiarrhythmic(patient)
      );
    case "magnesiumArrest":
      return isShockable(rhythm) && patient.hasTorsades && hasFinding(patient, "torsades");
    default:
      return false;
  }
}

export function findAntiarrhythmic(patient: PatientState): RemindedRegimenId | undefined {
  return ANTIARRHYTHMIC_IDS.find((regimenId) => !findConflict(patient, regimenId));
}

/** Returns why a regimen's next dose must not be called for, whatever its interval says. */
export function findHoldReason(patient: PatientState, regimenId: RegimenId): HoldReasonId | null {
  const { phase, rhythm, episodeCount, defibrillations } = patient;
  const { context } = getRegimen(regimenId);
  if (phase === "stopped" || (context !== "pulse" && phase !== "arrest")) return "phase";
  const conflictId = findConflict(patient, regimenId);
  if (conflictId) return conflictId;

  const isSecondAntiarrhythmicDose =
    context === "shockable" && getRegimenDoses(patient, regimenId).length > 0;
  if (!isSecondAntiarrhythmicDose) return null;
  if (episodeCount > 1 && !isShockable(rhythm?.code)) return "awaitingRhythm";
  // With no shock on record, shocks are not being logged, and the interval alone decides.
  const isBeforeItsShock =
    defibrillations.length > 0 && defibrillations.length < ANTIARRHYTHMIC_SHOCK_COUNTS.secondDose;
  return isBeforeItsShock ? "awaitingShock" : null;
}

/** Returns a regimen's next dose. Its amount is not recorded unless the order fixes it. */
export function createNextDoseData(patient: PatientState, regimenId: RegimenId): DoseData {
  const order = getNextDoseOrder(regimenId, getRegimenDoses(patient, regimenId).length);
  return createDoseData(regimenId, getFixedAmount(order), patient.accessRoute);
}
