import * as v from 'valibot';

import type { KeyValueStorage } from '@/services/storage/storage';

import { parseJson } from './json';
import { getCorruptCopyKey } from './storageKeys';

type Schema<Value> = v.GenericSchema<unknown, Value>;

/** Validated JSON values. A corrupt value is copied to another key before it is replaced or removed. */
export interface RecordStorage {
  /** Resolves to null when `key` is absent or corrupt. */
  readRecord: <Value>(key: string, schema: Schema<Value>) => Promise<Value | null>;
  /** Resolves to the items of the list at `key` that pass `isItem`. */
  readList: <Item>(key: string, isItem: (item: unknown) => item is Item) => Promise<Item[]>;
  writeValue: (key: string, value: unknown) => Promise<void>;
  removeValue: (key: string) => Promise<void>;
  /** Removes `keys` without copying their corrupt values. */
  removeKeys: (keys: readonly string[]) => Promise<void>;
  hasCorruptValues: () => boolean;
  /** Copies each corrupt value, then leaves only its readable items at its key. */
  repairCorruptValues: () => Promise<void>;
}

interface CorruptValue {
  text: string;
  readableItems: unknown[];
}

export function createRecordStorage(storage: KeyValueStorage): RecordStorage {
  const corruptValues = new Map<string, CorruptValue>();

  async function copyCorruptValue(key: string): Promise<void> {
    const corruptValue = corruptValues.get(key);
    if (corruptValue) await storage.setItem(getCorruptCopyKey(key, Date.now()), corruptValue.text);
  }

  async function writeValue(key: string, value: unknown): Promise<void> {
    await copyCorruptValue(key);
    await storage.setItem(key, JSON.stringify(value));
    corruptValues.delete(key);
  }

  async function removeKeys(keys: readonly string[]): Promise<void> {
    await storage.multiRemove(keys);
    keys.forEach((key) => corruptValues.delete(key));
  }

  async function removeValue(key: string): Promise<void> {
    await copyCorruptValue(key);
    await removeKeys([key]);
  }

  async function readRecord<Value>(key: string, schema: Schema<Value>): Promise<Value | null> {
    const text = await storage.getItem(key);
    if (text === null) return null;

    const result = v.safeParse(schema, parseJson(text));
    if (result.success) return result.output;
    corruptValues.set(key, { text, readableItems: [] });
    return null;
  }

  async function readList<Item>(
    key: string,
    isItem: (item: unknown) => item is Item,
  ): Promise<Item[]> {
    const text = await storage.getItem(key);
    if (text === null) return [];

    const items = parseJson(text);
    if (!Array.isArray(items)) {
      corruptValues.set(key, { text, readableItems: [] });
      return [];
    }
    const readableItems = items.filter(isItem);
    if (readableItems.length < items.length) corruptValues.set(key, { text, readableItems });
    return readableItems;
  }

  async function repairCorruptValues(): Promise<void> {
    for (const [key, { readableItems }] of corruptValues) {
      if (readableItems.length > 0) {
        await writeValue(key, readableItems);
      } else {
        await removeValue(key);
      }
    }
  }

  return {
    readRecord,
    readList,
    writeValue,
    removeValue,
    removeKeys,
    hasCorruptValues: () => corruptValues.size > 0,
    repairCorruptValues,
  };
}
