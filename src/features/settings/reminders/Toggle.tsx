import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { playHaptic } from '@/components/haptics';
import { Touchable } from '@/components/Touchable';
import { useReduceMotion } from '@/hooks/ReduceMotionProvider';
import { createTiming } from '@/theme/motion';
import { useTheme } from '@/theme/ThemeContext';
import { lightTheme } from '@/theme/themes';
import { applyOpacity, MIN_TOUCH_SIZE, radii } from '@/theme/tokens';

const TRACK_WIDTH = 51;
const TRACK_HEIGHT = 31;
const TRACK_PADDING = 2;
const THUMB_SIZE = TRACK_HEIGHT - 2 * TRACK_PADDING;
const SLIDE_TIMING = createTiming(180);

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch with a full-size touch target, which React Native's Switch lacks. */
export function Toggle({ accessibilityLabel, isOn, onChange }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReduceMotion();
  const targetOffset = isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0;
  const offset = useSharedValue(targetOffset);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const trackColor = isOn ? colors.primary : applyOpacity(colors.textSecondary, 0.35);

  useEffect(() => {
    offset.set(isMotionReduced ? targetOffset : withTiming(targetOffset, SLIDE_TIMING));
  }, [isMotionReduced, offset, targetOffset]);

  function toggleValue(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      onPress={toggleValue}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <Animated.View style={[styles.thumb, slideStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    // The target extends into the padding of its row.
    marginVertical: (TRACK_HEIGHT - MIN_TOUCH_SIZE) / 2,
  },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.full },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: lightTheme.colors.surface,
    boxShadow: `0 1px 3px ${applyOpacity(lightTheme.colors.text, 0.25)}`,
  },
});
