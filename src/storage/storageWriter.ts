import type { SessionRecord } from "../record/sessionRecord";
import type { HistoryEntry } from "../review/historyEntry";
import type { KeyValueStore } from "../services/services";
import type { Settings } from "../settings/settings";
import { serializeIndex } from "./indexFormat";
import { ACTIVE_SESSION_KEY, getRecordKey, SESSION_INDEX_KEY, SETTINGS_KEY } from "./keys";
import { serializeRecord } from "./recordFormat";
import { createWriteQueue, type WriteCallbacks } from "./writeQueue";

export interface StorageWriter {
  saveSettings(settings: Settings): void;
  saveRecord(record: SessionRecord): void;
  deleteRecord(sessionId: string): void;
  saveIndex(entries: HistoryEntry[]): void;
  saveActiveSessionId(sessionId: string | null): void;
}

export function createStorageWriter(
  keyValueStore: KeyValueStore,
  callbacks: WriteCallbacks,
): StorageWriter {
  const enqueueWrite = createWriteQueue(keyValueStore, callbacks);
  return {
    saveSettings(settings) {
      enqueueWrite(SETTINGS_KEY, { serializeValue: () => JSON.stringify(settings) });
    },
    saveRecord(record) {
      enqueueWrite(getRecordKey(record.session.id), {
        serializeValue: () => serializeRecord(record),
      });
    },
    deleteRecord(sessionId) {
      enqueueWrite(getRecordKey(sessionId), { serializeValue: () => null });
    },
    saveIndex(entries) {
      enqueueWrite(SESSION_INDEX_KEY, {
        serializeValue: () => serializeIndex(entries),
        isDerived: true,
      });
    },
    saveActiveSessionId(sessionId) {
      enqueueWrite(ACTIVE_SESSION_KEY, { serializeValue: () => sessionId, isDerived: true });
    },
  };
}
