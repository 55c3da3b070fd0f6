import type { TFunction } from "i18next";
import { unparse } from "papaparse";
import { describeRowInFull } from "../format/describeAnnotations";
import { formatIsoClockTime } from "../format/formatSessionTime";
import type { SessionRecord } from "../record/sessionRecord";
import { getEventRows } from "../session/eventRows";
import { formatFullOffset } from "../time/formatTime";

const HEADER = ["offset", "clock_time", "type", "detail"];

/** The library's default pattern misses multi-line cells and the full-width forms. */
const FORMULA_START = /^[=+\-@＝＋－＠\t\r]/;

export function createCsv(record: SessionRecord, t: TFunction): string {
  const rows = getEventRows(record).map((row) => [
    row.offsetMs === null ? "" : formatFullOffset(row.offsetMs),
    row.offsetMs === null ? "" : formatIsoClockTime(record.session, row.event.tMs),
    row.event.type,
    describeRowInFull(row, t),
  ]);
  return `${unparse([HEADER, ...rows], { newline: "\r\n", escapeFormulae: FORMULA_START })}\r\n`;
}
