import { z } from "zod";
import { getRegimen } from "../drugs/regimens";
import { DIMENSION_IDS, RUBRIC_ITEM_IDS, SCENARIO_IDS } from "../record/megacodeRecord";
import { AIRWAY_MODES } from "../record/sessionEvent";
import {
  getDurationMs,
  OUTCOMES,
  type Session,
  SESSION_KINDS,
  type SessionRecord,
} from "../record/sessionRecord";
import { getSessionSnapshot, type SessionSnapshot } from "../session/sessionSnapshot";
import { buildTimeline } from "../session/timeline";
import { getAirwayMode } from "../session/ventilation";
import { eventSchema } from "./eventSchema";

const RECORD_VERSION = 1;

export const sessionSchema = z.object({
  id: z.string(),
  kind: z.enum(SESSION_KINDS),
  startedAt: z.iso.datetime(),
  utcOffsetMinutes: z.int(),
  endedAt: z.iso.datetime().nullable(),
  outcome: z.enum(OUTCOMES).nullable(),
  studentLabel: z.string().nullable(),
  scenarioId: z.enum(SCENARIO_IDS).nullable(),
  notes: z.string(),
});

const rubricItemIdSchema = z.enum(RUBRIC_ITEM_IDS);

const storedRecordSchema = z.object({
  version: z.literal(RECORD_VERSION),
  session: sessionSchema,
  events: z.array(eventSchema),
  clockAnchor: z.object({
    elapsedMs: z.int().nonnegative(),
    monotonicMs: z.int(),
    wallClockMs: z.int(),
  }),
  resumedAtMs: z.int().nonnegative(),
  megacodeProgress: z
    .object({
      stageIndex: z.int().nonnegative(),
      marks: z.partialRecord(rubricItemIdSchema, z.boolean()),
    })
    .nullable(),
  score: z
    .object({
      sessionId: z.string(),
      standard: z.enum(AIRWAY_MODES),
      dimensions: z.record(z.enum(DIMENSION_IDS), z.int()),
      total: z.int(),
      items: z.array(z.object({ id: rubricItemIdSchema, passed: z.boolean() })),
    })
    .nullable(),
});

/** Adds the derived fields, which describe the record to other readers and are never read back. */
export function serializeRecord(record: SessionRecord): string {
  const { session } = record;
  const timeline = buildTimeline(record.events);
  const snapshot = getSessionSnapshot(timeline, getDurationMs(record));
  return JSON.stringify({
    version: RECORD_VERSION,
    ...record,
    session: {
      ...session,
      state: getSessionState(session, snapshot),
      airwayMode: getAirwayMode(timeline),
      ccfPercent: snapshot.ccfPercent,
    },
    reminders: snapshot.reminders.map((reminder) => ({
      id: `${session.id}:${reminder.regimenId}`,
      sessionId: session.id,
      drugId: getRegimen(reminder.regimenId).drugId,
      ...reminder,
    })),
  });
}

/** Throws if `json` is damaged or has a version that this release does not know. */
export function parseRecord(json: string): SessionRecord {
  const { version, ...record } = storedRecordSchema.parse(JSON.parse(json));
  return record;
}

function getSessionState(
  session: Session,
  snapshot: SessionSnapshot,
): "active" | "paused" | "ended" {
  if (session.endedAt !== null) return "ended";
  return snapshot.handsOffMs === null ? "active" : "paused";
}
