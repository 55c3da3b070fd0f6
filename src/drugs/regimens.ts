import { type DrugId, DRUGS } from "./drugs";
import { type Regimen, REGIMEN_TABLE } from "./regimenTable";

export type RegimenId = keyof typeof REGIMEN_TABLE;

/** The id of a regimen that has a reminder timer. */
export type TimedRegimenId = {
  [Id in RegimenId]: (typeof REGIMEN_TABLE)[Id] extends { timer: object } ? Id : never;
}[RegimenId];

export const REGIMEN_IDS = Object.keys(REGIMEN_TABLE) as RegimenId[];

export const TIMED_REGIMEN_IDS = REGIMEN_IDS.filter(
  (regimenId): regimenId is TimedRegimenId => getRegimen(regimenId).timer !== undefined,
);

export function getRegimen(regimenId: RegimenId): Regimen {
  return REGIMEN_TABLE[regimenId];
}

export function getRegimenIdsOfDrug(drugId: DrugId): RegimenId[] {
  return REGIMEN_IDS.filter((regimenId) => getRegimen(regimenId).drugId === drugId);
}

export function getDrugName(regimenId: RegimenId): string {
  return DRUGS[getRegimen(regimenId).drugId].name;
}

export function isArrestRegimen(regimenId: RegimenId): boolean {
  return getRegimen(regimenId).context !== "pulse";
}

/** Returns the dose that follows `doseCount` doses already given. */
export function getNextDoseText(regimenId: RegimenId, doseCount: number): string {
  const { doses } = getRegimen(regimenId);
  return doses[Math.min(doseCount, doses.length - 1)] as string;
}

export function hasReachedMaxDoses(regimenId: RegimenId, doseCount: number): boolean {
  return doseCount >= (getRegimen(regimenId).maxDoses ?? Infinity);
}
