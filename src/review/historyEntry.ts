import * as v from "valibot";
import { RESULT_IDS } from "../clinical/findings";
import { RHYTHM_CODES } from "../clinical/rhythms";
import { baseSessionSchema, isMegacodeRecord, type SessionRecord } from "../record/sessionRecord";
import { finiteNumberSchema } from "../record/valueSchemas";
import { isRosc } from "../session/timeline";
import { reviewRecord } from "./sessionReview";
import { TARGET_IDS, TARGET_STATUSES } from "./targets";
import { summarizeTraining, trainingResultSchema } from "./trainingResult";

/** What History shows and counts of an ended session. */
export const historyEntrySchema = v.object({
  ...v.pick(baseSessionSchema, ["id", "startedAt", "utcOffsetMinutes", "outcome"]).entries,
  kind: v.picklist(["live", "megacode"]),
  studentLabel: v.nullable(v.string()),
  durationMs: finiteNumberSchema,
  ccfPercent: v.nullable(finiteNumberSchema),
  firstRhythm: v.nullable(v.picklist(RHYTHM_CODES)),
  resultId: v.nullable(v.picklist(RESULT_IDS)),
  hasArrest: v.boolean(),
  hasRosc: v.boolean(),
  targets: v.record(v.picklist(TARGET_IDS), v.picklist(TARGET_STATUSES)),
  training: v.nullable(trainingResultSchema),
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;

export function createHistoryEntry(record: SessionRecord): HistoryEntry {
  const { session } = record;
  const { id, kind, startedAt, utcOffsetMinutes, outcome, studentLabel } = session;
  const { timeline, summary, targets } = reviewRecord(record);
  const { durationMs, ccfPercent, firstRhythm, resultId, episodes } = summary;

  return {
    id,
    kind,
    startedAt,
    utcOffsetMinutes,
    outcome,
    studentLabel,
    durationMs,
    ccfPercent,
    firstRhythm,
    resultId,
    targets,
    hasArrest: episodes.length > 0,
    hasRosc: timeline.some(isRosc),
    training: isMegacodeRecord(record) ? summarizeTraining(record) : null,
  };
}

/** A final entry never changes again; a Megacode entry changes once more when it is scored. */
export function isFinalEntry(entry: HistoryEntry): boolean {
  return entry.training?.verdict !== "notScored";
}
