import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { spacing } from '@/theme/tokens';

import { PostCard } from './PostCard';
import { PostFeedback } from './PostFeedback';
import type { Post } from './posts';

interface PostRowProps {
  post: Post;
  postIndex: number;
  answeredIndexes: SharedValue<number[]>;
}

/** Takes an equal share of the column's height. Memoized, because a drill mounts up to 111. */
export const PostRow = memo(function PostRow({ post, ...feedbackProps }: PostRowProps): ReactNode {
  const isCompact = useIsNarrowWindow();
  const kind = post.variant === 'bookmarked' ? 'correct' : 'incorrect';

  return (
    <View testID={`post-${post.variant}`} style={styles.row}>
      <PostCard post={post} isCompact={isCompact}>
        <PostFeedback kind={kind} {...feedbackProps} />
      </PostCard>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
