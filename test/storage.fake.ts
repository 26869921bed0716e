import type { KeyValueStorage } from '@/services/storage/storage';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Every key that was set or removed, in order. */
  writtenKeys: string[];
  shouldFailRead: (key: string) => boolean;
  shouldFailWrite: (key: string) => boolean;
  /** Lets `successCount` more writes succeed and fails all later ones, as a full disk or a kill does. */
  failWritesAfter: (successCount: number) => void;
  /** Fails the next read of `key` as iOS does: the key is then absent until `clearFaults`. */
  dropKeyOnRead: (key: string) => void;
  clearFaults: () => void;
}

export function createFakeStorage(values = new Map<string, string>()): FakeStorage {
  const droppedKeys = new Set<string>();

  function recordWrite(key: string) {
    if (storage.shouldFailWrite(key)) throw new Error(`simulated failure to write "${key}"`);
    storage.writtenKeys.push(key);
  }

  const storage: FakeStorage = {
    values,
    writtenKeys: [],
    shouldFailRead: () => false,
    shouldFailWrite: () => false,
    failWritesAfter(successCount) {
      const writeLimit = storage.writtenKeys.length + successCount;
      storage.shouldFailWrite = () => storage.writtenKeys.length >= writeLimit;
    },
    dropKeyOnRead(key) {
      storage.shouldFailRead = (readKey) => {
        if (readKey === key) droppedKeys.add(key);
        return readKey === key;
      };
    },
    clearFaults() {
      storage.shouldFailRead = () => false;
      storage.shouldFailWrite = () => false;
      droppedKeys.clear();
    },
    getAllKeys: async () => [...values.keys()].filter((key) => !droppedKeys.has(key)),
    async getItem(key) {
      if (droppedKeys.has(key)) return null;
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
