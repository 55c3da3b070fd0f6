import { isNonShockable, type RhythmCode } from "../../clinical/rhythms";
import { getEventRhythm } from "../../record/eventData";
import { isRosc, type Timeline } from "../../session/timeline";
import { formatDuration, formatOffset } from "../../time/formatTime";

/** The timeline's verdict on one rubric item, and the figure behind it. */
export interface Evidence {
  isPassed: boolean;
  textKey:
    | "percent"
    | "rate"
    | "longestSeconds"
    | "apart"
    | "afterArrest"
    | "afterRhythm"
    | "shocksBefore"
    | "loggedAt"
    | "noCprAfter"
    | "none";
  value?: string | number;
}

/** Returns `null` if the timeline cannot decide the item. */
export type EvidenceRule = (timeline: Timeline, endMs: number) => Evidence | null;

/** Passes if any of `events` exists. Their absence proves nothing, since taps can be missed. */
export function requireAnyEvent([event]: Timeline): Evidence | null {
  return event ? { isPassed: true, textKey: "loggedAt", value: formatOffset(event.tMs) } : null;
}

export function forbidEvents([event]: Timeline): Evidence {
  return event
    ? { isPassed: false, textKey: "loggedAt", value: formatOffset(event.tMs) }
    : { isPassed: true, textKey: "none" };
}

/** `108–114`, or one value if both ends format alike. */
export function formatRange(values: number[], formatValue: (value: number) => string): string {
  const ends = [Math.min(...values), Math.max(...values)].map(formatValue);
  return [...new Set(ends)].join("–");
}

/**
 * Checks the spacing of a repeated action. A gap that spans a ROSC is not judged, and the time
 * from the last action to the end of its arrest counts only if it is already too long.
 */
export function checkSpacing(
  timesMs: number[],
  arrestEndTimesMs: number[],
  limits: { minMs: number; maxMs: number },
): Evidence | null {
  const gapsMs = timesMs.flatMap((tMs, index) => {
    const arrestEndMs = arrestEndTimesMs.find((endMs) => endMs >= tMs) ?? tMs;
    const nextMs = timesMs[index + 1] ?? Infinity;
    if (nextMs <= arrestEndMs) return [nextMs - tMs];
    return arrestEndMs - tMs > limits.maxMs ? [arrestEndMs - tMs] : [];
  });
  if (gapsMs.length === 0) return null;
  const isPassed = gapsMs.every((gapMs) => gapMs >= limits.minMs && gapMs <= limits.maxMs);
  return { isPassed, textKey: "apart", value: formatRange(gapsMs, formatDuration) };
}

export function getArrestEndTimesMs(timeline: Timeline, endMs: number): number[] {
  return [...timeline.filter(isRosc).map((event) => event.tMs), endMs];
}

/** Returns the events at which the last logged rhythm was PEA or asystole. */
export function getEventsInNonShockableRhythm(timeline: Timeline): Timeline {
  let lastRhythm: RhythmCode | undefined;
  return timeline.filter((event) => {
    lastRhythm = getEventRhythm(event) ?? lastRhythm;
    return isNonShockable(lastRhythm);
  });
}
