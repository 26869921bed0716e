import { createRepository } from '@/data/repository';
import { NO_SUBSCRIPTION } from '@/services/billing/billing';
import { NOW } from '@test/builders';
import { createFakeServices } from '@test/services.fake';
import { relaunchStores } from '@test/stores';

import { createStores } from '../stores';

async function launchEntitlementStore({ hasPro = false } = {}) {
  const services = createFakeServices();
  if (hasPro) services.billing.activateSubscription();
  const { stores } = await relaunchStores(services);
  return { ...services, getState: stores.entitlementStore.getState };
}

async function readCachedEntitlement(storage) {
  await jest.advanceTimersByTimeAsync(0);
  const { entitlement } = await createRepository(storage).loadData();
  return entitlement;
}

function delayEmptyReply(billing, delayMs) {
  const reply = new Promise((resolve) => setTimeout(resolve, delayMs, NO_SUBSCRIPTION));
  jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(reply);
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('refreshEntitlement', () => {
  it('caches the subscription that it finds at launch', async () => {
    const { storage } = await launchEntitlementStore({ hasPro: true });

    expect(await readCachedEntitlement(storage)).toMatchObject({ pro: true });
  });

  it('writes nothing for a user who stays on the free plan', async () => {
    const { storage } = await launchEntitlementStore();

    expect(storage.writtenKeys).toEqual([]);
  });

  it('caches the end of a subscription', async () => {
    const { billing, storage, getState } = await launchEntitlementStore({ hasPro: true });
    billing.expireSubscription();

    await getState().refreshEntitlement();

    expect(await readCachedEntitlement(storage)).toMatchObject({ pro: false });
  });

  it('applies a reply that takes just under 10 s', async () => {
    const { billing, getState } = await launchEntitlementStore({ hasPro: true });
    delayEmptyReply(billing, 9999);

    getState().refreshEntitlement();
    await jest.advanceTimersByTimeAsync(9999);

    expect(getState().entitlement.pro).toBe(false);
  });

  it('keeps Pro when the reply takes over 10 s', async () => {
    const { billing, getState } = await launchEntitlementStore({ hasPro: true });
    delayEmptyReply(billing, 10_001);

    const outcome = getState().refreshEntitlement();
    await jest.advanceTimersByTimeAsync(10_001);

    expect(await outcome).toBe('refreshFailed');
    expect(getState().entitlement.pro).toBe(true);
  });

  it('keeps Pro after an empty reply from a store that cannot list its products', async () => {
    const { billing, getState } = await launchEntitlementStore({ hasPro: true });
    billing.expireSubscription();
    jest.spyOn(billing, 'getProducts').mockRejectedValue(new Error('network-error'));

    await getState().refreshEntitlement();

    expect(getState().entitlement.pro).toBe(true);
  });

  it('does not let a slow reply undo a newer purchase', async () => {
    const { billing, getState } = await launchEntitlementStore();
    delayEmptyReply(billing, 5000);
    getState().refreshEntitlement();

    await getState().purchaseProduct('fovea_pro_annual');
    await jest.advanceTimersByTimeAsync(5000);

    expect(getState().entitlement.pro).toBe(true);
  });

  it('does not let a reply requested during the payment sheet undo the purchase', async () => {
    const { billing, getState } = await launchEntitlementStore();
    billing.setSheetDuration(1000);
    getState().purchaseProduct('fovea_pro_annual');
    delayEmptyReply(billing, 5000);

    getState().refreshEntitlement();
    await jest.advanceTimersByTimeAsync(5000);

    expect(getState().entitlement.pro).toBe(true);
  });

  it('does not let a slow reply undo a newer refresh', async () => {
    const { billing, getState } = await launchEntitlementStore({ hasPro: true });
    delayEmptyReply(billing, 5000);
    getState().refreshEntitlement();

    await getState().refreshEntitlement();
    await jest.advanceTimersByTimeAsync(5000);

    expect(getState().entitlement.pro).toBe(true);
  });

  it('does not run for a transaction that precedes loading', async () => {
    const services = createFakeServices();
    const { entitlementStore } = createStores(services);
    services.billing.activateSubscription();

    services.billing.notifyPurchaseListeners();
    await jest.advanceTimersByTimeAsync(0);

    expect(entitlementStore.getState().entitlement).toBeNull();
  });
});

describe('purchaseProduct', () => {
  it('caches the purchased subscription', async () => {
    const { storage, getState } = await launchEntitlementStore();

    await getState().purchaseProduct('fovea_pro_annual');

    expect(await readCachedEntitlement(storage)).toMatchObject({
      pro: true,
      productId: 'fovea_pro_annual',
    });
  });

  it('shows one payment sheet for two simultaneous calls', async () => {
    const { billing, getState } = await launchEntitlementStore();

    await Promise.all([
      getState().purchaseProduct('fovea_pro_annual'),
      getState().purchaseProduct('fovea_pro_annual'),
    ]);

    expect(billing.requestedProductIds).toEqual(['fovea_pro_annual']);
  });

  it('grants Pro when the cache cannot be written', async () => {
    const { storage, getState } = await launchEntitlementStore();
    storage.shouldFailWrite = () => true;

    await getState().purchaseProduct('fovea_pro_annual');

    expect(getState().entitlement.pro).toBe(true);
  });
});

describe('restorePurchases', () => {
  it('waits for a user who stays in the sign-in prompt for a minute', async () => {
    const { billing, getState } = await launchEntitlementStore();
    billing.activateSubscription();
    billing.setSheetDuration(60_000);

    const outcome = getState().restorePurchases();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await outcome).toBe('restored');
  });

  it('fails when the store times out', async () => {
    const { billing, getState } = await launchEntitlementStore();
    billing.setMode('timeout');

    const outcome = getState().restorePurchases();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toBe('restoreFailed');
  });
});
