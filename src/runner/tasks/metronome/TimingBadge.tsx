import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { Badge } from '@/components/Badge';

export const TIMINGS = ['early', 'inTime', 'late'] as const;

export type Timing = (typeof TIMINGS)[number];

const BADGES = {
  early: { label: 'Early', tone: 'error', icon: 'play-back' },
  inTime: { label: 'In time', tone: 'success', icon: 'checkmark' },
  late: { label: 'Late', tone: 'error', icon: 'play-forward' },
} as const;

interface TimingBadgeProps {
  timing: Timing;
  shownTiming: DerivedValue<Timing | null>;
}

/** Outlasts a beat. A FeedbackBadge fades out just before the next one, which would cue it. */
export function TimingBadge({ timing, shownTiming }: TimingBadgeProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({ opacity: shownTiming.get() === timing ? 1 : 0 }));

  return (
    <Animated.View testID={`timing-${timing}`} style={[styles.badge, animatedStyle]}>
      <Badge {...BADGES[timing]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute' },
});
