import { MAX_EVENT_COUNT } from "../input/limits";
import type { EventType } from "./eventData";
import { applyCorrections, type Entry, type EventTime, isCorrection, isLive } from "./sessionEvent";
import { getIdleAtMs, type SessionRecord } from "./sessionRecord";
import { clampTimeMs, getMoveRange, MAX_LATE_START_MS } from "./timeLimits";

/** A full record still takes these, so that the arrest can be closed truthfully. */
const CLOSING_EVENT_TYPES: EventType[] = ["cpr_stop", "rosc", "efforts_stopped"];

type EntryRefusal = "sessionIdle" | "entryLimit" | "unknownEvent" | "timeOutOfRange";

/** Returns the invariant that appending `entry` to `record` would break, or `null`. */
export function findEntryRefusal(record: SessionRecord, entry: Entry): EntryRefusal | null {
  // After a long gap, the next tap may well concern another patient.
  if (entry.enteredAtMs >= getIdleAtMs(record)) return "sessionIdle";
  const isClosing = !isCorrection(entry) && CLOSING_EVENT_TYPES.includes(entry.type);
  if (record.events.length + record.corrections.length >= MAX_EVENT_COUNT && !isClosing)
    return "entryLimit";
  if (!isCorrection(entry))
    return isPossibleTime(entry, entry.enteredAtMs) ? null : "timeOutOfRange";

  const { eventId, enteredAtMs, change } = entry;
  const events = applyCorrections(record);
  const event = events.find(({ id }) => id === eventId);
  if (!event) return "unknownEvent";
  if (change.kind !== "move") return null;

  const { time } = change;
  const isInRange =
    time.timing === "untimed" ||
    clampTimeMs(time.tMs, getMoveRange(events, event, enteredAtMs)) === time.tMs;
  return isInRange && isLive(time) === isLive(event) ? null : "timeOutOfRange";
}

function isPossibleTime(time: EventTime, enteredAtMs: number): boolean {
  return isLive(time)
    ? time.tMs >= 0 && time.tMs <= enteredAtMs
    : time.tMs >= -MAX_LATE_START_MS && time.tMs <= 0;
}
