import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, readStoredData } from '@test/app';
import { buildDrillSession } from '@test/builders';
import { advanceTime } from '@test/clock';
import { suspendApp } from '@test/device';
import { waitForTaskStart } from '@test/participant/display';
import { readLatestSession, startDrill } from '@test/participant/drill';
import { playSignalWatch } from '@test/participant/signalWatch';

function openIntro(level, accuracy) {
  const sessions = [
    buildDrillSession({ levelBefore: level, levelAfter: level, accuracy, daysAgo: 1 }),
  ];
  return launchApp({ url: '/drill/signal', sessions });
}

describe('the intro', () => {
  it('shows the parameters of the current level', async () => {
    await openIntro(3, 0.7);

    expect(screen.getByLabelText('Level 3 of 10, 0 of 3 stars')).toBeOnTheScreen();
    expect(screen.getByLabelText('Decoy gap: 76°')).toBeOnTheScreen();
  });

  it.each([
    [3, 0.91, 'One more good run to level up'],
    [3, 0.7, 'Two good runs to level up'],
    [3, 0.5, 'Reach 60% to keep this level'],
    [1, 0.5, 'Two good runs to level up'],
    [10, 0.91, 'This is the highest level'],
  ])('at level %i after an accuracy of %d says "%s"', async (level, accuracy, expectedText) => {
    await openIntro(level, accuracy);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a run', () => {
  it('raises the level when it is the second accurate one', async () => {
    await openIntro(3, 0.91);
    await pressButton('Start drill');

    await playSignalWatch();
    await advanceTime(0);

    expect(screen.getByRole('heading', { name: 'Level 3 → 4' })).toBeOnTheScreen();
  });

  it('is not saved when it is abandoned', async () => {
    const { services } = await launchApp({ url: '/drill/signal' });
    await pressButton('Start drill');
    await waitForTaskStart();

    await pressButton('Pause');
    await pressButton('Abandon');

    expect((await readStoredData(services)).sessions).toEqual([]);
  });

  it('ends on a saved result with a locked "Go again" when Pro lapses', async () => {
    const app = await startDrill('drift', 5);
    app.services.billing.expireSubscription();
    await suspendApp(1000);

    await pressButton('Resume');
    await waitForTaskStart();
    await advanceTime(62_000);

    expect(screen.getByRole('button', { name: 'Go again, needs Fovea Pro' })).toBeOnTheScreen();
    expect((await readLatestSession(app)).result).toMatchObject({
      drillId: 'drift',
      levelBefore: 5,
    });
  });
});
