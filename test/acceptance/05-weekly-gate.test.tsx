import { screen } from '@testing-library/react-native';

import { launchApp, pressButton } from '@test/app';
import { buildAssessmentSession } from '@test/builders';
import { DAY_MS } from '@test/clock';
import { suspendApp } from '@test/device';

function launchAfterRetest(daysAgo: number, url = '/') {
  return launchApp({ url, sessions: [buildAssessmentSession({ kind: 'weekly', daysAgo })] });
}

it.each([
  [0, 'Opens in 7 days'],
  [3, 'Opens in 4 days'],
  [6, 'Opens in 1 day'],
  [7, 'Open now · 5 min'],
  [9, 'Open now · 5 min'],
])('%i days after the last re-test, the weekly card reads "%s"', async (daysAgo, expected) => {
  await launchAfterRetest(daysAgo);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows the days remaining in place of the test when the card is opened on day 3', async () => {
  await launchAfterRetest(3);

  await pressButton('Weekly re-test, Opens in 4 days');

  expect(screen.getByRole('heading', { name: 'Opens in 4 days' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Begin test' })).not.toBeOnTheScreen();
});

it('stays closed for a deep link on day 3', async () => {
  await launchAfterRetest(3, '/assessment');

  expect(screen.getByRole('heading', { name: 'Opens in 4 days' })).toBeOnTheScreen();
});

it('offers the test without a restart when the app returns on day 9', async () => {
  await launchAfterRetest(3);
  await suspendApp(6 * DAY_MS);

  await pressButton('Start weekly re-test');

  expect(screen.getByRole('button', { name: 'Begin test' })).toBeOnTheScreen();
});
