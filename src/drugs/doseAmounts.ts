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

/** A bolus can be ordered by weight. It is always recorded as the amount given, in these units. */
const UNITS_OF_WEIGHT_ORDERS = {
  "mg/kg": "mg",
  "mcg/kg": "mcg",
  "units/kg": "units",
  "mL/kg": "mL",
} as const;

type OrderUnit = AmountUnit | keyof typeof UNITS_OF_WEIGHT_ORDERS;

const MICROGRAMS_PER_UNIT: Partial<Record<AmountUnit, number>> = { mcg: 1, mg: 1000, g: 1_000_000 };

/** In a wider range, most doses lie between the ends. */
const MAX_SHORT_RANGE_RATIO = 2;

/** A dose or a rate that was given. */
export interface Amount {
  value: number;
  unit: AmountUnit;
}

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

export function formatAmount({ value, unit }: Amount): string {
  return formatDoseOrder(createFixedDose(value, unit));
}

function isWeightUnit(unit: OrderUnit): unit is keyof typeof UNITS_OF_WEIGHT_ORDERS {
  return unit in UNITS_OF_WEIGHT_ORDERS;
}

/** Returns the unit in which a dose of `order` is recorded. */
export function getRecordedUnit({ unit }: DoseOrder): AmountUnit {
  return isWeightUnit(unit) ? UNITS_OF_WEIGHT_ORDERS[unit] : unit;
}

/** Returns the one amount that satisfies `order`, or `null` for a range or an order by weight. */
export function getFixedAmount({ min, max, unit }: DoseOrder): Amount | null {
  return min === max && !isWeightUnit(unit) ? { value: max, unit } : null;
}

/** Returns the amounts that log in one tap: a fixed dose, or the ends of a short range. */
export function getOneTapAmounts({ min, max, unit }: DoseOrder): Amount[] {
  if (isWeightUnit(unit) || max > min * MAX_SHORT_RANGE_RATIO) return [];
  return [...new Set([min, max])].map((value) => ({ value, unit }));
}

/** Returns `amount` in `targetUnit`, or `null` if the two units do not measure the same quantity. */
export function convertAmount({ value, unit }: Amount, targetUnit: AmountUnit): number | null {
  if (unit === targetUnit) return value;
  const sourceFactor = MICROGRAMS_PER_UNIT[unit];
  const targetFactor = MICROGRAMS_PER_UNIT[targetUnit];
  return sourceFactor && targetFactor ? (value * sourceFactor) / targetFactor : null;
}

/** The weight is not on record, so no amount is known to be within an order by weight. */
export function isWithinOrder(amount: Amount, { min, max, unit }: DoseOrder): boolean {
  const value = isWeightUnit(unit) ? null : convertAmount(amount, unit);
  return value !== null && value >= min && value <= max;
}

/** Returns the total in the first amount's unit, or `null` if any is unknown or not convertible. */
export function sumAmounts(amounts: (Amount | null)[]): Amount | null {
  const unit = amounts[0]?.unit;
  if (!unit) return null;
  let total = 0;
  for (const amount of amounts) {
    const value = amount && convertAmount(amount, unit);
    if (value === null) return null;
    total += value;
  }
  return { value: removeFloatError(total), unit };
}

export function removeFloatError(value: number): number {
  return Number(value.toPrecision(12));
}
