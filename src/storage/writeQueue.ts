import pLimit from "p-limit";
import pTimeout from "p-timeout";
import type { KeyValueStore } from "../services/services";

const WRITE_TIMEOUT_MS = 5000;
const RETRY_DELAY_MS = 3000;

interface PendingWrite {
  /** Runs when the write starts, outside the tap that caused it. `null` removes the key. */
  serializeValue: () => string | null;
  /** A derived key describes the records, so it waits until all of them are stored. */
  isDerived?: boolean;
}

export interface WriteCallbacks {
  onWriteFailed(error: unknown): void;
  onAllWritten(): void;
}

/**
 * Returns the function that enqueues a write. Writes run one at a time, a newer write replaces
 * a pending one for the same key, and a failed write is retried without blocking other keys.
 */
export function createWriteQueue(
  keyValueStore: KeyValueStore,
  callbacks: WriteCallbacks,
): (key: string, write: PendingWrite) => void {
  const runSerially = pLimit(1);
  const pendingWrites = new Map<string, PendingWrite>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptWrite(key: string, write: PendingWrite): Promise<void> {
    try {
      const value = write.serializeValue();
      const writing =
        value === null ? keyValueStore.removeItem(key) : keyValueStore.setItem(key, value);
      await pTimeout(writing, WRITE_TIMEOUT_MS);
      if (pendingWrites.get(key) === write) pendingWrites.delete(key);
    } catch (error) {
      callbacks.onWriteFailed(error);
    }
  }

  function hasOnlyDerivedWrites(): boolean {
    return [...pendingWrites.values()].every((write) => write.isDerived);
  }

  async function flushWrites(): Promise<void> {
    for (const [key, write] of pendingWrites) {
      if (!write.isDerived) await attemptWrite(key, write);
    }
    for (const [key, write] of pendingWrites) {
      if (hasOnlyDerivedWrites()) await attemptWrite(key, write);
    }
    clearTimeout(retryTimer);
    if (pendingWrites.size === 0) callbacks.onAllWritten();
    else retryTimer = setTimeout(requestFlush, RETRY_DELAY_MS);
  }

  function requestFlush(): void {
    if (runSerially.pendingCount === 0) void runSerially(flushWrites);
  }

  return function enqueueWrite(key, write) {
    pendingWrites.set(key, write);
    requestFlush();
  };
}
