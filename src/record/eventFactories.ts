import type { FindingId, ObservationId, ProcedureId } from "../clinical/findings";
import type { RhythmCode } from "../clinical/rhythms";
import { type Amount, formatAmount } from "../drugs/doseAmounts";
import type { RegimenRoute } from "../drugs/regimen";
import { getRegimen, type RegimenId } from "../drugs/regimens";
import type { DataOf, DoseData, DoseGiven, EventData, PayloadOf, TreatmentData } from "./eventData";

export const CPR_START: EventData = { type: "cpr_start", payload: {} };
export const CPR_STOP: EventData = { type: "cpr_stop", payload: {} };
export const ARREST: EventData = { type: "arrest", payload: {} };
export const EFFORTS_STOPPED: EventData = { type: "efforts_stopped", payload: {} };
export const ROSC: EventData = { type: "rosc", payload: {} };

export function createRhythmData(rhythm: RhythmCode): EventData {
  return { type: "rhythm", payload: { rhythm } };
}

export function createShockData(
  energyJoules: number | null,
  isSynchronized: boolean,
): DataOf<"shock"> {
  return { type: "shock", payload: { energyJoules, isSynchronized } };
}

export function markPulseLost<Data extends TreatmentData>(data: Data): Data {
  return { ...data, payload: { ...data.payload, isPulseLost: true } };
}

export function createObservationData(observationId: ObservationId): EventData {
  return { type: "observation", payload: { observationId } };
}

export function createFindingData(findingId: FindingId, isPresent = true): EventData {
  return { type: "finding", payload: { findingId, isPresent } };
}

export function createProcedureData(procedureId: ProcedureId): EventData {
  return { type: "procedure", payload: { procedureId } };
}

export function createPacingData(payload: Partial<PayloadOf<"pacing">>): DataOf<"pacing"> {
  return {
    type: "pacing",
    payload: { action: "change", rateBpm: null, currentMa: null, capture: null, ...payload },
  };
}

/** Returns the two fields of a dose that hold its amount. `null` is an amount not recorded. */
function createAmountFields(amount: Amount | null): Pick<DoseGiven, "amount" | "doseText"> {
  return { amount, doseText: amount && formatAmount(amount) };
}

export function setDoseAmount<Data extends DoseData>(data: Data, amount: Amount | null): Data {
  return { ...data, payload: { ...data.payload, ...createAmountFields(amount) } };
}

/** Returns an entry for the infusion of `dose`'s drug, with its rate not recorded. */
export function createInfusionData(
  { drugId, regimenId, drugName }: DoseGiven,
  action: PayloadOf<"infusion">["action"],
): DataOf<"infusion"> {
  return {
    type: "infusion",
    payload: {
      drugId,
      regimenId,
      drugName,
      ...createAmountFields(null),
      route: regimenId && "iv",
      action,
    },
  };
}

const RECORDED_ROUTES: Record<RegimenRoute, DoseGiven["route"]> = {
  iv: "iv",
  ivRapid: "iv",
  infusion: "iv",
  ivIo: "ivIo",
  ivIoPush: "ivIo",
  im: "im",
  ivIoIm: "ivIoIm",
};

/** The route is the regimen's. Only "IV/IO" narrows, to `accessRoute`. */
export function createDoseData(
  regimenId: RegimenId,
  amount: Amount | null,
  accessRoute: PayloadOf<"access">["route"] | null,
): DoseData {
  const regimen = getRegimen(regimenId);
  const route = RECORDED_ROUTES[regimen.route];
  const dose = {
    drugId: regimen.drugId,
    regimenId,
    ...createAmountFields(amount),
    route: route === "ivIo" ? (accessRoute ?? route) : route,
  };
  return regimen.route === "infusion"
    ? { type: "infusion", payload: { ...dose, action: "start" } }
    : { type: "drug", payload: dose };
}

export function createUnlistedDoseData(drugName: string): DataOf<"drug"> {
  return {
    type: "drug",
    payload: { drugId: null, regimenId: null, drugName, ...createAmountFields(null), route: null },
  };
}

export const TWELVE_LEAD_ECG = createProcedureData("twelveLeadEcg");
export const OXYGEN = createProcedureData("oxygen");
export const SEDATION = createProcedureData("sedation");
export const EXPERT_CONSULTATION = createProcedureData("expertConsultation");
export const IV_ACCESS: EventData = { type: "access", payload: { route: "iv" } };
export const IO_ACCESS: EventData = { type: "access", payload: { route: "io" } };
export const AIRWAY_PLACED: EventData = { type: "airway", payload: { mode: "advanced" } };
export const PACING_STARTED = createPacingData({ action: "start" });
