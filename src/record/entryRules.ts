import { MAX_EVENT_COUNT } from "../input/limits";
import type { EventType } from "./eventData";
import { type Entry, type EventTime, isCorrection, isLive } from "./sessionEvent";
import type { SessionRecord } from "./sessionRecord";

/** A full record still takes these, so that the arrest can be closed truthfully. */
const CLOSING_EVENT_TYPES: EventType[] = ["cpr_stop", "rosc", "efforts_stopped"];

type EntryRefusal = "entryLimit" | "unknownEvent" | "timeOutOfRange";

/** Returns the invariant that appending `entry` to `record` would break, or `null`. */
export function findEntryRefusal(record: SessionRecord, entry: Entry): EntryRefusal | null {
  const isClosing = !isCorrection(entry) && CLOSING_EVENT_TYPES.includes(entry.type);
  if (record.events.length + record.corrections.length >= MAX_EVENT_COUNT && !isClosing)
    return "entryLimit";
  if (!isCorrection(entry))
    return isPossibleTime(entry, entry.enteredAtMs) ? null : "timeOutOfRange";

  const { eventId, enteredAtMs, change } = entry;
  if (!record.events.some((event) => event.id === eventId)) return "unknownEvent";
  return change.kind === "move" && !isPossibleTime(change.time, enteredAtMs)
    ? "timeOutOfRange"
    : null;
}

function isPossibleTime(time: EventTime, enteredAtMs: number): boolean {
  return isLive(time) ? time.tMs >= 0 && time.tMs <= enteredAtMs : time.tMs <= 0;
}
