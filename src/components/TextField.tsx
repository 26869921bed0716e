import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/themes';
import { applyOpacity, CONTROL_HEIGHT, radii, spacing } from '@/theme/tokens';
import { getMaxFontScale, textStyles } from '@/theme/typography';

import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string;
  /** Shown at the end of the field, such as a character count. */
  suffix?: string;
  /** The border colour while the field has focus. */
  accentColor?: ColorName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  errorMessage,
  suffix,
  accentColor = 'primary',
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [hasFocus, setHasFocus] = useState(false);
  const validBorderColor = hasFocus ? colors[accentColor] : applyOpacity(colors.textSecondary, 0.6);
  const borderColor = errorMessage === undefined ? validBorderColor : colors.error;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.container}>
      <Text variant="overline" color="textSecondary" style={styles.insetText}>
        {label}
      </Text>
      <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={getMaxFontScale('body')}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text variant="caption" color="textSecondary" isTabular maxFontSizeMultiplier={1.2}>
            {suffix}
          </Text>
        )}
      </View>
      {errorMessage !== undefined && (
        <Text role="alert" variant="caption" color="error" style={styles.insetText}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  insetText: { paddingHorizontal: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    // The border of the field already shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
