import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

/**
 * Returns a `withTiming` config that always runs. Reanimated reads Reduce Motion only at launch, so
 * each component chooses between motion and a fade with `useReduceMotion`.
 */
export function createTiming(
  durationMs: number,
  easing: WithTimingConfig['easing'] = Easing.out(Easing.cubic),
): WithTimingConfig {
  return { duration: durationMs, easing, reduceMotion: ReduceMotion.Never };
}

export const ENTRY_TIMING = createTiming(600);
