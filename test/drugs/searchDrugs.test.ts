import { searchDrugs } from "../../src/search/searchDrugs";

it.each([" ADRENALINE ", "ｅｐｉ", "腎上腺素", "bosmin", "anaphylaxis"])(
  "finds epinephrine first for %j",
  (query) => {
    expect(searchDrugs(query)[0]).toBe("epinephrine");
  },
);

it.each(["hyperkalemia", "Hyperkalaemia", "高血鉀"])(
  "finds drugs by the indication %j",
  (query) => {
    expect(searchDrugs(query)).toEqual([
      "calciumChloride",
      "calciumGluconate",
      "bicarbonate",
      "insulin",
    ]);
  },
);

it("matches words in any order", () => {
  expect(searchDrugs("chloride　 calcium")).toEqual(["calciumChloride"]);
});

it("lists all 22 drugs for an empty query", () => {
  expect(searchDrugs(" ")).toHaveLength(22);
});
