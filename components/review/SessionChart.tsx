import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DRUGS } from "../../src/drugs/drugs";
import { getAxisTicksMs, getRhythmSpans } from "../../src/review/chartLayout";
import { describeChart } from "../../src/review/describeChart";
import { getCprIntervals, isLongPause } from "../../src/session/compressionFraction";
import { getOriginMs, getPatientState, type Timeline } from "../../src/session/timeline";
import { formatDuration } from "../../src/time/formatTime";
import { SECOND_MS } from "../../src/time/time";
import { createStylesHook } from "../../src/ui/appearance";
import { AppText } from "../ui/AppText";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { CprLane, MARKER_SIZE, MarkerLane, RhythmLane } from "./ChartLanes";

const LANE_HEIGHT = 27;
const AXIS_HEIGHT = 20;
const TICK_LABEL_WIDTH = 56;

interface Props {
  timeline: Timeline;
  durationMs: number;
}

/** Compressions, rhythm, shocks and one lane per drug, on one time axis. */
export function SessionChart({ timeline, durationMs }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(0);
  const originMs = getOriginMs(timeline);
  const axisMs = Math.max(durationMs - originMs, SECOND_MS);
  const pointsPerMs = plotWidth / axisMs;
  const cprIntervals = getCprIntervals(timeline, durationMs);
  const { doses } = getPatientState(timeline);
  const shocks = timeline.filter((event) => event.type === "shock");

  const lanes = [
    {
      label: t("review.chart.cpr"),
      content: <CprLane intervals={cprIntervals} pointsPerMs={pointsPerMs} />,
    },
    {
      label: t("session.rhythm"),
      content: (
        <RhythmLane spans={getRhythmSpans(timeline, durationMs)} pointsPerMs={pointsPerMs} />
      ),
    },
    {
      label: t("review.figures.shocks"),
      content: <MarkerLane events={shocks} tone="warning" pointsPerMs={pointsPerMs} />,
    },
    ...[...new Set(doses.map((dose) => dose.payload.drugId))].map((drugId) => ({
      label: drugId ? DRUGS[drugId].abbreviation : t("common.other"),
      content: (
        <MarkerLane
          events={doses.filter((dose) => dose.payload.drugId === drugId)}
          tone="drug"
          pointsPerMs={pointsPerMs}
        />
      ),
    })),
  ];

  return (
    <FontScaleLimit maxScale={1}>
      <View
        accessible
        role="img"
        aria-label={describeChart(timeline, durationMs, t)}
        style={styles.chart}
      >
        <View>
          {lanes.map(({ label }) => (
            <View key={label} style={styles.lane}>
              <AppText variant="caption" weight="semibold" tone="neutral">
                {label}
              </AppText>
            </View>
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        >
          {plotWidth > 0 &&
            getAxisTicksMs(axisMs).map((tickMs) => (
              <View
                key={tickMs}
                style={[styles.tick, { left: tickMs * pointsPerMs - TICK_LABEL_WIDTH / 2 }]}
              >
                <View style={styles.gridLine} />
                <AppText variant="caption" tone="neutral">
                  {formatDuration(tickMs)}
                </AppText>
              </View>
            ))}
          {lanes.map(({ label, content }) => (
            <View key={label} style={[styles.lane, { marginLeft: -originMs * pointsPerMs }]}>
              {plotWidth > 0 && content}
            </View>
          ))}
        </View>
      </View>
      {cprIntervals.some(isLongPause) && (
        <View style={styles.legend} aria-hidden>
          <View style={styles.legendSwatch} />
          <AppText variant="caption" tone="neutral">
            {t("review.chart.longPause")}
          </AppText>
        </View>
      )}
    </FontScaleLimit>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  chart: { flexDirection: "row", gap: MARKER_SIZE / 2 + 2, paddingRight: MARKER_SIZE / 2 },
  plot: { flex: 1, paddingBottom: AXIS_HEIGHT },
  lane: { height: LANE_HEIGHT, justifyContent: "center" },
  tick: {
    alignItems: "center",
    bottom: 0,
    gap: 2,
    position: "absolute",
    top: 0,
    width: TICK_LABEL_WIDTH,
  },
  legend: {
    alignItems: "center",
    alignSelf: "flex-end",
    flexDirection: "row",
    gap: 6,
    marginTop: -6,
  },
  legendSwatch: {
    backgroundColor: theme.tones.danger.graphic,
    borderRadius: 2,
    height: 12,
    width: 6,
  },
  gridLine: { backgroundColor: theme.border, flex: 1, width: 1 },
}));
