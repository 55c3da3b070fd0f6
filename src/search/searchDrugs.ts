import { DRUG_IDS, type DrugId, DRUGS } from "../drugs/drugs";
import {
  getRegimen,
  getRegimenIdsOfDrug,
  isArrestRegimen,
  type RegimenId,
} from "../drugs/regimens";
import { en } from "../i18n/en";
import type { RegimenText } from "../i18n/translation";
import { zhHant } from "../i18n/zh-Hant";
import { normalizeInput } from "../input/parseInput";
import { matchesAll, splitWords } from "./matchWords";

/**
 * Returns, for each drug that matches every word of `query` in either language, its first matching
 * regimen. Drugs that match by name come first.
 */
export function searchDrugs(query: string): RegimenId[] {
  const queryWords = splitWords(query);
  const matchesName = (drugId: DrugId): boolean =>
    matchesAll(queryWords, splitWords(getNames(drugId).join(" ")));
  const matchesRegimen = (regimenId: RegimenId): boolean =>
    matchesAll(queryWords, splitWords(getSearchText(regimenId)));

  return [
    ...DRUG_IDS.filter(matchesName),
    ...DRUG_IDS.filter((drugId) => !matchesName(drugId)),
  ].flatMap((drugId) => getRegimenIdsOfDrug(drugId).find(matchesRegimen) ?? []);
}

function getNames(drugId: DrugId): string[] {
  const { name, abbreviation, aliases } = DRUGS[drugId];
  return [name, abbreviation, ...aliases];
}

function getSearchText(regimenId: RegimenId): string {
  const { drugId } = getRegimen(regimenId);
  const descriptions = [en, zhHant].flatMap(({ drugs, regimens }) => {
    const { indication, keywords }: RegimenText = regimens[regimenId];
    return [
      drugs.classes[DRUGS[drugId].drugClass],
      isArrestRegimen(regimenId) ? drugs.contexts.arrest : "",
      indication,
      keywords,
    ];
  });
  return [...getNames(drugId), ...descriptions].join(" ");
}

/** Returns the one drug that `name` names, with or without its salt or strength. */
export function findDrugByName(name: string): DrugId | undefined {
  const matchingIds = DRUG_IDS.filter((drugId) =>
    getNames(drugId).some((knownName) =>
      `${normalizeInput(knownName)} `.startsWith(`${normalizeInput(name)} `),
    ),
  );
  return matchingIds.length === 1 ? matchingIds[0] : undefined;
}
