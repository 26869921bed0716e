import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { PAD_AREA_HEIGHT_PT } from '@/domain/tasks/padArea';
import { useTheme } from '@/theme/ThemeContext';
import { applyOpacity, radii, spacing } from '@/theme/tokens';

import { MAX_TASK_FONT_SCALE } from '../../TaskHint';

/** Only draws the pad. The TouchSurface around it receives the touches. */
export function HoldPad({ holdProgress }: { holdProgress: SharedValue<number> }): ReactNode {
  const { surface, textSecondary, responseControl } = useTheme().colors;
  const releasedStyle = useAnimatedStyle(() => ({ opacity: 1 - holdProgress.get() }));
  const heldStyle = useAnimatedStyle(() => ({ opacity: holdProgress.get() }));
  const releasedColors = { backgroundColor: surface, borderColor: textSecondary };
  const heldColors = {
    backgroundColor: applyOpacity(responseControl, 0.12),
    borderColor: responseControl,
  };

  return (
    <View style={styles.area}>
      <Animated.View style={[styles.pad, releasedColors, releasedStyle]}>
        <Icon name="finger-print" size={44} />
        <Text variant="label" maxFontSizeMultiplier={MAX_TASK_FONT_SCALE}>
          Press and hold
        </Text>
      </Animated.View>
      <Animated.View aria-hidden testID="pad-held" style={[styles.pad, heldColors, heldStyle]}>
        <Icon name="finger-print" size={44} color="responseControl" />
        <Text variant="label" maxFontSizeMultiplier={MAX_TASK_FONT_SCALE}>
          Holding
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { height: PAD_AREA_HEIGHT_PT, alignSelf: 'stretch' },
  pad: {
    position: 'absolute',
    top: spacing.md,
    bottom: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.hero,
    borderWidth: 1,
  },
});
