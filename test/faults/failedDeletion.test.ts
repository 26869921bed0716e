import { createRange } from '@/core/array';

import { buildAssessmentSession, buildTrials } from '../builders';
import { launchStores, relaunchStores } from '../stores';
import { getUserKeys } from '../userData';

/** `activeFocus`, two months, two lists of trials and the settings. */
const REMOVAL_COUNT = 6;

describe.each(createRange(REMOVAL_COUNT))('delete all, stopped at removal index %d', (index) => {
  async function failDeletion() {
    const sessions = [45, 7].map((daysAgo) => buildAssessmentSession({ daysAgo }));
    const trialsBySessionId = new Map(sessions.map(({ id }) => [id, buildTrials(2)]));
    const app = await launchStores({ sessions, trialsBySessionId });
    app.services.storage.failWritesAfter(index);
    await expect(app.getUserDataState().deleteAllData()).rejects.toThrow('simulated failure');
    app.services.storage.clearFaults();
    return app;
  }

  it('does not lead to onboarding at the next launch', async () => {
    const { services } = await failDeletion();

    const app = await relaunchStores(services);

    expect(app.getSettingsState().settings.onboarded).toBe(true);
  });

  it('shows exactly the sessions that remain in storage', async () => {
    const app = await failDeletion();

    const relaunchedApp = await relaunchStores(app.services);

    expect(app.getSessions()).toEqual(relaunchedApp.getSessions());
  });

  it('completes when it is run again', async () => {
    const app = await failDeletion();

    await app.getUserDataState().deleteAllData();

    expect(getUserKeys(app.services.storage)).toEqual([]);
  });
});
