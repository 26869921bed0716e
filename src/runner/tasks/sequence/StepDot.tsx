import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/themes';
import { radii } from '@/theme/tokens';

interface StepDotProps {
  stepIndex: number;
  filledCount: DerivedValue<number>;
  color: ColorName;
}

export function StepDot({ stepIndex, filledCount, color }: StepDotProps): ReactNode {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: stepIndex < filledCount.get() ? 1 : 0,
  }));

  return (
    <View style={[styles.dot, { backgroundColor: colors.surfaceVariant }]}>
      <Animated.View style={[styles.dot, { backgroundColor: colors[color] }, animatedStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.full },
});
