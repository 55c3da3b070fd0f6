import pTimeout from "p-timeout";

const CREATE_TIMEOUT_MS = 3000;

interface ResourceCache<Value> {
  /** The values that have been created, for a caller that must not wait. */
  readyValues: ReadonlyMap<string, Value>;
  getOrCreate(key: string, createValue: () => Promise<Value>): Promise<Value>;
  deleteEntry(key: string): void;
}

/** Shares one asynchronous result per key. After a rejection or a timeout, the next call tries again. */
export function createResourceCache<Value>(): ResourceCache<Value> {
  const promises = new Map<string, Promise<Value>>();
  const readyValues = new Map<string, Value>();

  return {
    readyValues,

    getOrCreate(key, createValue) {
      const cachedPromise = promises.get(key);
      if (cachedPromise) return cachedPromise;

      const promise = pTimeout(createValue(), { milliseconds: CREATE_TIMEOUT_MS });
      promises.set(key, promise);
      promise.then(
        (value) => readyValues.set(key, value),
        () => promises.delete(key),
      );
      return promise;
    },

    deleteEntry(key) {
      promises.delete(key);
      readyValues.delete(key);
    },
  };
}
