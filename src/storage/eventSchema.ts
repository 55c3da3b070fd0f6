import { z } from "zod";
import { ASSESSMENT_ANSWER_IDS } from "../clinical/answerIds";
import { CAUSE_IDS } from "../clinical/reversibleCauses";
import { DRUG_IDS } from "../drugs/drugs";
import { REGIMEN_IDS, TIMED_REGIMEN_IDS } from "../drugs/regimens";
import {
  AIRWAY_MODES,
  NOTE_PRESETS,
  RHYTHM_CODES,
  type SessionEvent,
} from "../record/sessionEvent";

const offsetSchema = z.int().nonnegative();
const hasPulseSchema = z.literal(true).optional();

const baseSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  tMs: offsetSchema,
  originalTMs: offsetSchema.optional(),
  isVoided: z.boolean().optional(),
});

const notePayloadSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("text"), text: z.string() }),
  z.object({ kind: z.literal("preset"), preset: z.enum(NOTE_PRESETS) }),
  z.object({ kind: z.literal("etco2"), etco2MmHg: z.number() }),
  z.object({ kind: z.literal("cause"), causeId: z.enum(CAUSE_IDS) }),
  z.object({ kind: z.literal("assessment"), findingIds: z.array(z.enum(ASSESSMENT_ANSWER_IDS)) }),
]);

export const eventSchema: z.ZodType<SessionEvent> = z.discriminatedUnion("type", [
  baseSchema.extend({ type: z.enum(["cpr_start", "cpr_stop", "rosc"]), payload: z.object({}) }),
  baseSchema.extend({
    type: z.literal("rhythm"),
    payload: z.object({ rhythm: z.enum(RHYTHM_CODES) }),
  }),
  baseSchema.extend({
    type: z.literal("shock"),
    payload: z.object({
      energyJoules: z.number().nullable(),
      isSynchronized: z.boolean(),
      hasPulse: hasPulseSchema,
    }),
  }),
  baseSchema.extend({
    type: z.literal("drug"),
    payload: z.object({
      drugId: z.enum(DRUG_IDS).nullable(),
      regimenId: z.enum(REGIMEN_IDS).nullable(),
      doseText: z.string(),
      hasPulse: hasPulseSchema,
    }),
  }),
  baseSchema.extend({
    type: z.literal("airway"),
    payload: z.object({ mode: z.enum(AIRWAY_MODES) }),
  }),
  baseSchema.extend({ type: z.literal("rate_sample"), payload: z.object({ rateBpm: z.number() }) }),
  baseSchema.extend({ type: z.literal("note"), payload: notePayloadSchema }),
  baseSchema.extend({
    type: z.literal("reminder_dismissed"),
    payload: z.object({ reminderId: z.enum([...TIMED_REGIMEN_IDS, "rhythmCheck"]) }),
  }),
]);
