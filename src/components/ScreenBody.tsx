import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/tokens';

import { ScrollArea } from './ScrollArea';

export interface ScreenBodyProps {
  /** Stays at the bottom. At large text sizes it scrolls, so that it leaves room for the content. */
  footer?: ReactNode;
  /** Keeps `footer` on screen at every text size, for the controls of a running clock. */
  isFooterAlwaysPinned?: boolean;
  /** Centres the content vertically when it is shorter than the screen. */
  isCentered?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolling content above a footer of actions. Without a pinned footer it scrolls under `bottomInset`. */
export function ScreenBody({
  footer,
  isFooterAlwaysPinned = false,
  isCentered = false,
  bottomInset = 0,
  contentStyle,
  children,
}: ScreenBodyProps & { bottomInset?: number }): ReactNode {
  const isLargeText = useIsLargeText();
  const isPinned = Boolean(footer) && (isFooterAlwaysPinned || !isLargeText);
  const footerView = (
    <View style={{ paddingBottom: bottomInset }}>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );

  return (
    <>
      <ScrollArea hasBottomDivider={isPinned}>
        <View style={[styles.content, isCentered && styles.centered, contentStyle]}>
          {children}
        </View>
        {!isPinned && footerView}
      </ScrollArea>
      {isPinned && footerView}
    </>
  );
}

const styles = StyleSheet.create({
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
