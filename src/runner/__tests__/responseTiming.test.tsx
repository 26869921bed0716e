import * as Haptics from 'expo-haptics';

import { launchApp, pressButton } from '@test/app';
import {
  getViews,
  isMounted,
  isShown,
  runFrames,
  waitForStimulus,
  waitForTaskEnd,
  waitForTaskStart,
  waitUntil,
} from '@test/participant/display';
import { readLatestSession, startDrillTask } from '@test/participant/drill';
import { getArrowRows, PADS } from '@test/participant/interference';
import { getRings, waitForClosedRing } from '@test/participant/signalWatch';
import { pressFinger, pressSecondFinger, releaseFinger, tapSurface } from '@test/participant/touch';

async function startChallenge() {
  const app = await launchApp({ url: '/challenge' });
  await pressButton('Start');
  await waitForTaskStart();
  return app;
}

async function readResponses(app) {
  await waitForTaskEnd();
  const { trials } = await readLatestSession(app);
  return trials.filter((trial) => trial.responseMs !== null);
}

describe('Signal Watch', () => {
  it('records 300 for a press at 300 ms released at 700 ms', async () => {
    const app = await startChallenge();
    await waitForClosedRing();

    await runFrames(300);
    pressFinger();
    await runFrames(400);
    releaseFinger();

    expect(await readResponses(app)).toMatchObject([{ responseMs: 300 }]);
  });

  it('records one response for a finger held across trials', async () => {
    const app = await startChallenge();
    await waitForClosedRing();

    await runFrames(300);
    pressFinger();
    await runFrames(5000);
    releaseFinger();

    expect(await readResponses(app)).toHaveLength(1);
  });

  it('records only the first of five taps in one trial', async () => {
    const app = await startChallenge();
    await waitForClosedRing();

    for (let tapCount = 0; tapCount < 5; tapCount += 1) {
      await runFrames(160);
      tapSurface();
    }

    expect(await readResponses(app)).toMatchObject([{ responseMs: 160 }]);
  });

  it('assigns a touch delivered two trials late to the trial it was made in', async () => {
    const app = await startChallenge();
    await waitForStimulus(getRings());
    const touchTimestamp = performance.now() + 333;

    await runFrames(2500);
    tapSurface(undefined, touchTimestamp);

    expect(await readResponses(app)).toMatchObject([{ onsetMs: 1008, responseMs: 333 }]);
  });

  it('grades a touch that is delivered after the last window has closed', async () => {
    const app = await startChallenge();
    await runFrames(19_500);
    await waitForStimulus(getRings());
    const touchTimestamp = performance.now() + 990;

    await runFrames(1200);
    tapSurface(undefined, touchTimestamp);

    expect(await readResponses(app)).toMatchObject([{ responseMs: 990 }]);
  });

  it('hides a ring on the first frame after 300 ms', async () => {
    await startChallenge();
    const ring = await waitForStimulus(getRings());
    const onsetTimestamp = performance.now();

    await waitUntil(() => !isShown(ring));

    expect(performance.now() - onsetTimestamp).toBe(304);
  });

  it('acknowledges a tap with a light haptic', async () => {
    const impactSpy = jest.spyOn(Haptics, 'impactAsync').mockClear();
    await startChallenge();

    tapSurface();

    expect(impactSpy.mock.calls).toEqual([['light']]);
  });

  it('shows no right-or-wrong feedback outside a drill', async () => {
    await startChallenge();
    await waitForClosedRing();

    tapSurface();
    await runFrames(32);

    expect(getViews(/^feedback-/).filter(isShown)).toHaveLength(0);
  });
});

describe('Interference', () => {
  it('records the right thumb while the left thumb rests on its pad', async () => {
    const app = await startDrillTask('interference');
    pressFinger(PADS.left);
    await waitForStimulus(getViews(/^arrows-.*-right$/));

    await runFrames(450);
    pressSecondFinger(PADS.right);

    expect(await readResponses(app)).toMatchObject([{ responseMs: 450, correct: true }]);
  });

  it('hides the arrows at the response', async () => {
    await startDrillTask('interference');
    const row = await waitForStimulus(getArrowRows());

    tapSurface(PADS.left);
    await runFrames(16);

    expect([isMounted(row), isShown(row)]).toEqual([true, false]);
  });
});
