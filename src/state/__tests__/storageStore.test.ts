import { buildDrillSession, buildTrials } from '@test/builders';
import { getSessionsAfterRelaunch, launchStores } from '@test/stores';
import { getSessionIds } from '@test/userData';

const session = buildDrillSession({ id: 'run' });

async function launchWithFailedSave() {
  const app = await launchStores();
  app.services.storage.failWritesAfter(0);
  await app.getSessionState().saveSession(session, buildTrials(2));
  app.services.storage.clearFaults();
  return app;
}

describe('a failed write', () => {
  it('keeps its session in memory', async () => {
    const app = await launchWithFailedSave();

    expect(getSessionIds(app.getSessions())).toEqual(['run']);
  });

  it('keeps its trials in memory', async () => {
    const app = await launchWithFailedSave();

    expect(await app.getSessionState().loadTrials('run')).toEqual(buildTrials(2));
  });

  it('keeps its trials when an overlapping save of the session has succeeded', async () => {
    const app = await launchStores();
    const { saveSession, loadTrials } = app.getSessionState();
    app.services.storage.failWritesAfter(1);

    await Promise.all([saveSession(session), saveSession(session, buildTrials(2))]);

    expect(await loadTrials('run')).toEqual(buildTrials(2));
  });

  it('is still reported after an unrelated write succeeds', async () => {
    const app = await launchWithFailedSave();

    await app.getSettingsState().updateSettings({ appearance: 'dark' });

    expect(app.getStorageState().writeFailure).toBe('retryable');
  });

  it('is no longer reported after a retry', async () => {
    const app = await launchWithFailedSave();

    await app.getStorageState().retryWrites();

    expect(app.getStorageState().writeFailure).toBeNull();
  });

  it('is not retried over a later write with its id', async () => {
    const app = await launchWithFailedSave();
    await app.getSessionState().saveSession({ ...session, status: 'ended_early' });

    await app.getStorageState().retryWrites();

    expect(await getSessionsAfterRelaunch(app.services)).toMatchObject([{ status: 'ended_early' }]);
  });

  it('is not retried once discarded', async () => {
    const app = await launchWithFailedSave();
    app.getStorageState().discardPendingWrites();

    await app.getStorageState().retryWrites();

    expect(await getSessionsAfterRelaunch(app.services)).toEqual([]);
  });
});
