import { getAnimatedStyle } from 'react-native-reanimated';

import { setReduceMotion } from '@test/device';
import { getShownTestIds, getViews, runFrames, waitForView } from '@test/participant/display';
import { pauseAndResume, readLatestSession, startDrillTask } from '@test/participant/drill';
import { PAD, playHoldTheLine } from '@test/participant/holdTheLine';
import { CENTER, pressFinger, releaseFinger, tapSurface } from '@test/participant/touch';
import { playWait } from '@test/participant/wait';

describe('Hold the Line', () => {
  it('does not count a finger above the pad as holding', async () => {
    await startDrillTask('holdTheLine');

    pressFinger(CENTER);

    expect((await waitForView(/^feedback-/)).props.testID).toBe('feedback-incorrect');
  });

  it('resumes with a steady line and omits the bend that a pause interrupted', async () => {
    const app = await startDrillTask('holdTheLine');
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
    await startDrillTask('drift');
    await setReduceMotion(true);

    await waitForView('light-drifting');
    await runFrames(600);

    expect(Math.abs(getRadius('light-drifting') - getRadius('light-steady'))).toBeCloseTo(30, 1);
  });
});

describe('Wait', () => {
  it('keeps a false start that a pause follows', async () => {
    const app = await startDrillTask('wait');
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
      const app = await startDrillTask('wait');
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
    await startDrillTask('metronome', 10);
    await waitForView('metronome-pulse');
    await waitForView('metronome-pulse');
    const lastPulseMs = performance.now();

    await waitForView(/^(metronome-pulse|timing-|feedback-)/);

    expect((performance.now() - lastPulseMs) / 750).toBeCloseTo(7, 1);
  });

  it('labels each interval on the next frame', async () => {
    await startDrillTask('metronome');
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
