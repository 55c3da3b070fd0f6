import { z } from "zod";
import { type HistoryEntry, isFinalEntry } from "../review/historyEntry";
import { sessionSchema } from "./recordFormat";

const indexSchema = z.array(
  sessionSchema.omit({ endedAt: true, scenarioId: true, notes: true }).extend({
    durationMs: z.number(),
    ccfPercent: z.number().nullable(),
    result: z.object({ total: z.number(), isPass: z.boolean() }).nullable(),
  }),
);

/** Only final entries are indexed, so the index can be incomplete but never out of date. */
export function serializeIndex(entries: HistoryEntry[]): string {
  return JSON.stringify(entries.filter(isFinalEntry));
}

export function parseIndex(json: string): HistoryEntry[] {
  return indexSchema.parse(JSON.parse(json));
}
