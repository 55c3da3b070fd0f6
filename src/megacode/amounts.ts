import type { RhythmCode } from "../clinical/rhythms";
import { CARDIOVERSION_JOULES, DEFIBRILLATION_RANGE_JOULES } from "../clinical/shockEnergies";
import { convertAmount, type DoseOrder, getRecordedUnit } from "../drugs/doseAmounts";
import { getNextDoseOrder, getRegimen } from "../drugs/regimens";
import { getRangeOverWeights } from "../drugs/weightTable";
import { isDose, type PayloadOf } from "../record/eventData";
import { getRegimenDoses } from "../session/patient/patientState";
import type { TimelineEvent } from "../session/timeline";
import { getEventSpan, type Run } from "./run";

/** `gross` is half or double the right amount, or worse. */
type AmountVerdict = "right" | "wrong" | "gross";

/** An amount that was not recorded cannot be faulted. A dose by weight may suit 50 to 100 kg. */
export function judgeAmount(run: Run, event: TimelineEvent): AmountVerdict {
  return event.type === "shock"
    ? judgeEnergy(event.payload, getEventSpan(run, event).rhythm)
    : judgeDose(event);
}

export function judgeEnergy(
  { energyJoules, isSynchronized }: PayloadOf<"shock">,
  rhythm: RhythmCode,
): AmountVerdict {
  const min = isSynchronized ? getCardioversionJoules(rhythm) : DEFIBRILLATION_RANGE_JOULES.min;
  return judgeValue(energyJoules, { ...DEFIBRILLATION_RANGE_JOULES, min });
}

export function judgeDose(event: TimelineEvent): AmountVerdict {
  const order = findDoseOrder(event);
  const amount = isDose(event) && event.payload.amount;
  if (!order || !amount) return "right";

  const range = getRangeOverWeights(order);
  return judgeValue(convertAmount(amount, getRecordedUnit(range)), range);
}

/** Returns what should have been given for a dose of a listed regimen. */
export function findDoseOrder(event: TimelineEvent): DoseOrder | undefined {
  const regimenId = isDose(event) && event.payload.regimenId;
  if (!regimenId) return undefined;

  const { route, maintenance } = getRegimen(regimenId);
  if (event.type === "infusion" && route !== "infusion") return maintenance;
  return getNextDoseOrder(regimenId, getRegimenDoses(event.before, regimenId).length);
}

function getCardioversionJoules(rhythm: RhythmCode): number {
  const energies: Partial<Record<RhythmCode, number>> = CARDIOVERSION_JOULES;
  return energies[rhythm] ?? CARDIOVERSION_JOULES.svt;
}

function judgeValue(
  value: number | null,
  { min, max }: { min: number; max: number },
): AmountVerdict {
  if (value === null || (value >= min && value <= max)) return "right";
  return value <= min / 2 || value >= max * 2 ? "gross" : "wrong";
}
