import { z } from "zod";
import { RHYTHM_CODES } from "../clinical/rhythms";
import { baseSessionSchema, isMegacodeRecord, type SessionRecord } from "../record/sessionRecord";
import { RESULT_IDS } from "../session/sessionSummary";
import { isRosc } from "../session/timeline";
import { reviewRecord } from "./sessionReview";
import { TARGET_IDS, TARGET_STATUSES } from "./targets";
import { summarizeTraining, trainingResultSchema } from "./trainingResult";

/** What History shows and counts of an ended session. */
export const historyEntrySchema = baseSessionSchema
  .pick({ id: true, startedAt: true, utcOffsetMinutes: true, outcome: true })
  .extend({
    kind: z.enum(["live", "megacode"]),
    studentLabel: z.string().nullable(),
    durationMs: z.number(),
    ccfPercent: z.number().nullable(),
    firstRhythm: z.enum(RHYTHM_CODES).nullable(),
    resultId: z.enum(RESULT_IDS).nullable(),
    hasArrest: z.boolean(),
    hasRosc: z.boolean(),
    targets: z.partialRecord(z.enum(TARGET_IDS), z.enum(TARGET_STATUSES)),
    training: trainingResultSchema.nullable(),
  });

export type HistoryEntry = z.infer<typeof historyEntrySchema>;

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
