import { z } from "zod";
import { ANSWER_IDS } from "../clinical/answerIds";
import { NODE_IDS } from "../clinical/nodeIds";
import type { ClockReading } from "../time/sessionClock";
import { HOUR_MS } from "../time/time";
import { megacodeScoreSchema, rubricMarksSchema, SCENARIO_IDS } from "./megacodeRecord";
import { correctionSchema, type Entries, eventSchema } from "./sessionEvent";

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
const arrestDetailsSchema = z
  .object({ isWitnessed: z.boolean(), isMonitored: z.boolean(), locationId: z.enum(LOCATION_IDS) })
  .partial();
export type ArrestDetails = z.infer<typeof arrestDetailsSchema>;

export const baseSessionSchema = z.object({
  id: z.string(),
  startedAt: z.iso.datetime(),
  /** The UTC offset in force at `startedAt`. Every clock time of the session uses it. */
  utcOffsetMinutes: z.int(),
  /** `startedAt` plus the elapsed time at End, so it is immune to wall-clock changes. */
  endedAt: z.iso.datetime().nullable(),
  outcome: z.enum(OUTCOMES).nullable(),
  /** The time of the ROSC or the stop, if the session was ended with no entry for it. */
  arrestEndMs: z.int().nonnegative().nullable().default(null),
  details: arrestDetailsSchema.default({}),
  notes: z.string(),
});

const megacodeSessionSchema = baseSessionSchema.extend({
  kind: z.literal("megacode"),
  scenarioId: z.enum(SCENARIO_IDS),
  studentLabel: z.string().nullable(),
  /** The stage before any `stage` event. Above 0 only from format 1, which did not time stages. */
  initialStageIndex: z.int().nonnegative(),
  marks: rubricMarksSchema,
  /** The keys of the critical errors that the instructor has withdrawn. */
  withdrawnErrorKeys: z.array(z.string()).default([]),
  /** Present if the student ran the case alone. Such a run is never scored. */
  practice: z.object({ seed: z.int(), isCoached: z.boolean() }).nullable().default(null),
  /** `null` until it is saved. It never changes afterwards. */
  score: megacodeScoreSchema.nullable(),
});

const sessionSchema = z.discriminatedUnion("kind", [
  baseSessionSchema.extend({
    kind: z.literal("live"),
    scenarioId: z.null(),
    studentLabel: z.null(),
  }),
  megacodeSessionSchema,
]);

export type Session = z.infer<typeof sessionSchema>;
export type MegacodeSession = z.infer<typeof megacodeSessionSchema>;

/** The step on screen and the steps that led to it. */
const protocolPositionSchema = z.object({
  nodeId: z.enum(NODE_IDS),
  path: z.array(
    z.object({
      nodeId: z.enum(NODE_IDS),
      /** `null` if the step was left without an answer, by a link or the overview. */
      answerId: z.enum(ANSWER_IDS).nullable(),
      /** The last event that the answer logged, if it logged any. */
      eventId: z.string().optional(),
    }),
  ),
});

export type ProtocolPosition = z.infer<typeof protocolPositionSchema>;

export const sessionRecordSchema = z.object({
  session: sessionSchema,
  events: z.array(eventSchema),
  corrections: z.array(correctionSchema),
  clockAnchor: z.object({
    elapsedMs: z.int().nonnegative(),
    monotonicMs: z.int(),
    wallClockMs: z.int(),
  }),
  /** The elapsed time at which an idle session was last resumed; 0 if it never was. */
  resumedAtMs: z.int().nonnegative(),
  /** The mute button overrides the metronome setting for this session only. */
  metronomeOverride: z.boolean().nullable().default(null),
  /**
   * The position is current while the phase that `phaseEventId` began lasts. A step that a later
   * release has dropped loses the position, and never the record.
   */
  protocol: z
    .object({ position: protocolPositionSchema, phaseEventId: z.string().nullable() })
    .nullable()
    .catch(null),
});

export type SessionRecord = z.infer<typeof sessionRecordSchema>;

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
