import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';

import { useRemovalGuard } from '@/hooks/useRemovalGuard';

/**
 * Calls `listener` when the app or the screen loses focus, and in place of navigating back. Returns
 * a function that ends both, so that the screen can be left.
 */
export function useInterruptions(listener: () => void): () => void {
  const navigation = useNavigation();
  const { allowRemoval, isRemovalAllowed } = useRemovalGuard(true, listener);
  const onInterrupt = useEffectEvent(() => {
    if (!isRemovalAllowed()) listener();
  });

  useEffect(() => {
    // The iOS back swipe would take touches that start near the edge.
    navigation.setOptions({ gestureEnabled: false });
    const removeBlurListener = navigation.addListener('blur', () => onInterrupt());
    return () => {
      navigation.setOptions({ gestureEnabled: true });
      removeBlurListener();
    };
  }, [navigation]);

  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', (state) => {
        if (state !== 'active') onInterrupt();
      }),
    ];
    // Android stays `active` under the notification shade, and only Android emits `blur`.
    if (Platform.OS === 'android') {
      subscriptions.push(AppState.addEventListener('blur', () => onInterrupt()));
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return allowRemoval;
}
