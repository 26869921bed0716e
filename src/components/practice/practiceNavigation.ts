import { router } from 'expo-router';

import type { CircuitLength, DrillId } from '@/domain/practice/records';

import { openPaywall } from '../paywallNavigation';

export type PracticePath = `/drill/${DrillId}` | `/circuit/${CircuitLength}`;

/** Opens `path`, by way of the paywall when `isLocked`. */
export function openPractice(path: PracticePath, isLocked: boolean): void {
  if (isLocked) {
    openPaywall(path);
  } else {
    router.navigate(path);
  }
}
