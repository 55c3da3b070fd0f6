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
  onWriteFailed(error: unknown, key: string): void;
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
  const latestWrites = new Map<string, PendingWrite>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptWrite(key: string, write: PendingWrite): Promise<void> {
    try {
      const value = write.serializeValue();
      const writing =
        value === null ? keyValueStore.removeItem(key) : keyValueStore.setItem(key, value);
      await pTimeout(writing, {
        milliseconds: WRITE_TIMEOUT_MS,
        fallback() {
          // It can still complete and overwrite a newer value, which then has to be written again.
          const rewriteKey = (): void => enqueueWrite(key, latestWrites.get(key) ?? write);
          writing.then(rewriteKey, rewriteKey);
          throw new Error(`Writing key ${key} took over ${WRITE_TIMEOUT_MS} ms`);
        },
      });
      if (pendingWrites.get(key) === write) pendingWrites.delete(key);
    } catch (error) {
      callbacks.onWriteFailed(error, key);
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

  function enqueueWrite(key: string, write: PendingWrite): void {
    // The copy tells this request from the same write if that is still in progress.
    pendingWrites.set(key, { ...write });
    latestWrites.set(key, write);
    requestFlush();
  }

  return enqueueWrite;
}
