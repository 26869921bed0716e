import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { Badge } from '@/components/Badge';

import type { Feedback, FeedbackKind } from './useFeedback';

const BADGE_STYLES = {
  correct: { tone: 'success', icon: 'checkmark' },
  incorrect: { tone: 'error', icon: 'close' },
  missed: { tone: 'warning', icon: 'time-outline' },
} as const;

interface FeedbackBadgeProps {
  feedback: Feedback;
  kind: FeedbackKind;
  label: string;
  /** Distance from the top of the task's area. */
  top: number;
}

/** A badge that appears, centred, each time `feedback` shows `kind`. */
export function FeedbackBadge({ feedback, kind, label, top }: FeedbackBadgeProps): ReactNode {
  const { kind: shownKind, progress } = feedback;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: shownKind.get() === kind ? interpolate(progress.get(), [0, 0.6, 1], [1, 1, 0]) : 0,
  }));

  return (
    <Animated.View
      aria-hidden
      testID={`feedback-${kind}`}
      style={[styles.badge, { top }, animatedStyle]}
    >
      <Badge label={label} {...BADGE_STYLES[kind]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
