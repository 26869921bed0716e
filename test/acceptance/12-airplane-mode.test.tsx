import { screen } from '@testing-library/react-native';
import { milliseconds } from 'date-fns/milliseconds';

import { launchApp, pressButton, readStoredData } from '@test/app';
import { suspendApp } from '@test/device';

async function launchThenDisconnect(options) {
  const app = await launchApp(options);
  app.services.billing.setMode('offline');
  return app;
}

it.each(['/settings', '/paywall'])('shows an error for Restore purchases on %s', async (url) => {
  await launchThenDisconnect({ url });

  await pressButton('Restore purchases');

  expect(screen.getByRole('alert', { name: /Couldn’t restore purchases/ })).toBeOnTheScreen();
});

it('leaves the cached Pro state unchanged after a failed restore', async () => {
  const { services } = await launchThenDisconnect({ url: '/settings', hasPro: true });
  const { entitlement: expectedEntitlement } = await readStoredData(services);
  await suspendApp(60_000);

  await pressButton('Restore purchases');

  expect(screen.getByText('Couldn’t restore purchases')).toBeOnTheScreen();
  expect(screen.getByText('Fovea Pro')).toBeOnTheScreen();
  expect((await readStoredData(services)).entitlement).toEqual(expectedEntitlement);
});

it('keeps Pro until expiresAt', async () => {
  await launchThenDisconnect({ url: '/settings', hasPro: true });

  await suspendApp(milliseconds({ days: 29 }));

  expect(screen.getByText('Fovea Pro')).toBeOnTheScreen();
});

describe.each(['/settings', '/paywall'])('after expiresAt, %s', (url) => {
  let billing;

  beforeEach(async () => {
    const { services } = await launchThenDisconnect({ url, hasPro: true });
    billing = services.billing;
    await suspendApp(milliseconds({ days: 31 }));
  });

  it('asks for a connection', () => {
    expect(screen.getByText('Connect to confirm your subscription')).toBeOnTheScreen();
  });

  it('reports a failed retry', async () => {
    await pressButton('Try again');

    expect(screen.getByText('Still can’t reach the store')).toBeOnTheScreen();
  });

  it('shows the renewed subscription after a successful retry', async () => {
    billing.setMode('succeed');
    billing.activateSubscription();

    await pressButton('Try again');

    expect(screen.getByText('Monthly · this period ends Mar 11, 2027')).toBeOnTheScreen();
  });
});
