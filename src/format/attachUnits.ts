const SPACE_BEFORE_UNIT =
  /(\d) (?=(?:mg|mcg|g|mEq|mL|L|units?|J|mA|mmHg|cm|kg|s|min|h|doses|cycles?)\b)/g;
const RANGE_DASH = /(\d–)(?=\d)/g;
const NO_BREAK_SPACE = "\u00A0";
const WORD_JOINER = "\u2060";

/** Keeps a number or a range on one line with its unit, so a dose never splits across lines. */
export function attachUnits(text: string): string {
  return text
    .replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`)
    .replace(RANGE_DASH, `$1${WORD_JOINER}`);
}
