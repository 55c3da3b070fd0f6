import { MINUTE_MS, SECOND_MS } from "../time/time";

export const MIN_RATE_BPM = 100;
export const MAX_RATE_BPM = 120;
export const RATE_SAMPLE_TAP_COUNT = 6;
/** A reading older than this shows its age. */
export const STALE_RATE_MS = 10 * SECOND_MS;

const MAX_TAP_GAP_MS = 2 * SECOND_MS;

export type RateBand = "slow" | "inRange" | "fast";

/** Tells whether a tap at `tMs` would belong to the run in `tapTimesMs`. */
export function continuesTapRun(tapTimesMs: number[], tMs: number): boolean {
  return tMs - (tapTimesMs.at(-1) ?? -Infinity) <= MAX_TAP_GAP_MS;
}

/** Returns the last taps of the current run, including the tap at `tMs`. */
export function appendRateTap(tapTimesMs: number[], tMs: number): number[] {
  if (!continuesTapRun(tapTimesMs, tMs)) return [tMs];
  return [...tapTimesMs, tMs].slice(-RATE_SAMPLE_TAP_COUNT);
}

/** Six taps are five intervals. Returns `null` before the sixth tap. */
export function calculateRateBpm(tapTimesMs: number[]): number | null {
  const firstTapMs = tapTimesMs.at(-RATE_SAMPLE_TAP_COUNT);
  const lastTapMs = tapTimesMs.at(-1);
  if (firstTapMs === undefined || lastTapMs === undefined || lastTapMs === firstTapMs) return null;
  return Math.round((MINUTE_MS * (RATE_SAMPLE_TAP_COUNT - 1)) / (lastTapMs - firstTapMs));
}

export function getRateBand(rateBpm: number): RateBand {
  if (rateBpm < MIN_RATE_BPM) return "slow";
  return rateBpm > MAX_RATE_BPM ? "fast" : "inRange";
}
