/** The `storage` service over a Map, which a test can inspect and keep across restarts. */
export function createMemoryStorage(entries = new Map()) {
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, text) => void entries.set(key, text),
    removeItem: async (key) => void entries.delete(key),
    watchExternalChanges: () => () => {},
  };
}
