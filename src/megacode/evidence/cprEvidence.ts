import {
  calculateCcfPercent,
  CCF_TARGET_PERCENT,
  getPauses,
  isLongPause,
} from "../../session/compressionFraction";
import { getRateBand } from "../../session/compressionRate";
import { CYCLE_MS } from "../../session/cprCycle";
import { isDefibrillation } from "../../session/patient/applyArrestRhythm";
import { isRosc, type Timeline } from "../../session/timeline";
import { roundPauseToSeconds } from "../../time/formatTime";
import { SECOND_MS } from "../../time/time";
import { checkSpacing, type Evidence, formatRange, getArrestEndTimesMs } from "./evidence";

/** Entries this close together are one rhythm check, and a check may be this early or late. */
const RHYTHM_CHECK_TOLERANCE_MS = 30 * SECOND_MS;

export function checkCcf(timeline: Timeline, endMs: number): Evidence | null {
  const ccfPercent = calculateCcfPercent(timeline, endMs);
  if (ccfPercent === null) return null;
  return { isPassed: ccfPercent >= CCF_TARGET_PERCENT, textKey: "percent", value: ccfPercent };
}

export function checkCompressionRate(timeline: Timeline): Evidence | null {
  const ratesBpm = timeline
    .filter((event) => event.type === "rate_sample")
    .map((event) => event.payload.rateBpm);
  if (ratesBpm.length === 0) return null;
  const isPassed = ratesBpm.every((rateBpm) => getRateBand(rateBpm) === "inRange");
  return { isPassed, textKey: "rate", value: formatRange(ratesBpm, String) };
}

export function checkPauses(timeline: Timeline, endMs: number): Evidence | null {
  const pauses = getPauses(timeline, endMs);
  if (pauses.length === 0) return null;
  const longestMs = Math.max(...pauses.map((pause) => pause.durationMs));
  return {
    isPassed: !pauses.some(isLongPause),
    textKey: "longestSeconds",
    value: roundPauseToSeconds(longestMs),
  };
}

export function checkRhythmCheckSpacing(timeline: Timeline, endMs: number): Evidence | null {
  const checkTimesMs: number[] = [];
  for (const event of timeline) {
    const isCheck =
      isRosc(event) ||
      (event.after.phase === "arrest" &&
        (event.type === "rhythm" || isDefibrillation(event, event.after)));
    const isNewCheck = event.tMs - (checkTimesMs.at(-1) ?? -Infinity) > RHYTHM_CHECK_TOLERANCE_MS;
    if (isCheck && isNewCheck) checkTimesMs.push(event.tMs);
  }
  return checkSpacing(checkTimesMs, getArrestEndTimesMs(timeline, endMs), {
    minMs: CYCLE_MS - RHYTHM_CHECK_TOLERANCE_MS,
    maxMs: CYCLE_MS + RHYTHM_CHECK_TOLERANCE_MS,
  });
}
