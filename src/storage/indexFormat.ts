import * as v from "valibot";
import { type HistoryEntry, historyEntrySchema, isFinalEntry } from "../review/historyEntry";

/** Raise it with any change to a row's fields, or to a rule behind one of its figures. */
const INDEX_VERSION = 3;

const indexSchema = v.object({
  version: v.literal(INDEX_VERSION),
  entries: v.array(historyEntrySchema),
});

/** Only final entries are indexed, so the index can be incomplete but never out of date. */
export function serializeIndex(entries: HistoryEntry[]): string {
  return JSON.stringify({ version: INDEX_VERSION, entries: entries.filter(isFinalEntry) });
}

/** An index from another release has no valid rows, so each is derived from its record again. */
export function parseIndex(json: string): HistoryEntry[] {
  const result = v.safeParse(indexSchema, JSON.parse(json), { abortEarly: true });
  return result.success ? result.output.entries : [];
}
