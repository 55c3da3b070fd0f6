import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { createSweepPath, type SweepFrame } from "../../src/ecg/sweep";
import { joinTextParts } from "../../src/format/joinTextParts";
import { MONITOR_COLORS } from "../../src/ui/monitorColors";
import { type SweepSignal, useSweep } from "./useSweep";
const AnimatedPath = Animated.createAnimatedComponent(Path);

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
export function EcgTrace({ signal }: { signal: SweepSignal }): ReactElement {
  const { t } = useTranslation();
  const Trace = useReducedMotion() ? StillTrace : SweepingTrace;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { width, height } = size;
  const frame = useMemo(
    () => ({
      width,
      height,
      sweepSeconds: SWEEP_SECONDS[width < MIN_WIDE_WIDTH ? "phone" : "wide"],
    }),
    [width, height],
  );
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
  signal: SweepSignal;
  frame: SweepFrame;
}

function StillTrace({ signal, frame }: TraceProps): ReactElement {
  return (
    <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
      <Path d={createSweepPath([{ ...signal, startSeconds: 0 }], 0, frame)} {...STROKE} />
    </Svg>
  );
}

/** The current sweep covers the previous one up to the cursor, so a frame moves two views and draws nothing. */
function SweepingTrace({ signal, frame }: TraceProps): ReactElement {
  const { width, height } = frame;
  const { position, paths } = useSweep(signal, frame);
  const sweepIndex = useDerivedValue(() => Math.floor(position.get()));
  const previousPath = useAnimatedProps(() => ({ d: paths.get()[sweepIndex.get() - 1] ?? "M0 0" }));
  const currentPath = useAnimatedProps(() => ({ d: paths.get()[sweepIndex.get()] ?? "M0 0" }));
  const coverShift = useAnimatedStyle(() => ({
    transform: [{ translateX: ((position.get() % 1) - 1) * width }],
  }));
  const contentShift = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - (position.get() % 1)) * width }],
  }));

  return (
    <>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <AnimatedPath animatedProps={previousPath} {...STROKE} />
      </Svg>
      <Animated.View
        testID="sweep-cover"
        style={[styles.cover, { width: width + ERASE_GAP_WIDTH }, coverShift]}
      >
        <View style={[styles.trace, { width }]}>
          <Animated.View style={contentShift}>
            <Svg width={width} height={height}>
              <AnimatedPath animatedProps={currentPath} {...STROKE} />
            </Svg>
          </Animated.View>
        </View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  trace: { flex: 1, overflow: "hidden" },
  cover: { backgroundColor: MONITOR_COLORS.screen, bottom: 0, position: "absolute", top: 0 },
});
