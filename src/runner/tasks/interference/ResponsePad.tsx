import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { useTheme } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';

import type { Feedback } from '../../useFeedback';

const HIGHLIGHT_OPACITY = 0.28;

interface ResponsePadProps {
  label: string;
  /** 1 at a touch-down on this pad, fading to 0. */
  highlight: SharedValue<number>;
  feedback: Feedback;
}

/** Only draws the pad. The TouchSurface around it receives the touches. */
export function ResponsePad({ label, highlight, feedback }: ResponsePadProps): ReactNode {
  const { surface, border, primary, success, error } = useTheme().colors;
  const { kind, progress } = feedback;
  const highlightStyle = useAnimatedStyle(() => {
    const feedbackColor = kind.get() === 'correct' ? success : error;
    return {
      opacity: highlight.get() * HIGHLIGHT_OPACITY,
      backgroundColor: progress.get() < 1 ? feedbackColor : primary,
    };
  });

  return (
    <View style={[styles.pad, { backgroundColor: surface, borderColor: border }]}>
      <Animated.View style={[StyleSheet.absoluteFill, highlightStyle]} />
      <Text variant="heading">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.hero,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
