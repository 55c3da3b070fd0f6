import { getRegimen } from "../../src/drugs/regimens";
import { searchDrugs } from "../../src/search/searchDrugs";
import { searchSteps } from "../../src/search/searchSteps";

function searchDrugIds(query) {
  return searchDrugs(query).map((regimenId) => getRegimen(regimenId).drugId);
}

it.each([
  " ADRENALINE ",
  "ｅｐｉ",
  "腎上腺素",
  "bosmin",
  "anaphylaxis",
  "asystole",
  "ventricular fibrillation",
  "心室顫動",
])("finds epinephrine first for %j", (query) => {
  expect(searchDrugIds(query)[0]).toBe("epinephrine");
});

it.each(["hyperkalemia", "Hyperkalaemia", "hyperkala", "高血鉀"])(
  "finds drugs by the indication %j",
  (query) => {
    expect(searchDrugIds(query)).toEqual([
      "calciumChloride",
      "calciumGluconate",
      "bicarbonate",
      "insulin",
    ]);
  },
);

it.each([
  ["noradrenaline", "norepinephrine"],
  ["lignocaine", "lidocaine"],
  ["NaHCO3", "bicarbonate"],
  ["NaHCO₃", "bicarbonate"],
  ["Cardizem", "diltiazem"],
  ["chloride　 calcium", "calciumChloride"],
])("finds only one drug for %j", (query, expected) => {
  expect(searchDrugIds(query)).toEqual([expected]);
});

it('does not find the drugs for SVT under "VT"', () => {
  expect(searchDrugIds("VT")).toEqual(["epinephrine", "amiodarone", "lidocaine", "procainamide"]);
});

it('does not find the drugs given "after" ROSC under "AF"', () => {
  expect(searchDrugIds("AF")).toEqual([
    "amiodarone",
    "diltiazem",
    "verapamil",
    "metoprolol",
    "esmolol",
    "digoxin",
  ]);
});

it("returns the regimen for the indication that was asked for", () => {
  expect(searchDrugs("epi brady")).toEqual(["epinephrineBradycardia"]);
});

it.each([
  ["cardioversion", "cardiovertAf"],
  ["同步整流", "cardiovertAf"],
  ["pacing", "pacingStart"],
  ["heart block", "blockComplete"],
  ["valsalva", "svtVagal"],
])("finds for %j the step %s", (query, expected) => {
  expect(searchSteps(query).map((node) => node.id)).toContain(expected);
});
