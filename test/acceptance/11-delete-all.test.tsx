import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, openTab, pressButton, restartApp } from '../app';
import { buildAssessmentSession, buildFocusSession } from '../builders';

async function deleteAllData() {
  const sessions = [buildAssessmentSession({ daysAgo: 40 }), buildFocusSession()];
  const app = await launchApp({ url: '/history', sessions });
  await openTab('Settings');
  await pressButton('Delete all data');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await pressButton('Delete everything');
  return app;
}

it('shows onboarding', async () => {
  await deleteAllData();

  expect(screen.getByRole('button', { name: 'Start full test' })).toBeOnTheScreen();
});

it('leaves History empty', async () => {
  await deleteAllData();

  await pressButton('Try 20-second challenge');
  await pressButton('Close');
  await openTab('History');

  expect(screen.getByText('No results yet')).toBeOnTheScreen();
});

it('still shows onboarding after a restart', async () => {
  const { services } = await deleteAllData();

  const app = await restartApp(services);

  expect(app.getPathname()).toBe('/onboarding');
});
