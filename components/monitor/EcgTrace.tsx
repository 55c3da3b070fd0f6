import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import {
  createSweepPath,
  type Signal,
  type SignalSegment,
  type SweepFrame,
} from "../../src/ecg/sweep";
import { joinTextParts } from "../../src/format/joinTextParts";
import { useAppearance } from "../../src/ui/appearance";
import { MONITOR_COLORS } from "../../src/ui/themes";
import { useSweep } from "./useSweep";

const ERASE_GAP_WIDTH = 14;
const SWEEP_SECONDS = { phone: 5, wide: 7 };
const MIN_WIDE_WIDTH = 520;
const STROKE = {
  fill: "none",
  stroke: MONITOR_COLORS.ecg,
  strokeWidth: 2,
  strokeLinejoin: "round",
} as const;

/** An ECG that sweeps across the space it is given. Under Reduce Motion it is a still strip. */
export function EcgTrace({ signal }: { signal: Signal }): ReactElement {
  const { t } = useTranslation();
  const Trace = useAppearance().isMotionReduced ? StillTrace : SweepingTrace;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { width, height } = size;
  const frame = {
    width,
    height,
    sweepSeconds: SWEEP_SECONDS[width < MIN_WIDE_WIDTH ? "phone" : "wide"],
  };
  const description = signal.hasCompressions
    ? t("monitor.compressions")
    : joinTextParts([
        t(`strips.${signal.stripId}`),
        signal.spikeRateBpm !== undefined && t("monitor.spikes"),
      ]);

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.trace}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {width > 0 && <Trace key={`${width}×${height}`} signal={signal} frame={frame} />}
    </View>
  );
}

interface TraceProps {
  signal: Signal;
  frame: SweepFrame;
}

function StillTrace({ signal, frame }: TraceProps): ReactElement {
  return (
    <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
      <Path d={createSweepPath([{ ...signal, startSeconds: 0 }], 0, frame)} {...STROKE} />
    </Svg>
  );
}

function SweepingTrace({ signal, frame }: TraceProps): ReactElement[] {
  const { position, sweepIndex, segments } = useSweep(signal, frame.sweepSeconds);
  return [sweepIndex - 1, sweepIndex, sweepIndex + 1].map((index) => (
    <SweepLayer key={index} index={index} position={position} segments={segments} frame={frame} />
  ));
}

interface LayerProps {
  index: number;
  position: Animated.Value;
  segments: SignalSegment[];
  frame: SweepFrame;
}

/** A sweep covers the previous one up to the cursor, so a frame moves two views and draws nothing. */
function SweepLayer({ index, position, segments, frame }: LayerProps): ReactElement {
  const { width, height } = frame;
  const coverWidth = width + ERASE_GAP_WIDTH;
  const coverShift = position.interpolate({
    inputRange: [index - ERASE_GAP_WIDTH / width, index + 1],
    outputRange: [-coverWidth, 0],
    extrapolate: "clamp",
  });

  return (
    <Animated.View
      testID="sweep-cover"
      style={[styles.cover, { width: coverWidth, transform: [{ translateX: coverShift }] }]}
    >
      <View style={[styles.trace, { width }]}>
        <Animated.View style={{ transform: [{ translateX: Animated.multiply(coverShift, -1) }] }}>
          <Svg width={width} height={height}>
            <Path d={createSweepPath(segments, index, frame)} {...STROKE} />
          </Svg>
        </Animated.View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  trace: { flex: 1, overflow: "hidden" },
  cover: { backgroundColor: MONITOR_COLORS.screen, bottom: 0, position: "absolute", top: 0 },
});
