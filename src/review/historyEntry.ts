import { isPassingScore } from "../megacode/verdict";
import { getDurationMs, type Session, type SessionRecord } from "../record/sessionRecord";
import { calculateCcfPercent } from "../session/compressionFraction";
import { buildTimeline } from "../session/timeline";

/** What a History row shows of an ended session. */
export interface HistoryEntry extends Pick<
  Session,
  "id" | "kind" | "startedAt" | "utcOffsetMinutes" | "outcome" | "studentLabel"
> {
  durationMs: number;
  ccfPercent: number | null;
  result: { total: number; isPass: boolean } | null;
}

export function createHistoryEntry(record: SessionRecord): HistoryEntry {
  const { id, kind, startedAt, utcOffsetMinutes, outcome, studentLabel } = record.session;
  const durationMs = getDurationMs(record);
  return {
    id,
    kind,
    startedAt,
    utcOffsetMinutes,
    outcome,
    studentLabel,
    durationMs,
    ccfPercent: calculateCcfPercent(buildTimeline(record.events), durationMs),
    result: record.score && { total: record.score.total, isPass: isPassingScore(record.score) },
  };
}

/** A final entry never changes again; a Megacode entry changes once more when it is scored. */
export function isFinalEntry(entry: HistoryEntry): boolean {
  return entry.kind === "live" || entry.result !== null;
}
