import { useCallback, useEffect, useRef } from "react";
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  createSweepPath,
  type Signal,
  type SignalSegment,
  type SweepFrame,
} from "../../src/ecg/sweep";
import { HOUR_MS, SECOND_MS } from "../../src/time/time";
/** The clock runs as one animation, so no time is lost between sweeps. */
const CLOCK_DURATION_MS = 24 * HOUR_MS;

export interface SweepSignal extends Signal {
  /** Each increase draws a shock's deflection. */
  shockCount?: number;
}

interface Sweep {
  /** Counts sweeps. Its fraction is the cursor's place on the screen. */
  position: SharedValue<number>;
  /** The paths of the previous, current and next sweeps, by index. */
  paths: SharedValue<Record<number, string>>;
}

/**
 * Runs the cursor on the UI thread. JavaScript draws one sweep ahead, and draws again when `signal`
 * changes. What the cursor has already passed keeps the signal that it had.
 */
export function useSweep(signal: SweepSignal, frame: SweepFrame): Sweep {
  const { stripId, rateBpm, gain, hasCompressions, spikeRateBpm, shockCount = 0 } = signal;
  const position = useSharedValue(0);
  const paths = useSharedValue<Record<number, string>>({});
  const history = useRef<(SignalSegment & { shockCount: number })[]>([]);

  const drawSweeps = useCallback(
    (sweepIndex: number) => {
      const oldestSeconds = (sweepIndex - 1) * frame.sweepSeconds;
      history.current = history.current.filter(
        (_, index, segments) => (segments[index + 1]?.startSeconds ?? Infinity) > oldestSeconds,
      );
      const indexes = [sweepIndex - 1, sweepIndex, sweepIndex + 1];
      paths.set(
        Object.fromEntries(
          indexes.map((index) => [index, createSweepPath(history.current, index, frame)]),
        ),
      );
    },
    [frame, paths],
  );

  useEffect(() => {
    const previous = history.current.at(-1);
    const nowSeconds = position.get() * frame.sweepSeconds;
    history.current.push({
      stripId,
      rateBpm,
      gain,
      hasCompressions,
      spikeRateBpm,
      shockCount,
      startSeconds: previous ? nowSeconds : -Infinity,
      shockSeconds:
        previous && shockCount > previous.shockCount ? nowSeconds : previous?.shockSeconds,
    });
    drawSweeps(Math.floor(position.get()));
  }, [
    stripId,
    rateBpm,
    gain,
    hasCompressions,
    spikeRateBpm,
    shockCount,
    frame,
    position,
    drawSweeps,
  ]);

  useEffect(() => {
    const sweepCount = CLOCK_DURATION_MS / SECOND_MS / frame.sweepSeconds;
    position.set(withTiming(sweepCount, { duration: CLOCK_DURATION_MS, easing: Easing.linear }));
    return () => cancelAnimation(position);
  }, [frame, position]);

  useAnimatedReaction(
    () => Math.floor(position.get()),
    (sweepIndex, previousIndex) => {
      if (previousIndex !== null && sweepIndex !== previousIndex)
        scheduleOnRN(drawSweeps, sweepIndex);
    },
  );

  return { position, paths };
}
