import type { NumberRange } from "./limits";

export type InputError =
  | { code: "empty" }
  | { code: "pressureOrder" }
  | { code: "outOfRange"; min: number; max: number; unit: string }
  | { code: "tooLong"; maxLength: number; excessLength: number };

export type ParseResult<Value> = { value: Value; error: null } | { value: null; error: InputError };

/** Folds case, full-width forms and surrounding or repeated whitespace. */
export function normalizeInput(text: string): string {
  return text.normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim();
}

export function getRangeError(value: number, { min, max, unit }: NumberRange): InputError | null {
  return value >= min && value <= max ? null : { code: "outOfRange", min, max, unit };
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
