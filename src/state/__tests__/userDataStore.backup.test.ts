import { parseBackupText } from '@/data/backup';
import { findDailySession } from '@/domain/challenge/daily';
import { deriveCompanion } from '@/domain/companion';
import { deriveDrillProgress, getDrillRuns } from '@/domain/practice/progress';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createThreeMonthsHistory } from '@dev/scenarios/threeMonths';
import {
  buildAssessmentSession,
  buildDailySession,
  buildDrillSession,
  buildTrials,
  NOW,
} from '@test/builders';
import { createFakeServices } from '@test/services.fake';
import { launchStores, relaunchStores } from '@test/stores';
import { buildBackup, buildBackupText, getSessionIds } from '@test/userData';

const PRO_ENTITLEMENT = {
  pro: true,
  productId: 'fovea_pro_annual',
  expiresAt: '2099-01-01T00:00:00Z',
  lastCheckedAt: '2027-01-09T00:00:00Z',
};

const mergeBackup = (app, overrides) => app.getUserDataState().mergeBackup(buildBackup(overrides));

describe('shareBackup', () => {
  const sessions = [buildAssessmentSession({ id: 'baseline' }), buildDrillSession({ id: 'run' })];
  const trialsBySessionId = new Map(sessions.map(({ id }) => [id, buildTrials(2)]));

  it('includes the trials of assessments only', async () => {
    const app = await launchStores({ sessions, trialsBySessionId });

    const { trials } = await app.exportBackup();

    expect(trials).toEqual([{ sessionId: 'baseline', events: buildTrials(2) }]);
  });

  it('writes no entitlement for a subscriber', async () => {
    const services = createFakeServices();
    services.billing.activateSubscription();
    const app = await launchStores({ entitlement: PRO_ENTITLEMENT }, services);

    const { text } = await app.exportFile('shareBackup');

    expect(text).not.toMatch(/entitlement|"pro"/);
  });

  it('includes a session whose write has failed', async () => {
    const app = await launchStores();
    app.services.storage.failWritesAfter(0);
    await app.getSessionState().saveSession(buildDrillSession({ id: 'unsaved' }));

    expect(getSessionIds((await app.exportBackup()).sessions)).toEqual(['unsaved']);
  });

  it('rejects instead of omitting trials that cannot be read', async () => {
    const app = await launchStores({ sessions, trialsBySessionId });
    app.services.storage.shouldFailRead = () => true;

    await expect(app.exportBackup()).rejects.toThrow('simulated failure to read');
  });
});

describe('mergeBackup', () => {
  it('interleaves new sessions with existing ones', async () => {
    const app = await launchStores({ sessions: [buildDrillSession({ id: 'b', daysAgo: 2 })] });
    const sessions = [buildDrillSession({ id: 'c' }), buildDrillSession({ id: 'a', daysAgo: 3 })];

    await mergeBackup(app, { sessions });

    expect(getSessionIds(app.getSessions())).toEqual(['a', 'b', 'c']);
  });

  it('never replaces an existing session', async () => {
    const app = await launchStores({ sessions: [buildAssessmentSession({ id: 'a', index: 50 })] });

    await mergeBackup(app, { sessions: [buildAssessmentSession({ id: 'a', index: 99 })] });

    expect(app.getSessions()).toMatchObject([{ result: { index: 50 } }]);
  });

  it('adds nothing the second time', async () => {
    const app = await launchStores();
    const sessions = [buildDrillSession(), buildDailySession()];

    const addedCounts = [
      await mergeBackup(app, { sessions }),
      await mergeBackup(app, { sessions }),
    ];

    expect(addedCounts).toEqual([2, 0]);
  });

  it('keeps a stored delta when it adds an earlier assessment', async () => {
    const app = await launchStores({ sessions: [buildAssessmentSession({ deltaVsPrev: 3 })] });

    await mergeBackup(app, { sessions: [buildAssessmentSession({ daysAgo: 8, index: 20 })] });

    expect(app.getSessions().at(-1).result.deltaVsPrev).toBe(3);
  });

  it('makes the earlier of two daily runs the run of their date', async () => {
    const laterRun = buildDailySession({ id: 'later', startedAt: '2027-01-08T18:00:00Z' });
    const earlierRun = buildDailySession({ id: 'earlier', startedAt: '2027-01-08T07:00:00Z' });
    const app = await launchStores({ sessions: [laterRun] });

    await mergeBackup(app, { sessions: [earlierRun] });

    expect(findDailySession(app.getSessions(), '2027-01-08').id).toBe('earlier');
  });

  it('schedules the reminders of the backup on a phone that was never asked', async () => {
    const app = await launchStores();

    await mergeBackup(app, { settings: { ...DEFAULT_SETTINGS, dailyReminder: '19:15' } });

    const { time } = app.services.notifier.scheduled.get('dailyReminder');
    expect(time).toEqual(new Date('2027-01-09T19:15'));
  });

  it('never returns the user to onboarding', async () => {
    const app = await launchStores();

    await mergeBackup(app, { settings: { ...DEFAULT_SETTINGS, onboarded: false } });

    expect(app.getSettingsState().settings.onboarded).toBe(true);
  });

  it('cannot grant Pro', async () => {
    const app = await launchStores();
    const settings = { ...DEFAULT_SETTINGS, ...PRO_ENTITLEMENT };
    const { backup } = parseBackupText(buildBackupText({ entitlement: PRO_ENTITLEMENT, settings }));

    await app.getUserDataState().mergeBackup(backup);

    expect([...app.services.storage.values.values()].join()).not.toContain('"pro":true');
  });

  it('rejects deleteAllData while it runs', async () => {
    const app = await launchStores();

    const operations = Promise.all([mergeBackup(app), app.getUserDataState().deleteAllData()]);

    await expect(operations).rejects.toThrow('deleteAllData cannot start during mergeBackup');
  });
});

describe('back up, delete all, restore and relaunch', () => {
  it.each([
    ['sessions', (app) => app.getSessions()],
    ['drill level', (app) => deriveDrillProgress(getDrillRuns(app.getSessions()), 'signal')],
    ['companion', (app) => deriveCompanion(app.getSessions())],
    ['settings', (app) => app.getSettingsState().settings],
    ['CSV', (app) => app.exportFile('shareCsv')],
    ['backup', (app) => app.exportBackup()],
  ])('gives the same %s', async (_description, readValue) => {
    const settings = { dailyReminder: '07:45', weeklyReminder: true, appearance: 'dark' };
    const app = await launchStores({ ...createThreeMonthsHistory(NOW), settings });
    const originalValue = await readValue(app);
    const backup = await app.exportBackup();

    await app.getUserDataState().deleteAllData();
    await app.getUserDataState().mergeBackup(backup);

    expect(await readValue(await relaunchStores(app.services))).toEqual(originalValue);
  });
});
