export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export const TICK_INTERVAL_MS = 200;

/** Returns the time since the last repetition of something that repeats through `originMs`. */
export function getPeriodOffsetMs(originMs: number, elapsedMs: number, periodMs: number): number {
  return (((elapsedMs - originMs) % periodMs) + periodMs) % periodMs;
}

/** Returns the shortest distance between two schedules that share `periodMs`. */
export function getDriftMs(
  firstOriginMs: number,
  secondOriginMs: number,
  periodMs: number,
): number {
  const offsetMs = getPeriodOffsetMs(firstOriginMs, secondOriginMs, periodMs);
  return Math.min(offsetMs, periodMs - offsetMs);
}

/** Rounds a count-up duration to the second that a clock shows. */
export function floorToSecond(durationMs: number): number {
  return Math.floor(durationMs / SECOND_MS) * SECOND_MS;
}

/** Rounds a countdown so that it shows zero only when it has expired. */
export function ceilToSecond(durationMs: number): number {
  return Math.ceil(durationMs / SECOND_MS) * SECOND_MS;
}
