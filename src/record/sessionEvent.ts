import * as v from "valibot";
import { eventDataSchema, type EventType } from "./eventData";
import { integerSchema, nonNegativeIntegerSchema } from "./valueSchemas";

const eventTimeSchema = v.object({
  /** When it happened, as an offset from the start of the recording. */
  tMs: integerSchema,
  /** The last two happened before the recording. An `untimed` event has a `tMs` of 0. */
  timing: v.picklist(["live", "reported", "untimed"]),
});

export type EventTime = v.InferOutput<typeof eventTimeSchema>;

export const UNKNOWN_TIME: EventTime = { tMs: 0, timing: "untimed" };

/** When the entry was made. The entries of one tap share it. */
const enteredAtMsSchema = nonNegativeIntegerSchema;

export const eventSchema = v.intersect([
  v.object({
    ...eventTimeSchema.entries,
    id: v.string(),
    sessionId: v.string(),
    enteredAtMs: enteredAtMsSchema,
  }),
  eventDataSchema,
]);

export type SessionEvent = v.InferOutput<typeof eventSchema>;
export type EventOf<Type extends EventType> = Extract<SessionEvent, { type: Type }>;

const changeSchema = v.variant("kind", [
  v.object({ kind: v.picklist(["void", "restore"]) }),
  v.object({ kind: v.literal("move"), time: eventTimeSchema }),
  v.object({ kind: v.literal("replace"), data: eventDataSchema }),
]);

export type EventChange = v.InferOutput<typeof changeSchema>;

export const correctionSchema = v.object({
  eventId: v.string(),
  enteredAtMs: enteredAtMsSchema,
  change: changeSchema,
});

export type Correction = v.InferOutput<typeof correctionSchema>;

/** What a record can gain. Nothing in it is ever overwritten or removed. */
export type Entry = SessionEvent | Correction;

/** Both lists are in entry order. */
export interface Entries {
  events: SessionEvent[];
  corrections: Correction[];
}

/** An event with its corrections applied. */
export type CorrectedEvent = SessionEvent & { isVoided: boolean; original: SessionEvent };

export function isCorrection(entry: Entry): entry is Correction {
  return "change" in entry;
}

export function isLive(time: EventTime): boolean {
  return time.timing === "live";
}

/** Returns every event, voided ones too, in entry order. */
export function applyCorrections({ events, corrections }: Entries): CorrectedEvent[] {
  const correctedEvents = new Map<string, CorrectedEvent>(
    events.map((event) => [event.id, { ...event, isVoided: false, original: event }]),
  );
  for (const { eventId, change } of corrections) {
    const event = correctedEvents.get(eventId);
    if (event) correctedEvents.set(eventId, applyChange(event, change));
  }
  return [...correctedEvents.values()];
}

function applyChange(event: CorrectedEvent, change: EventChange): CorrectedEvent {
  switch (change.kind) {
    case "void":
    case "restore":
      return { ...event, isVoided: change.kind === "void" };
    case "move":
      return { ...event, ...change.time };
    case "replace":
      return { ...event, ...change.data };
  }
}

/** Orders by time, then reported before live, then by entry. `events` must be in entry order. */
export function sortEvents(events: CorrectedEvent[]): CorrectedEvent[] {
  // An untimed event belongs to the reported arrest, so it goes before a reported ROSC.
  const untimedMs =
    events.findLast((event) => event.type === "rosc" && !isLive(event) && !event.isVoided)?.tMs ??
    0;
  const getSortMs = (event: EventTime): number =>
    event.timing === "untimed" ? untimedMs : event.tMs;
  return [...events].sort(
    (first, second) =>
      getSortMs(first) - getSortMs(second) || getTieRank(first) - getTieRank(second),
  );
}

function getTieRank(event: SessionEvent): number {
  if (isLive(event)) return 3;
  if (event.type === "arrest") return 0;
  return event.type === "rosc" ? 2 : 1;
}

/** Returns what Undo voids: the events of the last tap. A rate sample is not a tap. */
export function getUndoableEvents(events: CorrectedEvent[]): CorrectedEvent[] {
  const candidates = events.filter((event) => !event.isVoided && event.type !== "rate_sample");
  const lastTapMs = candidates.at(-1)?.enteredAtMs;
  return candidates.filter((event) => event.enteredAtMs === lastTapMs);
}
