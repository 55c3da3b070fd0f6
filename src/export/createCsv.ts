import type { TFunction } from "i18next";
import { unparse } from "papaparse";
import { describeEventInFull } from "../format/describeEvent";
import { formatIsoClockTime } from "../format/formatSessionTime";
import { sortEvents } from "../record/sessionEvent";
import type { SessionRecord } from "../record/sessionRecord";
import { formatFullOffset } from "../time/formatTime";

const HEADER = ["offset", "clock_time", "type", "detail"];

/** The library's default pattern misses multi-line cells and the full-width forms. */
const FORMULA_START = /^[=+\-@＝＋－＠\t\r]/;

export function createCsv({ session, events }: SessionRecord, t: TFunction): string {
  const rows = sortEvents(events).map((event) => [
    formatFullOffset(event.tMs),
    formatIsoClockTime(session, event.tMs),
    event.type,
    describeEventInFull(event, t),
  ]);
  return `${unparse([HEADER, ...rows], { newline: "\r\n", escapeFormulae: FORMULA_START })}\r\n`;
}
