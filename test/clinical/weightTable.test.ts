import { formatDoseOrder } from "../../src/drugs/doseAmounts";
import { getNextDoseOrder } from "../../src/drugs/regimens";
import { getWeightTable } from "../../src/drugs/weightTable";
import { parseTable } from "../support/parseTable";

it.each(
  parseTable(`
  diltiazemRateControl | 0 | 12.5 mg, 15 mg, 17.5 mg, 20 mg, 25 mg
  diltiazemRateControl | 1 | 17.5 mg, 21 mg, 24.5 mg, 28 mg, 35 mg
  lidocaineArrest | 0 | 50–75 mg, 60–90 mg, 70–105 mg, 80–120 mg, 100–150 mg
  lidocaineArrest | 1 | 25–37.5 mg, 30–45 mg, 35–52.5 mg, 40–60 mg, 50–75 mg
  esmololRateControl | 0 | 25 mg, 30 mg, 35 mg, 40 mg, 50 mg
  insulinPoisoning | 0 | 50 units, 60 units, 70 units, 80 units, 100 units
  lipidArrest | 0 | 75 mL, 90 mL, 105 mL, 100 mL, 100 mL
`),
)("%s after %s doses, at 50, 60, 70, 80 and 100 kg, is %s", (regimenId, doseCount, expected) => {
  const columns = getWeightTable(regimenId, getNextDoseOrder(regimenId, Number(doseCount)));

  expect(columns.map(({ dose }) => formatDoseOrder(dose)).join(", ")).toBe(expected);
});

it.each(["dopamineBradycardia", "epinephrineArrest"])("has no table for %s", (regimenId) => {
  expect(getWeightTable(regimenId, getNextDoseOrder(regimenId, 0))).toEqual([]);
});
