import { getAnimatedStyle } from 'react-native-reanimated';

import { pressButton } from '@test/app';
import { setReduceMotion } from '@test/device';
import {
  getViews,
  isShown,
  runFrames,
  waitForStimulus,
  waitForTaskStart,
} from '@test/participant/display';
import { playDrift } from '@test/participant/drift';
import { readLatestSession, startDrill } from '@test/participant/drill';
import { PAD, playHoldTheLine } from '@test/participant/holdTheLine';
import { playMetronome } from '@test/participant/metronome';
import { CENTER, pressFinger, releaseFinger, tapSurface } from '@test/participant/touch';
import { playWait } from '@test/participant/wait';

const waitForView = (testId) => waitForStimulus(getViews(testId));

function getShownTestIds(testId) {
  return getViews(testId)
    .filter(isShown)
    .map((view) => view.props.testID);
}

async function startTask(drillId, level) {
  const app = await startDrill(drillId, level);
  await waitForTaskStart();
  return app;
}

/** Stops on the intro card that precedes the resume. */
async function pauseAndResume() {
  await pressButton('Pause');
  await runFrames(1000);
  await pressButton('Resume');
}

it.each([
  { drillId: 'holdTheLine', playDrill: playHoldTheLine, meanResponseMs: 380, trialCount: 20 },
  { drillId: 'drift', playDrill: playDrift, meanResponseMs: 600, trialCount: 30 },
  { drillId: 'wait', playDrill: playWait, meanResponseMs: 320, trialCount: 11 },
  // On 16 ms frames the first two pulses are 752 ms apart.
  { drillId: 'metronome', playDrill: playMetronome, meanResponseMs: 2, trialCount: 76 },
])('stores an accuracy of 1 for accurate play of $drillId', async (drill) => {
  const { drillId, playDrill, meanResponseMs, trialCount } = drill;
  const app = await startDrill(drillId, 10);

  await playDrill();

  const { result, trials } = await readLatestSession(app);
  expect(result).toMatchObject({ drillId, accuracy: 1, meanResponseMs, errorCount: 0 });
  expect(trials).toHaveLength(trialCount);
});

describe('Hold the Line', () => {
  it('does not count a finger above the pad as holding', async () => {
    await startTask('holdTheLine');

    pressFinger(CENTER);

    expect((await waitForView(/^feedback-/)).props.testID).toBe('feedback-incorrect');
  });

  it('resumes with a steady line and omits the bend that a pause interrupted', async () => {
    const app = await startTask('holdTheLine');
    pressFinger(PAD);
    await waitForView('line-bend');
    releaseFinger(PAD);

    await pauseAndResume();
    expect(getShownTestIds(/^line-/)).toEqual(['line-steady']);
    await playHoldTheLine();

    const { result, trials } = await readLatestSession(app);
    expect([trials.length, result.errorCount]).toEqual([19, 0]);
  });
});

describe('Drift', () => {
  it('moves the light 30 pt off its path under Reduce Motion too', async () => {
    const getRadius = (testId) => -getAnimatedStyle(getViews(testId)[0]).transform[0].translateY;
    await startTask('drift');
    await setReduceMotion(true);

    await waitForView('light-drifting');
    await runFrames(600);

    expect(Math.abs(getRadius('light-drifting') - getRadius('light-steady'))).toBeCloseTo(30, 1);
  });
});

describe('Wait', () => {
  it('keeps a false start that a pause follows', async () => {
    const app = await startTask('wait');
    await runFrames(1000);
    tapSurface();

    await pauseAndResume();
    await playWait();

    const { result, trials } = await readLatestSession(app);
    expect(trials[0]).toMatchObject({ stimulusType: 'wait', correct: false });
    expect(result).toMatchObject({ accuracy: 0.9375, meanResponseMs: 320, errorCount: 1 });
  });

  it.each(['wait-ring', 'wait-light'])(
    'repeats an unanswered trial that was paused while %s was shown',
    async (testId) => {
      const app = await startTask('wait');
      await waitForView(testId);

      await pauseAndResume();
      await playWait();

      const { result, trials } = await readLatestSession(app);
      expect([trials.length, result.accuracy]).toEqual([16, 1]);
    },
  );
});

describe('Metronome', () => {
  it('shows neither a pulse nor feedback during six dark beats', async () => {
    await startTask('metronome', 10);
    await waitForView('metronome-pulse');
    await waitForView('metronome-pulse');
    const lastPulseMs = performance.now();

    await waitForView(/^(metronome-pulse|timing-|feedback-)/);

    expect((performance.now() - lastPulseMs) / 750).toBeCloseTo(7, 1);
  });

  it('labels each interval on the next frame', async () => {
    await startTask('metronome');
    await waitForView('metronome-pulse');
    const shownTestIds = [];

    for (const delayMs of [0, 500, 750, 1000]) {
      await runFrames(delayMs);
      tapSurface();
      await runFrames(16);
      shownTestIds.push(...getShownTestIds(/^timing-/));
    }

    expect(shownTestIds).toEqual(['timing-early', 'timing-inTime', 'timing-late']);
  });
});
