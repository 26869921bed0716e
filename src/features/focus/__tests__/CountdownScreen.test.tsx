import { act, screen } from '@testing-library/react-native';

import { launchApp, openTab, pressButton, pressControl, restartApp } from '@test/app';
import { advanceTime, shiftMinutes } from '@test/clock';
import { launchCountdown } from '@test/focus';
import { createFakeServices } from '@test/services.fake';

it('holds the clock from Pause to Resume', async () => {
  await launchCountdown();
  await advanceTime(2000);

  await pressButton('Pause');
  await advanceTime(3000);
  await pressButton('Resume');
  await advanceTime(1000);

  expect(screen.getByText('24:57')).toBeOnTheScreen();
});

it.each([
  ['Notifications are off', 'notifier', { promptResult: 'denied' }],
  ['No alert at the end', 'notifier', { shouldFail: true }],
  ['Not on the lock screen', 'liveCountdown', { shouldFail: true }],
  [/The sound couldn’t play/, 'ambiencePlayer', { shouldFail: true }],
])('keeps counting and reports "%s"', async (expectedText, serviceName, fault) => {
  const services = createFakeServices();
  Object.assign(services[serviceName], fault);
  await launchCountdown({ services });

  await advanceTime(3000);

  expect(screen.getByText('24:57')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('turns the ambience on again with one press after audio focus is lost', async () => {
  const { services } = await launchCountdown();
  act(() => services.ambiencePlayer.loseAudioFocus());
  expect(screen.getByRole('switch', { name: 'Rain' })).not.toBeChecked();

  await pressControl('switch', 'Rain');

  expect(services.ambiencePlayer.getPlayingSound()).toBe('rain');
});

it('leads to Home when a link opens it without a session', async () => {
  const app = await launchApp({ url: '/countdown' });

  expect(app.getPathname()).toBe('/');
});

describe('when minimised', () => {
  async function minimizeToHistory() {
    const app = await launchCountdown();
    await pressButton('Minimise');
    await openTab('History');
    return app;
  }

  it('shows the time left on another tab', async () => {
    await minimizeToHistory();

    await advanceTime(3000);

    expect(screen.getByText('24:57 left')).toBeOnTheScreen();
  });

  it('keeps the ambience playing', async () => {
    const { services } = await minimizeToHistory();

    shiftMinutes(1);

    expect(services.ambiencePlayer.getPlayingSound()).toBe('rain');
  });

  it('opens again from the time-left bar', async () => {
    const app = await minimizeToHistory();

    await pressButton('Focus running, 25 minutes left: Draft the summary');

    expect(app.getPathname()).toBe('/countdown');
  });
});

describe('after a kill', () => {
  async function relaunchAtSevenMinutes() {
    const { services } = await launchCountdown();
    shiftMinutes(7);
    return restartApp(services, '/countdown');
  }

  it('says how many minutes were saved', async () => {
    await relaunchAtSevenMinutes();

    expect(screen.getByText('7 minutes of focus saved')).toBeOnTheScreen();
  });

  it('removes the notice at "Got it"', async () => {
    await relaunchAtSevenMinutes();

    await pressButton('Got it');

    expect(screen.queryByText('7 minutes of focus saved')).toBeNull();
  });
});
