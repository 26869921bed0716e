import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/core/dates';
import { launchApp, openTab, pressButton, readStoredData, remountApp } from '@test/app';
import { buildAssessmentSession } from '@test/builders';
import { pressNotification, suspendApp } from '@test/device';
import { launchCountdown } from '@test/focus';
import { openLink } from '@test/navigation';
import { waitForTaskStart } from '@test/participant/display';
import { playSignalWatch } from '@test/participant/signalWatch';

async function launchMinimizedFocus() {
  const app = await launchCountdown();
  await pressButton('Minimise');
  return app;
}

describe('a focus session', () => {
  it('ends on an untimed screen of a task', async () => {
    await launchMinimizedFocus();
    await openLink('/assessment');

    await suspendApp(25 * MINUTE_MS);

    expect(screen.getByText('25 minutes, done')).toBeOnTheScreen();
  });

  it('shows its completion only after the result of the task that it waited for', async () => {
    await launchMinimizedFocus();
    await suspendApp(25 * MINUTE_MS - 10_000);
    await openLink('/daily');
    await pressButton('Start');
    await playSignalWatch();
    expect(screen.getByText('10 of 10')).toBeOnTheScreen();

    await pressButton('Done');

    expect(screen.getByText('25 minutes, done')).toBeOnTheScreen();
  });

  it('does not cover a timed task when its lock-screen link opens', async () => {
    const app = await launchMinimizedFocus();
    await openLink('/assessment');
    await pressButton('Begin test');

    await openLink('/countdown');

    expect(app.getPathname()).toBe('/assessment');
  });

  it('continues when Android recreates the Activity', async () => {
    const app = await launchMinimizedFocus();

    await remountApp(app, '/countdown');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('stops its ambience when Android destroys the Activity', async () => {
    const { services } = await launchMinimizedFocus();

    screen.unmount();

    expect(services.ambiencePlayer.getPlayingSound()).toBeNull();
  });
});

it('opens a reminder that is pressed on the closed re-test screen', async () => {
  const app = await launchApp({ url: '/assessment', sessions: [buildAssessmentSession()] });

  await pressNotification(app.services.notifier, 'dailyReminder');

  expect(app.getPathname()).toBe('/daily');
});

it('closes a sheet when another screen opens over its own', async () => {
  await launchApp();
  await openTab('Settings');
  await pressButton('Delete all data');

  await openLink('/daily');

  expect(screen.queryByText('Delete all data?', { includeHiddenElements: true })).toBeNull();
});

it('retries a failed write on return to the foreground', async () => {
  const { services } = await launchApp({ url: '/daily' });
  services.storage.shouldFailWrite = () => true;
  await pressButton('Start');
  await waitForTaskStart();
  services.storage.shouldFailWrite = () => false;

  await suspendApp(1000);

  expect((await readStoredData(services)).sessions).toHaveLength(1);
});

it('ignores a link to onboarding after onboarding', async () => {
  const app = await launchApp({ url: '/history' });

  await openLink('/onboarding');

  expect(app.getPathname()).toBe('/history');
});

it('stores one daily run when a link has opened a second copy of the challenge', async () => {
  const { services } = await launchApp({ url: '/daily' });
  await pressButton('Start');
  await openLink('/daily');
  await pressButton('Start');
  await playSignalWatch();

  await pressButton('Done');

  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  expect((await readStoredData(services)).sessions).toHaveLength(1);
});
