export function createMemoryStorage() {
  const storage = {
    values: new Map(),
    isFull: false,
    unreadableKey: null,
    async getItem(key) {
      if (key === storage.unreadableKey) throw new Error('disk I/O error');
      return storage.values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.isFull) throw new Error('database or disk is full');
      storage.values.set(key, value);
    },
    removeItem: async (key) => void storage.values.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => storage.values.delete(key)),
  };
  return storage;
}
