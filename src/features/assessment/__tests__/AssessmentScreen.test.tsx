import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, readStoredData, restartApp } from '@test/app';
import { buildAssessmentSession, buildInvalidAssessmentSession } from '@test/builders';
import { suspendApp } from '@test/device';
import { playAssessment, playAssessmentTasks } from '@test/participant/assessment';
import { getViews, isShown, runFrames, waitForTaskStart } from '@test/participant/display';
import { playSignalWatch, waitForClosedRing } from '@test/participant/signalWatch';
import { tapSurface } from '@test/participant/touch';

const openAssessment = (options = {}) => launchApp({ url: '/assessment', ...options });

/**
 * Misses the last 7 signals and taps the first 9 decoys. Takes 500 ms on congruent and 580 ms on
 * incongruent arrows. Picks two targets and one distractor in each round.
 */
function createImperfectStrategy() {
  let signalCount = 0;
  let decoyCount = 0;
  return {
    signal: ({ isClosed }) => {
      const shouldTap = isClosed ? (signalCount += 1) <= 56 : (decoyCount += 1) <= 9;
      return shouldTap ? 400 : null;
    },
    interference: ({ isCongruent, direction }) => ({
      pad: direction,
      responseMs: isCongruent ? 500 : 580,
    }),
    tracking: ({ targets, distractors }) => [targets[0], targets[1], distractors[0]],
  };
}

describe('a finished assessment', () => {
  it('shows the scores that the behaviour implies', async () => {
    await openAssessment();

    await playAssessment(createImperfectStrategy());

    const expectedLabels = [
      /^Sustained Attention: 59/, // (14/21 ÷ 21/21) × 56/63
      /^Response Control: 67/, // 1 − 9/27
      /^Consistency: 93/, // 100 − mean(0, 40.4/540) × 200
      /^Distractor Handling: 80/, // 100 − 80/4
      /^Object Tracking: 67/, // 12/18
      /^Attention Index: 73/,
    ];
    expectedLabels.forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());
  });

  it('shows its index after a restart', async () => {
    const { services, getPathname } = await openAssessment();
    await playAssessment();

    await restartApp(services, getPathname());

    expect(screen.getByLabelText(/^Attention Index: 100/)).toBeOnTheScreen();
  });

  it('is stored by a retry after a failed write', async () => {
    const { services } = await openAssessment();
    services.storage.shouldFailWrite = () => true;
    await playAssessment();
    services.storage.shouldFailWrite = () => false;

    await pressButton('Save again');

    expect((await readStoredData(services)).sessions).toMatchObject([{ result: { index: 100 } }]);
  });

  it('is invalid after more than 60 s of pauses', async () => {
    await openAssessment();
    await pressButton('Begin test');
    await suspendApp(61_000);
    await pressButton('Resume');

    await playAssessmentTasks();

    expect(screen.getByText('Paused too long')).toBeOnTheScreen();
  });
});

describe('a running assessment', () => {
  it('returns to Home without saving when it is abandoned', async () => {
    const { services, getPathname } = await openAssessment();
    await pressButton('Begin test');
    await runFrames(6000);
    await pressButton('Pause');

    await pressButton('Abandon');

    expect(getPathname()).toBe('/');
    expect((await readStoredData(services)).sessions).toEqual([]);
  });

  it('sums its pauses without the countdowns between them', async () => {
    await openAssessment();
    await pressButton('Begin test');
    await suspendApp(20_000);
    await pressButton('Resume');
    await runFrames(4000);

    await suspendApp(15_000);

    expect(screen.getByText('Paused 0:35 so far')).toBeOnTheScreen();
  });

  it('says that it can no longer count after 60 s of pauses', async () => {
    await openAssessment();
    await pressButton('Begin test');

    await suspendApp(61_000);

    expect(screen.getByText(/can no longer count/)).toBeOnTheScreen();
  });

  it('resets the paused time on "Start over"', async () => {
    await openAssessment();
    await pressButton('Begin test');
    await suspendApp(61_000);

    await pressButton('Start over');
    await pressButton('Pause');

    expect(screen.getByText('Paused 0:00 so far')).toBeOnTheScreen();
  });
});

describe('a tutorial', () => {
  it('gives feedback on a response', async () => {
    await openAssessment();
    await pressButton('Try it: Signal Watch');
    await waitForTaskStart();
    await waitForClosedRing();

    tapSurface();
    await runFrames(32);

    expect(isShown(getViews('feedback-correct')[0])).toBe(true);
  });

  it('returns to the instructions without saving', async () => {
    const { services } = await openAssessment();
    await pressButton('Try it: Signal Watch');

    await playSignalWatch();

    expect(screen.getByText('Three short tasks')).toBeOnTheScreen();
    expect((await readStoredData(services)).sessions).toEqual([]);
  });
});

describe('a deep link', () => {
  it('cannot open a closed re-test', async () => {
    await openAssessment({ sessions: [buildAssessmentSession({ daysAgo: 3 })] });

    expect(screen.getByRole('heading', { name: 'Opens in 4 days' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Begin test' })).toBeNull();
  });

  it('opens the assessment right after an invalid one', async () => {
    await openAssessment({ sessions: [buildInvalidAssessmentSession()] });

    expect(screen.getByRole('button', { name: 'Begin test' })).toBeOnTheScreen();
  });
});
