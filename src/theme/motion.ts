import {
  Easing,
  ReduceMotion,
  type EasingFunction,
  type WithTimingConfig,
} from 'react-native-reanimated';

/**
 * Returns a `withTiming` config that always runs. Reanimated reads Reduce Motion only at launch, so
 * each component chooses between motion and a fade with `useReduceMotion`.
 */
export function createTiming(
  durationMs: number,
  easing: EasingFunction = Easing.out(Easing.cubic),
): WithTimingConfig {
  // After a slow render, the first frame can be stamped before the start of the animation.
  const applyEasing = (progress: number): number => {
    'worklet';
    return easing(Math.max(0, progress));
  };
  return { duration: durationMs, easing: applyEasing, reduceMotion: ReduceMotion.Never };
}

export const ENTRY_TIMING = createTiming(600);
