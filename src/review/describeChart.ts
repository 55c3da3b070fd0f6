import type { TFunction } from "i18next";
import { formatSpokenDuration } from "../format/formatDuration";
import { getRhythmSpans } from "./chartLayout";
import { getMeasurementSeries } from "./measurementSeries";
import type { SessionReview } from "./sessionReview";

/** Returns the text alternative of the review chart. */
export function describeChart({ timeline, summary }: SessionReview, t: TFunction): string {
  const joinList = (items: (string | number)[]): string =>
    items.join(t("common.listSeparator")) || t("review.noneLogged");

  const description = t("review.chart.description", {
    duration: formatSpokenDuration(summary.durationMs, t),
    runCount: timeline.filter((event) => event.type === "cpr_start").length,
    longPauseCount: summary.longPauseCount ?? 0,
    rhythms: joinList(
      getRhythmSpans(timeline, summary.originMs + summary.durationMs).map(({ rhythm }) =>
        t(`rhythms.${rhythm}.name`),
      ),
    ),
    shockCount: timeline.filter((event) => event.type === "shock").length,
    doseCount: summary.patient.doses.length,
  });
  const measurements = getMeasurementSeries(timeline).map(({ seriesId, points }) =>
    t("common.labeledValue", {
      label: t(`measurements.${seriesId}`),
      value: joinList(points.map(({ value }) => value)),
    }),
  );
  return [description, ...measurements].join("\n");
}
