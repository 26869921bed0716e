import { createFakeStorage } from '@test/storage.fake';

import { createGuardedStorage } from '../guardedStorage';
import { RestartRequiredError } from '../storageErrors';

let deviceStorage;
let storage;

beforeEach(() => {
  deviceStorage = createFakeStorage(new Map([['month', 'sessions']]));
  storage = createGuardedStorage(deviceStorage);
});

it('passes on the error of a failed read', async () => {
  deviceStorage.shouldFailRead = () => true;

  await expect(storage.getItem('month')).rejects.toThrow('simulated failure to read "month"');
});

describe('after a failed read has dropped a key', () => {
  beforeEach(async () => {
    deviceStorage.dropKeyOnRead('month');
    await Promise.allSettled([storage.getItem('month')]);
  });

  it.each([
    ['getAllKeys', []],
    ['getItem', ['month']],
    ['setItem', ['other', 'value']],
    ['multiRemove', [['other']]],
  ])('%s requires a restart', async (method, args) => {
    await expect(storage[method](...args)).rejects.toThrow(RestartRequiredError);
  });

  it('no write reaches the device', async () => {
    await Promise.allSettled([storage.setItem('month', ''), storage.multiRemove(['month'])]);

    expect(deviceStorage.writtenKeys).toEqual([]);
  });
});

describe('after a failed read has kept its key', () => {
  beforeEach(async () => {
    deviceStorage.shouldFailRead = (key) => key === 'month';
    await Promise.allSettled([storage.getItem('month')]);
  });

  it('a retry reads the value', async () => {
    deviceStorage.clearFaults();

    expect(await storage.getItem('month')).toBe('sessions');
  });

  it('other keys can be written', async () => {
    await storage.setItem('other', 'value');

    expect(deviceStorage.values.get('other')).toBe('value');
  });

  it('removing the key is not mistaken for a drop', async () => {
    await storage.multiRemove(['month']);
    deviceStorage.clearFaults();

    expect(await storage.getItem('month')).toBeNull();
  });
});
