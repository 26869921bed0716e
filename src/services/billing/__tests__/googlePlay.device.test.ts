import { toTimestamp } from '@/core/dates';

import { createDeviceBilling } from '../billing.device';
import {
  buildNativeError,
  buildProduct,
  buildPurchase,
  installNativeStore,
  nativeStore,
  setOwnedPurchases,
  setSheetPurchase,
} from './nativeStore.fake';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

let billing;

beforeEach(() => {
  installNativeStore('android');
  billing = createDeviceBilling();
});

it('omits the placeholder of a product that was not found', async () => {
  nativeStore.fetchProducts.mockResolvedValue([
    buildProduct('fovea_pro_annual', '', {
      productStatusAndroid: 'not-found',
      subscriptionOffers: [],
    }),
    buildProduct('fovea_pro_monthly', '₹199.00'),
  ]);

  expect(await billing.getProducts()).toEqual([
    { productId: 'fovea_pro_monthly', displayPrice: '₹199.00' },
  ]);
});

it('requests the base plan when a promotional offer precedes it', async () => {
  const subscriptionOffers = [
    { id: 'promotion', basePlanIdAndroid: 'monthly', offerTokenAndroid: 'promotion-token' },
    { id: 'monthly', basePlanIdAndroid: 'monthly', offerTokenAndroid: 'base-token' },
  ];
  nativeStore.fetchProducts.mockResolvedValue([
    buildProduct('fovea_pro_monthly', '$4.99', { subscriptionOffers }),
  ]);
  setSheetPurchase(buildPurchase());

  await billing.purchase('fovea_pro_monthly');

  expect(nativeStore.requestPurchase).toHaveBeenCalledWith(
    expect.objectContaining({
      type: 'subs',
      skus: ['fovea_pro_monthly'],
      subscriptionOffers: [{ sku: 'fovea_pro_monthly', offerToken: 'base-token' }],
    }),
  );
});

it('grants a renewed subscription until its next renewal', async () => {
  setOwnedPurchases([buildPurchase({ transactionDate: new Date(2025, 5, 20, 12).getTime() })]);

  expect(await billing.getEntitlement()).toEqual({
    pro: true,
    productId: 'fovea_pro_monthly',
    expiresAt: toTimestamp(new Date(2027, 0, 20, 12)),
  });
});

it('grants a cancelled subscription while it is listed', async () => {
  setOwnedPurchases([buildPurchase({ isAutoRenewing: false })]);

  expect(await billing.getEntitlement()).toMatchObject({ pro: true });
});

it('grants nothing for an unknown product', async () => {
  setOwnedPurchases([buildPurchase({ productId: 'unknown_product' })]);

  expect(await billing.getEntitlement()).toMatchObject({ pro: false });
});

it('rejects when the purchase query fails', async () => {
  nativeStore.getAvailableItems.mockRejectedValue(buildNativeError('service-error'));

  await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'service-error' });
});

it('acknowledges at the next check a purchase that a kill interrupted', async () => {
  setOwnedPurchases([buildPurchase()]);

  await billing.getEntitlement();

  expect(nativeStore.acknowledgePurchaseAndroid).toHaveBeenCalledWith('purchase-token');
});

it('does not acknowledge a purchase twice', async () => {
  setOwnedPurchases([buildPurchase({ isAcknowledgedAndroid: true })]);

  await billing.getEntitlement();

  expect(nativeStore.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
});

it('grants the subscription when its acknowledgement fails', async () => {
  setOwnedPurchases([buildPurchase()]);
  nativeStore.acknowledgePurchaseAndroid.mockRejectedValue(buildNativeError('service-error'));

  expect(await billing.getEntitlement()).toMatchObject({ pro: true });
});

it('reports an unpaid purchase from the sheet as pending', async () => {
  setSheetPurchase(buildPurchase({ purchaseState: 'pending' }));

  expect(await billing.purchase('fovea_pro_monthly')).toEqual({ status: 'pending' });
});

describe('an account with a pending purchase', () => {
  beforeEach(() => setOwnedPurchases([buildPurchase({ purchaseState: 'pending' })]));

  it('has no entitlement', async () => {
    expect(await billing.getEntitlement()).toMatchObject({ pro: false });
  });

  it('has nothing to acknowledge', async () => {
    await billing.getEntitlement();

    expect(nativeStore.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
  });

  it('cannot start a second purchase', async () => {
    expect(await billing.purchase('fovea_pro_annual')).toEqual({ status: 'pending' });
    expect(nativeStore.requestPurchase).not.toHaveBeenCalled();
  });
});
