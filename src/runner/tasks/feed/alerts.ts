import type { IconName } from '@/components/Icon';

export type PostGradient = readonly [startColor: string, endColor: string];

interface Alert {
  name: string;
  icon: IconName;
  /** White text has a contrast of at least 4.5 on both colours. */
  gradient: PostGradient;
  /** Each fits two lines at a window width of 320 pt. */
  texts: readonly string[];
}

export const TRENDING_GRADIENT: PostGradient = ['#C23577', '#B8540F'];

/** The invented sources of the salient posts. */
export const ALERTS: readonly Alert[] = [
  {
    name: 'Trending now',
    icon: 'flame',
    gradient: TRENDING_GRADIENT,
    texts: [
      'You won’t believe what this otter did next',
      'Everyone is furious about a spoon',
      'This goat has a message for you',
      'The internet can’t handle this potato',
      'Wait for it. Keep waiting.',
      'Duck breaks its silence',
      'The nap that divided a nation',
    ],
  },
  {
    name: '3 new',
    icon: 'notifications',
    gradient: ['#5450D6', '#1270BD'],
    texts: [
      'Someone mentioned you',
      'Someone is typing…',
      'A stranger liked your like',
      'You were tagged in a blurry photo',
      'Your notifications miss you',
      'The group chat has opinions',
      'Your fridge sent a friend request',
    ],
  },
  {
    name: 'Breaking',
    icon: 'flash',
    gradient: ['#C22525', '#9B2FAE'],
    texts: [
      'Experts stunned by ordinary Tuesday',
      'You’ve been sitting wrong all your life',
      'Thing happens. More as we guess it.',
      'Cat knocks pen off desk, live',
      'Is your sofa hiding something?',
      'Toast lands butter side up',
      'Major update to earlier update',
    ],
  },
  {
    name: 'Ends soon',
    icon: 'gift',
    gradient: ['#A85F06', '#C22560'],
    texts: [
      'Last chance, until tomorrow’s',
      'You may already have won a ladle',
      'Only 9,000 left. Hurry!',
      'Your basket is crying',
      'Buy two, get both',
      'Spin the wheel to win a wheel',
      'Free shipping on your next anvil',
    ],
  },
  {
    name: 'Just for you',
    icon: 'sparkles',
    gradient: ['#7A3BD9', '#C23577'],
    texts: [
      'Which cheese are you? Take the quiz',
      'Ten stairs. Number 7 will shock you.',
      'Only geniuses tap this post',
      'Plumbers hate this one weird sock',
      'Just one more video, promise',
      'What your kettle says about you',
      'Whatever you do, don’t tap here',
    ],
  },
];
