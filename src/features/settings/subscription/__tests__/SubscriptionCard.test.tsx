import { screen } from '@testing-library/react-native';
import { milliseconds } from 'date-fns/milliseconds';

import { launchApp, pressButton } from '@test/app';
import { advanceTime, shiftWallClock } from '@test/clock';
import { suspendApp } from '@test/device';
import { createFakeServices } from '@test/services.fake';

const launchSettings = (options = {}) => launchApp({ url: '/settings', ...options });

it('opens the paywall from the free plan', async () => {
  const app = await launchSettings();

  await pressButton(/Free plan/);

  expect(app.getPathname()).toBe('/paywall');
});

it('appears before a slow store has answered', async () => {
  const services = createFakeServices();
  services.billing.setMode('timeout');

  await launchSettings({ services });

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

it('shows the plan and the end of its period', async () => {
  await launchSettings({ hasPro: true });

  expect(screen.getByText('Monthly · this period ends Feb 8, 2027')).toBeOnTheScreen();
});

it('opens the store page of the subscription', async () => {
  const { services } = await launchSettings({ hasPro: true });

  await pressButton('Manage subscription');

  expect(services.billing.managedProductIds).toEqual(['fovea_pro_monthly']);
});

it('shows an error when the store page cannot be opened', async () => {
  const { services } = await launchSettings({ hasPro: true });
  services.billing.setMode('offline');

  await pressButton('Manage subscription');

  expect(screen.getByText('Couldn’t open the store')).toBeOnTheScreen();
});

it('confirms a restored subscription', async () => {
  const { services } = await launchSettings();
  services.billing.activateSubscription();

  await pressButton('Restore purchases');

  expect(screen.getByText('Subscription restored')).toBeOnTheScreen();
});

it('reports that there is nothing to restore', async () => {
  await launchSettings();

  await pressButton('Restore purchases');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

it('removes a notice that a later refresh contradicts', async () => {
  const { services } = await launchSettings();
  await pressButton('Restore purchases');
  services.billing.activateSubscription();

  await suspendApp(1000);

  expect(screen.queryByText('Nothing to restore')).toBeNull();
});

it('detects an expiry on return to the foreground', async () => {
  const { services } = await launchSettings({ hasPro: true });
  services.billing.expireSubscription();

  await suspendApp(1000);

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

it('detects a renewal when expiresAt passes in the foreground', async () => {
  const { services } = await launchSettings({ hasPro: true });
  shiftWallClock(milliseconds({ days: 30, hours: 2 }));
  services.billing.activateSubscription();

  await advanceTime(60_000);

  expect(screen.getByText('Monthly · this period ends Mar 10, 2027')).toBeOnTheScreen();
});
