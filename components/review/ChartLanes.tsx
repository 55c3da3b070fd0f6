import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isArrestRhythm } from "../../src/clinical/rhythms";
import type { EventTime } from "../../src/record/sessionEvent";
import {
  clipEvents,
  clipSpan,
  clusterEvents,
  type RhythmSpan,
  type TimeSpan,
} from "../../src/review/chartLayout";
import { type CprInterval, isLongPause } from "../../src/session/compressionFraction";
import { useTheme } from "../../src/ui/appearance";
import { RADII } from "../../src/ui/tokens";
import { getRhythmTone } from "../session/eventStyles";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";

export const MARKER_SIZE = 18;

const MIN_BAR_WIDTH = 2;

interface LaneProps {
  view: TimeSpan;
  pointsPerMs: number;
}

/** Compressions are bars and pauses are gaps. A long pause is red, and taller. */
export function CprLane({
  intervals,
  view,
  pointsPerMs,
}: LaneProps & { intervals: CprInterval[] }): ReactElement[] {
  const { primary, danger } = useTheme().tones;
  return intervals
    .filter((interval) => interval.kind === "compressions" || isLongPause(interval))
    .flatMap((interval) => clipSpan(interval, view) ?? [])
    .map(({ kind, startMs, durationMs }, index) => (
      <View
        key={index}
        style={[
          kind === "pause" ? styles.longPause : styles.bar,
          {
            backgroundColor: kind === "pause" ? danger.graphic : primary.graphic,
            left: startMs * pointsPerMs,
            // Trimming a point keeps even the shortest pause visible.
            width: Math.max(durationMs * pointsPerMs - 1, MIN_BAR_WIDTH),
          },
        ]}
      />
    ));
}

export function RhythmLane({
  spans,
  view,
  pointsPerMs,
}: LaneProps & { spans: RhythmSpan[] }): ReactElement[] {
  const { t } = useTranslation();
  const theme = useTheme();
  return spans
    .flatMap((span) => clipSpan(span, view) ?? [])
    .map(({ rhythm, startMs, durationMs }, index) => {
      const tone = isArrestRhythm(rhythm) ? getRhythmTone(rhythm) : "success";
      const { tint, graphic } = theme.tones[tone];
      const label = t(`rhythms.${rhythm}.short`);
      const width = Math.max(durationMs * pointsPerMs - 1, MIN_BAR_WIDTH);
      const fitsLabel = width >= estimateLabelWidth(label);
      return (
        <View
          key={index}
          style={[
            styles.bar,
            styles.span,
            {
              backgroundColor: tint,
              borderColor: `${graphic}66`,
              left: startMs * pointsPerMs,
              width,
            },
          ]}
        >
          {fitsLabel && (
            <AppText variant="caption" weight="bold" tone={tone}>
              {label}
            </AppText>
          )}
        </View>
      );
    });
}

/** An upper bound in points at 12 pt bold, with the span's border. */
function estimateLabelWidth(label: string): number {
  const latinCount = label.match(/[a-z]/gi)?.length ?? 0;
  return latinCount * 6.5 + (label.length - latinCount) * 12 + 8;
}

/** Events too close to draw apart become one marker that shows their number. */
export function MarkerLane({
  events,
  tone,
  view,
  pointsPerMs,
}: LaneProps & { events: EventTime[]; tone: "warning" | "drug" }): ReactElement[] {
  const { solid, onSolid } = useTheme().tones[tone];

  return clusterEvents(clipEvents(events, view), (MARKER_SIZE + 1) / pointsPerMs).map(
    ({ tMs, eventCount }) => (
      <View
        key={tMs}
        style={[
          styles.marker,
          { backgroundColor: solid, left: tMs * pointsPerMs - MARKER_SIZE / 2 },
        ]}
      >
        {eventCount > 1 ? (
          <AppText variant="caption" weight="bold" color={onSolid}>
            {eventCount}
          </AppText>
        ) : (
          <Icon name={tone === "drug" ? "needle" : "flash"} color={onSolid} size={12} />
        )}
      </View>
    ),
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 4, height: 18, position: "absolute" },
  longPause: { borderRadius: 2, height: 24, position: "absolute", zIndex: 1 },
  span: { alignItems: "center", borderWidth: 1, justifyContent: "center" },
  marker: {
    alignItems: "center",
    borderRadius: RADII.round,
    height: MARKER_SIZE,
    justifyContent: "center",
    minWidth: MARKER_SIZE,
    position: "absolute",
  },
});
