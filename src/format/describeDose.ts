import type { TFunction } from "i18next";
import { formatAmount, formatDoseOrder, isWithinOrder } from "../drugs/doseAmounts";
import { DRUGS } from "../drugs/drugs";
import {
  getNextDoseOrder,
  getNextDoseText,
  getRegimen,
  hasReachedMaxDoses,
  type RegimenId,
} from "../drugs/regimens";
import type { RegimenText } from "../i18n/translation";
import type { DoseGiven } from "../record/eventData";
import type { DrugReminder } from "../session/drugReminders";
import type { DrugTotal } from "../session/drugTotals";
import { joinTextParts } from "./joinTextParts";

/** `IV over 10 min`. */
export function describeRoute(regimenId: RegimenId, t: TFunction): string {
  const { route, overMinutes } = getRegimen(regimenId);
  const routeText = t(`drugs.routes.${route}`);
  return overMinutes
    ? t("drugs.routeOverTime", { route: routeText, minutes: overMinutes })
    : routeText;
}

/** `If VF/pVT persists: 150 mg`. A first dose and arrest epinephrine have no condition. */
export function describeDueDose(reminder: DrugReminder, t: TFunction): string {
  const doseText = getNextDoseText(reminder.regimenId, reminder.doseCount);
  const condition = describeRepeatCondition(reminder, t);
  const unusualAmount = getUnusualLastAmount(reminder);
  return joinTextParts([
    condition ? t("common.labeledValue", { label: condition, value: doseText }) : doseText,
    unusualAmount && t("cues.lastAmount", { amount: unusualAmount }),
  ]);
}

export function describeRepeatCondition(
  { regimenId, doseCount }: Pick<DrugReminder, "regimenId" | "doseCount">,
  t: TFunction,
): string | null {
  if (doseCount === 0 || regimenId === "epinephrineArrest" || regimenId === "magnesiumArrest")
    return null;
  return t(`cues.repeatConditions.${regimenId}`);
}

/** Returns the last dose's amount as text if it was not within its order, and otherwise `null`. */
export function getUnusualLastAmount({
  regimenId,
  doseCount,
  lastDose,
}: DrugReminder): string | null {
  const amount = lastDose?.payload.amount;
  if (!amount) return null;
  return isWithinOrder(amount, getNextDoseOrder(regimenId, doseCount - 1))
    ? null
    : formatAmount(amount);
}

/** Empty for an unlisted drug from format 1, whose `doseText` includes its name. */
export function getGivenDrugName({ drugId, drugName }: DoseGiven): string {
  return drugId ? DRUGS[drugId].name : (drugName ?? "");
}

export function describeGivenAmount({ doseText }: DoseGiven, t: TFunction): string {
  return doseText ?? t("events.amountNotRecorded");
}

/** `6 mg, 6 doses`. Doses that cannot be added up are listed. */
export function describeDrugTotal({ doses, total }: DrugTotal, t: TFunction): string {
  if (!total) return doses.map(({ payload }) => describeGivenAmount(payload, t)).join(" + ");
  const amount = formatAmount(total);
  return doses.length === 1 ? amount : t("drugs.totalOfDoses", { amount, doseCount: doses.length });
}

/** `1 of 3 given`, `2 given` or `Max doses reached`. */
export function describeDoseCount(regimenId: RegimenId, doseCount: number, t: TFunction): string {
  if (hasReachedMaxDoses(regimenId, doseCount)) return t("drugs.maxDosesReached");
  const { maxDoses } = getRegimen(regimenId);
  return maxDoses
    ? t("drugs.givenOfMax", { doseCount, maxDoses })
    : t("drugs.given", { doseCount });
}

export function getRegimenText(regimenId: RegimenId, t: TFunction): RegimenText {
  return t(`regimens.${regimenId}`, { returnObjects: true });
}

/** `After 3–5 min`. */
export function describeRepeat(regimenId: RegimenId, t: TFunction): string | undefined {
  const { timer } = getRegimen(regimenId);
  if (!timer) return getRegimenText(regimenId, t).repeat;
  const { intervalMinMin, intervalMaxMin } = timer;
  const minutes =
    intervalMinMin === intervalMaxMin ? intervalMinMin : `${intervalMinMin}–${intervalMaxMin}`;
  return t("drugs.interval", { minutes });
}

/** `3 doses, 3 mg`. */
export function describeMaximum(regimenId: RegimenId, t: TFunction): string | undefined {
  const { maxDoses, maxTotal } = getRegimen(regimenId);
  if (maxDoses === undefined) return maxTotal;
  const doseCount = t("drugs.doseCount", { count: maxDoses });
  return maxTotal ? t("drugs.dosesAndTotal", { doseCount, maxTotal }) : doseCount;
}

/** The facts that a step shows beside a regimen's dose. */
export function describeSchedule(
  regimenId: RegimenId,
  t: TFunction,
): { label: string; value: string }[] {
  const { doses, maintenance } = getRegimen(regimenId);
  const facts = [
    [t("drugs.indication"), getRegimenText(regimenId, t).indication],
    [t("drugs.route"), describeRoute(regimenId, t)],
    [t("drugs.repeat"), describeRepeat(regimenId, t)],
    [t("drugs.secondDose"), doses[1] && formatDoseOrder(doses[1])],
    [t("drugs.maintenance"), maintenance && formatDoseOrder(maintenance)],
    [t("drugs.maximum"), describeMaximum(regimenId, t)],
  ] as const;
  return facts.flatMap(([label, value]) => (value ? { label, value } : []));
}
