export interface ClockReading {
  monotonicMs: number;
  wallClockMs: number;
}

/** Ties a session's elapsed time to one reading of both device clocks. */
export interface ClockAnchor extends ClockReading {
  elapsedMs: number;
}

/**
 * In the foreground only the monotonic clock counts, so wall-clock changes have no effect.
 * That clock stops while the device sleeps, so any other interval takes the larger delta.
 */
export function calculateElapsedMs(
  anchor: ClockAnchor,
  reading: ClockReading,
  isForegroundInterval: boolean,
): number {
  const monotonicDeltaMs = reading.monotonicMs - anchor.monotonicMs;
  if (isForegroundInterval) return anchor.elapsedMs + monotonicDeltaMs;
  const wallClockDeltaMs = reading.wallClockMs - anchor.wallClockMs;
  return anchor.elapsedMs + Math.max(monotonicDeltaMs, wallClockDeltaMs, 0);
}
