import { LinearGradient } from 'expo-linear-gradient';
import { NavigationBar } from 'expo-navigation-bar';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeContext, useTheme } from '@/theme/ThemeContext';
import { immersiveTheme } from '@/theme/themes';
import { gradients } from '@/theme/tokens';

export interface ScreenFrameProps {
  /** Uses the always-dark gradient and the immersive theme. */
  isImmersive?: boolean;
  /** False when a tab bar or the content itself covers the bottom inset. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

/** A screen's background, theme, status bar and safe area. Use Screen unless nothing scrolls. */
export function ScreenFrame({
  isImmersive = false,
  hasBottomInset = true,
  children,
}: ScreenFrameProps): ReactNode {
  const appearanceTheme = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const theme = isImmersive ? immersiveTheme : appearanceTheme;
  const barIconStyle = theme.isDark ? 'light' : 'dark';
  const insetStyle = { paddingTop: insets.top, paddingBottom: hasBottomInset ? insets.bottom : 0 };

  return (
    <ThemeContext value={theme}>
      <View style={[styles.fill, { backgroundColor: theme.colors.background }]}>
        {isFocused && <StatusBar style={barIconStyle} />}
        {isFocused && <NavigationBar style={barIconStyle} />}
        {isImmersive && (
          <LinearGradient colors={gradients.immersive} style={StyleSheet.absoluteFill} />
        )}
        <View style={[styles.fill, insetStyle]}>{children}</View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
