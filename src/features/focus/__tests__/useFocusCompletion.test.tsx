import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { MINUTE_MS } from '@/core/dates';
import { ServicesContext } from '@/state/ServicesContext';
import { openTab, pressButton, readStoredData } from '@test/app';
import { buildFocusSession, NOW } from '@test/builders';
import { advanceTime, installFrameClock, shiftMinutes } from '@test/clock';
import { pressNotification, setAppState, suspendApp } from '@test/device';
import { launchCountdown, submitFocusSetup } from '@test/focus';
import { openLink } from '@test/navigation';
import { seedStorage } from '@test/seedStorage';
import { createFakeServices } from '@test/services.fake';

async function advanceToEndTime() {
  shiftMinutes(25);
  await advanceTime(1000);
}

async function openTimedTask() {
  await pressButton('Minimise');
  await openTab('History');
  await openLink('/assessment');
  await pressButton('Begin test');
  await advanceTime(3000);
}

const queryCompletionTitle = () => screen.queryByRole('heading', { name: '25 minutes, done' });

it('shows the weekly total and the companion’s gain at 00:00', async () => {
  await launchCountdown({ sessions: [1, 2].map((daysAgo) => buildFocusSession({ daysAgo })) });

  await advanceToEndTime();

  expect(screen.getByLabelText('Focused this week: 1 h 15 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your light: 5 → 7%')).toBeOnTheScreen();
});

it('leaves no notification after a completion on screen', async () => {
  const { services } = await launchCountdown();

  await advanceToEndTime();

  expect(services.notifier.scheduled.size).toBe(0);
  expect(services.liveCountdown.getDisplay()).toBeNull();
});

it('saves the true end time of a session that ended while the app was suspended', async () => {
  const { services } = await launchCountdown();

  await suspendApp(180 * MINUTE_MS);

  const { sessions } = await readStoredData(services);
  expect(sessions).toMatchObject([
    { status: 'completed', endedAt: expect.stringContaining('T10:06:00') },
  ]);
});

it('leaves the alert to the system when timers run in the background', async () => {
  const { services } = await launchCountdown();
  await setAppState('background');

  await advanceToEndTime();

  expect((await readStoredData(services)).sessions).toMatchObject([{ status: 'completed' }]);
  expect(services.notifier.scheduled.has('focusEnd')).toBe(true);
});

it.each(['focusEnd', 'focusCountdown'])(
  'keeps the completion screen after a press on %s',
  async (id) => {
    const { services } = await launchCountdown();
    await suspendApp(30 * MINUTE_MS);

    await pressNotification(services.notifier, id);

    expect(queryCompletionTitle()).toBeOnTheScreen();
  },
);

it.each([
  ['Done', '/history'],
  ['Focus again', '/focus'],
])('after a completion over History, leads from "%s" to %s', async (label, expectedPath) => {
  const app = await launchCountdown();
  await pressButton('Minimise');
  await openTab('History');
  await advanceToEndTime();

  await pressButton(label);

  expect(app.getPathname()).toBe(expectedPath);
});

describe('during a timed task', () => {
  it('defers the completion screen until the task closes', async () => {
    const app = await launchCountdown();
    await openTimedTask();

    await suspendApp(30 * MINUTE_MS);
    expect(app.getPathname()).toBe('/assessment');

    await pressButton('Abandon');
    expect(queryCompletionTitle()).toBeOnTheScreen();
  });

  it('causes no React commit, even at the end time', async () => {
    jest.useFakeTimers({ now: NOW });
    const services = createFakeServices();
    await seedStorage(services.storage, {});
    const onCommit = jest.fn();
    const wrapper = ({ children }) => (
      <Profiler id="app" onRender={onCommit}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </Profiler>
    );
    renderRouter('./src/app', { initialUrl: '/focus', wrapper });
    installFrameClock();
    await advanceTime(0);
    await advanceTime(0);
    await submitFocusSetup(['Rain']);
    await openTimedTask();
    await advanceTime(1000);
    onCommit.mockClear();

    await advanceTime(3000);
    await advanceToEndTime();

    expect(onCommit).not.toHaveBeenCalled();
  });
});
