import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useReduceMotion } from '@/hooks/ReduceMotionProvider';
import { useTheme } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';

import type { Feedback } from './useFeedback';

const PEAK_OPACITY = 0.9;
const GROWTH = 0.6;

/** A green or red ring that spreads from the centre of its parent after each response. */
export function FeedbackRipple({
  feedback,
  size,
}: {
  feedback: Feedback;
  size: number;
}): ReactNode {
  const { success, error } = useTheme().colors;
  const growth = useReduceMotion() ? 0 : GROWTH;
  const { kind, progress } = feedback;

  const animatedStyle = useAnimatedStyle(() => {
    const remaining = (1 - progress.get()) ** 2;
    return {
      borderColor: kind.get() === 'correct' ? success : error,
      opacity: kind.get() === 'missed' ? 0 : PEAK_OPACITY * remaining,
      transform: [{ scale: 1 + growth * (1 - remaining) }],
    };
  });

  return <Animated.View style={[styles.ripple, { width: size, height: size }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  ripple: { position: 'absolute', borderRadius: radii.full, borderWidth: 3 },
});
