import type { TFunction } from "i18next";
import { describeDrugsGiven } from "../format/describeSummary";
import { formatSpokenDuration } from "../format/formatDuration";
import { summarizeSession } from "../session/sessionSummary";
import type { Timeline } from "../session/timeline";
import { getRhythmSpans } from "./chartLayout";

/** Returns the text alternative of the review chart. */
export function describeChart(timeline: Timeline, durationMs: number, t: TFunction): string {
  const summary = summarizeSession(timeline, durationMs);
  const joinList = (items: string[]): string =>
    items.join(t("common.listSeparator")) || t("review.noneLogged");
  return t("review.chart.description", {
    duration: formatSpokenDuration(summary.durationMs, t),
    runCount: timeline.filter((event) => event.type === "cpr_start").length,
    longPauseCount: summary.longPauseCount ?? 0,
    rhythms: joinList(
      getRhythmSpans(timeline, durationMs).map(({ rhythm }) => t(`rhythms.${rhythm}.name`)),
    ),
    shockCount: timeline.filter((event) => event.type === "shock").length,
    drugs: joinList(describeDrugsGiven(summary.patient, t)),
  });
}
