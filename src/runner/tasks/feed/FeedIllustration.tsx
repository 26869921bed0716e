import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { TRENDING_GRADIENT } from './alerts';
import { PostCard } from './PostCard';
import type { Post } from './posts';

const POSTS: readonly Post[] = [
  { variant: 'bookmarked', name: 'Has a bookmark', text: 'Tap this one', icon: 'bookmark' },
  {
    variant: 'salient',
    name: 'Trending now',
    text: 'Let this one go by',
    icon: 'flame',
    gradient: TRENDING_GRADIENT,
  },
];

export function FeedIllustration(): ReactNode {
  return (
    <View style={styles.illustration}>
      {POSTS.map((post) => (
        <PostCard key={post.variant} post={post} isCompact />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 248, height: 144, gap: spacing.sm },
});
