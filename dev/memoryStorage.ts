import type { SecureStorage, StorageKey } from '../src/services/SecureStorage';

export function createMemoryStorage(items = new Map<StorageKey, string>()): SecureStorage {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async (key) => {
      items.delete(key);
    },
  };
}
