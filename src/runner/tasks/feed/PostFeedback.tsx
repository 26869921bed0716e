import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { useTheme } from '@/theme/ThemeContext';
import { applyOpacity, radii } from '@/theme/tokens';

import { POST_PADDING } from './PostCard';

const BORDER_WIDTH = 2;

const APPEARANCES = {
  correct: { color: 'success', tint: 'success', tintOpacity: 0.16, icon: 'checkmark' },
  incorrect: { color: 'error', tint: 'errorContainer', tintOpacity: 0.35, icon: 'close' },
} as const;

interface PostFeedbackProps {
  kind: keyof typeof APPEARANCES;
  postIndex: number;
  answeredIndexes: SharedValue<number[]>;
}

/** Covers its post from the tap on, and scrolls away with it. */
export function PostFeedback({ kind, postIndex, answeredIndexes }: PostFeedbackProps): ReactNode {
  const { colors } = useTheme();
  const { color, tint, tintOpacity, icon } = APPEARANCES[kind];
  const backgroundColor = applyOpacity(colors[tint], tintOpacity);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: answeredIndexes.get().includes(postIndex) ? 1 : 0,
  }));

  return (
    <Animated.View
      testID={`mark-${kind}`}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { backgroundColor, borderColor: colors[color] },
        animatedStyle,
      ]}
    >
      <View style={[styles.tile, { backgroundColor: colors[color] }]}>
        <Icon name={icon} size={26} color="onPrimary" />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: POST_PADDING - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
  },
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
