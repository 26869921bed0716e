import { Linking } from 'react-native';

import { toTimestamp } from '@/core/dates';

import { createDeviceBilling } from '../billing.device';
import {
  buildNativeError,
  buildPurchase,
  installNativeStore,
  nativeStore,
  setSheetError,
  setSheetPurchase,
} from './nativeStore.fake';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const PAST_DATE = new Date(2027, 0, 8);
const FUTURE_DATE = new Date(2027, 0, 24);

function setSubscription(expiryDate, renewalInfoIOS) {
  nativeStore.getActiveSubscriptions.mockResolvedValue([
    {
      productId: 'fovea_pro_annual',
      transactionId: '1',
      transactionDate: new Date(2026, 0, 8).getTime(),
      isActive: expiryDate > new Date(),
      expirationDateIOS: expiryDate.getTime(),
      renewalInfoIOS,
    },
  ]);
}

let billing;

beforeEach(() => {
  installNativeStore('ios');
  billing = createDeviceBilling();
});

it('requests the selected subscription', async () => {
  setSheetPurchase(buildPurchase({ productId: 'fovea_pro_annual' }));

  await billing.purchase('fovea_pro_annual');

  expect(nativeStore.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: { apple: { sku: 'fovea_pro_annual' } },
  });
});

it('reports deferred-payment as pending', async () => {
  setSheetError('deferred-payment');

  expect(await billing.purchase('fovea_pro_monthly')).toEqual({ status: 'pending' });
});

it('grants a cancelled subscription until it expires', async () => {
  setSubscription(FUTURE_DATE, { willAutoRenew: false });

  expect(await billing.getEntitlement()).toEqual({
    pro: true,
    productId: 'fovea_pro_annual',
    expiresAt: toTimestamp(FUTURE_DATE),
  });
});

it('grants an expired subscription until the end of its grace period', async () => {
  setSubscription(PAST_DATE, {
    willAutoRenew: true,
    isInBillingRetry: true,
    gracePeriodExpirationDate: FUTURE_DATE.getTime(),
  });

  expect(await billing.getEntitlement()).toMatchObject({
    pro: true,
    expiresAt: toTimestamp(FUTURE_DATE),
  });
});

it('denies an expired subscription with no grace period', async () => {
  setSubscription(PAST_DATE, { willAutoRenew: false });

  expect(await billing.getEntitlement()).toMatchObject({ pro: false });
});

it('rejects when the grace period of an expired subscription is unknown', async () => {
  setSubscription(PAST_DATE, undefined);

  await expect(billing.getEntitlement()).rejects.toThrow('renewalInfoIOS is missing');
});

it('rejects when purchases are restricted on the device', async () => {
  nativeStore.initConnection.mockResolvedValue(false);

  await expect(billing.getEntitlement()).rejects.toThrow('initConnection returned false');
});

it('finishes at the next check a purchase that a kill interrupted', async () => {
  const purchase = buildPurchase();
  nativeStore.getPendingTransactionsIOS.mockResolvedValue([purchase]);

  await billing.getEntitlement();
  await jest.advanceTimersByTimeAsync(0);

  expect(nativeStore.finishTransaction).toHaveBeenCalledWith(purchase, false);
});

it('grants the subscription when unfinished transactions cannot be read', async () => {
  setSubscription(FUTURE_DATE, { willAutoRenew: true });
  nativeStore.getPendingTransactionsIOS.mockRejectedValue(buildNativeError('service-error'));

  expect(await billing.getEntitlement()).toMatchObject({ pro: true });
});

it('restores a subscription after a minute in the sign-in prompt', async () => {
  nativeStore.syncIOS.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, 60_000));
    setSubscription(FUTURE_DATE, { willAutoRenew: true });
    return true;
  });

  const entitlement = billing.restore();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await entitlement).toMatchObject({ pro: true });
});

it('rejects a restore whose sync fails', async () => {
  nativeStore.syncIOS.mockRejectedValue(new Error('The network connection was lost'));

  await expect(billing.restore()).rejects.toThrow('The network connection was lost');
});

it('opens the subscriptions page of the App Store', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await billing.openSubscriptionPage('fovea_pro_annual');

  expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});
