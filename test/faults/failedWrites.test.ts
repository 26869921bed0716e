import { createRange } from '@/core/array';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { buildAssessmentSession, buildDailySession, buildTrials } from '../builders';
import { flushPendingWork } from '../clock';
import { getSessionsAfterRelaunch, launchStores, relaunchStores } from '../stores';
import { buildBackup } from '../userData';

const MONTH_KEY = 'fovea:sessions:2027-01';
const TRIALS = buildTrials(2);
const earlierSessions = [
  buildAssessmentSession({ id: 'november', daysAgo: 45 }),
  buildAssessmentSession({ id: 'january', daysAgo: 7 }),
];
const startedDaily = buildDailySession({ id: 'daily', status: 'abandoned' });
const backupSessions = [90, 2].map((daysAgo) => buildAssessmentSession({ daysAgo }));
const backup = buildBackup({
  settings: { ...DEFAULT_SETTINGS, appearance: 'dark' },
  sessions: backupSessions,
  trials: backupSessions.map(({ id }) => ({ sessionId: id, events: TRIALS })),
});

const saveAssessment = (app) =>
  app.getSessionState().saveSession(buildAssessmentSession({ id: 'new' }), TRIALS);
const mergeBackup = (app) => app.getUserDataState().mergeBackup(backup);
const retryWrites = (app) => app.getStorageState().retryWrites();

function cacheSubscription({ services, stores }) {
  services.billing.activateSubscription();
  return stores.entitlementStore.getState().refreshEntitlement();
}

const SAVE_PATHS = [
  { name: 'saving a session with trials', writeCount: 2, save: saveAssessment },
  { name: 'saving to a corrupt month', writeCount: 3, save: saveAssessment, isMonthCorrupt: true },
  {
    name: 'replacing a session',
    writeCount: 2,
    save: (app) =>
      app.getSessionState().saveSession({ ...startedDaily, status: 'completed' }, TRIALS),
  },
  {
    name: 'changing a setting',
    writeCount: 1,
    save: (app) => app.getSettingsState().updateSettings({ appearance: 'dark' }),
  },
  { name: 'caching the entitlement', writeCount: 1, save: cacheSubscription },
  {
    name: 'repairing a corrupt month',
    writeCount: 2,
    save: (app) => app.getStorageState().acknowledgeCorruptValues(),
    isMonthCorrupt: true,
  },
  { name: 'restoring a backup', writeCount: 5, save: mergeBackup, retry: mergeBackup },
];

async function launchWithHistory(isMonthCorrupt) {
  const { services } = await launchStores({
    sessions: [...earlierSessions, startedDaily],
    trialsBySessionId: new Map(earlierSessions.map(({ id }) => [id, TRIALS])),
  });
  const { values } = services.storage;
  if (isMonthCorrupt) values.set(MONTH_KEY, values.get(MONTH_KEY).replace('[', '[null,'));
  const app = await relaunchStores(services);
  services.storage.writtenKeys = [];
  return app;
}

describe.each(SAVE_PATHS)('$name', ({ writeCount, save, retry = retryWrites, isMonthCorrupt }) => {
  async function runSave(successCount) {
    const app = await launchWithHistory(isMonthCorrupt);
    app.services.storage.failWritesAfter(successCount);
    const [{ status }] = await Promise.allSettled([save(app), flushPendingWork()]);
    app.services.storage.clearFaults();
    return { ...app, hasRejected: status === 'rejected' };
  }

  it(`has a write count of ${writeCount}`, async () => {
    const { services } = await runSave(Infinity);

    expect(services.storage.writtenKeys).toHaveLength(writeCount);
  });

  describe.each(createRange(writeCount))('stopped at write index %d', (successCount) => {
    it('reports the failure to its caller or in the storage store', async () => {
      const app = await runSave(successCount);

      expect(app.hasRejected || app.getStorageState().writeFailure === 'retryable').toBe(true);
    });

    it('leaves every earlier session for the next launch', async () => {
      const { services } = await runSave(successCount);

      const sessions = await getSessionsAfterRelaunch(services);

      expect(sessions).toEqual(expect.arrayContaining([...earlierSessions, startedDaily]));
    });

    it('leaves no assessment without its trials', async () => {
      const { services } = await runSave(successCount);

      const { trials } = await (await relaunchStores(services)).exportBackup();

      expect(trials.filter(({ events }) => events.length === 0)).toEqual([]);
    });

    it('stores after a retry what an uninterrupted run stores', async () => {
      const uninterruptedApp = await runSave(Infinity);
      const app = await runSave(successCount);

      await retry(app);

      expect(app.services.storage.values).toEqual(uninterruptedApp.services.storage.values);
    });
  });
});
