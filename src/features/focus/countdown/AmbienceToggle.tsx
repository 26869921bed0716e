import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AMBIENCE_CONTENT, AMBIENCE_FAILURE_MESSAGE } from '@/components/content/focus';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Ambience } from '@/domain/focus/records';
import { useFocusStore } from '@/state/StoresContext';
import { useTheme } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';

interface AmbienceToggleProps {
  ambience: Ambience;
  isPaused: boolean;
}

export function AmbienceToggle({ ambience, isPaused }: AmbienceToggleProps): ReactNode {
  const { colors } = useTheme();
  const status = useFocusStore((state) => state.ambienceStatus);
  const toggleAmbience = useFocusStore((state) => state.toggleAmbience);
  const { label, icon } = AMBIENCE_CONTENT[ambience];
  const isOn = status === 'on';
  const isAudible = isOn && !isPaused;
  const contentColor = isAudible ? 'text' : 'textSecondary';

  return (
    <View style={styles.container}>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={isOn}
        onPress={() => toggleAmbience()}
        style={[styles.toggle, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <Icon name={icon} size={18} color={contentColor} />
        <Text variant="label" color={contentColor} style={styles.label}>
          {isOn ? label : `${label} off`}
        </Text>
        <Icon name={isAudible ? 'volume-medium' : 'volume-mute'} size={18} color={contentColor} />
      </Touchable>
      {status === 'failed' && (
        <Text role="alert" variant="caption" color="warning" align="center">
          {AMBIENCE_FAILURE_MESSAGE}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
