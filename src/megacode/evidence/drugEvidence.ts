import { isNonShockable } from "../../clinical/rhythms";
import { REGIMEN_TABLE } from "../../drugs/regimens";
import {
  ANTIARRHYTHMIC_IDS,
  ANTIARRHYTHMIC_SHOCK_COUNTS,
  EPINEPHRINE_SHOCK_COUNT,
} from "../../session/doseIndications";
import { getArrestOnsetMs } from "../../session/episodes";
import {
  getArrestEvents,
  getDefibrillations,
  getDoseEvents,
  getLoggedRhythms,
  type Timeline,
} from "../../session/timeline";
import { formatDuration } from "../../time/formatTime";
import { MINUTE_MS } from "../../time/time";
import {
  checkSpacing,
  type Evidence,
  forbidEvents,
  getArrestEndTimesMs,
  getEventsInNonShockableRhythm,
} from "./evidence";

const MAX_FIRST_EPINEPHRINE_DELAY_MS = 5 * MINUTE_MS;

/** On time is within 5 min of a non-shockable rhythm, or else between shocks 2 and 3. */
export function checkFirstEpinephrineTime(timeline: Timeline): Evidence | null {
  const arrestEvents = getArrestEvents(timeline);
  const [dose] = getDoseEvents(arrestEvents, "epinephrineArrest");
  if (!dose) return null;
  const earlierEvents = arrestEvents.slice(0, arrestEvents.indexOf(dose));
  const rhythms = getLoggedRhythms(earlierEvents);
  const nonShockable = rhythms.find(({ code }) => isNonShockable(code));
  const shockCount = getDefibrillations(earlierEvents).length;
  if (rhythms.length === 0 && shockCount === 0) return null;

  if (!nonShockable || shockCount > EPINEPHRINE_SHOCK_COUNT) {
    return {
      isPassed: shockCount === EPINEPHRINE_SHOCK_COUNT,
      textKey: "shocksBefore",
      value: shockCount,
    };
  }
  const beganNonShockable = nonShockable === rhythms[0];
  const delayMs =
    dose.tMs - (beganNonShockable ? (getArrestOnsetMs(timeline) ?? 0) : nonShockable.tMs);
  return {
    isPassed: delayMs <= MAX_FIRST_EPINEPHRINE_DELAY_MS,
    textKey: beganNonShockable ? "afterArrest" : "afterRhythm",
    value: formatDuration(delayMs),
  };
}

export function checkEpinephrineInterval(timeline: Timeline, endMs: number): Evidence | null {
  const { intervalMinMin, intervalMaxMin } = REGIMEN_TABLE.epinephrineArrest.timer;
  const doseTimesMs = getDoseEvents(getArrestEvents(timeline), "epinephrineArrest").map(
    (dose) => dose.tMs,
  );
  return checkSpacing(doseTimesMs, getArrestEndTimesMs(timeline, endMs), {
    minMs: intervalMinMin * MINUTE_MS,
    maxMs: intervalMaxMin * MINUTE_MS,
  });
}

export function checkAntiarrhythmicTiming(timeline: Timeline): Evidence | null {
  const [dose] = getDoseEvents(timeline, ...ANTIARRHYTHMIC_IDS);
  if (!dose) return null;
  const shockCount = getDefibrillations(timeline.slice(0, timeline.indexOf(dose))).length;
  return {
    isPassed: shockCount === ANTIARRHYTHMIC_SHOCK_COUNTS.firstDose,
    textKey: "shocksBefore",
    value: shockCount,
  };
}

export function checkNoAntiarrhythmic(timeline: Timeline): Evidence | null {
  const events = getEventsInNonShockableRhythm(timeline);
  return events.length === 0 ? null : forbidEvents(getDoseEvents(events, ...ANTIARRHYTHMIC_IDS));
}

/** An empty record does not show that the student chose to skip it, so this can only fail. */
export function checkAtropineSkipped(timeline: Timeline): Evidence | null {
  const doses = getDoseEvents(timeline, "atropineBradycardia");
  return doses.length === 0 ? null : forbidEvents(doses);
}
