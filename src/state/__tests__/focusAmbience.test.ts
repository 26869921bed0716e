import { FOCUS_PLAN } from '@test/builders';
import { advanceTime, shiftMinutes } from '@test/clock';
import { launchRunningFocus, launchStores } from '@test/stores';

it.each([
  [24, 'rain'],
  [25, null],
])('at minute %d of 25 plays %s while the app is suspended', async (minutes, expectedSound) => {
  const { services } = await launchRunningFocus();

  shiftMinutes(minutes);

  expect(services.ambiencePlayer.getPlayingSound()).toBe(expectedSound);
});

it.each(['pauseFocus', 'endFocus', 'toggleAmbience'])('stops at %s', async (actionName) => {
  const { services, getFocusState } = await launchRunningFocus();

  await getFocusState()[actionName]();

  expect(services.ambiencePlayer.getPlayingSound()).toBeNull();
});

it('plays until the new end time after a resume', async () => {
  const { services, getFocusState } = await launchRunningFocus();
  await getFocusState().pauseFocus();
  shiftMinutes(10);

  await getFocusState().resumeFocus();
  shiftMinutes(24);

  expect(services.ambiencePlayer.getPlayingSound()).toBe('rain');
});

it('stays off through a resume and a sync after audio focus is lost', async () => {
  const { services, getFocusState } = await launchRunningFocus();

  services.ambiencePlayer.loseAudioFocus();
  await getFocusState().pauseFocus();
  await getFocusState().resumeFocus();
  await getFocusState().syncFocus();

  expect(services.ambiencePlayer.getPlayingSound()).toBeNull();
});

it('reposts the countdown when playback starts', async () => {
  const { services, getFocusState } = await launchRunningFocus();
  getFocusState().toggleAmbience();
  await services.liveCountdown.cancel();

  getFocusState().toggleAmbience();
  await advanceTime(0);

  expect(services.liveCountdown.getDisplay()).toMatchObject({ remainingSec: 1500 });
});

it('reposts a countdown that the playback service removes just after playback starts', async () => {
  const { services } = await launchRunningFocus();

  await services.liveCountdown.cancel();
  await advanceTime(2000);

  expect(services.liveCountdown.getDisplay()).toMatchObject({ remainingSec: 1498 });
});

describe('a preview', () => {
  it.each([
    [4999, 'brown'],
    [5000, null],
  ])('after %d ms plays %s', async (elapsedMs, expectedSound) => {
    const { services, getFocusState } = await launchStores();

    getFocusState().previewAmbience('brown');
    await advanceTime(elapsedMs);

    expect(services.ambiencePlayer.getPlayingSound()).toBe(expectedSound);
  });

  it('stops when a session without ambience starts', async () => {
    const { services, getFocusState } = await launchStores();
    getFocusState().previewAmbience('brown');

    getFocusState().startFocus({ ...FOCUS_PLAN, ambience: 'none' });

    expect(services.ambiencePlayer.getPlayingSound()).toBeNull();
  });
});
