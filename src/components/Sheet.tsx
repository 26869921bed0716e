import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReduceMotion } from '@/hooks/ReduceMotionProvider';
import { createTiming } from '@/theme/motion';
import { ThemeContext, useTheme } from '@/theme/ThemeContext';
import { darkTheme, lightTheme, type ColorName } from '@/theme/themes';
import { radii, spacing } from '@/theme/tokens';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const SLIDE_DISTANCE = 240;
const SLIDE_TIMING = createTiming(280);

interface SheetProps {
  title: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Called for a press on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. Its content scrolls and avoids the keyboard. */
export function Sheet({ title, icon, iconColor, onClose, children }: SheetProps): ReactNode {
  // The surfaces of the immersive theme are translucent, and a sheet must be opaque.
  const theme = useTheme().isDark ? darkTheme : lightTheme;
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(useReduceMotion() ? 0 : SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  // A Modal would otherwise stay above a screen that opens over its own.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.sm }]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: theme.colors.surface }, slideStyle]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <ThemeContext value={theme}>
              {icon && <IconTile icon={icon} color={iconColor} />}
              <Text role="heading" variant="subtitle">
                {title}
              </Text>
              {children}
            </ThemeContext>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(5, 6, 16, 0.6)' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, paddingHorizontal: 20, paddingTop: spacing.xl },
});
