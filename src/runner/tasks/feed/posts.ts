import type { IconName } from '@/components/Icon';
import { createRange, getItemAt } from '@/core/array';
import { createRandom, type Random } from '@/core/random';
import type { FeedTrial, PostVariant } from '@/domain/tasks/feed';

import { ACCOUNTS } from './accounts';
import { ALERTS, type PostGradient } from './alerts';

const SIMILAR_ICONS: readonly IconName[] = ['flag', 'pricetag', 'ribbon', 'shield', 'document'];

export interface Post {
  variant: PostVariant;
  name: string;
  text: string;
  icon: IconName;
  /** Only a salient post has one. */
  gradient?: PostGradient;
}

type PostContent = Omit<Post, 'variant'>;

type PostSource = Omit<PostContent, 'text'> & { texts: readonly string[] };

/** Returns every text of `sources` in round-robin order, so that adjacent posts differ in source. */
function drawContents(random: Random, sources: readonly PostSource[]): PostContent[] {
  const contentLists = random
    .shuffleItems(sources)
    .map(({ texts, ...source }) => random.shuffleItems(texts).map((text) => ({ ...source, text })));
  const maxLength = Math.max(...contentLists.map((contents) => contents.length));
  return createRange(maxLength).flatMap((index) =>
    contentLists.flatMap((contents) => contents[index] ?? []),
  );
}

/** Returns one post for each of `trials`. No text occurs twice. */
export function drawPosts(seed: number, trials: readonly FeedTrial[]): Post[] {
  const random = createRandom(seed);
  const salientContents = drawContents(random, ALERTS);
  const plainContents = drawContents(random, ACCOUNTS);

  return trials.map(({ variant }) => {
    const unusedContents = variant === 'salient' ? salientContents : plainContents;
    const post = { ...getItemAt(unusedContents.splice(0, 1), 0), variant };
    if (variant === 'bookmarked') return { ...post, icon: 'bookmark' };
    return variant === 'similar' ? { ...post, icon: random.drawItem(SIMILAR_ICONS) } : post;
  });
}
