import type { KeyValueStorage } from '@/services/storage/storage';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Every key that was set or removed, in order. */
  writtenKeys: string[];
  shouldFailRead: (key: string) => boolean;
  shouldFailWrite: (key: string) => boolean;
}

export function createFakeStorage(values = new Map<string, string>()): FakeStorage {
  function recordWrite(key: string) {
    if (storage.shouldFailWrite(key)) throw new Error(`simulated failure to write "${key}"`);
    storage.writtenKeys.push(key);
  }

  const storage: FakeStorage = {
    values,
    writtenKeys: [],
    shouldFailRead: () => false,
    shouldFailWrite: () => false,
    getAllKeys: async () => [...values.keys()],
    async getItem(key) {
      if (storage.shouldFailRead(key)) throw new Error(`simulated failure to read "${key}"`);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      recordWrite(key);
      values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        recordWrite(key);
        values.delete(key);
      }
    },
  };
  return storage;
}
