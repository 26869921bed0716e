import * as v from 'valibot';

import { createFakeStorage } from '@test/storage.fake';

import { createRecordStorage } from '../recordStorage';

/** Stores `text` at "key" and reads it as a list of numbers. */
async function readNumbers(text) {
  const storage = createFakeStorage(new Map([['key', text]]));
  const records = createRecordStorage(storage);
  const items = await records.readList('key', Number.isFinite);
  return { storage, records, items, getValues: () => Object.fromEntries(storage.values) };
}

beforeEach(() => jest.useFakeTimers({ now: 1000 }));

describe('readRecord', () => {
  it.each([
    ['a valid value', [['key', '7']], { value: 7, isCorrupt: false }],
    ['an absent key', [], { value: null, isCorrupt: false }],
    ['a value of another type', [['key', '"7"']], { value: null, isCorrupt: true }],
    ['an empty value', [['key', '']], { value: null, isCorrupt: true }],
  ])('classifies %s', async (_description, entries, expected) => {
    const records = createRecordStorage(createFakeStorage(new Map(entries)));

    const value = await records.readRecord('key', v.number());

    expect({ value, isCorrupt: records.hasCorruptValues() }).toEqual(expected);
  });
});

describe('readList', () => {
  it.each([
    ['[1,2]', { items: [1, 2], isCorrupt: false }],
    ['[1,null,3]', { items: [1, 3], isCorrupt: true }],
    ['{}', { items: [], isCorrupt: true }],
    ['not JSON', { items: [], isCorrupt: true }],
  ])('classifies %s', async (text, expected) => {
    const { records, items } = await readNumbers(text);

    expect({ items, isCorrupt: records.hasCorruptValues() }).toEqual(expected);
  });
});

describe('a corrupt value', () => {
  it('is not changed by reading it', async () => {
    const { storage } = await readNumbers('[1,null]');

    expect(storage.writtenKeys).toEqual([]);
  });

  it('is copied before it is replaced', async () => {
    const { records, getValues } = await readNumbers('[1,null]');

    await records.writeValue('key', [1, 2]);

    expect(getValues()).toEqual({ key: '[1,2]', 'fovea:corrupt:1000:key': '[1,null]' });
  });

  it('is copied before it is removed', async () => {
    const { records, getValues } = await readNumbers('[1,null]');

    await records.removeValue('key');

    expect(getValues()).toEqual({ 'fovea:corrupt:1000:key': '[1,null]' });
  });

  it('is copied only for the first write', async () => {
    const { storage, records } = await readNumbers('[1,null]');

    await records.writeValue('key', [1]);
    await records.writeValue('key', [1, 2]);

    expect(storage.writtenKeys).toEqual(['fovea:corrupt:1000:key', 'key', 'key']);
  });

  it('stays when its copy cannot be written', async () => {
    const { storage, records, getValues } = await readNumbers('[1,null]');
    storage.shouldFailWrite = (key) => key !== 'key';

    await expect(records.writeValue('key', [1])).rejects.toThrow('simulated failure');

    expect(getValues()).toEqual({ key: '[1,null]' });
  });

  it('is repaired to its readable items', async () => {
    const { records, getValues } = await readNumbers('[1,null]');

    await records.repairCorruptValues();

    expect(getValues()).toEqual({ key: '[1]', 'fovea:corrupt:1000:key': '[1,null]' });
  });

  it('leaves only its copy after a repair when nothing is readable', async () => {
    const { records, getValues } = await readNumbers('{');

    await records.repairCorruptValues();

    expect(getValues()).toEqual({ 'fovea:corrupt:1000:key': '{' });
  });
});
