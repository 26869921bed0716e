import { buildAssessmentSession, buildDrillSession, buildTrials, FOCUS_PLAN } from '@test/builders';
import { createFakeServices } from '@test/services.fake';
import { getSessionsAfterRelaunch, launchStores } from '@test/stores';
import { getUserKeys } from '@test/userData';

let services;
let app;

beforeEach(async () => {
  services = createFakeServices();
  services.notifier.permission = 'granted';
  services.storage.values.set('fovea:sessions:2020-01', 'corrupt');
  services.storage.values.set('fovea:corrupt:1:fovea:settings', 'corrupt');
  const seedData = {
    sessions: [buildAssessmentSession({ id: 'baseline', daysAgo: 3 })],
    trialsBySessionId: new Map([['baseline', buildTrials(2)]]),
    settings: { dailyReminder: '08:00', weeklyReminder: true },
  };
  app = await launchStores(seedData, services);
});

const deleteAllData = () => app.getUserDataState().deleteAllData();

it('removes sessions, trials, settings and corrupt values', async () => {
  await deleteAllData();

  expect(getUserKeys(services.storage)).toEqual([]);
});

it('keeps the entitlement', async () => {
  services.storage.values.set('fovea:entitlement', '{"pro":true}');

  await deleteAllData();

  expect(services.storage.values.get('fovea:entitlement')).toBe('{"pro":true}');
});

it('cancels both reminders', async () => {
  await deleteAllData();

  expect(services.notifier.scheduled.size).toBe(0);
});

it('removes exported files', async () => {
  await app.exportFile('shareCsv');

  await deleteAllData();

  expect(services.sharing.exportedFiles).toEqual([]);
});

it('stops reporting corrupt values', async () => {
  await deleteAllData();

  expect(app.getStorageState().hasCorruptValues).toBe(false);
});

it('removes a session whose write is in progress', async () => {
  const save = app.getSessionState().saveSession(buildDrillSession(), buildTrials(2));

  await Promise.all([save, deleteAllData()]);

  expect(await getSessionsAfterRelaunch(services)).toEqual([]);
});

it('cancels a write that awaits a retry', async () => {
  services.storage.failWritesAfter(0);
  await app.getSessionState().saveSession(buildDrillSession());
  services.storage.clearFaults();

  await deleteAllData();
  await app.getStorageState().retryWrites();

  expect(getUserKeys(services.storage)).toEqual([]);
});

describe('during a focus session', () => {
  beforeEach(async () => {
    app.getFocusState().startFocus(FOCUS_PLAN);
    await jest.advanceTimersByTimeAsync(120_000);
  });

  it('stops the ambience', async () => {
    await deleteAllData();

    expect(services.ambiencePlayer.getPlayingSound()).toBeNull();
  });

  it('removes the lock-screen countdown', async () => {
    await deleteAllData();

    expect(services.liveCountdown.updates.at(-1)).toEqual({ type: 'cancel' });
  });

  it('cancels the completion alert', async () => {
    await deleteAllData();

    expect(services.notifier.scheduled.has('focusEnd')).toBe(false);
  });

  it('leaves no session for the next launch to recover', async () => {
    await deleteAllData();

    expect(await getSessionsAfterRelaunch(services)).toEqual([]);
  });
});
