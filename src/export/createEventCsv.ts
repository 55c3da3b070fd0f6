import type { TFunction } from "i18next";
import { annotateDescription } from "../format/describeAnnotations";
import { describeEvent } from "../format/describeEvent";
import { formatIsoClockTime } from "../format/formatSessionTime";
import type { SessionRecord } from "../record/sessionRecord";
import { getEventRows } from "../session/eventRows";
import { formatFullOffset } from "../time/formatTime";
import { serializeCsv } from "./serializeCsv";

export function createEventCsv(record: SessionRecord, t: TFunction): string {
  const rows = getEventRows(record).map((row) => ({
    offset: row.offsetMs === null ? null : formatFullOffset(row.offsetMs),
    clock_time: row.offsetMs === null ? null : formatIsoClockTime(record.session, row.event.tMs),
    type: row.event.type,
    detail: annotateDescription(describeEvent(row.event, t), row, t),
  }));
  return serializeCsv(["offset", "clock_time", "type", "detail"], rows);
}
