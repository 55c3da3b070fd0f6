import { isNonShockable, isShockable } from "../../clinical/rhythms";
import { MAX_DELAYS_MS } from "../../clinical/timeTargets";
import type { DataOf } from "../../record/eventData";
import { MAX_PAUSE_MS } from "../../session/compressionFraction";
import { isRosc, type Timeline, type TimelineEvent } from "../../session/timeline";
import { floorToSecond, SECOND_MS } from "../../time/time";
import { getEventsIn, getPulseEvents, type Run } from "../run";
import {
  checkDelayInSpan,
  type Evidence,
  findWrongAmount,
  forbidEvents,
  requireEvents,
} from "./evidence";

export function getShocks(events: Timeline): (TimelineEvent & DataOf<"shock">)[] {
  return events.filter((event) => event.type === "shock");
}

/** Returns the unsynchronized shocks that were given in a shockable rhythm. */
export function getArrestShocks(run: Run): Timeline {
  return getShocks(getEventsIn(run, isShockable)).filter(({ payload }) => !payload.isSynchronized);
}

/** Timed from the first shockable rhythm. Every defibrillation also needs the right energy. */
export function checkFirstShockTime(run: Run): Evidence | null {
  const span = run.spans.find(({ rhythm }) => isShockable(rhythm));
  if (!span) return null;

  const shocks = getArrestShocks(run);
  const [event] = shocks;
  if (!event)
    return floorToSecond(run.endMs - span.startMs) > MAX_DELAYS_MS.shock
      ? { isPassed: false, textKey: "none" }
      : null;
  return findWrongAmount(run, shocks) ?? checkDelayInSpan(run, event, span, MAX_DELAYS_MS.shock);
}

export function checkNoInappropriateShock(run: Run): Evidence | null {
  const events = getEventsIn(run, isNonShockable);
  return events.length === 0 ? null : forbidEvents(getShocks(events));
}

export function checkCardioversion(run: Run): Evidence | null {
  const shocks = getShocks(getPulseEvents(run));
  const unsynchronizedShocks = shocks.filter(({ payload }) => !payload.isSynchronized);
  return unsynchronizedShocks.length > 0
    ? forbidEvents(unsynchronizedShocks)
    : requireEvents(run, shocks);
}

/** Only a shock whose pause was tapped shows how soon CPR resumed. */
export function checkCprResumed(run: Run): Evidence | null {
  const delaysMs: number[] = [];

  for (const event of getArrestShocks(run).filter(({ after }) => !after.isCprOn)) {
    const nextEvent = run.timeline
      .slice(run.timeline.indexOf(event))
      .find((later) => later.after.isCprOn || isRosc(later));
    const delayMs = floorToSecond((nextEvent?.tMs ?? run.endMs) - event.tMs);
    if (nextEvent?.after.isCprOn) delaysMs.push(delayMs);
    else if (nextEvent || delayMs > MAX_PAUSE_MS)
      return { isPassed: false, textKey: "noCprAfter", event };
  }
  if (delaysMs.length === 0) return null;

  const longestMs = Math.max(...delaysMs);
  const isLate = longestMs > MAX_PAUSE_MS;
  return { isPassed: !isLate, isLate, textKey: "longestSeconds", value: longestMs / SECOND_MS };
}
