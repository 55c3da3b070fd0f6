import {
  applyCorrections,
  type CorrectedEvent,
  type Entries,
  type EventTime,
  sortEvents,
} from "../record/sessionEvent";
import { buildTimeline, getOriginMs, type TimelineEvent } from "./timeline";

/** One line of a list or an export. */
export interface EventRow {
  event: CorrectedEvent;
  /** `undefined` for a voided event. */
  timelineEvent: TimelineEvent | undefined;
  /** The `tMs` that offsets count from. */
  originMs: number;
  /** `null` if the time is unknown. */
  offsetMs: number | null;
}

/** Returns one row per event in time order, voided ones too. */
export function getEventRows(entries: Entries): EventRow[] {
  const timeline = buildTimeline(entries);
  const originMs = getOriginMs(timeline);
  const timelineEvents = new Map(timeline.map((event) => [event.id, event]));
  return sortEvents(applyCorrections(entries)).map((event) => ({
    event,
    timelineEvent: timelineEvents.get(event.id),
    originMs,
    offsetMs: getOffsetMs(event, originMs),
  }));
}

/** Returns `null` if the time is unknown. */
export function getOffsetMs({ tMs, timing }: EventTime, originMs: number): number | null {
  return timing === "untimed" ? null : tMs - originMs;
}
