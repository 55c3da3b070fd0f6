import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { DRUGS } from "../../src/drugs/drugs";
import { clipEvents, getRhythmSpans, type TimeSpan } from "../../src/review/chartLayout";
import { getMeasurementSeries } from "../../src/review/measurementSeries";
import type { SessionReview } from "../../src/review/sessionReview";
import { getCprIntervals } from "../../src/session/compressionFraction";
import { getDrugKey } from "../../src/session/patient/applyTreatment";
import { CprLane, MarkerLane, RhythmLane } from "./ChartLanes";
import { MEASUREMENT_LANE_HEIGHT, MeasurementLane } from "./MeasurementLane";

const LANE_HEIGHT = 27;
const MAX_DRUG_LABEL_LENGTH = 7;

interface Lane {
  label: string;
  height: number;
  content: ReactElement;
}

/** Returns the chart's lanes for `view` at `width` points. A lane with nothing in the session is left out. */
export function createLanes(
  { timeline, summary }: SessionReview,
  view: TimeSpan,
  width: number,
  t: TFunction,
): Lane[] {
  const endMs = summary.originMs + summary.durationMs;
  const scale = { view, pointsPerMs: width / view.durationMs };
  const intervals = getCprIntervals(timeline, endMs);
  const shocks = timeline.filter((event) => event.type === "shock");
  const pacingEvents = timeline.filter(({ before, after }) => after.pacing && !before.pacing);
  const { doses } = summary.patient;
  const drugs = new Map(doses.map(({ payload }) => [getDrugKey(payload), payload]));

  const lanes: Lane[] = [];
  const addLane = (label: string, content: ReactElement, height = LANE_HEIGHT): unknown =>
    lanes.push({ label, content, height });

  if (intervals.length > 0)
    addLane(t("review.chart.cpr"), <CprLane intervals={intervals} {...scale} />);
  addLane(t("session.rhythm"), <RhythmLane spans={getRhythmSpans(timeline, endMs)} {...scale} />);
  if (shocks.length > 0)
    addLane(t("review.figures.shocks"), <MarkerLane events={shocks} tone="warning" {...scale} />);
  if (pacingEvents.length > 0)
    addLane(t("session.pacing"), <MarkerLane events={pacingEvents} tone="warning" {...scale} />);
  for (const [drugKey, { drugId, drugName }] of drugs) {
    const label = drugId
      ? DRUGS[drugId].abbreviation
      : [...(drugName ?? t("common.other"))].slice(0, MAX_DRUG_LABEL_LENGTH).join("");
    addLane(
      label,
      <MarkerLane
        events={doses.filter(({ payload }) => getDrugKey(payload) === drugKey)}
        tone="drug"
        {...scale}
      />,
    );
  }
  for (const { seriesId, points } of getMeasurementSeries(clipEvents(timeline, view))) {
    addLane(
      t(`review.chart.series.${seriesId}`),
      <MeasurementLane points={points} pointsPerMs={scale.pointsPerMs} width={width} />,
      MEASUREMENT_LANE_HEIGHT,
    );
  }
  return lanes;
}
