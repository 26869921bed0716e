import type { NativeStackNavigationOptions } from 'expo-router';

import { useReduceMotion } from '@/hooks/ReduceMotionProvider';
import { useTheme } from '@/theme/ThemeContext';

/** Returns the screen options that every stack navigator shares. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const reduceMotion = useReduceMotion();
  return {
    headerShown: false,
    animation: reduceMotion ? 'fade' : 'default',
    contentStyle: { backgroundColor: colors.background },
  };
}
