import { CARDIOVERSION_JOULES, ENERGY_PRESETS_JOULES } from "../../src/clinical/shockEnergies";
import { DOSE_FIGURES } from "../../src/drugs/doseFigures";
import { parseTable } from "../support/parseTable";
import { tEnglish } from "../support/translators";

/** Transcribed from the sources in the last column, not from the app's tables. */
const EXPECTED_FIGURES = parseTable(`
  epinephrineDiluteVolume | 10 mL (0.1 mg/mL) | product strength
  epinephrineAmpouleVolume | 1 mL (1 mg/mL) | product strength
  epinephrineImStrength | 1 mg/mL | ERC 2025 special circumstances
  epinephrineToxicityLimit | 1 mcg/kg | ASRA
  salineFlush | 20 mL | customary
  amiodaroneLateInfusion | 0.5 mg/min | customary
  amiodaroneAfRange | 150–300 mg | AF guideline 2023
  amiodaroneErcCardioversion | 300 mg | ERC 2025 advanced life support
  procainamideErcCardioversion | 10–15 mg/kg | ERC 2025 advanced life support
  procainamideErcMaximum | 1 g | ERC 2025 advanced life support
  lidocaineErcFirst | 100 mg | ERC 2025 advanced life support
  lidocaineErcSecond | 50 mg | ERC 2025 advanced life support
  lidocaineInjectionRate | 25–50 mg/min | product label
  lidocaineHourlyMaximum | 300 mg | product label
  atropineErc | 0.5 mg | ERC 2025 advanced life support
  atropineMinimum | 0.5 mg | customary
  adenosineErcThird | 18 mg | ERC 2025 advanced life support
  diltiazemInfusionStart | 5 mg/h | AHA 2025 part 9
  verapamilByWeight | 0.075–0.15 mg/kg | AHA 2025 part 9
  calciumChlorideVolume | 10 mL (10%) | ERC 2025 special circumstances
  calciumChloridePoisoningVolume | 20 mL (10%) | AHA 2025 part 10
  calciumGluconateVolume | 30 mL (10%) | ERC 2025 special circumstances
  calciumGluconatePoisoningVolume | 60 mL (10%) | AHA 2025 part 10
  bicarbonateByWeight | 1 mEq/kg | customary in the US
  bicarbonateStrength | 8.4% = 1 mEq/mL | product strength
  bicarbonateInfusion | 1–3 mL/kg/h (150 mEq/L) | AHA 2025 part 10
  naloxoneNasal | 2–4 mg | AHA 2025 part 10
  digoxinFabVial | 40 mg | AHA 2025 part 10
  digoxinPerFabVial | 0.5 mg | AHA 2025 part 10
  digoxinFabEmpiricVials | 10–20 | AHA 2025 part 10
  glucoseHyperkalemia | 25 g | ERC 2025 special circumstances
  glucoseInfusion | 50 mL/h (10%) | ERC 2025 special circumstances
  salbutamolNebulized | 10–20 mg | ERC 2025 special circumstances
  isoproterenolErcStart | 5 mcg/min | ERC 2025 advanced life support
  lipidFixedBolus | 100 mL | ASRA
  lipidFixedInfusion | 250 mL | ASRA
  crystalloidBolus | 1–2 L | customary
  valsalvaSyringe | 10 mL | REVERT 2015
  biphasicEnergy | 120–200 J | AHA 2025 part 9
  monophasicEnergy | 360 J | AHA 2025 part 9
  ercFirstShockEnergy | 150 J | ERC 2025 advanced life support
  ercNarrowComplexEnergy | 70–120 J | ERC 2025 advanced life support
  ercWideComplexEnergy | 120–150 J | ERC 2025 advanced life support
`);

it("has an expected row for every dose figure", () => {
  expect(Object.keys(DOSE_FIGURES).sort()).toEqual(EXPECTED_FIGURES.map(([name]) => name).sort());
});

it.each(EXPECTED_FIGURES)("%s is %s (%s)", (name, expected, _source) => {
  expect(DOSE_FIGURES[name]).toBe(expected);
});

it("cardioverts at the first energies of AHA 2025 part 9", () => {
  expect(CARDIOVERSION_JOULES).toEqual({
    atrialFibrillation: 200,
    atrialFlutter: 200,
    svt: 100,
    monomorphicVt: 100,
  });
});

it("offers the energies from the lowest first cardioversion to the monophasic shock of AHA 2025 part 9", () => {
  expect(ENERGY_PRESETS_JOULES).toEqual([100, 120, 150, 200, 300, 360]);
});

it.each([
  ["regimens.diltiazemRateControl.avoidIn.3", /third-degree block/],
  ["regimens.diltiazemRateControl.avoidIn.4", /IV beta blocker/],
  ["regimens.verapamilRateControl.avoidIn.3", /third-degree block/],
  ["regimens.verapamilRateControl.avoidIn.4", /IV beta blocker/],
  ["regimens.lidocaineWithPulse.instruction", /25–50 mg\/min, and 300 mg in an hour/],
  ["regimens.calciumChlorideArrest.notes.0", /^1 g is 10 mL \(10%\)/],
  ["causes.potassium.treatment.0", /calcium chloride 1 g or gluconate 3 g/],
  ["steps.roscAirway.points.2", /35–45 mmHg, unless severely acidaemic/],
  [
    "circumstances.localAnestheticToxicity.treatment.0",
    /1.5 mL\/kg, then 0.25 mL\/kg\/min, to 12 mL\/kg/,
  ],
  ["answers.antiarrhythmicInfusion.hint", /^Amiodarone or procainamide$/],
])("%s says %s", (key, expected) => {
  expect(tEnglish(key)).toMatch(expected);
});
