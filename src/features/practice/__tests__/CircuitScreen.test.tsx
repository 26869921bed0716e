import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, readStoredData, restartApp } from '@test/app';
import { buildAssessmentSession, buildDrillSession } from '@test/builders';
import { advanceTime, DAY_MS } from '@test/clock';
import { pressHardwareBack, suspendApp } from '@test/device';
import { waitForTaskStart } from '@test/participant/display';
import { readLatestSession } from '@test/participant/drill';

/** Opens a quick circuit of Signal Watch, then Drift. */
function openCircuit(drillSessions = []) {
  const sessions = [buildAssessmentSession({ sustained: 50, daysAgo: 2 }), ...drillSessions];
  return launchApp({ url: '/circuit/quick', hasPro: true, sessions });
}

async function playDrillUnanswered() {
  await pressButton('Start drill');
  await waitForTaskStart();
  await advanceTime(62_000);
}

async function playFirstDrill(drillSessions = []) {
  const app = await openCircuit(drillSessions);
  await pressButton('Start circuit');
  await playDrillUnanswered();
  return app;
}

describe('the overview', () => {
  it('names the lowest category as the reason for its drills', async () => {
    await openCircuit();

    expect(screen.getByText(/^Sustained Attention was the lowest score/)).toBeOnTheScreen();
  });

  it('explains a balanced circuit', async () => {
    await launchApp({ url: '/circuit/standard', hasPro: true });

    expect(screen.getByText(/the five categories take turns/)).toBeOnTheScreen();
  });
});

describe('the card between drills', () => {
  it('shows the last result and the next drill', async () => {
    await playFirstDrill();

    expect(screen.getByText('50%')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Drift' })).toBeOnTheScreen();
  });

  it('keeps the circuit open after the hardware back button', async () => {
    await playFirstDrill();

    await pressHardwareBack();
    await pressButton('Keep going');

    expect(screen.getByText('Drill 2 of 2')).toBeOnTheScreen();
  });

  it('leads to the summary when the end is confirmed', async () => {
    await playFirstDrill();

    await pressButton('Close');
    await pressButton('End circuit');

    expect(screen.getByText('Ended early')).toBeOnTheScreen();
  });
});

describe('a circuit', () => {
  it('is stored as one completed session', async () => {
    const { services } = await playFirstDrill();

    await playDrillUnanswered();

    expect((await readStoredData(services)).sessions).toMatchObject([
      { kind: 'assessment' },
      { kind: 'circuit', status: 'completed' },
    ]);
  });

  it('appends the trials of each drill to those already stored', async () => {
    const app = await playFirstDrill();
    const firstTrials = (await readLatestSession(app)).trials;

    await playDrillUnanswered();

    const { trials } = await readLatestSession(app);
    expect(firstTrials).toHaveLength(49);
    expect(trials.slice(0, 49)).toEqual(firstTrials);
    expect(trials.length).toBeGreaterThan(49);
  });

  it('keeps a finished drill’s level change when the app is killed', async () => {
    const lowRun = buildDrillSession({ levelBefore: 5, levelAfter: 5, accuracy: 0.5, daysAgo: 1 });
    const { services } = await playFirstDrill([lowRun]);

    await restartApp(services, '/drill/signal');

    expect(screen.getByRole('heading', { name: 'Level 4' })).toBeOnTheScreen();
  });

  it('keeps the finished drills when a later one is abandoned', async () => {
    const app = await playFirstDrill();
    await pressButton('Start drill');

    await pressButton('Pause');
    await pressButton('Abandon');

    expect(await readLatestSession(app)).toMatchObject({
      status: 'ended_early',
      result: { drillIds: ['signal', 'drift'], runs: [{ drillId: 'signal' }] },
    });
  });

  it('closes without a summary when its first drill is abandoned', async () => {
    const app = await openCircuit();
    await pressButton('Start circuit');
    await pressButton('Start drill');

    await pressButton('Pause');
    await pressButton('Abandon');

    expect(app.getPathname()).toBe('/');
  });

  it('keeps its plan when the date changes', async () => {
    await openCircuit();
    await pressButton('Start circuit');

    await suspendApp(DAY_MS);

    expect(screen.getByRole('heading', { name: 'Signal Watch' })).toBeOnTheScreen();
  });

  it('finishes when Pro lapses', async () => {
    const { services } = await playFirstDrill();
    services.billing.expireSubscription();
    await suspendApp(1000);

    await playDrillUnanswered();

    expect(screen.getByLabelText('Drills finished: 2 of 2')).toBeOnTheScreen();
  });
});
