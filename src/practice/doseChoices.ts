import { type AmountUnit, getRecordedUnit } from "../drugs/doseAmounts";
import { getNextDoseOrder, type RegimenId } from "../drugs/regimens";
import type { DoseData } from "../record/eventData";
import { createDoseData } from "../record/eventFactories";
import type { PatientState } from "../session/patient/patientState";

interface DoseChoice {
  regimenId: RegimenId;
  /** Replaces `regimenId` while a pulse is on record. */
  pulseRegimenId?: RegimenId;
  /** Quiz options, most of them wrong on purpose. They are not clinical content. */
  values: number[];
}

/** In alphabetical order, so that no position hints at a drug. */
export const DOSE_CHOICES: DoseChoice[] = [
  { regimenId: "adenosineStandard", values: [0.6, 6, 12, 30] },
  { regimenId: "alteplaseArrest", values: [5, 10, 50, 250] },
  {
    regimenId: "amiodaroneArrest",
    pulseRegimenId: "amiodaroneWideComplex",
    values: [30, 75, 150, 300],
  },
  { regimenId: "atropineBradycardia", values: [0.1, 0.25, 1, 5] },
  {
    regimenId: "calciumChlorideArrest",
    pulseRegimenId: "calciumChlorideHyperkalemia",
    values: [1, 5, 10, 20],
  },
  { regimenId: "diltiazemRateControl", values: [2, 20, 60, 120] },
  { regimenId: "dopamineBradycardia", values: [0.1, 1, 10, 50] },
  { regimenId: "epinephrineArrest", values: [0.1, 1, 3, 10] },
  { regimenId: "epinephrineBradycardia", values: [0.1, 5, 50, 200] },
  { regimenId: "glucagonPoisoning", values: [0.1, 0.5, 1, 5] },
  { regimenId: "lidocaineArrest", pulseRegimenId: "lidocaineWithPulse", values: [10, 40, 80, 400] },
  { regimenId: "magnesiumArrest", pulseRegimenId: "magnesiumWithPulse", values: [2, 8, 12, 20] },
  { regimenId: "metoprololRateControl", values: [5, 25, 50, 100] },
  { regimenId: "naloxoneOverdose", values: [0.01, 2, 10, 40] },
  {
    regimenId: "bicarbonateArrest",
    pulseRegimenId: "bicarbonatePoisoning",
    values: [1, 5, 10, 50],
  },
];

export function createChosenDose(
  choice: DoseChoice,
  value: number,
  { phase, accessRoute }: PatientState,
): DoseData {
  const regimenId = (phase === "pulse" && choice.pulseRegimenId) || choice.regimenId;
  return createDoseData(regimenId, { value, unit: getChoiceUnit(choice) }, accessRoute);
}

export function getChoiceUnit({ regimenId }: DoseChoice): AmountUnit {
  return getRecordedUnit(getNextDoseOrder(regimenId, 0));
}
