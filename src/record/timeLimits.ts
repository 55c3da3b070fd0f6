import { HOUR_MS } from "../time/time";
import { getEventRhythm } from "./eventData";
import { type CorrectedEvent, isLive, type SessionEvent, sortEvents } from "./sessionEvent";

/** A late start reaches this far back. */
export const MAX_LATE_START_MS = 3 * HOUR_MS;

export interface TimeRange {
  minMs: number;
  maxMs: number;
}

/** Returns the times to which `event` can be moved. `events` must be in entry order. */
export function getMoveRange(
  events: CorrectedEvent[],
  event: CorrectedEvent,
  nowMs: number,
): TimeRange {
  const validEvents = events.filter((other) => !other.isVoided || other.id === event.id);
  if (!isLive(event)) return getReportedRange(validEvents, event);
  if (!isCirculationEvent(event)) return { minMs: 0, maxMs: nowMs };

  const neighbors = sortEvents(validEvents).filter(
    (other) => isLive(other) && isCirculationEvent(other),
  );
  const index = neighbors.findIndex(({ id }) => id === event.id);
  const previous = neighbors[index - 1];
  const next = neighbors[index + 1];
  // Simultaneous events keep their entry order, so a neighbor entered out of turn needs a gap.
  const getGapMs = (first: SessionEvent, second: SessionEvent): number =>
    Number(first.enteredAtMs > second.enteredAtMs);
  return {
    minMs: previous ? previous.tMs + getGapMs(previous, event) : 0,
    maxMs: next ? next.tMs - getGapMs(event, next) : nowMs,
  };
}

/** These switch CPR on or off, so passing one another would change whether it runs now. */
function isCirculationEvent(event: SessionEvent): boolean {
  return (
    ["cpr_start", "cpr_stop", "efforts_stopped"].includes(event.type) ||
    getEventRhythm(event) === "organized"
  );
}

/** The arrest comes before whatever else is reported, and all of it before the recording. */
function getReportedRange(events: CorrectedEvent[], event: CorrectedEvent): TimeRange {
  const others = events.filter((other) => other.timing === "reported" && other.id !== event.id);
  if (event.type === "arrest")
    return { minMs: -MAX_LATE_START_MS, maxMs: Math.min(0, ...others.map(({ tMs }) => tMs)) };
  return {
    minMs: others.find(({ type }) => type === "arrest")?.tMs ?? -MAX_LATE_START_MS,
    maxMs: 0,
  };
}

export function clampTimeMs(tMs: number, { minMs, maxMs }: TimeRange): number {
  return Math.min(Math.max(tMs, minMs), maxMs);
}
