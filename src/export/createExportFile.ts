import type { TFunction } from "i18next";
import { getLocalTimestamp } from "../format/formatSessionTime";
import type { SessionRecord } from "../record/sessionRecord";
import { createCsv } from "./createCsv";
import { createHandoverNote } from "./createHandoverNote";

/** Without it, Excel and some viewers read Chinese text in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

const FORMATS = {
  csv: { mimeType: "text/csv", createContent: createCsv },
  txt: { mimeType: "text/plain", createContent: createHandoverNote },
};

export type ExportFormat = keyof typeof FORMATS;

export interface ExportFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export function createExportFile(
  record: SessionRecord,
  format: ExportFormat,
  t: TFunction,
): ExportFile {
  const { mimeType, createContent } = FORMATS[format];
  const { date, time } = getLocalTimestamp(record.session);
  const fileName = `${record.session.kind}_${date}_${time.replaceAll(":", "")}.${format}`;
  return { fileName, mimeType, content: BYTE_ORDER_MARK + createContent(record, t) };
}
