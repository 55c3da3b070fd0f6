import type { NumberField } from "./limits";

export type InputError =
  | { code: "empty" }
  | { code: "notWholeNumber" }
  | { code: "outOfRange"; min: number; max: number; unit: string }
  | { code: "tooLong"; maxLength: number; excessLength: number };

export type ParseResult<Value> = { value: Value; error: null } | { value: null; error: InputError };

/** Folds case, full-width forms and surrounding or repeated whitespace. */
export function normalizeInput(text: string): string {
  return text.normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim();
}

/** Parses a whole number with an optional unit suffix, such as `２００` or ` 200 J`. */
export function parseWholeNumber(text: string, field: NumberField): ParseResult<number> {
  const input = normalizeInput(text);
  if (input === "") return { value: null, error: { code: "empty" } };
  const unit = field.unit.toLowerCase();
  const digits = input.endsWith(unit) ? input.slice(0, -unit.length).trim() : input;
  if (!/^\d+$/.test(digits)) return { value: null, error: { code: "notWholeNumber" } };
  const value = Number(digits);
  if (value < field.min || value > field.max) {
    return { value: null, error: { code: "outOfRange", ...field } };
  }
  return { value, error: null };
}

export function getLengthError(text: string, maxLength: number): InputError | null {
  const excessLength = text.length - maxLength;
  return excessLength > 0 ? { code: "tooLong", maxLength, excessLength } : null;
}

/** Trims `text` and otherwise keeps it exactly as typed. */
export function parseRequiredText(text: string, maxLength: number): ParseResult<string> {
  const value = text.trim();
  const error: InputError | null =
    value === "" ? { code: "empty" } : getLengthError(value, maxLength);
  return error ? { value: null, error } : { value, error: null };
}
