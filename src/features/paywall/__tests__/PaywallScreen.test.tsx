import { act, fireEvent, screen } from '@testing-library/react-native';

import { openPaywall } from '@/components/paywallNavigation';
import { launchApp, pressButton, pressControl, restartApp } from '@test/app';
import { advanceTime } from '@test/clock';
import { createFakeServices } from '@test/services.fake';

const SUBSCRIBE_LABEL = 'Subscribe for $29.99 a year';

async function launchPaywall({ mode = 'succeed' } = {}) {
  const services = createFakeServices();
  services.billing.setMode(mode);
  return { ...(await launchApp({ url: '/paywall', services })), billing: services.billing };
}

describe('the offer', () => {
  it('shows each plan with its price and period, with the annual plan selected', async () => {
    await launchPaywall();

    expect(screen.getByRole('radio', { name: 'Annual, $29.99. Billed once a year' })).toBeChecked();
    expect(screen.getByRole('radio', { name: /Monthly, \$4.99. Billed every/ })).not.toBeChecked();
  });

  it('cannot be bought while prices load', async () => {
    await launchPaywall({ mode: 'timeout' });

    expect(screen.getByRole('button', { name: 'Loading prices…' })).toBeDisabled();
  });

  it.each([
    ['timeout', 'Can’t reach the store'],
    ['offline', 'Can’t reach the store'],
    ['no-products', 'No plans available'],
  ])('in billing mode %s shows "%s"', async (mode, expectedText) => {
    await launchPaywall({ mode });

    await advanceTime(10_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('loads the prices on a retry', async () => {
    const { billing } = await launchPaywall({ mode: 'offline' });
    billing.setMode('succeed');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
  });

  it.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'Privacy policy'],
  ])('links to %s', async (label, expectedHeading) => {
    await launchPaywall();

    await pressControl('link', label);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('is not shown to a subscriber', async () => {
    await launchApp({ url: '/paywall', hasPro: true });

    expect(screen.getByText('You have Fovea Pro')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('restores a subscription', async () => {
    const { billing } = await launchPaywall();
    billing.activateSubscription();

    await pressButton('Restore purchases');

    expect(screen.getByText('Subscription restored')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('buys the selected plan', async () => {
    await launchPaywall();
    await pressControl('radio', /Monthly/);

    await pressButton('Subscribe for $4.99 a month');

    expect(screen.getByText('Monthly · this period ends Feb 9, 2027')).toBeOnTheScreen();
  });

  it('buys once on a double tap', async () => {
    const { billing } = await launchPaywall();
    const button = screen.getByRole('button', { name: SUBSCRIBE_LABEL });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(billing.requestedProductIds).toEqual(['fovea_pro_annual']);
  });

  it('succeeds after more than 10 s in the payment sheet', async () => {
    const { billing } = await launchPaywall();
    billing.setSheetDuration(12_000);
    await pressButton(SUBSCRIBE_LABEL);
    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();

    await advanceTime(12_000);

    expect(screen.getByText('Welcome to Fovea Pro')).toBeOnTheScreen();
  });

  it('shows no error after a cancel', async () => {
    await launchPaywall({ mode: 'cancel' });

    await pressButton(SUBSCRIBE_LABEL);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
  });

  it('can be retried after an error', async () => {
    const { billing } = await launchPaywall({ mode: 'decline' });
    await pressButton(SUBSCRIBE_LABEL);
    expect(screen.getByText('The purchase didn’t go through')).toBeOnTheScreen();
    billing.setMode('succeed');

    await pressButton(SUBSCRIBE_LABEL);

    expect(screen.getByText('Welcome to Fovea Pro')).toBeOnTheScreen();
  });

  it('unlocks Pro when its pending payment is approved', async () => {
    const { billing } = await launchPaywall({ mode: 'pending' });
    await pressButton(SUBSCRIBE_LABEL);
    expect(screen.getByText('Payment pending')).toBeOnTheScreen();

    await act(async () => billing.approvePendingPurchase());

    expect(screen.getByText('You have Fovea Pro')).toBeOnTheScreen();
  });

  it('survives an offline restart', async () => {
    const { billing, services } = await launchPaywall();
    await pressButton(SUBSCRIBE_LABEL);
    billing.setMode('offline');

    await restartApp(services, '/paywall');

    expect(screen.getByText('You have Fovea Pro')).toBeOnTheScreen();
  });
});

describe('Continue', () => {
  it.each([
    [undefined, '/settings'],
    [{ pathname: '/drill/[id]', params: { id: 'holdTheLine' } }, '/drill/holdTheLine'],
  ])('after openPaywall(%j) in Settings leads to %s', async (destination, expectedPath) => {
    const app = await launchApp({ url: '/settings' });
    await act(async () => openPaywall(destination));
    await pressButton(SUBSCRIBE_LABEL);

    await pressButton('Continue');

    expect(app.getPathname()).toBe(expectedPath);
  });

  it.each(['https://host.invalid/', '//host.invalid', '/\\host.invalid', 'tel:0'])(
    'leads to Home when a link sets the destination to %s',
    async (destination) => {
      const url = `/paywall?destination=${encodeURIComponent(destination)}`;
      const app = await launchApp({ url, hasPro: true });

      await pressButton('Continue');

      expect(app.getPathname()).toBe('/');
    },
  );
});
