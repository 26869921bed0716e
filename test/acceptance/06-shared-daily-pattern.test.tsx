import { screen } from '@testing-library/react-native';

import { killApp, launchApp, pressButton, restartApp } from '../app';
import { playSignalWatch } from '../participant/signalWatch';
import { createFakeServices } from '../services.fake';

/** Returns the order of the rings that a fresh device showed. */
async function playDailyOnDevice(sessionId: string, now: Date) {
  const services = { ...createFakeServices(), createId: () => sessionId };
  await launchApp({ url: '/daily', now, services });
  await pressButton('Start');
  const pattern = await playSignalWatch();
  killApp();
  return pattern;
}

it('shows two devices the same stimulus order on one date', async () => {
  const morningPattern = await playDailyOnDevice('first-device', new Date(2027, 0, 9, 7));
  const eveningPattern = await playDailyOnDevice('second-device', new Date(2027, 0, 9, 22));

  expect(morningPattern).toHaveLength(20);
  expect(eveningPattern).toEqual(morningPattern);
});

it('shows the stored grid on a second attempt', async () => {
  const { services } = await launchApp({ url: '/daily' });
  await pressButton('Start');
  await playSignalWatch(({ isClosed, index }) => (isClosed || index === 2 ? 400 : null));

  await restartApp(services, '/daily');

  expect(screen.getByLabelText(/^Grid: hit, false tap, hit, hit/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});
