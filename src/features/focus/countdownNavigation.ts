import { router } from 'expo-router';

export const COUNTDOWN_PATH = '/countdown';

export function openCountdown(): void {
  router.navigate(COUNTDOWN_PATH);
}
