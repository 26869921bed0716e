import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { playHaptic } from '@/components/haptics';
import { createTiming } from '@/theme/motion';

/** Ends within Bait's 500 ms between trials. */
const FEEDBACK_TIMING = createTiming(480, Easing.linear);

export type FeedbackKind = 'correct' | 'incorrect' | 'missed';

const FEEDBACK_HAPTICS = { correct: 'tap', incorrect: 'error', missed: 'selection' } as const;

export interface Feedback {
  kind: SharedValue<FeedbackKind>;
  /** Runs from 0 to 1 after each `showFeedback`, and rests at 1. */
  progress: SharedValue<number>;
  /** Starts the animation and plays the haptic of `kind`, without a React render. */
  showFeedback: (kind: FeedbackKind) => void;
}

export function useFeedback(): Feedback {
  const kind = useSharedValue<FeedbackKind>('correct');
  const progress = useSharedValue(1);

  function showFeedback(nextKind: FeedbackKind): void {
    kind.set(nextKind);
    progress.set(0);
    progress.set(withTiming(1, FEEDBACK_TIMING));
    playHaptic(FEEDBACK_HAPTICS[nextKind]);
  }

  return { kind, progress, showFeedback };
}
