import type { ReactNode } from 'react';

import type { FakeBilling } from '../billing.fake';

export function BillingSection(_props: { billing: FakeBilling }): ReactNode {
  return null;
}
