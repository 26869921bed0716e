import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VISIBLE_ROW_COUNT, type FeedViewport } from '@/domain/tasks/feed';
import { useTheme } from '@/theme/ThemeContext';
import { applyOpacity, radii, spacing } from '@/theme/tokens';

interface FeedFrameProps {
  viewport: FeedViewport;
  children: ReactNode;
}

/** Clips its children to `viewport` and fades them at its top and bottom edges. */
export function FeedFrame({ viewport, children }: FeedFrameProps): ReactNode {
  const { background, border } = useTheme().colors;
  const transparent = applyOpacity(background, 0);
  const height = viewport.rowHeight * VISIBLE_ROW_COUNT;

  return (
    <View
      testID="feed-viewport"
      style={[styles.frame, { top: viewport.top, height, backgroundColor: background }]}
    >
      {children}
      <LinearGradient colors={[background, transparent]} style={[styles.edge, { top: 0 }]} />
      <LinearGradient colors={[transparent, background]} style={[styles.edge, { bottom: 0 }]} />
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', left: 0, right: 0, height: spacing.xl },
  outline: { borderWidth: 1, borderRadius: radii.hero },
});
