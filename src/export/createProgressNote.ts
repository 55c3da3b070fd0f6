import type { TFunction } from "i18next";
import { describeProgress } from "../format/describeProgress";
import { formatUtcOffset, getLocalTimestamp } from "../format/formatSessionTime";
import type { SessionRecord } from "../record/sessionRecord";
import { buildTimeline } from "../session/timeline";

/** Returns the summary of an open session as plain text. */
export function createProgressNote(record: SessionRecord, elapsedMs: number, t: TFunction): string {
  const { session } = record;
  const { date, time } = getLocalTimestamp(session, elapsedMs);
  const lines = [
    t(session.kind === "megacode" ? "review.handover.trainingTitle" : "review.handover.title"),
    t("summary.asOf", { timestamp: `${date} ${time} UTC${formatUtcOffset(session)}` }),
    "",
    ...describeProgress(session, buildTimeline(record), elapsedMs, t).map((line) =>
      t("common.labeledValue", { ...line }),
    ),
  ];
  return `${lines.join("\n")}\n`;
}
