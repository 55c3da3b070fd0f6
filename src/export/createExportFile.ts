import type { TFunction } from "i18next";
import { getLocalTimestamp } from "../format/formatSessionTime";
import type { Session, SessionRecord } from "../record/sessionRecord";
import { createCsv } from "./createCsv";
import { createHandoverNote } from "./createHandoverNote";
import { createProgressNote } from "./createProgressNote";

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
  return {
    fileName: `${getBaseName(record.session)}.${format}`,
    mimeType,
    content: BYTE_ORDER_MARK + createContent(record, t),
  };
}

export function createProgressFile(
  record: SessionRecord,
  elapsedMs: number,
  t: TFunction,
): ExportFile {
  return {
    fileName: `${getBaseName(record.session)}_summary.txt`,
    mimeType: FORMATS.txt.mimeType,
    content: BYTE_ORDER_MARK + createProgressNote(record, elapsedMs, t),
  };
}

function getBaseName(session: Session): string {
  const { date, time } = getLocalTimestamp(session);
  return `${session.kind}_${date}_${time.replaceAll(":", "")}`;
}
