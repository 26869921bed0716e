import { NOW } from '@test/builders';
import { advanceTime } from '@test/clock';
import { FOCUS_PLAN, launchFocusStore, launchRunningFocusStore, shiftMinutes } from '@test/focus';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it.each([
  [24, 'rain'],
  [25, null],
])('at minute %d of 25 plays %s while the app is suspended', async (minutes, expectedSound) => {
  const { services } = await launchRunningFocusStore();

  shiftMinutes(minutes);

  expect(services.ambiencePlayer.getPlayingSound()).toBe(expectedSound);
});

it.each(['pauseFocus', 'endFocus', 'toggleAmbience'])('stops at %s', async (actionName) => {
  const { services, getFocus } = await launchRunningFocusStore();

  await getFocus()[actionName]();

  expect(services.ambiencePlayer.getPlayingSound()).toBeNull();
});

it('plays until the new end time after a resume', async () => {
  const { services, getFocus } = await launchRunningFocusStore();
  await getFocus().pauseFocus();
  shiftMinutes(10);

  await getFocus().resumeFocus();
  shiftMinutes(24);

  expect(services.ambiencePlayer.getPlayingSound()).toBe('rain');
});

it('stays off through a resume and a sync after audio focus is lost', async () => {
  const { services, getFocus } = await launchRunningFocusStore();

  services.ambiencePlayer.loseAudioFocus();
  await getFocus().pauseFocus();
  await getFocus().resumeFocus();
  await getFocus().syncFocus();

  expect(services.ambiencePlayer.getPlayingSound()).toBeNull();
});

it('reposts the countdown when playback starts', async () => {
  const { services, getFocus } = await launchRunningFocusStore();
  getFocus().toggleAmbience();
  await services.liveCountdown.cancel();

  getFocus().toggleAmbience();
  await advanceTime(0);

  expect(services.liveCountdown.getDisplay()).toMatchObject({ remainingSec: 1500 });
});

it('reposts a countdown that the playback service removes just after playback starts', async () => {
  const { services } = await launchRunningFocusStore();

  await services.liveCountdown.cancel();
  await advanceTime(2000);

  expect(services.liveCountdown.getDisplay()).toMatchObject({ remainingSec: 1498 });
});

describe('a preview', () => {
  it.each([
    [4999, 'brown'],
    [5000, null],
  ])('after %d ms plays %s', async (elapsedMs, expectedSound) => {
    const { services, getFocus } = await launchFocusStore();

    getFocus().previewAmbience('brown');
    await advanceTime(elapsedMs);

    expect(services.ambiencePlayer.getPlayingSound()).toBe(expectedSound);
  });

  it('stops when a session without ambience starts', async () => {
    const { services, getFocus } = await launchFocusStore();
    getFocus().previewAmbience('brown');

    getFocus().startFocus({ ...FOCUS_PLAN, ambience: 'none' });

    expect(services.ambiencePlayer.getPlayingSound()).toBeNull();
  });
});
