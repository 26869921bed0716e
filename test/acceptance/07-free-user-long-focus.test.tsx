import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl } from '../app';
import { typeTaskName } from '../focus';

it.each([/^45 min/, /^90 min/])('opens the paywall from the chip %s', async (name) => {
  const app = await launchApp({ url: '/focus' });

  await pressControl('radio', name);

  expect(app.getPathname()).toBe('/paywall');
});

it('starts 25 minutes under the typed name after the paywall is closed', async () => {
  const app = await launchApp({ url: '/focus' });
  typeTaskName('Draft the summary');
  await pressControl('radio', /^45 min/);
  await pressButton('Close');

  await pressControl('radio', '25 min');
  await pressButton('Start focus');

  expect(app.getPathname()).toBe('/countdown');
  expect(screen.getByText('Draft the summary')).toBeOnTheScreen();
  expect(screen.getByText('25:00')).toBeOnTheScreen();
});
