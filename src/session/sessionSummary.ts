import type { DrugId } from "../drugs/drugs";
import type { RhythmCode } from "../record/sessionEvent";
import {
  calculateCcfPercent,
  type CprInterval,
  getPauses,
  isLongPause,
} from "./compressionFraction";
import { getCprCycle } from "./cprCycle";
import { getLoggedRhythms } from "./rhythms";
import { getArrestEvents, getArrestOnsetMs, isRosc, type Timeline } from "./timeline";
import { getCardioversions, getDefibrillations, getDoses, getRegimenDoses } from "./treatments";

export interface DrugCount {
  /** `null` counts the drugs outside the table. */
  drugId: DrugId | null;
  doseCount: number;
}

/** A `null` figure does not apply to the session. */
export interface SessionSummary {
  durationMs: number;
  cycleCount: number | null;
  defibrillationCount: number;
  cardioversionCount: number;
  drugCounts: DrugCount[];
  ccfPercent: number | null;
  arrestOnsetMs: number | null;
  /** Measured from `arrestOnsetMs`, like `timeToFirstEpinephrineMs`. */
  timeToFirstShockMs: number | null;
  timeToFirstEpinephrineMs: number | null;
  /** The first rhythm of the arrest, or the first rhythm if there was no arrest. */
  firstRhythm: RhythmCode | null;
  roscTimesMs: number[];
  longestPause: CprInterval | null;
  longPauseCount: number | null;
}

export function summarizeSession(timeline: Timeline, durationMs: number): SessionSummary {
  const arrestOnsetMs = getArrestOnsetMs(timeline);
  const arrestEvents = getArrestEvents(timeline);
  const ccfPercent = calculateCcfPercent(timeline, durationMs);
  const pauses = getPauses(timeline, durationMs);
  const getTimeToFirstMs = ([firstEvent]: Timeline): number | null =>
    firstEvent && arrestOnsetMs !== null ? firstEvent.tMs - arrestOnsetMs : null;

  return {
    durationMs,
    cycleCount: arrestOnsetMs === null ? null : getCprCycle(timeline, durationMs).number,
    defibrillationCount: getDefibrillations(timeline).length,
    cardioversionCount: getCardioversions(timeline).length,
    drugCounts: countDrugs(timeline),
    ccfPercent,
    arrestOnsetMs,
    timeToFirstShockMs: getTimeToFirstMs(getDefibrillations(arrestEvents)),
    timeToFirstEpinephrineMs: getTimeToFirstMs(getRegimenDoses(arrestEvents, "epinephrineArrest")),
    firstRhythm:
      getLoggedRhythms(arrestOnsetMs === null ? timeline : arrestEvents)[0]?.rhythm ?? null,
    roscTimesMs: timeline.filter(isRosc).map((event) => event.tMs),
    longestPause:
      [...pauses].sort((first, second) => second.durationMs - first.durationMs)[0] ?? null,
    longPauseCount: ccfPercent === null ? null : pauses.filter(isLongPause).length,
  };
}

function countDrugs(timeline: Timeline): DrugCount[] {
  const doseCounts = new Map<DrugId | null, number>();
  for (const { payload } of getDoses(timeline)) {
    doseCounts.set(payload.drugId, (doseCounts.get(payload.drugId) ?? 0) + 1);
  }
  return [...doseCounts].map(([drugId, doseCount]) => ({ drugId, doseCount }));
}
