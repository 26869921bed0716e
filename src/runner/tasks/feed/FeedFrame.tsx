import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VISIBLE_ROW_COUNT, type FeedViewport } from '@/domain/tasks/feed';
import { useTheme } from '@/theme/ThemeContext';

interface FeedFrameProps {
  viewport: FeedViewport;
  children: ReactNode;
}

/** Clips its children to `viewport`, between two hairlines. */
export function FeedFrame({ viewport, children }: FeedFrameProps): ReactNode {
  const { colors } = useTheme();
  const height = viewport.rowHeight * VISIBLE_ROW_COUNT;

  return (
    <View testID="feed-viewport" style={[styles.frame, { top: viewport.top, height }]}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.edges, { borderColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, right: 0, overflow: 'hidden' },
  edges: { borderTopWidth: 1, borderBottomWidth: 1 },
});
