import type { RhythmCode } from "../clinical/rhythms";
import { getEventRhythm } from "../record/eventData";
import {
  calculateCcfPercent,
  type CprInterval,
  getPauses,
  isLongPause,
} from "./compressionFraction";
import { getCprCycle } from "./cprCycle";
import { type DrugTotal, getDrugTotals } from "./drugTotals";
import { getArrestOnsetMs } from "./episodes";
import type { GivenDose } from "./patient/patientState";
import {
  getArrestEvents,
  getDefibrillations,
  getDoseEvents,
  getPatientState,
  isRosc,
  type Timeline,
} from "./timeline";

/** A `null` figure does not apply to the session. */
export interface SessionSummary {
  durationMs: number;
  cycleCount: number | null;
  defibrillationCount: number;
  cardioversionCount: number;
  drugTotals: DrugTotal[];
  infusionStarts: GivenDose[];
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
    cardioversionCount: getPatientState(timeline).cardioversions.length,
    drugTotals: getDrugTotals(getPatientState(timeline)),
    infusionStarts: getPatientState(timeline).doses.filter((dose) => dose.type === "infusion"),
    ccfPercent,
    arrestOnsetMs,
    timeToFirstShockMs: getTimeToFirstMs(getDefibrillations(arrestEvents)),
    timeToFirstEpinephrineMs: getTimeToFirstMs(getDoseEvents(arrestEvents, "epinephrineArrest")),
    firstRhythm:
      (arrestEvents.length === 0 ? timeline : arrestEvents)
        .map((event) => getEventRhythm(event) ?? event.after.rhythm?.code)
        .find(Boolean) ?? null,
    roscTimesMs: timeline.filter(isRosc).map((event) => event.tMs),
    longestPause:
      [...pauses].sort((first, second) => second.durationMs - first.durationMs)[0] ?? null,
    longPauseCount: ccfPercent === null ? null : pauses.filter(isLongPause).length,
  };
}
