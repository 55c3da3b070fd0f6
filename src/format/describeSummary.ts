import type { TFunction } from "i18next";
import type { en } from "../i18n/en";
import type { ArrestDetails, Outcome, Session } from "../record/sessionRecord";
import { getDrugTotals } from "../session/drugTotals";
import type { Delay } from "../session/episodeSummary";
import type { PatientState } from "../session/patient/patientState";
import type { SessionSummary } from "../session/sessionSummary";
import { formatDuration, formatOffset } from "../time/formatTime";
import { describeDrugTotal, getGivenDrugName } from "./describeDose";
import { formatPause, NO_VALUE } from "./formatDuration";
import { joinTextParts } from "./joinTextParts";

export type FigureId = keyof typeof en.review.figures;

/** Returns every summary figure as text, in the order of a handover. Review and export share it. */
export function describeSummary(
  summary: SessionSummary,
  { outcome, details }: Pick<Session, "outcome" | "details">,
  t: TFunction,
): Record<FigureId, string> {
  const joinList = (items: string[]): string => items.join(t("common.listSeparator")) || NO_VALUE;
  const { episodes, patient, originMs } = summary;
  const [firstEpisode] = episodes;
  const formatTime = (tMs: number | null): string =>
    tMs === null ? t("review.unknown") : formatOffset(tMs - originMs);
  const formatEndTimes = (kind: "rosc" | "stop"): string =>
    joinList(episodes.flatMap(({ end }) => (end?.kind === kind ? formatTime(end.tMs) : [])));

  return {
    outcome: describeOutcome(outcome, episodes.length > 0, t),
    duration: formatOffset(summary.durationMs),
    firstRhythm: formatNullable(summary.firstRhythm, (rhythm) => t(`rhythms.${rhythm}.name`)),
    rosc: formatEndTimes("rosc"),
    stop: formatEndTimes("stop"),
    cycles: formatNullable(summary.cycleCount, String),
    shocks: String(patient.defibrillations.length),
    cardioversions: String(patient.cardioversions.length),
    drugs: describeDrugsGiven(patient, t).join("; ") || NO_VALUE,
    ccf: formatNullable(summary.ccfPercent, (percent) => `${percent}%`),
    arrestOnset: firstEpisode ? formatTime(firstEpisode.onsetMs) : NO_VALUE,
    firstShock: describeDelay(firstEpisode?.firstShockDelayMs ?? null, t),
    firstEpinephrine: describeDelay(firstEpisode?.firstEpinephrineDelayMs ?? null, t),
    longestPause: formatNullable(summary.longestPause, (pause) =>
      t("review.pauseAt", {
        duration: formatPause(pause.durationMs, t),
        offset: formatTime(pause.startMs),
      }),
    ),
    longPauses: formatNullable(summary.longPauseCount, String),
    details: describeArrestDetails(details, t) || NO_VALUE,
  };
}

export function describeOutcome(
  outcome: Outcome | null,
  hasArrested: boolean,
  t: TFunction,
): string {
  return t(`review.outcomes.${outcome ?? (hasArrested ? "unrecorded" : "none")}`);
}

function describeDelay(delayMs: Delay, t: TFunction): string {
  return delayMs === "unknown" ? t("review.unknown") : formatNullable(delayMs, formatDuration);
}

/** Empty if no detail was given. */
export function describeArrestDetails(
  { isWitnessed, isMonitored, locationId }: ArrestDetails,
  t: TFunction,
): string {
  return joinTextParts([
    isWitnessed !== undefined &&
      t(isWitnessed ? "end.details.witnessed" : "end.details.unwitnessed"),
    isMonitored !== undefined &&
      t(isMonitored ? "end.details.monitored" : "end.details.unmonitored"),
    locationId && t(`end.details.locations.${locationId}`),
  ]);
}

/** Returns one text per drug given by bolus, then one per infusion. */
export function describeDrugsGiven(patient: PatientState, t: TFunction): string[] {
  const infusions = patient.doses
    .filter(({ type }) => type === "infusion")
    .map(({ payload }) => t("events.infusionOf", { drug: getGivenDrugName(payload) }));
  return [
    ...getDrugTotals(patient).map((total) =>
      `${getGivenDrugName(total.lastDose.payload)} ${describeDrugTotal(total, t)}`.trim(),
    ),
    ...new Set(infusions),
  ];
}

function formatNullable<Value>(value: Value | null, formatValue: (value: Value) => string): string {
  return value === null ? NO_VALUE : formatValue(value);
}
