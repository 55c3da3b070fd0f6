import type { TFunction } from "i18next";
import { describeRowInFull } from "../format/describeAnnotations";
import {
  describeFailedItems,
  describeFailureReasons,
  describeInappropriateShocks,
  describeVerdict,
} from "../format/describeScore";
import { describeSummary, type FigureId } from "../format/describeSummary";
import { NO_VALUE } from "../format/formatDuration";
import { formatSessionDate, formatUtcOffset, getLocalTimestamp } from "../format/formatSessionTime";
import { joinTextParts } from "../format/joinTextParts";
import { MAX_DIMENSION_POINTS } from "../megacode/verdict";
import { DIMENSION_IDS, type MegacodeScore } from "../record/megacodeRecord";
import type { Entries } from "../record/sessionEvent";
import type { SessionRecord } from "../record/sessionRecord";
import { getEventRows } from "../session/eventRows";
import { summarizeRecord } from "../session/sessionSummary";
import { formatOffset } from "../time/formatTime";

/** Returns the session as plain text that can be pasted into a chart. */
export function createHandoverNote(record: SessionRecord, t: TFunction): string {
  const { session } = record;
  const { notes } = session;
  const isMegacode = session.kind === "megacode";
  const sections = [
    [
      t(isMegacode ? "review.handover.trainingTitle" : "review.handover.title"),
      ...getSessionLines(record, t),
    ],
    [t("review.summary").toUpperCase(), ...getSummaryLines(record, t)],
    isMegacode
      ? [t("megacode.score").toUpperCase(), ...getScoreLines(record, session.score, t)]
      : [],
    notes.trim() === "" ? [] : [t("review.notes").toUpperCase(), notes.trim()],
    [t("sheets.timeline.title").toUpperCase(), ...getTimelineLines(record, t)],
  ];
  return `${sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join("\n"))
    .join("\n\n")}\n`;
}

function getSessionLines({ session }: SessionRecord, t: TFunction): string[] {
  const { kind, scenarioId, studentLabel, startedAt, endedAt, utcOffsetMinutes } = session;
  const formatTimestamp = (timestamp: string): string => {
    const instant = { startedAt: timestamp, utcOffsetMinutes };
    return `${formatSessionDate(instant, t)} ${getLocalTimestamp(instant).time} UTC${formatUtcOffset(instant)}`;
  };
  const lines = [formatField(t("review.handover.kind"), t(`review.kinds.${kind}`), t)];
  if (scenarioId) {
    const { title, sequence } = t(`scenarios.cases.${scenarioId}`, { returnObjects: true });
    lines.push(formatField(t("megacode.student"), studentLabel ?? NO_VALUE, t));
    lines.push(formatField(t("megacode.scenario"), joinTextParts([title, sequence]), t));
  }
  lines.push(formatField(t("review.handover.started"), formatTimestamp(startedAt), t));
  if (endedAt) lines.push(formatField(t("review.handover.ended"), formatTimestamp(endedAt), t));
  return lines;
}

function getSummaryLines(record: SessionRecord, t: TFunction): string[] {
  const summary = summarizeRecord(record);
  return Object.entries(describeSummary(summary, record.session, t)).map(([figureId, value]) =>
    formatField(t(`review.figures.${figureId as FigureId}`), value, t),
  );
}

function getScoreLines(entries: Entries, score: MegacodeScore | null, t: TFunction): string[] {
  const shockWarning = describeInappropriateShocks(entries, t);
  const warnings = shockWarning ? [shockWarning] : [];
  if (!score) return [t("megacode.notScored"), ...warnings];
  const failedItems = describeFailedItems(score, t).map((item) => `- ${item}`);
  return [
    joinTextParts([
      `${score.total}/100`,
      describeVerdict(score, t),
      t(`megacode.standards.${score.standard}`),
    ]),
    ...describeFailureReasons(score, t),
    ...warnings,
    ...DIMENSION_IDS.map((id) =>
      formatField(
        t(`megacode.dimensions.${id}`),
        `${score.dimensions[id]}/${MAX_DIMENSION_POINTS}`,
        t,
      ),
    ),
    ...(failedItems.length > 0 ? [t("megacode.failedItems"), ...failedItems] : []),
    t("megacode.practiceOnly"),
  ];
}

function getTimelineLines(record: SessionRecord, t: TFunction): string[] {
  if (record.events.length === 0) return [t("review.noEvents")];
  return getEventRows(record).map((row) => {
    const time =
      row.offsetMs === null
        ? "--:--:--"
        : `${getLocalTimestamp(record.session, row.event.tMs).time} (+${formatOffset(row.offsetMs)})`;
    // Indenting a note's later lines keeps them from reading as entries of their own.
    return `${time} ${describeRowInFull(row, t).replaceAll("\n", "\n    ")}`;
  });
}

function formatField(label: string, value: string, t: TFunction): string {
  return t("common.labeledValue", { label, value });
}
