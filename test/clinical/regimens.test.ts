import { formatDoseOrder } from "../../src/drugs/doseAmounts";
import {
  getDrugName,
  getNextDoseText,
  getRegimen,
  isArrestRegimen,
  REGIMEN_IDS,
  TIMED_REGIMEN_IDS,
} from "../../src/drugs/regimens";
import { describeMaximum, describeRepeat, describeRoute } from "../../src/format/describeDose";
import { parseTable } from "../support/parseTable";
import { tEnglish } from "../support/translators";

/**
 * Transcribed from the sources in the last column, not from the regimen table. A degree sign marks
 * a figure with weak confirmation. Columns: regimen, dose 1, later doses, route, repeat interval,
 * infusion, maximum, source. A dash is a figure that the source does not give.
 */
const EXPECTED_ROWS = parseTable(`
  epinephrineArrest | Epinephrine 1 mg | 1 mg | IV/IO | After 3–5 min | - | - | AHA 2025 part 9
  amiodaroneArrest | Amiodarone 300 mg | 150 mg | IV/IO push | After 3–5 min | - | 2 doses, 450 mg in all | AHA 2025 part 9; customary interval°
  lidocaineArrest | Lidocaine 1–1.5 mg/kg | 0.5–0.75 mg/kg | IV/IO | After 5–10 min | - | 2 doses | AHA 2025 part 9; AHA 2010 interval
  magnesiumArrest | Magnesium sulfate 1–2 g | 2 g | IV/IO over 1–2 min | Once, after 10–15 min | - | - | customary°
  calciumChlorideArrest | Calcium chloride 10% 1 g | 1 g | IV/IO push | - | - | - | ERC 2025 special circumstances
  calciumGluconateArrest | Calcium gluconate 10% 3 g | 3 g | IV/IO push | - | - | - | ERC 2025 special circumstances°
  bicarbonateArrest | Sodium bicarbonate 50 mEq | 50 mEq | IV/IO | Guided by blood gas | - | - | ERC 2025 special circumstances
  alteplaseArrest | Alteplase 50 mg | 50 mg | IV | - | - | - | customary°
  lipidArrest | Lipid emulsion 20% 1.5 mL/kg | 1.5 mL/kg | IV | - | 0.25 mL/kg/min | 12 mL/kg | ASRA
  atropineBradycardia | Atropine 1 mg | 1 mg | IV | After 3–5 min | - | 3 doses, 3 mg in all | AHA 2025 part 9
  adenosineStandard | Adenosine 6 mg | 12 mg | Fast IV push, then flush | After 1–2 min | - | 2 doses | AHA 2025 part 9
  adenosineTransplant | Adenosine 1 mg | 1 mg | Fast IV push, then flush | On expert advice | - | - | AHA 2025 part 9
  adenosineCentralLine | Adenosine 1–3 mg | 1–3 mg | Fast IV push, then flush | On expert advice | - | - | AHA 2025 part 9; older teaching°
  adenosineInteraction | Adenosine ≤ 3 mg | ≤ 3 mg | Fast IV push, then flush | On expert advice | - | - | older teaching°
  amiodaroneWideComplex | Amiodarone 150 mg | 150 mg | IV over 10 min | If VT returns, after 10 min or more | 1 mg/min | 2.2 g/24 h | AHA 2025 part 9
  amiodaroneRateControl | Amiodarone 300 mg | 300 mg | IV over 60 min | - | 10–50 mg/h | 2.2 g/24 h | AHA 2025 part 9
  procainamideWideComplex | Procainamide 20–50 mg/min | 20–50 mg/min | IV infusion | - | 1–4 mg/min | 17 mg/kg | AHA 2025 part 9
  lidocaineWithPulse | Lidocaine 1–1.5 mg/kg | 0.5–0.75 mg/kg | IV | After 5–10 min | 1–4 mg/min | 3 mg/kg | customary°
  magnesiumWithPulse | Magnesium sulfate 2 g | 2 g | IV over 10 min | - | 0.5–1 g/h | - | ERC 2025 advanced life support
  diltiazemRateControl | Diltiazem 0.25 mg/kg | 0.35 mg/kg | IV over 2 min | After 15 min | 5–15 mg/h | 2 doses | AHA 2025 part 9; AF guideline 2023
  verapamilRateControl | Verapamil 5–10 mg | ≤ 10 mg | IV over 2 min | After 30 min | - | 2 doses, 20 mg in all | AHA 2025 part 9
  metoprololRateControl | Metoprolol 2.5–5 mg | 2.5–5 mg | IV over 2 min | After 10 min | - | 3 doses, 15 mg in all | AHA 2025 part 9
  esmololRateControl | Esmolol 500 mcg/kg | 500 mcg/kg | IV over 1 min | Bolus before each step up | 50–300 mcg/kg/min | 300 mcg/kg/min | AHA 2025 part 9
  digoxinRateControl | Digoxin 0.25 mg | 0.25 mg | IV | After 6 h | - | 1.5 mg/24 h | AHA 2025 part 9
  dopamineBradycardia | Dopamine 5–20 mcg/kg/min | 5–20 mcg/kg/min | IV infusion | Titrate; wean slowly | - | 20 mcg/kg/min | AHA 2025 part 9
  epinephrineBradycardia | Epinephrine 2–10 mcg/min | 2–10 mcg/min | IV infusion | Titrate | - | - | AHA 2025 part 9
  norepinephrinePostRosc | Norepinephrine 0.1–0.5 mcg/kg/min | 0.1–0.5 mcg/kg/min | IV infusion | Titrate to MAP 65 mmHg or more | - | - | customary°
  epinephrinePostRosc | Epinephrine 2–10 mcg/min | 2–10 mcg/min | IV infusion | Titrate | - | - | customary°
  dopaminePostRosc | Dopamine 5–20 mcg/kg/min | 5–20 mcg/kg/min | IV infusion | Titrate | - | - | customary°
  epinephrineAnaphylaxis | Epinephrine 0.5 mg | 0.5 mg | IM | After 5 min | - | - | ERC 2025 special circumstances
  naloxoneOverdose | Naloxone 0.2–2 mg | 0.2–2 mg | IV/IO/IM | After 2–3 min | - | - | AHA 2025 part 10
  calciumGluconateHyperkalemia | Calcium gluconate 10% 3 g | 3 g | IV over 10 min | After 5–10 min if the ECG is no better | - | - | ERC 2025 special circumstances
  calciumChlorideHyperkalemia | Calcium chloride 10% 1 g | 1 g | IV over 5 min | After 5–10 min if the ECG is no better | - | - | ERC 2025 special circumstances
  calciumGluconatePoisoning | Calcium gluconate 10% 6 g | 6 g | IV over 5–10 min | - | 60–120 mg/kg/h | - | AHA 2025 part 10
  calciumChloridePoisoning | Calcium chloride 10% 2 g | 2 g | IV over 5–10 min | - | 20–40 mg/kg/h | - | AHA 2025 part 10
  bicarbonatePoisoning | Sodium bicarbonate 50–150 mEq | 50–150 mEq | IV | Guided by QRS and pressure | - | - | AHA 2025 part 10
  insulinHyperkalemia | Insulin with glucose 10 units | 10 units | IV | - | - | - | ERC 2025 special circumstances
  insulinPoisoning | Insulin with glucose 1 unit/kg | 1 unit/kg | IV | - | 1–10 units/kg/h | - | AHA 2025 part 10
  glucagonPoisoning | Glucagon 2–10 mg | 2–10 mg | IV over 3–5 min | - | 1–15 mg/h | - | AHA 2025 part 10
`);

