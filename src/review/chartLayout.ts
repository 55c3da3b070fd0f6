import type { RhythmCode } from "../clinical/rhythms";
import type { EventTime } from "../record/sessionEvent";
import { getDisplayedRhythm } from "../session/patient/patientState";
import type { Timeline } from "../session/timeline";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../time/time";

const MAX_TICK_INTERVAL_COUNT = 4;

const TICK_STEPS_MS = [
  ...[1, 2, 5, 10, 15, 30].map((seconds) => seconds * SECOND_MS),
  ...[1, 2, 4, 5, 10, 15, 30].map((minutes) => minutes * MINUTE_MS),
];

export interface RhythmSpan extends TimeSpan {
  rhythm: RhythmCode;
}

interface MarkerCluster {
  tMs: number;
  eventCount: number;
}

export interface TimeSpan {
  startMs: number;
  durationMs: number;
}

/** Returns at most five round offsets within `span`. */
export function getAxisTicksMs({ startMs, durationMs }: TimeSpan): number[] {
  const minStepMs = durationMs / MAX_TICK_INTERVAL_COUNT;
  const stepMs =
    TICK_STEPS_MS.find((candidateMs) => candidateMs >= minStepMs) ??
    Math.ceil(minStepMs / HOUR_MS) * HOUR_MS;
  const firstMs = Math.ceil(startMs / stepMs) * stepMs;
  return Array.from(
    { length: Math.floor((startMs + durationMs - firstMs) / stepMs) + 1 },
    (_, index) => firstMs + index * stepMs,
  );
}

/** Returns the part of `span` inside `view`, timed from the view's start, or `null` if there is none. */
export function clipSpan<Span extends TimeSpan>(span: Span, view: TimeSpan): Span | null {
  const startMs = Math.max(span.startMs - view.startMs, 0);
  const endMs = Math.min(span.startMs + span.durationMs - view.startMs, view.durationMs);
  return endMs > startMs ? { ...span, startMs, durationMs: endMs - startMs } : null;
}

/** Returns the timed events inside `view`, timed from its start. */
export function clipEvents<Event extends EventTime>(events: Event[], view: TimeSpan): Event[] {
  return events
    .map((event) => ({ ...event, tMs: event.tMs - view.startMs }))
    .filter(({ tMs, timing }) => timing !== "untimed" && tMs >= 0 && tMs <= view.durationMs);
}

/** Returns the spans over which the rhythm on record stayed the same. */
export function getRhythmSpans(timeline: Timeline, durationMs: number): RhythmSpan[] {
  const changes: { rhythm: RhythmCode | undefined; startMs: number }[] = [];
  for (const { after, tMs } of timeline) {
    const rhythm = after.phase === "stopped" ? undefined : getDisplayedRhythm(after);
    if (rhythm !== changes.at(-1)?.rhythm) changes.push({ rhythm, startMs: tMs });
  }
  return changes.flatMap(({ rhythm, startMs }, index) =>
    rhythm
      ? { rhythm, startMs, durationMs: (changes[index + 1]?.startMs ?? durationMs) - startMs }
      : [],
  );
}

/** Merges events into markers that are at least `minGapMs` apart, so that none overlap. */
export function clusterEvents(events: { tMs: number }[], minGapMs: number): MarkerCluster[] {
  const clusters: MarkerCluster[] = [];
  for (const { tMs } of events) {
    const lastCluster = clusters.at(-1);
    if (lastCluster && tMs - lastCluster.tMs < minGapMs) lastCluster.eventCount += 1;
    else clusters.push({ tMs, eventCount: 1 });
  }
  return clusters;
}
