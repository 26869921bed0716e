import { toTimestamp } from '@/core/dates';

import { createDeviceBilling } from '../billing.device';
import {
  buildNativeError,
  buildPurchase,
  countEventListeners,
  emitPurchase,
  emitPurchaseError,
  installNativeStore,
  nativeStore,
  setSheetError,
  setSheetPurchase,
} from './nativeStore.fake';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const purchaseMonthlyPlan = () => createDeviceBilling().purchase('fovea_pro_monthly');

describe.each([
  ['ios', 'finishTransaction'],
  ['android', 'acknowledgePurchaseAndroid'],
])('on %s', (platform, finishMethodName) => {
  beforeEach(() => installNativeStore(platform));

  it('grants one period for a paid purchase', async () => {
    setSheetPurchase(buildPurchase());

    expect(await purchaseMonthlyPlan()).toEqual({
      status: 'purchased',
      entitlement: {
        pro: true,
        productId: 'fovea_pro_monthly',
        expiresAt: toTimestamp(new Date(2027, 1, 9, 9, 41)),
      },
    });
  });

  it('finishes a purchase once, although it arrives as an event and as a reply', async () => {
    setSheetPurchase(buildPurchase());

    await purchaseMonthlyPlan();

    expect(nativeStore[finishMethodName]).toHaveBeenCalledTimes(1);
  });

  it('grants a purchase that cannot be finished', async () => {
    setSheetPurchase(buildPurchase());
    nativeStore[finishMethodName].mockRejectedValue(buildNativeError('service-error'));

    expect(await purchaseMonthlyPlan()).toMatchObject({ status: 'purchased' });
  });

  it('accepts a purchase that arrives only as a reply', async () => {
    nativeStore.requestPurchase.mockResolvedValue([buildPurchase()]);

    expect(await purchaseMonthlyPlan()).toMatchObject({ status: 'purchased' });
  });

  it('accepts a purchase event after five minutes in the sheet', async () => {
    const result = purchaseMonthlyPlan();
    await jest.advanceTimersByTimeAsync(300_000);

    emitPurchase(buildPurchase());

    expect(await result).toMatchObject({ status: 'purchased' });
  });

  it('ignores an error event of another transaction', async () => {
    const result = purchaseMonthlyPlan();
    await jest.advanceTimersByTimeAsync(0);

    emitPurchaseError({ code: 'transaction-validation-failed', message: 'Unverified' });
    emitPurchase(buildPurchase());

    expect(await result).toMatchObject({ status: 'purchased' });
  });

  it('reports user-cancelled as cancelled', async () => {
    setSheetError('user-cancelled');

    expect(await purchaseMonthlyPlan()).toEqual({ status: 'cancelled' });
  });

  it('reports a cancel whose rejection precedes its event', async () => {
    nativeStore.requestPurchase.mockRejectedValue(buildNativeError('user-cancelled'));

    expect(await purchaseMonthlyPlan()).toEqual({ status: 'cancelled' });
  });

  it.each(['network-error', 'service-error', 'item-unavailable', 'purchase-error'])(
    'rejects with %s',
    async (code) => {
      setSheetError(code);

      await expect(purchaseMonthlyPlan()).rejects.toMatchObject({ code });
    },
  );

  it('removes its event listeners', async () => {
    setSheetError('user-cancelled');

    await purchaseMonthlyPlan();

    expect(countEventListeners()).toBe(0);
  });
});
