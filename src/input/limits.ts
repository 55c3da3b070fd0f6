/**
 * At these limits the largest record stays under the 2 MB that Android's storage can read back.
 * Text lengths are in UTF-16 code units. Events and corrections both count as entries.
 */
export const MAX_EVENT_COUNT = 2000;
export const MAX_NOTE_LENGTH = 250;
export const MAX_SESSION_NOTES_LENGTH = 10_000;
/** No field holds more than this even as a draft, since laying it out would stall the app. */
export const MAX_DRAFT_LENGTH = 12_000;
export const MAX_STUDENT_LABEL_LENGTH = 60;
export const MAX_DRUG_TEXT_LENGTH = 60;

/** The values that a number field takes. A range stops typing errors; it is no clinical limit. */
export interface NumberRange {
  min: number;
  max: number;
  unit: string;
  allowsDecimals?: boolean;
}

export const NUMBER_RANGES = {
  energyJoules: { min: 1, max: 999, unit: "J" },
  etco2MmHg: { min: 0, max: 150, unit: "mmHg" },
  systolicMmHg: { min: 20, max: 300, unit: "mmHg" },
  diastolicMmHg: { min: 5, max: 200, unit: "mmHg" },
  heartRateBpm: { min: 5, max: 350, unit: "/min" },
  spo2Percent: { min: 10, max: 100, unit: "%" },
  rateBpm: { min: 30, max: 200, unit: "/min" },
  currentMa: { min: 0, max: 250, unit: "mA" },
  volumeMl: { min: 1, max: 10_000, unit: "mL" },
  ph: { min: 6, max: 8, unit: "", allowsDecimals: true },
  potassiumMmolL: { min: 0.5, max: 20, unit: "mmol/L", allowsDecimals: true },
  glucose: { min: 0.1, max: 99, unit: "mmol/L", allowsDecimals: true },
  lactateMmolL: { min: 0.1, max: 40, unit: "mmol/L", allowsDecimals: true },
  amount: { min: 0.001, max: 99_999, unit: "", allowsDecimals: true },
} satisfies Record<string, NumberRange>;

export const GLUCOSE_MG_DL_RANGE: NumberRange = { min: 2, max: 2000, unit: "mg/dL" };

export type NumberFieldId = keyof typeof NUMBER_RANGES;
