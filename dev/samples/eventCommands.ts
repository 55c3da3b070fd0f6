import * as v from "valibot";
import { OBSERVATION_IDS } from "../../src/clinical/findings";
import { RHYTHM_CODES } from "../../src/clinical/rhythms";
import { type AmountUnit, getFixedAmount } from "../../src/drugs/doseAmounts";
import { getNextDoseOrder, isRegimenId, type RegimenId } from "../../src/drugs/regimens";
import { type EventData, eventDataSchema, type EventType } from "../../src/record/eventData";
import {
  createDoseData,
  createObservationData,
  createRhythmData,
} from "../../src/record/eventFactories";

const REGIMEN_ALIASES: Record<string, RegimenId> = {
  epinephrine: "epinephrineArrest",
  amiodarone: "amiodaroneArrest",
  lidocaine: "lidocaineArrest",
  magnesium: "magnesiumArrest",
  atropine: "atropineBradycardia",
  adenosine: "adenosineStandard",
  diltiazem: "diltiazemRateControl",
  metoprolol: "metoprololRateControl",
};

/** `?` is a value that is unknown. */
function parseValue(text = "?"): number | null {
  return text === "?" ? null : Number(text);
}

/** Each command returns an event's type and payload for the words that follow the command. */
const COMMANDS: Record<string, (...words: string[]) => [EventType, object]> = {
  on: () => ["cpr_start", {}],
  off: () => ["cpr_stop", {}],
  arrest: () => ["arrest", {}],
  rosc: () => ["rosc", {}],
  stop: () => ["efforts_stopped", {}],
  pulse: () => ["rhythm", { rhythm: "organized" }],
  shock: (joules = "200") => ["shock", { energyJoules: parseValue(joules), isSynchronized: false }],
  cardioversion: (joules = "100") => [
    "shock",
    { energyJoules: parseValue(joules), isSynchronized: true },
  ],
  airway: (mode = "advanced") => ["airway", { mode }],
  tube: (confirmation) => [
    "airway_details",
    { device: "trachealTube", size: 7.5, isConfirmed: confirmation === "confirmed" },
  ],
  access: (route = "iv") => ["access", { route }],
  pacing: (rate, current, capture) => [
    "pacing",
    {
      action: "start",
      rateBpm: parseValue(rate),
      currentMa: parseValue(current),
      capture: capture ?? null,
    },
  ],
  procedure: (procedureId) => ["procedure", { procedureId }],
  rate: (rateBpm) => ["rate_sample", { rateBpm: Number(rateBpm) }],
  etco2: (etco2MmHg) => ["etco2", { etco2MmHg: Number(etco2MmHg) }],
  vitals: (systolic, diastolic, heartRate, spo2) => [
    "vitals",
    {
      systolicMmHg: parseValue(systolic),
      diastolicMmHg: parseValue(diastolic),
      heartRateBpm: parseValue(heartRate),
      spo2Percent: parseValue(spo2),
    },
  ],
  blood: (ph, potassium) => [
    "blood_result",
    {
      ph: parseValue(ph),
      potassiumMmolL: parseValue(potassium),
      glucose: null,
      glucoseUnit: "mmol/L",
      lactateMmolL: null,
    },
  ],
  fluid: (volume) => ["fluid", { kind: "crystalloid", volumeMl: parseValue(volume) }],
  finding: (findingId) => ["finding", { findingId, isPresent: true }],
  withdraw: (findingId) => ["finding", { findingId, isPresent: false }],
  cause: (causeId, status = "suspected") => ["cause", { causeId, status }],
  note: (...words) => ["note", { text: words.join(" ") }],
  dismiss: (name = "") => ["reminder_dismissed", { reminderId: REGIMEN_ALIASES[name] ?? name }],
  stage: (stageIndex) => ["stage", { stageIndex: Number(stageIndex) }],
};

/**
 * Returns the event for one of `COMMANDS`, a rhythm code, an observation id, or a regimen id or
 * alias. A regimen logs its next dose, or the amount that follows it, as in `lidocaine 100 mg`.
 */
export function parseCommand(
  [command = "", ...words]: string[],
  earlierEvents: EventData[] = [],
): EventData {
  const regimenId = REGIMEN_ALIASES[command] ?? command;
  if (isRegimenId(regimenId)) {
    const [value, unit] = words;
    const doseCount = earlierEvents.filter(
      (event) => event.type === "drug" && event.payload.regimenId === regimenId,
    ).length;
    const amount = value
      ? { value: Number(value), unit: unit as AmountUnit }
      : getFixedAmount(getNextDoseOrder(regimenId, doseCount));
    return v.parse(eventDataSchema, createDoseData(regimenId, amount, null));
  }

  const rhythm = RHYTHM_CODES.find((code) => code === command);
  if (rhythm) return createRhythmData(rhythm);
  const observationId = OBSERVATION_IDS.find((id) => id === command);
  if (observationId) return createObservationData(observationId);

  const createEvent = COMMANDS[command];
  if (!createEvent) throw new Error(`Unknown command "${command}" in event script`);
  const [type, payload] = createEvent(...words);
  return v.parse(eventDataSchema, { type, payload });
}
