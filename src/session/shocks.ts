import type { RhythmCode } from "../clinical/rhythms";
import {
  DEFIBRILLATION_RANGE_JOULES,
  FIRST_DEFIBRILLATION_JOULES,
} from "../clinical/shockEnergies";
import { isLive } from "../record/sessionEvent";
import { hasFinding, type PatientState } from "./patient/patientState";

/** After cardiac surgery, this many shocks are given in a row. */
const STACKED_SHOCK_COUNT = 3;

export interface OwedShock {
  rhythm: RhythmCode;
  shockNumber: number;
  /** `null` is an unknown energy, as with an AED. */
  energyJoules: number | null;
  /** True after the one shock that is advised under 30 °C. Such a prompt can be dismissed. */
  isAdvisedAgainst: boolean;
}

export function findOwedShock(patient: PatientState): OwedShock | null {
  const { phase, unshockedRhythm, defibrillations, dismissalsMs } = patient;
  if (phase !== "arrest" || !unshockedRhythm) return null;

  const shockNumber = defibrillations.length + 1;
  const isStackedShock =
    hasFinding(patient, "cardiacSurgery") && shockNumber <= STACKED_SHOCK_COUNT;
  if (unshockedRhythm.isLateEntry && !isStackedShock) return null;

  const isAdvisedAgainst = hasFinding(patient, "deepHypothermia") && shockNumber > 1;
  if (isAdvisedAgainst && (dismissalsMs.shock ?? -Infinity) >= unshockedRhythm.tMs) return null;
  return {
    rhythm: unshockedRhythm.code,
    shockNumber,
    energyJoules: getNextDefibrillationJoules(patient),
    isAdvisedAgainst,
  };
}

/** Repeats the last live defibrillation's energy, if it was unknown or one that is recommended. */
function getNextDefibrillationJoules({ defibrillations }: PatientState): number | null {
  const energyJoules = defibrillations.findLast(isLive)?.payload.energyJoules;
  if (energyJoules === null) return null;
  const { min, max } = DEFIBRILLATION_RANGE_JOULES;
  return energyJoules !== undefined && energyJoules >= min && energyJoules <= max
    ? energyJoules
    : FIRST_DEFIBRILLATION_JOULES;
}
