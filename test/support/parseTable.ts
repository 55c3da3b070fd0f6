/** Splits text into rows at line ends, and each row into trimmed cells at `|`. */
export function parseTable(text) {
  return text
    .trim()
    .split(/\n+/)
    .map((line) => line.split("|").map((cell) => cell.trim()));
}
