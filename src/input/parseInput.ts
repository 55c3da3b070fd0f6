import type { NumberRange } from "./limits";

export type InputError =
  | { code: "empty" }
  | { code: "pressureOrder" }
  | { code: "pasteTooLong" }
  | { code: "outOfRange"; min: number; max: number; unit: string }
  | { code: "tooLong"; maxLength: number; excessLength: number };

export type ParseResult<Value> = { value: Value; error: null } | { value: null; error: InputError };

/** Control characters, zero-width spaces, and marks that change the direction of the text around them. */
const HIDDEN_CHARACTERS =
  /[\0-\x08\v\f\x0E-\x1F\x7F\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** Joiners are kept, since emoji and some scripts need them, but are no text by themselves. */
const BLANK_TEXT = /^[\s\u200C\u200D]*$/;

export function removeHiddenCharacters(text: string): string {
  return text.replace(HIDDEN_CHARACTERS, "");
}

/** Folds case, full-width forms and surrounding or repeated whitespace. */
export function normalizeInput(text: string): string {
  return removeHiddenCharacters(text).normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim();
}

export function getRangeError(value: number, { min, max, unit }: NumberRange): InputError | null {
  return value >= min && value <= max ? null : { code: "outOfRange", min, max, unit };
}

export function getLengthError(text: string, maxLength: number): InputError | null {
  const excessLength = text.length - maxLength;
  return excessLength > 0 ? { code: "tooLong", maxLength, excessLength } : null;
}

/** Trims `text`, and keeps every visible character as typed. */
export function parseRequiredText(text: string, maxLength: number): ParseResult<string> {
  const value = removeHiddenCharacters(text).trim();
  const error: InputError | null = BLANK_TEXT.test(value)
    ? { code: "empty" }
    : getLengthError(value, maxLength);
  return error ? { value: null, error } : { value, error: null };
}
