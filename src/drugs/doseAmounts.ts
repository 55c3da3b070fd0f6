/** The units of a bolus as it is recorded. Stored events refer to them. */
export const BOLUS_UNITS = ["mg", "mcg", "g", "mEq", "units", "mL"] as const;

/** The units of an infusion rate. Stored events refer to them. */
export const RATE_UNITS = [
  "mcg/min",
  "mcg/kg/min",
  "mg/min",
  "mg/h",
  "mg/kg/h",
  "g/h",
  "units/kg/h",
  "mL/kg/min",
  "mL/h",
] as const;

export type AmountUnit = (typeof BOLUS_UNITS)[number] | (typeof RATE_UNITS)[number];

/** A bolus can be ordered by weight. It is always recorded as the amount given. */
type OrderUnit = AmountUnit | "mg/kg" | "mcg/kg" | "units/kg" | "mL/kg";

/** A recommended dose or rate. A `min` of 0 means "up to `max`". */
export interface DoseOrder {
  min: number;
  max: number;
  unit: OrderUnit;
}

export function createFixedDose(value: number, unit: OrderUnit): DoseOrder {
  return { min: value, max: value, unit };
}

export function createDoseRange(min: number, max: number, unit: OrderUnit): DoseOrder {
  return { min, max, unit };
}

/** `1 mg`, `1–1.5 mg/kg` or `≤ 3 mg`. */
export function formatDoseOrder({ min, max, unit }: DoseOrder): string {
  const maxText = `${max} ${max === 1 ? unit.replace("units", "unit") : unit}`;
  if (min === max) return maxText;
  return min === 0 ? `≤ ${maxText}` : `${min}–${maxText}`;
}
