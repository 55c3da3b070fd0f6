import { type Amount, type DoseOrder, formatDoseOrder, getOneTapAmounts } from "./doseAmounts";
import { type DrugId, DRUGS } from "./drugs";
import type { Regimen } from "./regimen";
import { ARREST_REGIMENS } from "./table/arrestRegimens";
import { RHYTHM_REGIMENS } from "./table/rhythmRegimens";
import { SUPPORT_REGIMENS } from "./table/supportRegimens";

/** Stored events refer to these keys, so a key is never renamed or removed. */
export const REGIMEN_TABLE = { ...ARREST_REGIMENS, ...RHYTHM_REGIMENS, ...SUPPORT_REGIMENS };

export type RegimenId = keyof typeof REGIMEN_TABLE;

/** The id of a regimen that has a reminder timer. */
type TimedRegimenId = {
  [Id in RegimenId]: (typeof REGIMEN_TABLE)[Id] extends { timer: object } ? Id : never;
}[RegimenId];

export const REGIMEN_IDS = Object.keys(REGIMEN_TABLE) as RegimenId[];

export const TIMED_REGIMEN_IDS = REGIMEN_IDS.filter(
  (regimenId): regimenId is TimedRegimenId => getRegimen(regimenId).timer !== undefined,
);

/** Arrest magnesium has no repeat timer, but its first dose can fall due. */
export const REMINDED_REGIMEN_IDS = [...TIMED_REGIMEN_IDS, "magnesiumArrest"] as const;
export type RemindedRegimenId = (typeof REMINDED_REGIMEN_IDS)[number];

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
export function getNextDoseOrder(regimenId: RegimenId, doseCount: number): DoseOrder {
  const [firstDose, laterDose = firstDose] = getRegimen(regimenId).doses;
  return doseCount === 0 ? firstDose : laterDose;
}

export function getNextDoseText(regimenId: RegimenId, doseCount: number): string {
  return formatDoseOrder(getNextDoseOrder(regimenId, doseCount));
}

/** Returns each amount that logs one of a regimen's doses in one tap. */
export function getUsualAmounts(regimenId: RegimenId): Amount[] {
  const amounts = getRegimen(regimenId).doses.flatMap(getOneTapAmounts);
  return [...new Map(amounts.map((amount) => [amount.value, amount])).values()];
}

export function hasReachedMaxDoses(regimenId: RegimenId, doseCount: number): boolean {
  return doseCount >= (getRegimen(regimenId).maxDoses ?? Infinity);
}

export function isRegimenId(id: string): id is RegimenId {
  return id in REGIMEN_TABLE;
}
