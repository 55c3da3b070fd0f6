import pLimit from "p-limit";
import pTimeout from "p-timeout";
import type { SessionRecord } from "../record/sessionRecord";
import { createHistoryEntry, type HistoryEntry } from "../review/historyEntry";
import type { Services } from "../services/services";
import type { Settings } from "../settings/settings";
import { parseIndex } from "./indexFormat";
import {
  ACTIVE_SESSION_KEY,
  extractSessionIds,
  getRecordKey,
  SESSION_INDEX_KEY,
  SETTINGS_KEY,
} from "./keys";
import { parseRecord } from "./recordFormat";
import { parseSettings } from "./settingsFormat";

const READ_TIMEOUT_MS = 4000;
export const MAX_CONCURRENT_READS = 16;

interface StoredSessions {
  entries: HistoryEntry[];
  /** The session to resume comes first. There are several only if the write of an End was lost. */
  openRecords: SessionRecord[];
  /** The records that are damaged, or that storage failed to return. */
  unreadableIds: string[];
  /** True if storage failed to return a record, which another attempt might read. */
  hasFailedRead: boolean;
}

/** Resolves with `null` if none are stored or they are damaged, and rejects if storage fails. */

export function readSettings(services: Services): Promise<Settings | null> {
  return readValue(services, SETTINGS_KEY, parseSettings);
}

/** Resolves with `null` if the record is damaged, or if storage fails twice. */
export function readRecord(services: Services, sessionId: string): Promise<SessionRecord | null> {
  const readOnce = (): Promise<SessionRecord | null> =>
    readValue(services, getRecordKey(sessionId), parseRecord);
  return readOnce()
    .catch(readOnce)
    .catch((error) => logAndDiscard(services, error));
}

/**
 * The record keys decide which sessions exist. The index only saves reading the records that
 * it lists. Rejects if the keys cannot be listed.
 */
export async function readSessions(services: Services): Promise<StoredSessions> {
  const [keys, index, activeSessionId] = await Promise.all([
    pTimeout(services.keyValueStore.getAllKeys(), { milliseconds: READ_TIMEOUT_MS }),
    readValue(services, SESSION_INDEX_KEY, parseIndex).catch((error) =>
      logAndDiscard(services, error),
    ),
    readValue(services, ACTIVE_SESSION_KEY, String),
  ]);
  const indexedEntries = new Map(index?.map((entry) => [entry.id, entry]));
  const sessions: StoredSessions = {
    entries: [],
    openRecords: [],
    unreadableIds: [],
    hasFailedRead: false,
  };
  const unindexedIds: string[] = [];
  for (const sessionId of extractSessionIds(keys)) {
    const entry = indexedEntries.get(sessionId);
    if (entry) sessions.entries.push(entry);
    else unindexedIds.push(sessionId);
  }

  async function addRecord(sessionId: string): Promise<void> {
    const record = await readValue(services, getRecordKey(sessionId), parseRecord).catch(
      (error) => {
        sessions.hasFailedRead = true;
        return logAndDiscard(services, error);
      },
    );
    if (!record) sessions.unreadableIds.push(sessionId);
    else if (record.session.endedAt === null) sessions.openRecords.push(record);
    else sessions.entries.push(createHistoryEntry(record));
  }
  const limitConcurrency = pLimit(MAX_CONCURRENT_READS);
  await Promise.all(unindexedIds.map((sessionId) => limitConcurrency(addRecord, sessionId)));

  sessions.openRecords.sort((first, second) => compareRecency(first, second, activeSessionId));
  return sessions;
}

/**
 * Sorts the newest first. The active id is written only after every record, so among several
 * open sessions it names the oldest, whatever the wall clock did in between.
 */
function compareRecency(
  first: SessionRecord,
  second: SessionRecord,
  activeSessionId: string | null,
): number {
  if (first.session.id === activeSessionId) return 1;
  if (second.session.id === activeSessionId) return -1;
  return Date.parse(second.session.startedAt) - Date.parse(first.session.startedAt);
}

/** Resolves with `null` if `key` is absent or its value cannot be parsed, and rejects if storage fails. */
async function readValue<Value>(
  services: Services,
  key: string,
  parseValue: (text: string) => Value,
): Promise<Value | null> {
  const text = await pTimeout(services.keyValueStore.getItem(key), {
    milliseconds: READ_TIMEOUT_MS,
  });
  try {
    return text === null ? null : parseValue(text);
  } catch (error) {
    return logAndDiscard(services, new Error(`Failed to parse key ${key}`, { cause: error }));
  }
}

function logAndDiscard(services: Services, error: unknown): null {
  services.logFailure(error);
  return null;
}
