import { isArrestRhythm } from "../../clinical/rhythms";
import { getEventRhythm } from "../../record/eventData";
import { CYCLE_MS, getCprCycle } from "../../session/cprCycle";
import { isDefibrillation } from "../../session/patient/applyArrestRhythm";
import { isRosc, type Timeline } from "../../session/timeline";
import { formatDuration } from "../../time/formatTime";
import { MINUTE_MS, SECOND_MS } from "../../time/time";
import type { Run } from "../run";
import { type Evidence, findGapMs, formatRange } from "./evidence";

/** An interval of CPR may be this much shorter or longer than a cycle. */
const TOLERANCE_MS = 30 * SECOND_MS;
const MAX_CPR_INTERVAL_MS = CYCLE_MS + TOLERANCE_MS;
/** A shock this soon after its rhythm belongs to that check, and so does the CPR while charging. */
const MAX_CHARGING_MS = MINUTE_MS;

interface RhythmCheck {
  startMs: number;
  /** When CPR went on. */
  endMs: number;
  hasShock: boolean;
  isInPause: boolean;
}

export function checkRhythmCheckSpacing(run: Run): Evidence | null {
  const checks = getRhythmChecks(run.timeline);
  const cprIntervals = checks.flatMap(({ endMs }, index) => {
    const nextMs = checks[index + 1]?.startMs;
    const durationMs = findGapMs(run, endMs, nextMs, MAX_CPR_INTERVAL_MS);
    return durationMs === null
      ? []
      : {
          durationMs,
          isOnTimer: nextMs !== undefined && isCalledByTimer(run.timeline, endMs, nextMs),
        };
  });
  if (cprIntervals.length === 0) return null;

  const isLate = cprIntervals.some(({ durationMs }) => durationMs > MAX_CPR_INTERVAL_MS);
  const isEarly = cprIntervals.some(
    ({ durationMs, isOnTimer }) => durationMs < CYCLE_MS - TOLERANCE_MS && !isOnTimer,
  );
  return {
    isPassed: !isLate && !isEarly,
    isLate: isLate && !isEarly,
    textKey: "cprBetween",
    value: formatRange(
      cprIntervals.map(({ durationMs }) => durationMs),
      formatDuration,
    ),
  };
}

function getRhythmChecks(timeline: Timeline): RhythmCheck[] {
  const checks: RhythmCheck[] = [];

  for (const event of timeline) {
    const { tMs, before, after } = event;
    const check = checks.at(-1);
    if (check?.isInPause)
      Object.assign(check, { endMs: tMs, isInPause: !after.isCprOn && after.phase === "arrest" });

    const hasShock = isDefibrillation(event, after);
    const showsRhythm =
      isRosc(event) ||
      isArrestRhythm(getEventRhythm(event)) ||
      (event.type === "stage" && before.pause !== null);
    if (!hasShock && !showsRhythm) continue;

    const fields = { endMs: tMs, isInPause: !after.isCprOn && after.phase === "arrest" };
    const continuesCheck =
      check &&
      !(hasShock && check.hasShock) &&
      tMs - check.endMs <= (hasShock ? MAX_CHARGING_MS : TOLERANCE_MS);
    if (continuesCheck) Object.assign(check, fields, { hasShock: check.hasShock || hasShock });
    else checks.push({ ...fields, startMs: before.pause?.startMs ?? tMs, hasShock });
  }
  return checks;
}

/** Tells whether the cycle timer ran out during an interval of CPR, shortly before it ended. */
function isCalledByTimer(timeline: Timeline, startMs: number, endMs: number): boolean {
  const { rhythmCheckAtMs } = getCprCycle(
    timeline.filter(({ tMs }) => tMs < endMs),
    endMs,
  );
  return (
    rhythmCheckAtMs !== null && rhythmCheckAtMs > startMs && endMs - rhythmCheckAtMs <= TOLERANCE_MS
  );
}
