import * as v from "valibot";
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
import { finiteNumberSchema, nonNegativeIntegerSchema } from "./valueSchemas";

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
const measurementSchema = v.nullable(finiteNumberSchema);

const actionSchema = v.picklist(["start", "change", "stop"]);

/** Set if the recorder said, on logging an arrest treatment, that the pulse on record was lost. */
const isPulseLostSchema = v.optional(v.literal(true));

const doseSchema = v.object({
  /** Both ids are `null` for a drug outside the table, which has a `drugName` instead. */
  drugId: v.nullable(v.picklist(DRUG_IDS)),
  regimenId: v.nullable(v.picklist(REGIMEN_IDS)),
  drugName: v.optional(v.string()),
  amount: v.nullable(
    v.object({
      value: v.pipe(finiteNumberSchema, v.gtValue(0)),
      unit: v.picklist([...BOLUS_UNITS, ...RATE_UNITS]),
    }),
  ),
  /** The dose as it is shown. Format 1 stored only this, so it can exist without an `amount`. */
  doseText: v.nullable(v.string()),
  route: v.nullable(v.picklist(["iv", "io", "ivIo", "im", "ivIoIm"])),
});

export type DoseGiven = v.InferOutput<typeof doseSchema>;

function defineEvent<const Type extends string, Fields extends v.ObjectEntries>(
  type: Type,
  payload: Fields,
): v.ObjectSchema<
  { type: v.LiteralSchema<Type, undefined>; payload: v.ObjectSchema<Fields, undefined> },
  undefined
> {
  return v.object({ type: v.literal(type), payload: v.object(payload) });
}

/** What an event states. A stored type, field or code is never renamed or removed. */
export const eventDataSchema = v.variant("type", [
  defineEvent("cpr_start", {}),
  defineEvent("cpr_stop", {}),
  defineEvent("arrest", {}),
  defineEvent("rosc", {}),
  defineEvent("efforts_stopped", {}),
  defineEvent("rhythm", { rhythm: v.picklist(RHYTHM_CODES) }),
  defineEvent("shock", {
    energyJoules: measurementSchema,
    isSynchronized: v.boolean(),
    isPulseLost: isPulseLostSchema,
  }),
  defineEvent("drug", { ...doseSchema.entries, isPulseLost: isPulseLostSchema }),
  defineEvent("infusion", { ...doseSchema.entries, action: actionSchema }),
  defineEvent("airway", { mode: v.picklist(AIRWAY_MODES) }),
  defineEvent("airway_details", {
    device: v.nullable(v.picklist(["trachealTube", "supraglottic"])),
    size: measurementSchema,
    isConfirmed: v.boolean(),
  }),
  defineEvent("access", { route: v.picklist(["iv", "io"]) }),
  defineEvent("pacing", {
    action: actionSchema,
    rateBpm: measurementSchema,
    currentMa: measurementSchema,
    capture: v.nullable(v.picklist(["none", "electrical", "electricalOnly", "mechanical"])),
  }),
  defineEvent("procedure", { procedureId: v.picklist(PROCEDURE_IDS) }),
  defineEvent("rate_sample", { rateBpm: finiteNumberSchema }),
  defineEvent("etco2", { etco2MmHg: finiteNumberSchema }),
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
    glucoseUnit: v.picklist(["mmol/L", "mg/dL"]),
    lactateMmolL: measurementSchema,
  }),
  defineEvent("fluid", { kind: v.picklist(["crystalloid", "blood"]), volumeMl: measurementSchema }),
  defineEvent("observation", { observationId: v.picklist(OBSERVATION_IDS) }),
  defineEvent("finding", { findingId: v.picklist(FINDING_IDS), isPresent: v.boolean() }),
  // `considered` is the only status that format 1 had.
  defineEvent("cause", {
    causeId: v.picklist(CAUSE_IDS),
    status: v.picklist([...CAUSE_STATUSES, "considered"]),
  }),
  // `rhythm` is `null` in an assessment from format 1, which changed nothing.
  defineEvent("assessment", {
    answerIds: v.array(v.picklist(ASSESSMENT_ANSWER_IDS)),
    rhythm: v.nullable(v.picklist(RHYTHM_CODES)),
  }),
  defineEvent("note", { text: v.string() }),
  defineEvent("reminder_dismissed", { reminderId: v.picklist(REMINDER_IDS) }),
  defineEvent("stage", { stageIndex: nonNegativeIntegerSchema }),
]);

export type EventData = v.InferOutput<typeof eventDataSchema>;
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
