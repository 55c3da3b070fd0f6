import type { TFunction } from "i18next";
import { annotateDescription, describeNumberedRow } from "../format/describeAnnotations";
import { describeCare } from "../format/describeCare";
import {
  describeArrestDetails,
  describeDelays,
  describeEpisodeEnd,
  describeHeadline,
  describeLongestPause,
  describeOutcome,
} from "../format/describeSummary";
import { formatWordedDuration, NO_VALUE } from "../format/formatDuration";
import { formatSessionDate, formatUtcOffset, getLocalTimestamp } from "../format/formatSessionTime";
import { joinTextParts } from "../format/joinTextParts";
import { isMegacodeRecord, type Session, type SessionRecord } from "../record/sessionRecord";
import { reviewRecord } from "../review/sessionReview";
import { TARGET_IDS, type TargetStatuses } from "../review/targets";
import type { EpisodeSummary } from "../session/episodeSummary";
import { getEventRows } from "../session/eventRows";
import type { SessionSummary } from "../session/sessionSummary";
import { formatOffset } from "../time/formatTime";
import { getScoreLines } from "./getScoreLines";

const BLANK = "_".repeat(20);

/** Returns the session as plain text that can be pasted into a chart, or printed and signed. */
export function createCodeRecord(record: SessionRecord, t: TFunction): string {
  const { session } = record;
  const review = reviewRecord(record);
  const { summary, targets, timeline } = review;
  const createSection = (title: string, lines: string[]): string[] =>
    lines.length > 0 ? [title.toUpperCase(), ...lines] : [];

  const sections = [
    [
      t(session.kind === "live" ? "review.handover.title" : "review.handover.trainingTitle"),
      describeHeadline(summary, t),
      ...getSessionLines(session, t),
    ],
    createSection(t("review.summary"), getSummaryLines(session, summary, t)),
    ...summary.episodes.map((episode, index) =>
      createSection(
        t("review.episode", { episodeNumber: index + 1 }),
        getEpisodeLines(session, episode, t),
      ),
    ),
    createSection(
      t("review.care"),
      describeCare(timeline, t).map(({ label, value }) => formatField(label, value, t)),
    ),
    createSection(t("review.targetsTitle"), getTargetLines(targets, t)),
    createSection(t("megacode.score"), isMegacodeRecord(record) ? getScoreLines(record, t) : []),
    createSection(t("review.notes"), [session.notes.trim()].filter(Boolean)),
    createSection(t("sheets.timeline.title"), getTimelineLines(record, t)),
    createSection(t("review.handover.signOff"), session.kind === "live" ? getSignOffLines(t) : []),
  ];

  return `${sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join("\n"))
    .join("\n\n")}\n`;
}

function getSessionLines(session: Session, t: TFunction): string[] {
  const { scenarioId, studentLabel, startedAt, endedAt, utcOffsetMinutes } = session;
  const formatTimestamp = (timestamp: string): string => {
    const instant = { startedAt: timestamp, utcOffsetMinutes };
    return `${formatSessionDate(instant, t)} ${getLocalTimestamp(instant).time} UTC${formatUtcOffset(instant)}`;
  };
  const lines: string[] = [];
  if (scenarioId) {
    const { title, sequence } = t(`scenarios.cases.${scenarioId}`, { returnObjects: true });
    lines.push(formatField(t("megacode.student"), studentLabel ?? NO_VALUE, t));
    lines.push(formatField(t("megacode.scenario"), joinTextParts([title, sequence]), t));
  }
  lines.push(formatField(t("review.handover.started"), formatTimestamp(startedAt), t));
  if (endedAt) lines.push(formatField(t("review.handover.ended"), formatTimestamp(endedAt), t));
  return lines;
}

function getSummaryLines(
  { outcome, details }: Session,
  summary: SessionSummary,
  t: TFunction,
): string[] {
  const hasArrest = summary.episodes.length > 0;
  const figures = [
    ["outcome", describeOutcome(outcome, hasArrest, t)],
    ["duration", formatWordedDuration(summary.durationMs, t)],
    ["details", describeArrestDetails(details, t) || null],
    ["cycles", summary.cycleCount],
    ["ccf", summary.ccfPercent === null ? null : `${summary.ccfPercent}%`],
    ["longestPause", describeLongestPause(summary, t)],
    ["longPauses", summary.longPauseCount],
  ] as const;
  return figures.flatMap(([figureId, value]) =>
    value === null ? [] : formatField(t(`review.figures.${figureId}`), String(value), t),
  );
}

function getEpisodeLines(session: Session, episode: EpisodeSummary, t: TFunction): string[] {
  const { onsetMs, firstRhythm, firstTimesMs, end } = episode;
  const formatClock = (tMs: number | null = null): string | false =>
    tMs !== null && getLocalTimestamp(session, tMs).time;

  return [
    formatField(
      t("review.handover.onset"),
      joinTextParts([
        formatClock(onsetMs) || t("review.unknown"),
        onsetMs === 0 && t("review.handover.recordingStart"),
      ]),
      t,
    ),
    formatField(
      t("review.figures.firstRhythm"),
      firstRhythm ? t(`rhythms.${firstRhythm}.name`) : t("review.unknown"),
      t,
    ),
    ...describeDelays(episode, t).map(({ actionId, label, value, basis }) =>
      formatField(
        label,
        joinTextParts([
          formatClock(firstTimesMs[actionId]),
          basis ? t("review.delayWithBasis", { value, basis }) : value,
        ]),
        t,
      ),
    ),
    formatField(
      t("review.handover.end"),
      joinTextParts([formatClock(end?.tMs), describeEpisodeEnd(episode, t)]),
      t,
    ),
  ];
}

function getTargetLines(targets: TargetStatuses, t: TFunction): string[] {
  return TARGET_IDS.flatMap((targetId) => {
    const status = targets[targetId];
    return status
      ? formatField(t(`review.targets.${targetId}`), t(`review.statuses.${status}`), t)
      : [];
  });
}

function getSignOffLines(t: TFunction): string[] {
  return [t("review.handover.recorder"), t("review.handover.leader")].flatMap((role) => [
    "",
    [role, t("review.handover.signature"), t("review.handover.signedAt")]
      .map((label) => formatField(label, BLANK, t))
      .join("\n"),
  ]);
}

function getTimelineLines(record: SessionRecord, t: TFunction): string[] {
  if (record.events.length === 0) return [t("review.noEvents")];
  return getEventRows(record).map((row) => {
    const time =
      row.offsetMs === null
        ? "--:--:--"
        : `${getLocalTimestamp(record.session, row.event.tMs).time} (+${formatOffset(row.offsetMs)})`;
    // Indenting a note's later lines keeps them from reading as entries of their own.
    return `${time} ${annotateDescription(describeNumberedRow(row, t), row, t).replaceAll("\n", "\n    ")}`;
  });
}

function formatField(label: string, value: string, t: TFunction): string {
  return t("common.labeledValue", { label, value });
}
