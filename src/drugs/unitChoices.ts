import { type AmountUnit, BOLUS_UNITS, getRecordedUnit } from "./doseAmounts";
import { getRegimen, type RegimenId } from "./regimens";

const MASS_UNITS: AmountUnit[] = ["mcg", "mg", "g"];

/** Returns the units in which an amount of a regimen can be typed. The first is the usual one. */
export function getUnitChoices(
  regimenId: RegimenId | null,
  isInfusion: boolean,
): [AmountUnit, ...AmountUnit[]] {
  const regimen = regimenId && getRegimen(regimenId);
  if (!regimen) return isInfusion ? ["mL/h", "mcg/min", "mcg/kg/min", "mg/h"] : [...BOLUS_UNITS];

  const isInfusionRegimen = regimen.route === "infusion";
  if (isInfusion) {
    const order = isInfusionRegimen ? regimen.doses[0] : regimen.maintenance;
    return moveToFront(order ? getRecordedUnit(order) : "mcg/min", [
      "mcg/min",
      "mcg/kg/min",
      "mL/h",
    ]);
  }
  const unit = isInfusionRegimen ? "mcg" : getRecordedUnit(regimen.doses[0]);
  return moveToFront(unit, MASS_UNITS.includes(unit) ? MASS_UNITS : []);
}

function moveToFront(unit: AmountUnit, units: AmountUnit[]): [AmountUnit, ...AmountUnit[]] {
  return [unit, ...units.filter((otherUnit) => otherUnit !== unit)];
}
