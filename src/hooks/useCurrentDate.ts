import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/core/dates';

/**
 * Returns the current time. It updates at each multiple of `intervalMs`, and so at midnight, when
 * the screen gains focus and when the app returns to the foreground. It stops on an unfocused screen.
 */
export function useCurrentDate(intervalMs = MINUTE_MS): Date {
  const [now, setNow] = useState(() => new Date());

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function updateDate(): void {
        clearTimeout(timer);
        setNow(new Date());
        timer = setTimeout(updateDate, intervalMs - (Date.now() % intervalMs));
      }

      updateDate();
      const subscription = AppState.addEventListener('change', updateDate);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    }, [intervalMs]),
  );

  return now;
}
