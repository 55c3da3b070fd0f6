const UNBREAKABLE_SPACES = [
  /(\d) (?=(?:mg|mcg|g|mEq|mL|L|units?|J|mA|mmHg|cm|kg|s|min|h|doses|cycles?|ago)\b|°C|秒|分鐘|小時|前)/g,
  // The parts of one duration, as in "9 min 36 s".
  /(\d\s(?:h|min|小時|分鐘)) (?=\d)/g,
  /(₂) (?=\d)/g,
  /(.) (?=·)/g,
];
/** The dash of a range, and the first character of a Chinese unit. */
const UNBREAKABLE_PAIRS = /(\d–(?=\d)|分(?=鐘)|小(?=時))/g;
const NO_BREAK_SPACE = "\u00A0";
const WORD_JOINER = "\u2060";

/** Keeps a number, a range or a duration on one line with its unit, so a dose never splits across lines. */
export function attachUnits(text: string): string {
  return UNBREAKABLE_SPACES.reduce(
    (result, pattern) => result.replace(pattern, `$1${NO_BREAK_SPACE}`),
    text,
  ).replace(UNBREAKABLE_PAIRS, `$1${WORD_JOINER}`);
}
