import { getRecordedMs, type SessionRecord } from "../record/sessionRecord";
import { type SessionSummary, summarizeSession } from "../session/sessionSummary";
import { buildRecordTimeline, type Timeline } from "../session/timeline";
import { judgeTargets, type TargetStatuses } from "./targets";

/** Everything that Review, History and the exports derive from an ended record. */
export interface SessionReview {
  timeline: Timeline;
  summary: SessionSummary;
  targets: TargetStatuses;
}

export function reviewRecord(record: SessionRecord): SessionReview {
  const timeline = buildRecordTimeline(record);
  const summary = summarizeSession(timeline, getRecordedMs(record));
  return { timeline, summary, targets: judgeTargets(timeline, summary, record.session.details) };
}
