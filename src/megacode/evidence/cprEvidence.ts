import {
  calculateCcfPercent,
  CCF_TARGET_PERCENT,
  getPauses,
  MAX_PAUSE_MS,
} from "../../session/compressionFraction";
import { getRateBand } from "../../session/compressionRate";
import { floorToSecond, SECOND_MS } from "../../time/time";
import { getArrestPeriods, type Run } from "../run";
import { checkDelay, type Evidence, formatRange } from "./evidence";

const MAX_CPR_DELAY_MS = 30 * SECOND_MS;

export function checkCcf({ timeline, endMs }: Run): Evidence | null {
  const ccfPercent = calculateCcfPercent(timeline, endMs);
  if (ccfPercent === null) return null;
  return { isPassed: ccfPercent >= CCF_TARGET_PERCENT, textKey: "percent", value: ccfPercent };
}

export function checkCompressionRate({ timeline }: Run): Evidence | null {
  const ratesBpm = timeline
    .filter((event) => event.type === "rate_sample")
    .map((event) => event.payload.rateBpm);
  if (ratesBpm.length === 0) return null;

  const isPassed = ratesBpm.every((rateBpm) => getRateBand(rateBpm) === "inRange");
  return { isPassed, textKey: "rate", value: formatRange(ratesBpm, String) };
}

export function checkCprStart(run: Run): Evidence | null {
  const [arrest] = getArrestPeriods(run);
  const event = run.timeline.find(({ type }) => type === "cpr_start");
  return arrest && event
    ? checkDelay(event, arrest.startMs, MAX_CPR_DELAY_MS, "cprAfterArrest")
    : null;
}

export function checkPauseLengths({ timeline, endMs }: Run): Evidence | null {
  const pauses = getPauses(timeline, endMs);
  if (pauses.length === 0) return null;

  const longestMs = floorToSecond(Math.max(...pauses.map((pause) => pause.durationMs)));
  return {
    isPassed: longestMs <= MAX_PAUSE_MS,
    textKey: "longestSeconds",
    value: longestMs / SECOND_MS,
  };
}

/** The wait for the first compression is a pause too. */
export function checkPauses(run: Run): Evidence | null {
  const startEvidence = checkCprStart(run);
  return startEvidence?.isLate ? startEvidence : checkPauseLengths(run);
}
