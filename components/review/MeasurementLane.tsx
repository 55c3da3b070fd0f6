import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Polyline } from "react-native-svg";
import { clusterEvents } from "../../src/review/chartLayout";
import type { Measurement } from "../../src/session/patient/patientState";
import { useTheme } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";

export const MEASUREMENT_LANE_HEIGHT = 48;
const LABEL_SIZE = { width: 26, height: 18 };
const DOT_RADIUS = 3;

interface Props {
  points: Measurement[];
  pointsPerMs: number;
  width: number;
}

/** A line through a measurement's values, scaled to their range, with each value that has room. */
export function MeasurementLane({ points, pointsPerMs, width }: Props): ReactElement {
  const color = useTheme().secondaryText;
  const values = points.map(({ value }) => value);
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const plotHeight = MEASUREMENT_LANE_HEIGHT - LABEL_SIZE.height - SPACING.lg;
  const dots = points.map(({ tMs, value }) => ({
    tMs,
    value,
    x: tMs * pointsPerMs,
    y:
      LABEL_SIZE.height +
      plotHeight * (minValue === maxValue ? 0.5 : (maxValue - value) / (maxValue - minValue)),
  }));
  const labeledDots = clusterEvents(dots, LABEL_SIZE.width / pointsPerMs).flatMap(
    ({ tMs }) => dots.find((dot) => dot.tMs === tMs) ?? [],
  );

  return (
    <>
      <Svg width={width + 2 * DOT_RADIUS} height={MEASUREMENT_LANE_HEIGHT} style={styles.plot}>
        <G transform={`translate(${DOT_RADIUS} 0)`}>
          <Polyline
            points={dots.map(({ x, y }) => `${x},${y}`).join(" ")}
            fill="none"
            stroke={color}
            strokeOpacity={0.5}
          />
          {dots.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={DOT_RADIUS} fill={color} />
          ))}
        </G>
      </Svg>
      {labeledDots.map(({ x, y, value }) => (
        <AppText
          key={x}
          variant="caption"
          weight="bold"
          align="center"
          style={[styles.label, { left: x - LABEL_SIZE.width / 2, top: y - LABEL_SIZE.height }]}
        >
          {value}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  plot: { left: -DOT_RADIUS, position: "absolute" },
  label: { position: "absolute", width: LABEL_SIZE.width },
});
