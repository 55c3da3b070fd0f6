import { SECOND_MS } from "../time/time";
import { getPhase, type Timeline } from "./timeline";

export const CCF_TARGET_PERCENT = 60;
export const MAX_PAUSE_MS = 10 * SECOND_MS;

/** A span of arrest time with compressions either running or paused. */
export interface CprInterval {
  isCprOn: boolean;
  startMs: number;
  durationMs: number;
}

/** Partitions the arrest time from the first `cpr_start`. Time with a pulse is left out. */
export function getCprIntervals(timeline: Timeline, elapsedMs: number): CprInterval[] {
  const intervals: CprInterval[] = [];
  let openInterval: CprInterval | null = null;

  for (const { tMs, phase, isCprOn } of timeline) {
    const isCounted = phase === "arrest" && (isCprOn || intervals.length > 0);
    if (openInterval && (!isCounted || isCprOn !== openInterval.isCprOn)) {
      openInterval.durationMs = tMs - openInterval.startMs;
      openInterval = null;
    }
    if (isCounted && !openInterval) {
      openInterval = { isCprOn, startMs: tMs, durationMs: elapsedMs - tMs };
      intervals.push(openInterval);
    }
  }
  return intervals;
}

/** Returns the chest-compression fraction in whole percent, or `null` before any CPR. */
export function calculateCcfPercent(timeline: Timeline, elapsedMs: number): number | null {
  const intervals = getCprIntervals(timeline, elapsedMs);
  if (intervals.length === 0) return null;
  const arrestMs = sumDurations(intervals);
  const compressionMs = sumDurations(intervals.filter((interval) => interval.isCprOn));
  return arrestMs === 0 ? 100 : Math.round((compressionMs * 100) / arrestMs);
}

export function getPauses(timeline: Timeline, elapsedMs: number): CprInterval[] {
  return getCprIntervals(timeline, elapsedMs).filter(
    (interval) => !interval.isCprOn && interval.durationMs > 0,
  );
}

export function isLongPause(interval: CprInterval): boolean {
  return !interval.isCprOn && interval.durationMs > MAX_PAUSE_MS;
}

/** Returns the duration of the pause in progress, or `null` if there is none. */
export function getHandsOffMs(timeline: Timeline, elapsedMs: number): number | null {
  if (getPhase(timeline) !== "arrest") return null;
  const interval = getCprIntervals(timeline, elapsedMs).at(-1);
  return interval && !interval.isCprOn ? interval.durationMs : null;
}

function sumDurations(intervals: CprInterval[]): number {
  return intervals.reduce((totalMs, interval) => totalMs + interval.durationMs, 0);
}
