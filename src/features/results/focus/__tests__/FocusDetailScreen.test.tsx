import { screen } from '@testing-library/react-native';

import { launchApp } from '@test/app';
import { buildFocusSession } from '@test/builders';

function launchDetail(overrides) {
  const sessions = [buildFocusSession({ id: 'focus-1', ...overrides })];
  return launchApp({ url: '/session/focus-1', sessions });
}

it('lists the stored values', async () => {
  await launchDetail({ status: 'ended_early', actualSec: 240, pausedSec: 300, ambience: 'rain' });

  expect(screen.getByRole('heading', { name: 'Draft the summary' })).toBeOnTheScreen();
  expect(screen.getByText('Ended early')).toBeOnTheScreen();
  expect(screen.getByLabelText('Focused: 4 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paused: 5 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ambience: Rain')).toBeOnTheScreen();
});

it('explains a session that was credited in full after a kill', async () => {
  await launchDetail({ status: 'ended_early', actualSec: 1500 });

  expect(screen.getByText('App was closed')).toBeOnTheScreen();
});
