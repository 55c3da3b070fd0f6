import type { TFunction } from "i18next";
import { getLocalTimestamp, type SessionStart } from "../format/formatSessionTime";
import type { SessionRecord } from "../record/sessionRecord";
import { createCodeRecord } from "./createCodeRecord";
import { createEventCsv } from "./createEventCsv";
import { createProgressNote } from "./createProgressNote";

/** Without it, Excel and some viewers read Chinese text in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
const MIME_TYPES = { csv: "text/csv", txt: "text/plain" };

export type ExportFormat = keyof typeof MIME_TYPES;

export interface ExportFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export function createFile(baseName: string, format: ExportFormat, text: string): ExportFile {
  return {
    fileName: `${baseName}.${format}`,
    mimeType: MIME_TYPES[format],
    content: BYTE_ORDER_MARK + text,
  };
}

export function createExportFile(
  record: SessionRecord,
  format: ExportFormat,
  t: TFunction,
): ExportFile {
  const createText = format === "csv" ? createEventCsv : createCodeRecord;
  return createFile(
    createBaseName(record.session.kind, record.session),
    format,
    createText(record, t),
  );
}

export function createProgressFile(
  record: SessionRecord,
  elapsedMs: number,
  t: TFunction,
): ExportFile {
  return createFile(
    `${createBaseName(record.session.kind, record.session)}_summary`,
    "txt",
    createProgressNote(record, elapsedMs, t),
  );
}

/** `live_2027-01-09_143005`. */
export function createBaseName(prefix: string, instant: SessionStart): string {
  const { date, time } = getLocalTimestamp(instant);
  return `${prefix}_${date}_${time.replaceAll(":", "")}`;
}
