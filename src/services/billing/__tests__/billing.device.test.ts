import { createDeviceBilling } from '../billing.device';
import {
  buildNativeError,
  buildPurchase,
  emitPurchase,
  installNativeStore,
  nativeStore,
  setInternetReachable,
  setOwnedPurchases,
  setSheetPurchase,
} from './nativeStore.fake';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

describe.each(['ios', 'android'])('on %s', (platform) => {
  let billing;

  beforeEach(() => {
    installNativeStore(platform);
    billing = createDeviceBilling();
  });

  it('lists the localised prices with the annual plan first', async () => {
    expect(await billing.getProducts()).toEqual([
      { productId: 'fovea_pro_annual', displayPrice: '29,99 €' },
      { productId: 'fovea_pro_monthly', displayPrice: '4,99 €' },
    ]);
  });

  it('lists no products when the store returns none', async () => {
    nativeStore.fetchProducts.mockResolvedValue([]);

    expect(await billing.getProducts()).toEqual([]);
  });

  it('rejects when the product query fails', async () => {
    nativeStore.fetchProducts.mockRejectedValue(buildNativeError('query-product'));

    await expect(billing.getProducts()).rejects.toMatchObject({ code: 'query-product' });
  });

  it('reports no subscription for an account that owns nothing', async () => {
    expect(await billing.getEntitlement()).toEqual({
      pro: false,
      productId: null,
      expiresAt: null,
    });
  });

  it.each(['getProducts', 'getEntitlement', 'purchase', 'restore'])(
    'rejects %s offline, although the store would answer from its cache',
    async (methodName) => {
      setInternetReachable(false);

      await expect(billing[methodName]('fovea_pro_monthly')).rejects.toThrow('device is offline');
    },
  );

  it('connects again after a failed connection', async () => {
    setOwnedPurchases([buildPurchase()]);
    nativeStore.initConnection.mockRejectedValueOnce(buildNativeError('init-connection'));
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'init-connection' });

    expect(await billing.getEntitlement()).toMatchObject({ pro: true });
  });

  it('restores an owned subscription', async () => {
    setOwnedPurchases([buildPurchase()]);

    expect(await billing.restore()).toMatchObject({ pro: true, productId: 'fovea_pro_monthly' });
  });

  it('restores nothing for an account that owns nothing', async () => {
    expect(await billing.restore()).toMatchObject({ pro: false });
  });

  it('returns the owned subscription instead of selling a second one', async () => {
    setOwnedPurchases([buildPurchase()]);

    const result = await billing.purchase('fovea_pro_annual');

    expect(result.entitlement.productId).toBe('fovea_pro_monthly');
    expect(nativeStore.requestPurchase).not.toHaveBeenCalled();
  });

  it('rejects the purchase of a product that is not on sale', async () => {
    nativeStore.fetchProducts.mockResolvedValue([]);

    await expect(billing.purchase('fovea_pro_annual')).rejects.toThrow(
      'product "fovea_pro_annual" is not on sale',
    );
  });

  it('never shows the payment sheet after the connection has timed out', async () => {
    nativeStore.initConnection.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 12_000, true)),
    );
    const handleError = jest.fn();

    billing.purchase('fovea_pro_monthly').catch(handleError);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(handleError).toHaveBeenCalledWith(new Error('billing request timed out after 10000 ms'));
    expect(nativeStore.requestPurchase).not.toHaveBeenCalled();
  });

  it.each([
    [59_000, true],
    [60_000, false],
  ])(
    '%i ms after a purchase that the store does not list, pro is %s',
    async (elapsedMs, expected) => {
      setSheetPurchase(buildPurchase());
      await billing.purchase('fovea_pro_monthly');

      jest.advanceTimersByTime(elapsedMs);

      expect(await billing.getEntitlement()).toMatchObject({ pro: expected });
    },
  );

  it('notifies the listener of a transaction outside a purchase', () => {
    const listener = jest.fn();
    billing.addPurchaseListener(listener);

    emitPurchase(buildPurchase());

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
