interface PromiseCache<Value> {
  getOrCreate(key: string, createValue: () => Promise<Value>): Promise<Value>;
  deleteEntry(key: string): void;
}

/** Shares one asynchronous result per key. A rejection is not cached. */
export function createPromiseCache<Value>(): PromiseCache<Value> {
  const promises = new Map<string, Promise<Value>>();
  return {
    getOrCreate(key, createValue) {
      const cachedPromise = promises.get(key);
      if (cachedPromise) return cachedPromise;
      const promise = createValue();
      promises.set(key, promise);
      promise.catch(() => promises.delete(key));
      return promise;
    },
    deleteEntry(key) {
      promises.delete(key);
    },
  };
}
