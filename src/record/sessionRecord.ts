import * as v from "valibot";
import { ANSWER_IDS } from "../clinical/answerIds";
import { NODE_IDS } from "../clinical/nodeIds";
import type { ClockReading } from "../time/sessionClock";
import { HOUR_MS } from "../time/time";
import { megacodeScoreSchema, rubricMarksSchema, SCENARIO_IDS } from "./megacodeRecord";
import { correctionSchema, type Entries, eventSchema } from "./sessionEvent";
import { integerSchema, nonNegativeIntegerSchema, timestampSchema } from "./valueSchemas";

/** Cues stop after this long with no entry. */
const IDLE_TIMEOUT_MS = HOUR_MS;

export const OUTCOMES = ["rosc", "terminated", "transferred"] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const LOCATION_IDS = [
  "ward",
  "emergency",
  "criticalCare",
  "procedureRoom",
  "outOfHospital",
  "other",
] as const;

/** Optional facts about the arrest. None identifies the patient. */
const arrestDetailsSchema = v.partial(
  v.object({
    isWitnessed: v.boolean(),
    isMonitored: v.boolean(),
    locationId: v.picklist(LOCATION_IDS),
  }),
);
export type ArrestDetails = v.InferOutput<typeof arrestDetailsSchema>;

export const baseSessionSchema = v.object({
  id: v.string(),
  startedAt: timestampSchema,
  /** The UTC offset in force at `startedAt`. Every clock time of the session uses it. */
  utcOffsetMinutes: integerSchema,
  /** `startedAt` plus the elapsed time at End, so it is immune to wall-clock changes. */
  endedAt: v.nullable(timestampSchema),
  outcome: v.nullable(v.picklist(OUTCOMES)),
  /** The time of the ROSC or the stop, if the session was ended with no entry for it. */
  arrestEndMs: v.optional(v.nullable(nonNegativeIntegerSchema), null),
  details: v.optional(arrestDetailsSchema, {}),
  notes: v.string(),
});

const megacodeSessionSchema = v.object({
  ...baseSessionSchema.entries,
  kind: v.literal("megacode"),
  scenarioId: v.picklist(SCENARIO_IDS),
  studentLabel: v.nullable(v.string()),
  /** The stage before any `stage` event. Above 0 only from format 1, which did not time stages. */
  initialStageIndex: nonNegativeIntegerSchema,
  marks: rubricMarksSchema,
  /** The keys of the critical errors that the instructor has withdrawn. */
  withdrawnErrorKeys: v.optional(v.array(v.string()), []),
  /** Present if the student ran the case alone. Such a run is never scored. */
  practice: v.optional(v.nullable(v.object({ seed: integerSchema, isCoached: v.boolean() })), null),
  /** `null` until it is saved. It never changes afterwards. */
  score: v.nullable(megacodeScoreSchema),
});

const sessionSchema = v.variant("kind", [
  v.object({
    ...baseSessionSchema.entries,
    kind: v.literal("live"),
    scenarioId: v.null(),
    studentLabel: v.null(),
  }),
  megacodeSessionSchema,
]);

export type Session = v.InferOutput<typeof sessionSchema>;
export type MegacodeSession = v.InferOutput<typeof megacodeSessionSchema>;

/** The step on screen and the steps that led to it. */
const protocolPositionSchema = v.object({
  nodeId: v.picklist(NODE_IDS),
  path: v.array(
    v.object({
      nodeId: v.picklist(NODE_IDS),
      /** `null` if the step was left without an answer, by a link or the overview. */
      answerId: v.nullable(v.picklist(ANSWER_IDS)),
      /** The last event that the answer logged, if it logged any. */
      eventId: v.optional(v.string()),
    }),
  ),
});

export type ProtocolPosition = v.InferOutput<typeof protocolPositionSchema>;

export const sessionRecordSchema = v.object({
  session: sessionSchema,
  events: v.array(eventSchema),
  corrections: v.array(correctionSchema),
  clockAnchor: v.object({
    elapsedMs: nonNegativeIntegerSchema,
    monotonicMs: integerSchema,
    wallClockMs: integerSchema,
  }),
  /** The elapsed time at which an idle session was last resumed; 0 if it never was. */
  resumedAtMs: nonNegativeIntegerSchema,
  /** The mute button overrides the metronome setting for this session only. */
  metronomeOverride: v.optional(v.nullable(v.boolean()), null),
  /**
   * The position is current while the phase that `phaseEventId` began lasts. A step that a later
   * release has dropped loses the position, and never the record.
   */
  protocol: v.fallback(
    v.nullable(
      v.object({ position: protocolPositionSchema, phaseEventId: v.nullable(v.string()) }),
    ),
    null,
  ),
});

export type SessionRecord = v.InferOutput<typeof sessionRecordSchema>;

export type MegacodeRecord = SessionRecord & { session: MegacodeSession };

export function isMegacodeRecord(
  record: SessionRecord | null | undefined,
): record is MegacodeRecord {
  return record?.session.kind === "megacode";
}

export type MegacodeSetup = Pick<MegacodeSession, "scenarioId" | "studentLabel" | "practice">;

/** Returns the empty record of a session that starts at `reading`. */
export function createSessionRecord(
  identity: Pick<Session, "id" | "utcOffsetMinutes">,
  reading: ClockReading,
  megacode?: MegacodeSetup,
): SessionRecord {
  const session = {
    ...identity,
    startedAt: new Date(reading.wallClockMs).toISOString(),
    endedAt: null,
    outcome: null,
    arrestEndMs: null,
    details: {},
    notes: "",
  };
  return {
    session: megacode
      ? {
          ...session,
          ...megacode,
          kind: "megacode",
          initialStageIndex: 0,
          marks: {},
          withdrawnErrorKeys: [],
          score: null,
        }
      : { ...session, kind: "live", scenarioId: null, studentLabel: null },
    events: [],
    corrections: [],
    clockAnchor: { ...reading, elapsedMs: 0 },
    resumedAtMs: 0,
    metronomeOverride: null,
    protocol: null,
  };
}

/** Returns how long an ended session was recorded, or the last stored time of an open one. */
export function getRecordedMs({ session, clockAnchor }: SessionRecord): number {
  if (session.endedAt === null) return clockAnchor.elapsedMs;
  return Date.parse(session.endedAt) - Date.parse(session.startedAt);
}

export function getEndedAt(session: Session, recordedMs: number): string {
  return new Date(Date.parse(session.startedAt) + recordedMs).toISOString();
}

export function getLastEntryMs({ events, corrections }: Entries): number {
  return [...events, ...corrections].reduce(
    (latestMs, entry) => Math.max(latestMs, entry.enteredAtMs),
    0,
  );
}

export function getIdleAtMs(record: SessionRecord): number {
  return Math.max(getLastEntryMs(record), record.resumedAtMs) + IDLE_TIMEOUT_MS;
}

export function closeRecord(
  record: SessionRecord,
  recordedMs: number,
  result: Pick<Session, "outcome" | "arrestEndMs">,
): SessionRecord {
  const endedAt = getEndedAt(record.session, recordedMs);
  return { ...record, session: { ...record.session, ...result, endedAt }, protocol: null };
}
