import { createRange } from '@/core/array';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { buildDrillSession, buildTrial, buildTrials } from '@test/builders';
import { seedStorage } from '@test/seedStorage';
import { createFakeStorage } from '@test/storage.fake';
import { getSessionIds } from '@test/userData';

import { createRepository } from '../repository';
import { NewerSchemaError } from '../storageErrors';

const NO_TRIALS = new Map();
const session = buildDrillSession({ id: 'run' });
const trialsBySessionId = new Map([['run', buildTrials(2)]]);

let storage;

beforeEach(() => {
  storage = createFakeStorage();
});

const loadData = () => createRepository(storage).loadData();

async function openRepository(seedData = {}) {
  await seedStorage(storage, seedData);
  storage.writtenKeys = [];
  const repository = createRepository(storage);
  await repository.loadData();
  return repository;
}

describe('loadData', () => {
  it('returns the defaults for an empty storage', async () => {
    expect(await loadData()).toEqual({
      sessions: [],
      settings: DEFAULT_SETTINGS,
      entitlement: null,
      activeFocus: null,
    });
  });

  it('writes nothing', async () => {
    await loadData();

    expect(storage.writtenKeys).toEqual([]);
  });

  it('reads no trials', async () => {
    await seedStorage(storage, { sessions: [session], trialsBySessionId });
    storage.shouldFailRead = (key) => key.startsWith('fovea:trials:');

    expect((await loadData()).sessions).toEqual([session]);
  });

  it('orders sessions by instant across months', async () => {
    const sessions = [
      buildDrillSession({ id: 'later', startedAt: '2026-12-31T22:00:00-05:00' }),
      buildDrillSession({ id: 'earlier', startedAt: '2027-01-01T06:00:00+09:00' }),
    ];
    await seedStorage(storage, { sessions });

    expect(getSessionIds((await loadData()).sessions)).toEqual(['earlier', 'later']);
  });

  it('rejects when one month cannot be read', async () => {
    await seedStorage(storage, { sessions: [session] });
    storage.shouldFailRead = (key) => key === 'fovea:sessions:2027-01';

    await expect(loadData()).rejects.toThrow('simulated failure');
  });

  it('rejects a newer schemaVersion', async () => {
    storage.values.set('fovea:schemaVersion', '2');

    await expect(loadData()).rejects.toThrow(NewerSchemaError);
  });
});

describe('a write', () => {
  it('rejects until loading has succeeded', async () => {
    storage.values.set('fovea:schemaVersion', '2');
    const repository = createRepository(storage);
    await Promise.allSettled([repository.loadData()]);

    await expect(repository.saveSettings(DEFAULT_SETTINGS)).rejects.toThrow(
      'loadData must succeed',
    );
  });

  it('is preceded by the schemaVersion in an empty storage', async () => {
    const repository = createRepository(storage);
    await repository.loadData();

    await repository.saveSettings(DEFAULT_SETTINGS);

    expect(storage.writtenKeys).toEqual(['fovea:schemaVersion', 'fovea:settings']);
  });
});

describe('saveSessions', () => {
  it('writes the trials, then one month, in a history of 1,000 days', async () => {
    const sessions = createRange(1000).map((daysAgo) => buildDrillSession({ daysAgo }));
    const repository = await openRepository({ sessions });

    await repository.saveSessions([session], trialsBySessionId);

    expect(storage.writtenKeys).toEqual(['fovea:trials:run', 'fovea:sessions:2027-01']);
  });

  it('replaces by session id', async () => {
    const repository = await openRepository({ sessions: [{ ...session, status: 'abandoned' }] });

    await repository.saveSessions([session], NO_TRIALS);

    expect((await loadData()).sessions).toEqual([session]);
  });

  it('keeps both of two concurrent saves to one month', async () => {
    const repository = await openRepository();

    await Promise.all([
      repository.saveSessions([session], trialsBySessionId),
      repository.saveSessions([buildDrillSession({ id: 'other' })], NO_TRIALS),
    ]);

    expect(getSessionIds((await loadData()).sessions)).toEqual(['run', 'other']);
  });
});

describe('loadTrials', () => {
  it('returns the saved trials', async () => {
    const repository = await openRepository({ sessions: [session], trialsBySessionId });

    expect(await repository.loadTrials('run')).toEqual(buildTrials(2));
  });

  it('returns no trial when one of them is corrupt', async () => {
    const repository = await openRepository();
    storage.values.set('fovea:trials:run', JSON.stringify([buildTrial(), {}]));

    expect(await repository.loadTrials('run')).toEqual([]);
  });
});

describe('deleteUserData', () => {
  it('removes sessions first and settings last', async () => {
    const repository = await openRepository({ sessions: [session], trialsBySessionId });
    storage.values.set('fovea:corrupt:1:fovea:settings', '{');

    await repository.deleteUserData();

    expect(storage.writtenKeys).toEqual([
      'fovea:sessions:2027-01',
      'fovea:trials:run',
      'fovea:corrupt:1:fovea:settings',
      'fovea:settings',
    ]);
  });

  it('leaves the keys of other libraries', async () => {
    const repository = await openRepository();
    storage.values.set('library:cache', '1');

    await repository.deleteUserData();

    expect(storage.values.has('library:cache')).toBe(true);
  });

  it('is not undone by the next save to the same month', async () => {
    const repository = await openRepository({ sessions: [buildDrillSession()] });
    await repository.deleteUserData();

    await repository.saveSessions([session], NO_TRIALS);

    expect((await loadData()).sessions).toEqual([session]);
  });
});
