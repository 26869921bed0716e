import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, restartApp } from '@test/app';
import { buildDrillSession, NOW } from '@test/builders';
import { suspendApp } from '@test/device';
import { seedStorage } from '@test/seedStorage';
import { createFakeServices } from '@test/services.fake';

const MONTH_KEY = 'fovea:sessions:2027-01';

const FAULTS = {
  'a failed read': (storage) => (storage.shouldFailRead = (key) => key === MONTH_KEY),
  'a dropped key': (storage) => storage.dropKeyOnRead(MONTH_KEY),
  'a newer schemaVersion': (storage) => storage.values.set('fovea:schemaVersion', '2'),
};

/** Opens the backup screen, which shows the session count, over one stored session. */
async function launchWithFault(faultName) {
  jest.useFakeTimers({ now: NOW });
  const services = createFakeServices();
  await seedStorage(services.storage, { sessions: [buildDrillSession()] });
  services.storage.writtenKeys = [];
  FAULTS[faultName](services.storage);
  await renderApp(services, '/backup');
  return services;
}

it.each([
  ['a failed read', 'Couldn’t open your data'],
  ['a newer schemaVersion', 'Update Fovea'],
])('replaces the app after %s with "%s"', async (faultName, expected) => {
  await launchWithFault(faultName);

  expect(screen.getByRole('heading')).toHaveTextContent(expected);
});

it.each(Object.keys(FAULTS))('writes nothing after %s', async (faultName) => {
  const { storage } = await launchWithFault(faultName);

  await suspendApp(1000);

  expect(storage.writtenKeys).toEqual([]);
});

it('loads the stored session when a retry succeeds', async () => {
  const { storage } = await launchWithFault('a failed read');
  storage.clearFaults();

  await pressButton('Try again');

  expect(screen.getByText(/1 session /)).toBeOnTheScreen();
});

it('asks for a restart when a retry finds a key dropped', async () => {
  await launchWithFault('a dropped key');

  await pressButton('Try again');

  expect(screen.getByRole('heading')).toHaveTextContent('Close and reopen Fovea');
});

it('loads the stored session after the restart that a dropped key requires', async () => {
  const services = await launchWithFault('a dropped key');
  await pressButton('Try again');
  services.storage.clearFaults();

  await restartApp(services, '/backup');

  expect(screen.getByText(/1 session /)).toBeOnTheScreen();
});
