import {
  BILLING_MODES,
  createFakeBilling,
  type BillingMode,
  type FakeBilling,
} from './billing.fake';

/** Long enough to see the purchasing and restoring states. */
const SHEET_DURATION_MS = 1000;

function parseBillingMode(value: string): BillingMode {
  const mode = BILLING_MODES.find((candidate) => candidate === value);
  if (!mode) {
    throw new RangeError(`billing must be one of ${BILLING_MODES.join(', ')}, received "${value}"`);
  }
  return mode;
}

/** Creates the fake store that the launch `parameters` describe. */
export function createDevBilling(parameters: URLSearchParams): FakeBilling {
  const subscription = parameters.get('subscription');
  if (subscription !== null && subscription !== 'active') {
    throw new RangeError(`subscription must be active, received "${subscription}"`);
  }

  const billing = createFakeBilling();
  billing.setMode(parseBillingMode(parameters.get('billing') ?? 'succeed'));
  billing.setSheetDuration(SHEET_DURATION_MS);
  if (subscription === 'active') billing.activateSubscription();
  return billing;
}
