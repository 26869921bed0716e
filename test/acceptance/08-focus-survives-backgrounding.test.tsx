import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/core/dates';

import { launchApp } from '../app';
import { shiftMinutes } from '../clock';
import { setAppState, suspendApp } from '../device';
import { submitFocusSetup } from '../focus';

it('has 5:00 left after 5 of 10 minutes in the background', async () => {
  await launchApp({ url: '/focus' });
  await submitFocusSetup(['10 min']);

  await suspendApp(5 * MINUTE_MS);

  expect(screen.getByText('05:00')).toBeOnTheScreen();
});

it('shows the countdown on the lock screen meanwhile', async () => {
  const { services } = await launchApp({ url: '/focus' });
  await submitFocusSetup(['10 min']);

  await setAppState('background');
  shiftMinutes(5);

  expect(services.liveCountdown.getDisplay()).toEqual({
    taskName: 'Draft the summary',
    remainingSec: 300,
    isPaused: false,
  });
});
