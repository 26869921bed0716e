import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/tokens';

export interface ScreenBodyProps {
  /** Stays at the bottom. At large text sizes it scrolls, so that it leaves room for the content. */
  footer?: ReactNode;
  /** Centres the content vertically when it is shorter than the screen. */
  isCentered?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolling content above a footer of actions. */
export function ScreenBody({
  footer,
  isCentered = false,
  contentStyle,
  children,
}: ScreenBodyProps): ReactNode {
  const isLargeText = useIsLargeText();
  const footerView = footer ? <View style={styles.footer}>{footer}</View> : null;

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.content, isCentered && styles.centered, contentStyle]}>
          {children}
        </View>
        {isLargeText && footerView}
      </ScrollView>
      {!isLargeText && footerView}
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  centered: { justifyContent: 'center' },
  footer: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
