import { DRUG_IDS, type DrugId, DRUGS } from "../drugs/drugs";
import { getRegimenIdsOfDrug, isArrestRegimen } from "../drugs/regimens";
import { en } from "../i18n/en";
import { zhHant } from "../i18n/zh-Hant";
import { normalizeInput } from "../input/parseInput";

/**
 * Returns the drugs whose name, aliases, class or indications, in either language, contain every
 * word of `query`. Drugs whose name or alias starts with the query come first.
 */
export function searchDrugs(query: string): DrugId[] {
  const foldedQuery = foldText(query);
  const matchingIds = DRUG_IDS.filter((drugId) => {
    const searchText = foldText([...getNames(drugId), ...getDescriptions(drugId)].join(" "));
    return foldedQuery.split(" ").every((word) => searchText.includes(word));
  });
  const hasNamePrefix = (drugId: DrugId): boolean =>
    getNames(drugId).some((name) => foldText(name).startsWith(foldedQuery));
  return [
    ...matchingIds.filter(hasNamePrefix),
    ...matchingIds.filter((drugId) => !hasNamePrefix(drugId)),
  ];
}

function getNames(drugId: DrugId): string[] {
  return [DRUGS[drugId].name, ...DRUGS[drugId].aliases];
}

function getDescriptions(drugId: DrugId): string[] {
  const regimenIds = getRegimenIdsOfDrug(drugId);
  return [en, zhHant].flatMap(({ drugs, regimens }) => [
    drugs.classes[DRUGS[drugId].drugClass],
    regimenIds.some(isArrestRegimen) ? drugs.contexts.arrest : "",
    ...regimenIds.map((regimenId) => regimens[regimenId].indication),
  ]);
}

/** Also folds British "ae", so "hyperkalemia" matches "hyperkalaemia". */
function foldText(text: string): string {
  return normalizeInput(text).replaceAll("ae", "e");
}

/** Returns the one drug that `name` names, with or without its salt or strength. */
export function findDrugByName(name: string): DrugId | undefined {
  const foldedName = foldText(name);
  const matchingIds = DRUG_IDS.filter((drugId) =>
    [...getNames(drugId), DRUGS[drugId].abbreviation]
      .map(foldText)
      .some((knownName) => `${knownName} `.startsWith(`${foldedName} `)),
  );
  return matchingIds.length === 1 ? matchingIds[0] : undefined;
}
