import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { ThemeContext } from '@/theme/ThemeContext';
import { heroTheme } from '@/theme/themes';
import { gradients, radii } from '@/theme/tokens';

/** The gradient card at the top of a screen. Its children use the hero theme. */
export function HeroCard({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  return (
    <LinearGradient
      colors={gradients.hero}
      locations={[0, 0.55, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <ThemeContext value={heroTheme}>{children}</ThemeContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: radii.hero, overflow: 'hidden' },
});
