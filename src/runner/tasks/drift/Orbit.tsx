import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';

import type { Feedback } from '../../useFeedback';

/** The same on every phone. With the widest drift it fits a 320 pt screen. */
export const ORBIT_RADIUS = 112;

const STROKE_WIDTH = 2;

/** The light's path. It takes the colour of each feedback. */
export function Orbit({ feedback }: { feedback: Feedback }): ReactNode {
  const { sustained, success, error, warning } = useTheme().colors;
  const { kind, progress } = feedback;
  const feedbackStyle = useAnimatedStyle(() => ({
    borderColor: { correct: success, incorrect: error, missed: warning }[kind.get()],
    opacity: 1 - progress.get(),
  }));

  return (
    <>
      <View style={[styles.circle, styles.dimmed, { borderColor: sustained }]} />
      <Animated.View style={[styles.circle, feedbackStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    width: 2 * ORBIT_RADIUS + STROKE_WIDTH,
    height: 2 * ORBIT_RADIUS + STROKE_WIDTH,
    borderWidth: STROKE_WIDTH,
    borderRadius: radii.full,
  },
  dimmed: { opacity: 0.45 },
});
