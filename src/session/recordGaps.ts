import { getEventRhythm, lacksAmount } from "../record/eventData";
import type { EventOf } from "../record/sessionEvent";
import { getArrestEvents, type Timeline } from "./timeline";

export type RecordGap =
  { kind: "amount"; event: EventOf<"drug" | "infusion"> } | { kind: "rhythm" };

/** Returns what the record lacks and the recorder could still add. */
export function getRecordGaps(timeline: Timeline): RecordGap[] {
  const amountGaps = timeline.flatMap((event): RecordGap[] =>
    lacksAmount(event) ? [{ kind: "amount", event }] : [],
  );
  const arrestEvents = getArrestEvents(timeline);
  const lacksRhythm =
    arrestEvents.length > 0 &&
    arrestEvents.every((event) => !getEventRhythm(event) && !event.after.rhythm);
  return lacksRhythm ? [{ kind: "rhythm" }, ...amountGaps] : amountGaps;
}
