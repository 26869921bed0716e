import { createFakeBilling, type FakeBilling } from './billing.fake';

/** Creates the fake store that the launch `parameters` describe. */
export function createDevBilling(parameters: URLSearchParams): FakeBilling {
  const billing = createFakeBilling();
  if (parameters.get('subscription') === 'active') billing.activateSubscription();
  return billing;
}