it("has an expected row for every regimen", () => {
  expect([...REGIMEN_IDS].sort()).toEqual(EXPECTED_ROWS.map(([regimenId]) => regimenId).sort());
});

it.each(
  EXPECTED_ROWS.map(([regimenId, ...cells]) => [regimenId, cells.at(-1), cells.slice(0, -1)]),
)("%s matches its source (%s)", (regimenId, _source, expected) => {
  const { maintenance } = getRegimen(regimenId);

  expect([
    `${getDrugName(regimenId)} ${getNextDoseText(regimenId, 0)}`,
    getNextDoseText(regimenId, 1),
    describeRoute(regimenId, tEnglish),
    describeRepeat(regimenId, tEnglish) ?? "-",
    maintenance ? formatDoseOrder(maintenance) : "-",
    describeMaximum(regimenId, tEnglish) ?? "-",
  ]).toEqual(expected);
});

it("repeats by reminder only the regimens with a timer in their source", () => {
  expect([...TIMED_REGIMEN_IDS].sort()).toEqual([
    "adenosineStandard",
    "amiodaroneArrest",
    "atropineBradycardia",
    "diltiazemRateControl",
    "epinephrineAnaphylaxis",
    "epinephrineArrest",
    "lidocaineArrest",
    "metoprololRateControl",
    "naloxoneOverdose",
    "verapamilRateControl",
  ]);
});

it("keeps the pulseless regimens apart from those for a pulse", () => {
  expect(REGIMEN_IDS.filter(isArrestRegimen).sort()).toEqual([
    "alteplaseArrest",
    "amiodaroneArrest",
    "bicarbonateArrest",
    "calciumChlorideArrest",
    "calciumGluconateArrest",
    "epinephrineArrest",
    "lidocaineArrest",
    "lipidArrest",
    "magnesiumArrest",
  ]);
});
