import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import type { PracticePath } from '@/components/practice/practiceNavigation';

/**
 * Replaces the locked screen at `destination` with the paywall. If that screen stayed in the stack,
 * closing the paywall would open it again.
 */
export function PaywallRedirect({ destination }: { destination: PracticePath }): ReactNode {
  return <Redirect href={{ pathname: '/paywall', params: { destination } }} />;
}
