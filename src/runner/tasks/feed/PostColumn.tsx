import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getScrolledRowCount, VISIBLE_ROW_COUNT } from '@/domain/tasks/feed';
import { useTheme } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { PostRow } from './PostRow';
import type { Post } from './posts';

interface PostColumnProps {
  posts: readonly Post[];
  rowHeight: number;
  intervalMs: number;
  elapsedMs: SharedValue<number>;
  answeredIndexes: SharedValue<number[]>;
  /** The last post that the latest pause left ungraded. It and those above it are dimmed. */
  interruptedIndex: SharedValue<number>;
}

/** Every post of the drill, moved by one transform. */
export function PostColumn(props: PostColumnProps): ReactNode {
  const { posts, rowHeight, intervalMs, elapsedMs, answeredIndexes, interruptedIndex } = props;
  const { colors } = useTheme();
  const height = posts.length * rowHeight;
  const scrimHeight = (VISIBLE_ROW_COUNT + 1) * rowHeight;

  const columnStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -getScrolledRowCount(elapsedMs.get(), intervalMs) * rowHeight }],
  }));
  const scrimStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (interruptedIndex.get() + 1) * rowHeight - scrimHeight }],
  }));

  return (
    <Animated.View testID="feed-column" style={[styles.column, { height }, columnStyle]}>
      {posts.map((post, index) => (
        <PostRow key={index} post={post} postIndex={index} answeredIndexes={answeredIndexes} />
      ))}
      <Animated.View
        testID="feed-scrim"
        style={[
          styles.scrim,
          { height: scrimHeight, backgroundColor: colors.background },
          scrimStyle,
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, left: 0, right: 0, paddingHorizontal: spacing.sm },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.8 },
});
