import { z } from "zod";
import { isPassingScore } from "../megacode/verdict";
import { baseSessionSchema, type SessionRecord } from "../record/sessionRecord";
import { summarizeRecord } from "../session/sessionSummary";

/** What a History row shows of an ended session. */
export const historyEntrySchema = baseSessionSchema
  .pick({ id: true, startedAt: true, utcOffsetMinutes: true, outcome: true })
  .extend({
    kind: z.enum(["live", "megacode"]),
    studentLabel: z.string().nullable(),
    durationMs: z.number(),
    ccfPercent: z.number().nullable(),
    result: z.object({ total: z.number(), isPassed: z.boolean() }).nullable(),
  });

export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export function createHistoryEntry(record: SessionRecord): HistoryEntry {
  const { session } = record;
  const { id, kind, startedAt, utcOffsetMinutes, outcome, studentLabel } = session;
  const { durationMs, ccfPercent } = summarizeRecord(record);
  const score = session.kind === "megacode" ? session.score : null;
  const result = score && { total: score.total, isPassed: isPassingScore(score) };
  return {
    id,
    kind,
    startedAt,
    utcOffsetMinutes,
    outcome,
    studentLabel,
    durationMs,
    ccfPercent,
    result,
  };
}

/** A final entry never changes again; a Megacode entry changes once more when it is scored. */
export function isFinalEntry(entry: HistoryEntry): boolean {
  return entry.kind === "live" || entry.result !== null;
}
