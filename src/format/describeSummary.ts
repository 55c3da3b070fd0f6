import type { TFunction } from "i18next";
import type { en } from "../i18n/en";
import type { Outcome } from "../record/sessionRecord";
import type { SessionSummary } from "../session/sessionSummary";
import { formatDuration, formatOffset } from "../time/formatTime";
import { describeDrugTotal, getGivenDrugName } from "./describeDose";
import { formatPause, NO_VALUE } from "./formatDuration";

export type FigureId = keyof typeof en.review.figures;

/** Returns every summary figure as text, in the order of a handover. Review and export share it. */
export function describeSummary(
  summary: SessionSummary,
  outcome: Outcome | null,
  t: TFunction,
): Record<FigureId, string> {
  const joinList = (items: string[]): string => items.join(t("common.listSeparator")) || NO_VALUE;
  return {
    outcome: t(`review.outcomes.${outcome ?? "none"}`),
    duration: formatOffset(summary.durationMs),
    firstRhythm: formatNullable(summary.firstRhythm, (rhythm) => t(`rhythms.${rhythm}.name`)),
    rosc: joinList(summary.roscTimesMs.map(formatOffset)),
    cycles: formatNullable(summary.cycleCount, String),
    shocks: String(summary.defibrillationCount),
    cardioversions: String(summary.cardioversionCount),
    drugs: describeDrugsGiven(summary, t).join("; ") || NO_VALUE,
    ccf: formatNullable(summary.ccfPercent, (percent) => `${percent}%`),
    arrestOnset: formatNullable(summary.arrestOnsetMs, formatOffset),
    firstShock: formatNullable(summary.timeToFirstShockMs, formatDuration),
    firstEpinephrine: formatNullable(summary.timeToFirstEpinephrineMs, formatDuration),
    longestPause: formatNullable(summary.longestPause, (pause) =>
      t("review.pauseAt", {
        duration: formatPause(pause.durationMs, t),
        offset: formatOffset(pause.startMs),
      }),
    ),
    longPauses: formatNullable(summary.longPauseCount, String),
  };
}

/** Returns one text per drug given by bolus, then one per infusion. */
export function describeDrugsGiven(
  { drugTotals, infusionStarts }: SessionSummary,
  t: TFunction,
): string[] {
  const infusions = infusionStarts.map(({ payload }) =>
    t("events.infusionOf", { drug: getGivenDrugName(payload) }),
  );
  return [
    ...drugTotals.map((total) =>
      `${getGivenDrugName(total.lastDose.payload)} ${describeDrugTotal(total, t)}`.trim(),
    ),
    ...new Set(infusions),
  ];
}

function formatNullable<Value>(value: Value | null, formatValue: (value: Value) => string): string {
  return value === null ? NO_VALUE : formatValue(value);
}
