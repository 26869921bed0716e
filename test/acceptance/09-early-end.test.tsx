import { screen } from '@testing-library/react-native';

import { deriveCompanion } from '@/domain/companion';

import { launchApp, pressButton, readStoredData } from '../app';
import { buildFocusSession } from '../builders';
import { shiftMinutes } from '../clock';
import { submitFocusSetup } from '../focus';

async function endFocusAtFourMinutes(sessions = []) {
  const { services } = await launchApp({ url: '/focus', sessions });
  await submitFocusSetup();
  shiftMinutes(4);
  await pressButton('End');
  return (await readStoredData(services)).sessions;
}

it('saves the session as ended_early with 4 minutes', async () => {
  const sessions = await endFocusAtFourMinutes();

  expect(sessions).toMatchObject([{ status: 'ended_early', result: { actualSec: 240 } }]);
  expect(screen.getByRole('heading', { name: '4 minutes of focus' })).toBeOnTheScreen();
});

it('adds 4 focus minutes to the companion', async () => {
  const sessions = await endFocusAtFourMinutes([buildFocusSession({ daysAgo: 1, actualSec: 360 })]);

  expect(deriveCompanion(sessions).focusMinutes).toBe(10);
  expect(screen.getByLabelText('Your light: 0 → 1%')).toBeOnTheScreen();
});
