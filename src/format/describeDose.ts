import type { TFunction } from "i18next";
import { formatDoseOrder } from "../drugs/doseAmounts";
import {
  getNextDoseText,
  getRegimen,
  hasReachedMaxDoses,
  type RegimenId,
  type TimedRegimenId,
} from "../drugs/regimens";
import type { RegimenText } from "../i18n/translation";

/** `IV over 10 min`. */
export function describeRoute(regimenId: RegimenId, t: TFunction): string {
  const { route, overMinutes } = getRegimen(regimenId);
  const routeText = t(`drugs.routes.${route}`);
  return overMinutes
    ? t("drugs.routeOverTime", { route: routeText, minutes: overMinutes })
    : routeText;
}

/** `If VF/pVT persists: 150 mg`. Only arrest epinephrine has no condition. */
export function describeNextDose(
  regimenId: TimedRegimenId,
  doseCount: number,
  t: TFunction,
): string {
  return t(`cues.nextDose.${regimenId}`, { doseText: getNextDoseText(regimenId, doseCount) });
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

/** Everything about a regimen but its first dose, one fact a line. */
export function describeSchedule(regimenId: RegimenId, t: TFunction): string {
  const { doses, maintenance } = getRegimen(regimenId);
  const labelValue = (label: string, value: string | undefined): string | undefined =>
    value && t("common.labeledValue", { label, value });
  const lines = [
    labelValue(t("drugs.route"), describeRoute(regimenId, t)),
    labelValue(t("drugs.repeat"), describeRepeat(regimenId, t)),
    labelValue(t("drugs.secondDose"), doses[1] && formatDoseOrder(doses[1])),
    labelValue(t("drugs.maintenance"), maintenance && formatDoseOrder(maintenance)),
    labelValue(t("drugs.maximum"), describeMaximum(regimenId, t)),
    getRegimenText(regimenId, t).instruction,
  ];
  return lines.filter(Boolean).join("\n");
}
