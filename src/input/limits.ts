/**
 * At these limits the largest record stays under the 2 MB that Android's storage can read back.
 * Text lengths are in UTF-16 code units.
 */
export const MAX_EVENT_COUNT = 2000;
export const MAX_NOTE_LENGTH = 250;
export const MAX_SESSION_NOTES_LENGTH = 10_000;
export const MAX_STUDENT_LABEL_LENGTH = 60;
export const MAX_DRUG_TEXT_LENGTH = 60;

export interface NumberField {
  min: number;
  max: number;
  unit: string;
}

export const ENERGY_FIELD: NumberField = { min: 1, max: 999, unit: "J" };
export const ETCO2_FIELD: NumberField = { min: 0, max: 150, unit: "mmHg" };
