import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, readStoredData, restartApp } from '@test/app';
import { buildAssessmentSession, buildDailySession } from '@test/builders';
import { DAY_MS, shiftWallClock } from '@test/clock';
import { suspendApp } from '@test/device';
import { runFrames, waitForTaskStart } from '@test/participant/display';
import { playSignalWatch, waitForClosedRing } from '@test/participant/signalWatch';
import { tapSurface } from '@test/participant/touch';

async function startDaily(options = {}) {
  const app = await launchApp({ url: '/daily', ...options });
  await pressButton('Start');
  return app;
}

describe('the daily challenge', () => {
  it('belongs to its start date when it ends after midnight', async () => {
    const { services } = await startDaily({ now: new Date(2027, 0, 9, 23, 59, 50) });

    await playSignalWatch();

    expect((await readStoredData(services)).sessions).toMatchObject([
      { status: 'completed', result: { dateKey: '2027-01-09', seed: 1297568336, hits: 10 } },
    ]);
  });

  it('can be played again from Home after midnight', async () => {
    await startDaily({ now: new Date(2027, 0, 9, 23, 59, 50) });
    await playSignalWatch();
    await pressButton('Done');

    await pressButton(/Play/);

    expect(screen.getByText('One try today')).toBeOnTheScreen();
  });

  it('shows the stored grid after the clock is set back', async () => {
    await launchApp({ url: '/daily', sessions: [buildDailySession({ daysAgo: 1 })] });

    await suspendApp(-DAY_MS);

    expect(screen.getByText('8 of 10')).toBeOnTheScreen();
  });

  it('gives no second try after a kill', async () => {
    const { services } = await startDaily();
    await waitForTaskStart();

    await restartApp(services, '/daily');

    expect(screen.getByText('0 of 10')).toBeOnTheScreen();
  });

  it('keeps the played cells when it is abandoned', async () => {
    const { services } = await startDaily();
    await waitForTaskStart();
    for (let tapCount = 0; tapCount < 2; tapCount += 1) {
      await waitForClosedRing();
      await runFrames(400);
      tapSurface();
    }

    await pressButton('Pause');
    await pressButton('Abandon');

    expect((await readStoredData(services)).sessions).toMatchObject([
      { status: 'abandoned', result: { grid: '■□□□□□□□□□' } },
    ]);
  });

  it('warns on the pause screen that there is no second try', async () => {
    await startDaily();
    await waitForTaskStart();

    await pressButton('Pause');

    expect(screen.getByText('There’s no second try today.')).toBeOnTheScreen();
  });

  it('keeps the attempt when it is abandoned during the countdown', async () => {
    const { services } = await startDaily();

    await pressButton('Pause');
    await pressButton('Abandon');

    expect((await readStoredData(services)).sessions).toEqual([]);
  });

  it('is open again on the next date', async () => {
    const { services } = await launchApp({ sessions: [buildDailySession()] });
    shiftWallClock(DAY_MS);

    await restartApp(services, '/daily');

    expect(screen.getByText('One try today')).toBeOnTheScreen();
  });

  it('shares its grid as plain text', async () => {
    const { services } = await launchApp({ url: '/daily', sessions: [buildDailySession()] });

    await pressButton('Share grid');

    expect(services.sharing.sharedTexts).toEqual(['Fovea daily 2027-01-09\n■■■■□■■■✕■ 8/10']);
  });

  it('reports a failure to share', async () => {
    const { services } = await launchApp({ url: '/daily', sessions: [buildDailySession()] });
    services.sharing.shouldFail = true;

    await pressButton('Share grid');

    expect(screen.getByText('Couldn’t open sharing')).toBeOnTheScreen();
  });
});

describe('the practice challenge', () => {
  async function playPracticeChallenge() {
    await pressButton('Start');
    return playSignalWatch();
  }

  it('leads on to the assessment', async () => {
    await launchApp({ url: '/challenge' });
    await playPracticeChallenge();

    await pressButton('Start full test');

    expect(screen.getByText('Three short tasks')).toBeOnTheScreen();
  });

  it('does not offer a closed re-test', async () => {
    await launchApp({ url: '/challenge', sessions: [buildAssessmentSession({ daysAgo: 1 })] });

    await playPracticeChallenge();

    expect(screen.queryByRole('button', { name: 'Start full test' })).toBeNull();
  });

  it('draws a new pattern for each run', async () => {
    await launchApp({ url: '/challenge' });
    const firstPattern = await playPracticeChallenge();

    await pressButton('Go again');

    expect(await playPracticeChallenge()).not.toEqual(firstPattern);
  });

  it('returns to the daily challenge that opened it', async () => {
    await launchApp({ url: '/daily' });
    await pressButton('Practice first');
    await playPracticeChallenge();

    await pressButton('On to the daily challenge');

    expect(screen.getByText('One try today')).toBeOnTheScreen();
  });

  it('goes Home on Done when the daily challenge opened it', async () => {
    const app = await launchApp({ url: '/daily' });
    await pressButton('Practice first');
    await playPracticeChallenge();

    await pressButton('Done');

    expect(app.getPathname()).toBe('/');
  });
});
