import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../app';
import { NOW } from '../builders';
import { createFakeServices } from '../services.fake';

/** Launches over an empty storage and leaves onboarding without playing. */
async function openFreshInstall() {
  jest.useFakeTimers({ now: NOW });
  const app = await renderApp(createFakeServices());
  await pressButton('Try 20-second challenge');
  await pressButton('Close');
  return app;
}

it('shows "No results yet" in History', async () => {
  await openFreshInstall();

  await openTab('History');

  expect(screen.getByText('No results yet')).toBeOnTheScreen();
});

it('exports a header-only CSV', async () => {
  const { services } = await openFreshInstall();
  await openTab('Settings');

  await pressButton('Export CSV');

  expect(services.sharing.exportedFiles.map(({ text }) => text)).toEqual([
    'kind,date,status,scale,index,sustained,response_control,consistency,distractor,tracking,valid,delta,focus_minutes',
  ]);
});
