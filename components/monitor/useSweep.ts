import { useEffect, useState } from "react";
import { Animated } from "react-native";
import { shallowEqual } from "react-redux";
import { appendSegment, type Signal, type SignalSegment } from "../../src/ecg/sweep";
import { useServices } from "../../src/services/ServicesContext";
import { SECOND_MS } from "../../src/time/time";
import { runLinearAnimation } from "../../src/ui/runLinearAnimation";

/** The animation runs this far ahead, so a busy JavaScript thread does not stop the cursor. */
const ANIMATED_SWEEP_COUNT = 2;

interface Sweep {
  /** Counts sweeps on the UI thread. Its fraction is the cursor's position on the screen. */
  position: Animated.Value;
  sweepIndex: number;
  /** What the cursor has already passed keeps the signal that it had. */
  segments: SignalSegment[];
}

export function useSweep(signal: Signal, sweepSeconds: number): Sweep {
  const { clock } = useServices();
  const [startMs] = useState(() => clock.getReading().monotonicMs);
  const [position] = useState(() => new Animated.Value(0));
  const [sweepIndex, setSweepIndex] = useState(0);
  const [drawnSignal, setDrawnSignal] = useState(signal);
  const [segments, setSegments] = useState([{ ...signal, startSeconds: -Infinity }]);

  if (!shallowEqual(signal, drawnSignal)) {
    setDrawnSignal(signal);
    setSegments(
      appendSegment(segments, signal, (clock.getReading().monotonicMs - startMs) / SECOND_MS),
    );
  }

  useEffect(() => {
    const sweepMs = sweepSeconds * SECOND_MS;
    const getPosition = (): number => (clock.getReading().monotonicMs - startMs) / sweepMs;
    const stopAnimation = runLinearAnimation(position, {
      from: getPosition(),
      by: ANIMATED_SWEEP_COUNT,
      durationMs: ANIMATED_SWEEP_COUNT * sweepMs,
    });
    const timeout = setTimeout(
      () => setSweepIndex(Math.max(sweepIndex + 1, Math.floor(getPosition()))),
      (sweepIndex + 1 - getPosition()) * sweepMs,
    );
    return () => {
      stopAnimation();
      clearTimeout(timeout);
    };
  }, [clock, position, startMs, sweepIndex, sweepSeconds]);

  return { position, sweepIndex, segments };
}
