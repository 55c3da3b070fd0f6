import type { TFunction } from "i18next";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";
import { formatApproximateDuration } from "../../src/format/formatDuration";
import { clipSpan, getAxisTicksMs, type TimeSpan } from "../../src/review/chartLayout";
import { describeChart } from "../../src/review/describeChart";
import type { SessionReview } from "../../src/review/sessionReview";
import { formatDuration } from "../../src/time/formatTime";
import { MINUTE_MS } from "../../src/time/time";
import { createStylesHook } from "../../src/ui/appearance";
import { AppText } from "../ui/AppText";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Column, Row } from "../ui/Stack";
import { MARKER_SIZE } from "./ChartLanes";
import { createLanes } from "./createLanes";

const AXIS_HEIGHT = 20;
const TICK_LABEL_WIDTH = 72;

interface Props {
  review: SessionReview;
  view: TimeSpan;
}

/** Compressions, rhythm, shocks, drugs and measurements on one time axis. */
export function SessionChart({ review, view }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(0);
  const { originMs, longPauseCount } = review.summary;
  const pointsPerMs = plotWidth / view.durationMs;
  const lanes = createLanes(review, view, plotWidth, t);
  const reportedSpan = clipSpan({ startMs: originMs, durationMs: -originMs }, view);
  const axis = { ...view, startMs: view.startMs - originMs };

  return (
    <FontScaleLimit maxScale={1}>
      <View accessible role="img" aria-label={describeChart(review, t)} style={styles.chart}>
        <View>
          {lanes.map(({ label, height }, index) => (
            <Column key={index} justify="center" style={{ height }}>
              <AppText variant="caption" weight="semibold" tone="neutral">
                {label}
              </AppText>
            </Column>
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        >
          {reportedSpan && (
            <View
              style={[
                styles.reported,
                styles.reportedArea,
                { width: reportedSpan.durationMs * pointsPerMs },
              ]}
            />
          )}
          {plotWidth > 0 &&
            getAxisTicksMs(axis).map((tickMs) => (
              <View
                key={tickMs}
                style={[
                  styles.tick,
                  { left: (tickMs - axis.startMs) * pointsPerMs - TICK_LABEL_WIDTH / 2 },
                ]}
              >
                <View style={styles.gridLine} />
                <AppText variant="caption" tone="neutral">
                  {formatAxisTick(tickMs, t)}
                </AppText>
              </View>
            ))}
          {lanes.map(({ content, height }, index) => (
            <Column key={index} justify="center" style={{ height }}>
              {plotWidth > 0 && content}
            </Column>
          ))}
        </View>
      </View>
      {(reportedSpan || Boolean(longPauseCount)) && (
        <Row wraps justify="flex-end" gap="md" aria-hidden style={styles.legend}>
          {reportedSpan && (
            <LegendItem label={t("review.chart.reported")} swatchStyle={styles.reported} />
          )}
          {Boolean(longPauseCount) && (
            <LegendItem label={t("review.chart.longPause")} swatchStyle={styles.longPause} />
          )}
        </Row>
      )}
    </FontScaleLimit>
  );
}

/** `5 min` or `30 s`. Any other offset has a plus sign, which tells it from a clock time. */
function formatAxisTick(tickMs: number, t: TFunction): string {
  if (tickMs === 0) return "0";
  return tickMs < MINUTE_MS || tickMs % MINUTE_MS === 0
    ? formatApproximateDuration(tickMs, t)
    : `+${formatDuration(tickMs)}`;
}

function LegendItem({
  label,
  swatchStyle,
}: {
  label: string;
  swatchStyle: ViewStyle;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, swatchStyle]} />
      <AppText variant="caption" tone="neutral">
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  chart: { flexDirection: "row", gap: MARKER_SIZE / 2 + 4, paddingRight: MARKER_SIZE / 2 },
  plot: { flex: 1, paddingBottom: AXIS_HEIGHT },
  tick: {
    alignItems: "center",
    bottom: 0,
    gap: 2,
    position: "absolute",
    top: 0,
    width: TICK_LABEL_WIDTH,
  },
  gridLine: { backgroundColor: theme.border, flex: 1, width: 1 },
  reported: { backgroundColor: `${theme.controlOutline}33` },
  reportedArea: { borderRadius: 4, bottom: AXIS_HEIGHT, position: "absolute", top: 0 },
  longPause: { backgroundColor: theme.tones.danger.graphic, width: 6 },
  legend: { marginTop: -6, rowGap: 0 },
  swatch: { borderRadius: 2, height: 12, width: 12 },
}));
