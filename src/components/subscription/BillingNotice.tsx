import type { ComponentProps, ReactNode } from 'react';

import type { SubscriptionStatus } from '@/domain/entitlement';
import { useSubscriptionStatus } from '@/hooks/useSubscriptionStatus';
import type { BillingOutcome } from '@/state/entitlementStore';

import { Notice } from '../Notice';

const NOTICES: Partial<Record<BillingOutcome, ComponentProps<typeof Notice>>> = {
  purchaseFailed: {
    tone: 'error',
    title: 'The purchase didn’t go through',
    message: 'Check your connection and payment method, then try again.',
  },
  restored: {
    tone: 'success',
    icon: 'checkmark-circle-outline',
    title: 'Subscription restored',
    message: 'Fovea Pro is unlocked on this phone.',
  },
  nothingToRestore: {
    tone: 'neutral',
    icon: 'information-circle-outline',
    title: 'Nothing to restore',
    message: 'This store account has no active Fovea Pro subscription.',
  },
  restoreFailed: {
    tone: 'error',
    title: 'Couldn’t restore purchases',
    message: 'Nothing has changed. Check your connection and store sign-in, then try again.',
  },
  refreshFailed: {
    icon: 'cloud-offline-outline',
    title: 'Still can’t reach the store',
    message: 'Check your connection, then try again.',
  },
  pageFailed: {
    tone: 'error',
    title: 'Couldn’t open the store',
    message: 'Open your store app and go to Subscriptions in your account.',
  },
};

/** Outcomes that describe one status, and are false once a background refresh has changed it. */
const REQUIRED_STATUS: Partial<Record<BillingOutcome, SubscriptionStatus>> = {
  purchaseFailed: 'free',
  restored: 'active',
  nothingToRestore: 'free',
  refreshFailed: 'unconfirmed',
};

/** Explains `outcome`. Renders nothing for one that needs no explanation, such as a cancel. */
export function BillingNotice({ outcome }: { outcome: BillingOutcome | null }): ReactNode {
  const status = useSubscriptionStatus();
  if (outcome === null) return null;

  const notice = NOTICES[outcome];
  const requiredStatus = REQUIRED_STATUS[outcome] ?? status;
  return notice && status === requiredStatus && <Notice {...notice} />;
}
