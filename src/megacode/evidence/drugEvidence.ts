import { isArrestRhythm, isNonShockable, isShockable } from "../../clinical/rhythms";
import { MAX_DELAYS_MS } from "../../clinical/timeTargets";
import { REGIMEN_TABLE } from "../../drugs/regimens";
import {
  ANTIARRHYTHMIC_IDS,
  ANTIARRHYTHMIC_SHOCK_COUNTS,
  EPINEPHRINE_SHOCK_COUNT,
} from "../../session/doseIndications";
import { getDoseEvents, type TimelineEvent } from "../../session/timeline";
import { formatDuration } from "../../time/formatTime";
import { MINUTE_MS } from "../../time/time";
import { getEventsIn, getEventSpan, type Run } from "../run";
import {
  checkDelayInSpan,
  type Evidence,
  findGapMs,
  findWrongAmount,
  forbidEvents,
  formatRange,
  requireEvents,
} from "./evidence";
import { getArrestShocks } from "./shockEvidence";

/** On time is within 5 min of a non-shockable rhythm, or else between shocks 2 and 3. */
export function checkFirstEpinephrineTime(run: Run): Evidence | null {
  const [event] = getDoseEvents(getEventsIn(run, isArrestRhythm), "epinephrineArrest");
  if (!event) return null;

  const span = run.spans.find(
    ({ rhythm, startMs }) => isNonShockable(rhythm) && startMs <= event.tMs,
  );
  const isTimedByShocks = !span || countShocksBefore(run, event) > EPINEPHRINE_SHOCK_COUNT;
  return (
    findWrongAmount(run, [event]) ??
    (isTimedByShocks
      ? checkShockCount(run, event, EPINEPHRINE_SHOCK_COUNT)
      : checkDelayInSpan(run, event, span, MAX_DELAYS_MS.epinephrine))
  );
}

export function checkEpinephrineInterval(run: Run): Evidence | null {
  const { intervalMinMin, intervalMaxMin } = REGIMEN_TABLE.epinephrineArrest.timer;
  const [minMs, maxMs] = [intervalMinMin * MINUTE_MS, intervalMaxMin * MINUTE_MS];
  const doses = getDoseEvents(getEventsIn(run, isArrestRhythm), "epinephrineArrest");
  const gapsMs = doses.flatMap(
    ({ tMs }, index) => findGapMs(run, tMs, doses[index + 1]?.tMs, maxMs) ?? [],
  );
  // One dose is enough for an arrest that ends before the next is overdue.
  if (gapsMs.length === 0)
    return isArrestRhythm(run.spans.at(-1)?.rhythm) ? null : requireEvents(run, doses);

  const isEarly = gapsMs.some((gapMs) => gapMs < minMs);
  const isLate = !isEarly && gapsMs.some((gapMs) => gapMs > maxMs);
  return (
    findWrongAmount(run, doses.slice(1)) ?? {
      isPassed: !isEarly && !isLate,
      isLate,
      textKey: "apart",
      value: formatRange(gapsMs, formatDuration),
    }
  );
}

export function checkAntiarrhythmicTiming(run: Run): Evidence | null {
  const doses = getDoseEvents(run.timeline, ...ANTIARRHYTHMIC_IDS);
  const [event] = doses;
  if (!event) return null;

  if (!isShockable(getEventSpan(run, event).rhythm))
    return { isPassed: false, textKey: "wrongRhythm", event };
  return (
    findWrongAmount(run, doses) ??
    checkShockCount(run, event, ANTIARRHYTHMIC_SHOCK_COUNTS.firstDose)
  );
}

export function checkNoAntiarrhythmic(run: Run): Evidence | null {
  const events = getEventsIn(run, isNonShockable);
  return events.length === 0 ? null : forbidEvents(getDoseEvents(events, ...ANTIARRHYTHMIC_IDS));
}

function countShocksBefore(run: Run, event: TimelineEvent): number {
  return getArrestShocks(run).filter(({ tMs }) => tMs <= event.tMs).length;
}

function checkShockCount(run: Run, event: TimelineEvent, expectedCount: number): Evidence {
  const value = countShocksBefore(run, event);
  return {
    isPassed: value === expectedCount,
    isLate: value > expectedCount,
    textKey: "shocksBefore",
    value,
    event,
  };
}
