import { z } from "zod";
import { ASSESSMENT_ANSWER_IDS } from "../clinical/answerIds";
import {
  CIRCUMSTANCE_IDS,
  FINDING_IDS,
  OBSERVATION_IDS,
  PROCEDURE_IDS,
} from "../clinical/findings";
import { CAUSE_IDS, CAUSE_STATUSES } from "../clinical/reversibleCauses";
import { RHYTHM_CODES, type RhythmCode } from "../clinical/rhythms";
import { BOLUS_UNITS, RATE_UNITS } from "../drugs/doseAmounts";
import { DRUG_IDS } from "../drugs/drugs";
import { REGIMEN_IDS, REMINDED_REGIMEN_IDS } from "../drugs/regimens";

export const AIRWAY_MODES = ["standard", "advanced"] as const;
export type AirwayMode = (typeof AIRWAY_MODES)[number];

/** In the order in which the action row offers them. */
export const HINT_IDS = [
  ...CIRCUMSTANCE_IDS,
  "access",
  "causes",
  "airway",
  "airwayConfirmation",
] as const;
export type HintId = (typeof HINT_IDS)[number];

const REMINDER_IDS = [...REMINDED_REGIMEN_IDS, ...HINT_IDS, "rhythmCheck", "shock"] as const;
export type ReminderId = (typeof REMINDER_IDS)[number];

/** `null` is a value that was not recorded. */
const measurementSchema = z.number().nullable();

const actionSchema = z.enum(["start", "change", "stop"]);

/** Set if the recorder said, on logging an arrest treatment, that the pulse on record was lost. */
const isPulseLostSchema = z.literal(true).optional();

const doseSchema = z.object({
  /** Both ids are `null` for a drug outside the table, which has a `drugName` instead. */
  drugId: z.enum(DRUG_IDS).nullable(),
  regimenId: z.enum(REGIMEN_IDS).nullable(),
  drugName: z.string().optional(),
  amount: z
    .object({ value: z.number().positive(), unit: z.enum([...BOLUS_UNITS, ...RATE_UNITS]) })
    .nullable(),
  /** The dose as it is shown. Format 1 stored only this, so it can exist without an `amount`. */
  doseText: z.string().nullable(),
  route: z.enum(["iv", "io", "ivIo", "im", "ivIoIm"]).nullable(),
});

export type DoseGiven = z.infer<typeof doseSchema>;

function defineEvent<const Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  payload: Shape,
): z.ZodObject<{ type: z.ZodLiteral<Type>; payload: z.ZodObject<z.util.Writeable<Shape>> }> {
  return z.object({ type: z.literal(type), payload: z.object(payload) });
}

/** What an event states. A stored type, field or code is never renamed or removed. */
export const eventDataSchema = z.discriminatedUnion("type", [
  defineEvent("cpr_start", {}),
  defineEvent("cpr_stop", {}),
  defineEvent("arrest", {}),
  defineEvent("rosc", {}),
  defineEvent("efforts_stopped", {}),
  defineEvent("rhythm", { rhythm: z.enum(RHYTHM_CODES) }),
  defineEvent("shock", {
    energyJoules: measurementSchema,
    isSynchronized: z.boolean(),
    isPulseLost: isPulseLostSchema,
  }),
  defineEvent("drug", { ...doseSchema.shape, isPulseLost: isPulseLostSchema }),
  defineEvent("infusion", { ...doseSchema.shape, action: actionSchema }),
  defineEvent("airway", { mode: z.enum(AIRWAY_MODES) }),
  defineEvent("airway_details", {
    device: z.enum(["trachealTube", "supraglottic"]).nullable(),
    size: measurementSchema,
    isConfirmed: z.boolean(),
  }),
  defineEvent("access", { route: z.enum(["iv", "io"]) }),
  defineEvent("pacing", {
    action: actionSchema,
    rateBpm: measurementSchema,
    currentMa: measurementSchema,
    capture: z.enum(["none", "electrical", "electricalOnly", "mechanical"]).nullable(),
  }),
  defineEvent("procedure", { procedureId: z.enum(PROCEDURE_IDS) }),
  defineEvent("rate_sample", { rateBpm: z.number() }),
  defineEvent("etco2", { etco2MmHg: z.number() }),
  defineEvent("vitals", {
    systolicMmHg: measurementSchema,
    diastolicMmHg: measurementSchema,
    heartRateBpm: measurementSchema,
    spo2Percent: measurementSchema,
  }),
  defineEvent("blood_result", {
    ph: measurementSchema,
    potassiumMmolL: measurementSchema,
    glucose: measurementSchema,
    glucoseUnit: z.enum(["mmol/L", "mg/dL"]),
    lactateMmolL: measurementSchema,
  }),
  defineEvent("fluid", { kind: z.enum(["crystalloid", "blood"]), volumeMl: measurementSchema }),
  defineEvent("observation", { observationId: z.enum(OBSERVATION_IDS) }),
  defineEvent("finding", { findingId: z.enum(FINDING_IDS), isPresent: z.boolean() }),
  // `considered` is the only status that format 1 had.
  defineEvent("cause", {
    causeId: z.enum(CAUSE_IDS),
    status: z.enum([...CAUSE_STATUSES, "considered"]),
  }),
  // `rhythm` is `null` in an assessment from format 1, which changed nothing.
  defineEvent("assessment", {
    answerIds: z.array(z.enum(ASSESSMENT_ANSWER_IDS)),
    rhythm: z.enum(RHYTHM_CODES).nullable(),
  }),
  defineEvent("note", { text: z.string() }),
  defineEvent("reminder_dismissed", { reminderId: z.enum(REMINDER_IDS) }),
  defineEvent("stage", { stageIndex: z.int().nonnegative() }),
]);

export type EventData = z.infer<typeof eventDataSchema>;
export type EventType = EventData["type"];
export type DataOf<Type extends EventType> = Extract<EventData, { type: Type }>;
export type PayloadOf<Type extends EventType> = DataOf<Type>["payload"];
export type DoseData = DataOf<"drug" | "infusion">;
export type TreatmentData = DataOf<"shock" | "drug" | "infusion">;

/** Returns the rhythm that `data` states, if it states one. */
export function getEventRhythm(data: EventData): RhythmCode | undefined {
  if (data.type === "rosc") return "organized";
  if (data.type === "rhythm" || data.type === "assessment") return data.payload.rhythm ?? undefined;
  return undefined;
}

export function isDose(data: EventData): data is DoseData {
  return data.type === "drug" || data.type === "infusion";
}

export function isTreatment(data: EventData): data is TreatmentData {
  return data.type === "shock" || isDose(data);
}

/** Tells whether `data` is a bolus or a running infusion whose amount has not been recorded. */
export function lacksAmount(data: EventData): data is DoseData {
  const isStop = data.type === "infusion" && data.payload.action === "stop";
  return isDose(data) && data.payload.doseText === null && !isStop;
}
