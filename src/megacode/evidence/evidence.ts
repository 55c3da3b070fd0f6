import type { Timeline, TimelineEvent } from "../../session/timeline";
import { formatDuration } from "../../time/formatTime";
import { floorToSecond } from "../../time/time";
import { judgeAmount } from "../amounts";
import { getArrestPeriods, type Run, type RunSpan } from "../run";

/** The timeline's verdict on one rubric item, and the figure behind it. */
export interface Evidence {
  isPassed: boolean;
  /** The action was correct, but exceeded its time limit. */
  isLate?: boolean;
  textKey:
    | "percent"
    | "rate"
    | "longestSeconds"
    | "apart"
    | "cprBetween"
    | "afterArrest"
    | "afterRhythm"
    | "cprAfterArrest"
    | "shocksBefore"
    | "logged"
    | "wrongAmount"
    | "wrongRhythm"
    | "noCprAfter"
    | "none";
  value?: string | number;
  /** The action that the verdict rests on. */
  event?: TimelineEvent;
}

/** Returns `null` if the timeline cannot decide the item. */
export type EvidenceRule = (run: Run) => Evidence | null;

/** Passes for `events` with the right amounts. Their absence proves nothing, since taps can be missed. */
export function requireEvents(run: Run, events: Timeline): Evidence | null {
  const [event] = events;
  return event
    ? (findWrongAmount(run, events) ?? { isPassed: true, textKey: "logged", event })
    : null;
}

export function forbidEvents([event]: Timeline): Evidence {
  return event
    ? { isPassed: false, textKey: "logged", event }
    : { isPassed: true, textKey: "none" };
}

/** Like `forbidEvents`, but undecided while the patient still has their first pulse. */
export function forbidPulseEvents(run: Run, events: Timeline): Evidence | null {
  return events.length > 0 || getArrestPeriods(run).length > 0 ? forbidEvents(events) : null;
}

export function findWrongAmount(run: Run, events: Timeline): Evidence | null {
  const event = events.find((candidate) => judgeAmount(run, candidate) !== "right");
  return event ? { isPassed: false, textKey: "wrongAmount", event } : null;
}

/** Judges the time from `startMs` to `event` as it is displayed, in whole seconds. */
export function checkDelay(
  event: TimelineEvent,
  startMs: number,
  maxDelayMs: number,
  textKey: Evidence["textKey"],
): Evidence {
  const delayMs = floorToSecond(Math.max(event.tMs - startMs, 0));
  const isLate = delayMs > maxDelayMs;
  return { isPassed: !isLate, isLate, textKey, value: formatDuration(delayMs), event };
}

/** Judges a delay from the start of `span`, which is the arrest's own start if no arrest rhythm came before. */
export function checkDelayInSpan(
  run: Run,
  event: TimelineEvent,
  span: RunSpan,
  maxDelayMs: number,
): Evidence {
  const startsArrest = getArrestPeriods(run).some(({ startMs }) => startMs === span.startMs);
  return checkDelay(event, span.startMs, maxDelayMs, startsArrest ? "afterArrest" : "afterRhythm");
}

/** `108–114`, or one value if both ends format alike. */
export function formatRange(values: number[], formatValue: (value: number) => string): string {
  const ends = [Math.min(...values), Math.max(...values)].map(formatValue);
  return [...new Set(ends)].join("–");
}

/**
 * Returns the whole seconds from `fromMs` to `nextMs`. If the arrest ends first, the time to its end
 * counts only if that is already over `maxMs`.
 */
export function findGapMs(
  run: Run,
  fromMs: number,
  nextMs: number | undefined,
  maxMs: number,
): number | null {
  const endMs = getArrestPeriods(run).find((period) => period.endMs >= fromMs)?.endMs ?? fromMs;
  if (nextMs !== undefined && nextMs <= endMs) return floorToSecond(Math.max(nextMs - fromMs, 0));

  const tailMs = floorToSecond(endMs - fromMs);
  return tailMs > maxMs ? tailMs : null;
}
