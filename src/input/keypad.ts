const MAX_LENGTH = 6;

export const DECIMAL_KEY = ".";
export const BACKSPACE_KEY = "backspace";

/** Returns `text` after a press of a digit, `DECIMAL_KEY` or `BACKSPACE_KEY`. */
export function applyKey(text: string, key: string): string {
  if (key === BACKSPACE_KEY) return text.slice(0, -1);
  if (text.length >= MAX_LENGTH) return text;
  if (key === DECIMAL_KEY) return text.includes(key) ? text : `${text || "0"}.`;
  return text === "0" ? key : text + key;
}
