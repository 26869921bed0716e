import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { launchApp, pressButton } from '@test/app';
import { emitDeviceEvent, pressHardwareBack, setAppState, suspendApp } from '@test/device';
import {
  getViews,
  runFrames,
  waitForStimulus,
  waitForTaskEnd,
  waitForTaskStart,
} from '@test/participant/display';
import { pauseAndResume, readLatestSession, startDrillTask } from '@test/participant/drill';
import { getRings, playSignalWatch } from '@test/participant/signalWatch';
import { tapSurface } from '@test/participant/touch';
import { followDots, getDotCenter, tapDot } from '@test/participant/tracking';

async function playToFirstRing() {
  const app = await launchApp({ url: '/challenge' });
  await pressButton('Start');
  await waitForTaskStart();
  await waitForStimulus(getRings());
  await runFrames(200);
  return app;
}

it.each([
  ['the pause button', () => pressButton('Pause')],
  ['the back button', pressHardwareBack],
  ['the background state', () => setAppState('background')],
  ['the inactive state', () => setAppState('inactive')],
])('pauses on %s', async (_name, interruptTask) => {
  await playToFirstRing();

  await interruptTask();

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('pauses on window blur only on Android', async () => {
  await playToFirstRing();

  await emitDeviceEvent('blur');

  expect(screen.queryByText('Challenge paused') !== null).toBe(Platform.OS === 'android');
});

it('hides the task while paused', async () => {
  await playToFirstRing();

  await pressButton('Pause');

  expect(getViews('touch-surface')[0]).not.toBeVisible();
});

it('stays paused when the intro card was interrupted', async () => {
  await launchApp({ url: '/challenge' });
  await pressButton('Start');

  await pressButton('Pause');
  await runFrames(4000);

  expect(screen.getByText('Challenge paused')).toBeOnTheScreen();
});

it('stays paused after a second press of the pause button', async () => {
  await playToFirstRing();

  await pressButton('Pause');
  await pressButton('Pause');

  expect(screen.getByText('Challenge paused')).toBeOnTheScreen();
});

it('counts down from 3 before resuming', async () => {
  await playToFirstRing();

  await pauseAndResume();

  expect(screen.getByLabelText('Starting in 3')).toBeOnTheScreen();
});

it('repeats an unanswered trial', async () => {
  await playToFirstRing();

  await pauseAndResume();

  expect(await playSignalWatch()).toHaveLength(20);
});

it('keeps an answered trial without repeating it', async () => {
  const app = await playToFirstRing();
  tapSurface();

  await pauseAndResume();

  expect(await playSignalWatch()).toHaveLength(19);
  expect((await readLatestSession(app)).trials[0].responseMs).toBe(200);
});

it('rewinds no further on a second pause during the lead-in', async () => {
  await playToFirstRing();
  await waitForStimulus(getRings());
  await pauseAndResume();
  await waitForTaskStart();
  await runFrames(200);

  await pauseAndResume();

  expect(await playSignalWatch()).toHaveLength(19);
});

it('leaves paused time out of the stored onsets', async () => {
  const app = await playToFirstRing();
  await suspendApp(30_000);
  await pressButton('Resume');
  await waitForTaskStart();

  await waitForTaskEnd();

  expect((await readLatestSession(app)).trials[0].onsetMs).toBe(2208);
});

describe('Tracking', () => {
  const getDotCenters = () => getViews(/^dot-/).map(getDotCenter);

  it('restarts an unfinished round with new dots', async () => {
    await startDrillTask('tracking');
    const firstCenters = getDotCenters();
    await runFrames(4000);

    await pauseAndResume();
    await waitForTaskStart();

    expect(screen.getByText('Round 1 of 4')).toBeOnTheScreen();
    expect(getDotCenters()).not.toEqual(firstCenters);
  });

  it('does not repeat a round that was paused during its reveal', async () => {
    await startDrillTask('tracking');
    for (const dot of (await followDots()).targets) await tapDot(dot);

    await pauseAndResume();
    await waitForTaskStart();

    expect(screen.getByText('Round 2 of 4')).toBeOnTheScreen();
  });
});
