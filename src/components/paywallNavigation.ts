import { router } from 'expo-router';

/** Opens the paywall. It closes itself after a purchase, which returns to the calling screen. */
export function openPaywall(): void {
  router.navigate('/paywall');
}
