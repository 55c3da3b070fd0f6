import { SECOND_MS } from "../time/time";
import type { PatientState } from "./patient/patientState";
import type { Timeline } from "./timeline";

export const CCF_TARGET_PERCENT = 60;
export const MAX_PAUSE_MS = 10 * SECOND_MS;

/** A span of arrest time. `awaitingCpr` is the start of a later episode, before its first CPR. */
export interface CprInterval {
  kind: "compressions" | "pause" | "awaitingCpr";
  startMs: number;
  durationMs: number;
}

/**
 * Partitions the recorded arrest time from the first `cpr_start` to `endMs`. Time with a pulse is
 * left out, and so is a pause that turned out to be the end of efforts.
 */
export function getCprIntervals(timeline: Timeline, endMs: number): CprInterval[] {
  const intervals: CprInterval[] = [];
  for (const { tMs, before, after } of timeline) {
    const previousKind = getIntervalKind(before, intervals.length > 0);
    const kind = getIntervalKind(after, intervals.length > 0);
    if (kind === previousKind) continue;

    const openInterval = previousKind && intervals.at(-1);
    if (openInterval) openInterval.durationMs = tMs - openInterval.startMs;
    if (previousKind === "pause" && after.phase === "stopped") intervals.pop();
    if (kind) intervals.push({ kind, startMs: tMs, durationMs: endMs - tMs });
  }
  return intervals;
}

function getIntervalKind(
  { phase, isCprOn, pause }: PatientState,
  hasCprStarted: boolean,
): CprInterval["kind"] | null {
  if (isCprOn) return "compressions";
  if (pause) return "pause";
  return phase === "arrest" && hasCprStarted ? "awaitingCpr" : null;
}

export interface CprTotals {
  compressionMs: number;
  arrestMs: number;
}

/** Returns `null` before any CPR. */
export function sumCprIntervals(intervals: CprInterval[]): CprTotals | null {
  if (intervals.length === 0) return null;
  return {
    compressionMs: sumDurations(intervals.filter(({ kind }) => kind === "compressions")),
    arrestMs: sumDurations(intervals),
  };
}

/** Returns the chest-compression fraction in whole percent. */
export function getCcfPercent({ compressionMs, arrestMs }: CprTotals): number {
  return arrestMs === 0 ? 100 : Math.round((compressionMs * 100) / arrestMs);
}

/** Returns `null` before any CPR. */
export function calculateCcfPercent(timeline: Timeline, endMs: number): number | null {
  const totals = sumCprIntervals(getCprIntervals(timeline, endMs));
  return totals && getCcfPercent(totals);
}

export function getPauses(timeline: Timeline, endMs: number): CprInterval[] {
  return getCprIntervals(timeline, endMs).filter(
    ({ kind, durationMs }) => kind === "pause" && durationMs > 0,
  );
}

export function isLongPause({ kind, durationMs }: CprInterval): boolean {
  return kind === "pause" && durationMs > MAX_PAUSE_MS;
}

function sumDurations(intervals: CprInterval[]): number {
  return intervals.reduce((totalMs, interval) => totalMs + interval.durationMs, 0);
}
