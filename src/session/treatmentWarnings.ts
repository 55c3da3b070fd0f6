import { DEFIBRILLATION_RANGE_JOULES, MIN_PLAUSIBLE_JOULES } from "../clinical/shockEnergies";
import { convertAmount } from "../drugs/doseAmounts";
import { hasReachedMaxDoses } from "../drugs/regimens";
import type { DoseData, DoseGiven, PayloadOf, TreatmentData } from "../record/eventData";
import { isLive } from "../record/sessionEvent";
import { SECOND_MS } from "../time/time";
import { type ConflictId, getConflicts } from "./conflicts";
import { isArrestTreatment } from "./patient/applyCirculation";
import { getRegimenDoses, type PatientState } from "./patient/patientState";

/** The most that the advice for local anesthetic toxicity allows: 1 mcg/kg at 100 kg. */
const MAX_REDUCED_EPINEPHRINE_MCG = 100;

/** The same dose within this time is more likely a second tap than a second dose. */
const REPEATED_DOSE_MS = 10 * SECOND_MS;

export type TreatmentWarning =
  | { kind: "pulseOnRecord" }
  | { kind: "conflict"; conflictId: ConflictId }
  | { kind: "maxDoses" }
  | { kind: "repeatedDose" }
  | { kind: "unusualEnergy" };

/** Returns every reason to ask before logging `treatment`. None is a reason to refuse it. */
export function getTreatmentWarnings(
  patient: PatientState,
  treatment: TreatmentData,
): TreatmentWarning[] {
  const warnings =
    treatment.type === "shock"
      ? getShockWarnings(treatment.payload)
      : getDoseWarnings(patient, treatment);
  return patient.phase === "pulse" && isArrestTreatment(treatment)
    ? [{ kind: "pulseOnRecord" }, ...warnings]
    : warnings;
}

/** Tells whether logging `treatment` at `tMs` would repeat a dose that was only just logged. */
export function isRepeatedDose(
  patient: PatientState,
  treatment: TreatmentData,
  tMs: number,
): boolean {
  return (
    treatment.type === "drug" &&
    patient.doses.some(
      (dose) =>
        isLive(dose) &&
        tMs - dose.tMs < REPEATED_DOSE_MS &&
        dose.payload.regimenId === treatment.payload.regimenId &&
        [dose.payload.doseText, null].includes(treatment.payload.doseText),
    )
  );
}

function getShockWarnings({
  energyJoules,
  isSynchronized,
}: PayloadOf<"shock">): TreatmentWarning[] {
  const minJoules = MIN_PLAUSIBLE_JOULES[isSynchronized ? "synchronized" : "unsynchronized"];
  const isUnusual =
    energyJoules !== null &&
    (energyJoules < minJoules || energyJoules > DEFIBRILLATION_RANGE_JOULES.max);
  return isUnusual ? [{ kind: "unusualEnergy" }] : [];
}

function getDoseWarnings(patient: PatientState, dose: DoseData): TreatmentWarning[] {
  const { regimenId } = dose.payload;
  if (regimenId === null || (dose.type === "infusion" && dose.payload.action !== "start"))
    return [];

  const warnings: TreatmentWarning[] = getConflicts(patient, regimenId)
    .filter(
      (conflictId) =>
        conflictId !== "localAnestheticToxicity" || !isReducedEpinephrine(dose.payload),
    )
    .map((conflictId) => ({ kind: "conflict", conflictId }));
  if (
    dose.type === "drug" &&
    hasReachedMaxDoses(regimenId, getRegimenDoses(patient, regimenId).length)
  ) {
    warnings.push({ kind: "maxDoses" });
  }
  return warnings;
}

function isReducedEpinephrine({ drugId, amount }: DoseGiven): boolean {
  const amountMcg = amount && convertAmount(amount, "mcg");
  return drugId === "epinephrine" && amountMcg !== null && amountMcg <= MAX_REDUCED_EPINEPHRINE_MCG;
}
