import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

interface RemovalGuard {
  /** Ends the guard, so that the next navigation can leave the screen. */
  allowRemoval: () => void;
  isRemovalAllowed: () => boolean;
}

/** While `isEnabled`, calls `onBlocked` in place of any navigation that would close the screen. */
export function useRemovalGuard(isEnabled: boolean, onBlocked: () => void): RemovalGuard {
  const navigation = useNavigation();
  const isAllowedRef = useRef(false);

  usePreventRemove(isEnabled, ({ data }) => {
    if (isAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      onBlocked();
    }
  });

  return {
    allowRemoval() {
      isAllowedRef.current = true;
    },
    isRemovalAllowed: () => isAllowedRef.current,
  };
}
