import { unparse } from "papaparse";

/** The library's default pattern misses multi-line cells and the full-width forms. */
const FORMULA_START = /^[=+\-@＝＋－＠\t\r]/;

/** A cell that a row lacks, or that is `null`, is empty. */
export function serializeCsv<Column extends string>(
  columns: readonly Column[],
  rows: Partial<Record<Column, string | number | null>>[],
): string {
  const cells = rows.map((row) => columns.map((column) => row[column]));
  return `${unparse([columns, ...cells], { newline: "\r\n", escapeFormulae: FORMULA_START })}\r\n`;
}
