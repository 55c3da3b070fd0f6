import { SECOND_MS } from "./time";

export interface ClockReading {
  monotonicMs: number;
  wallClockMs: number;
}

/** Ties a session's elapsed time to one reading of both device clocks. */
export interface ClockAnchor extends ClockReading {
  elapsedMs: number;
}

/** Tells whether the two clocks have moved apart by a second or more since `anchor`. */
export function hasWallClockChanged(anchor: ClockAnchor, reading: ClockReading): boolean {
  const anchorSkewMs = anchor.wallClockMs - anchor.monotonicMs;
  return Math.abs(reading.wallClockMs - reading.monotonicMs - anchorSkewMs) >= SECOND_MS;
}

/**
 * While the device is awake only the monotonic clock counts, so wall-clock changes have no effect.
 * That clock stops while the device sleeps, so any other interval takes the larger delta.
 */
export function calculateElapsedMs(
  anchor: ClockAnchor,
  reading: ClockReading,
  isAwakeThroughout: boolean,
): number {
  const monotonicDeltaMs = reading.monotonicMs - anchor.monotonicMs;
  if (isAwakeThroughout) return anchor.elapsedMs + monotonicDeltaMs;
  const wallClockDeltaMs = reading.wallClockMs - anchor.wallClockMs;
  return anchor.elapsedMs + Math.max(monotonicDeltaMs, wallClockDeltaMs, 0);
}
