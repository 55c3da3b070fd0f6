import { getPeriodOffsetMs, SECOND_MS } from "../time/time";

export const BREATH_INTERVAL_MS = 6 * SECOND_MS;

/** Returns the time since the last breath. `breathOriginMs` is the time of any one breath. */
export function getTimeSinceBreathMs(breathOriginMs: number, elapsedMs: number): number {
  return getPeriodOffsetMs(breathOriginMs, elapsedMs, BREATH_INTERVAL_MS);
}
