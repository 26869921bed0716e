import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { playHaptic } from '@/components/haptics';
import { getLevelParameters } from '@/domain/practice/levels';
import {
  createMetronomeSchedule,
  findClosedInterval,
  gradeMetronome,
  type TapInterval,
} from '@/domain/tasks/metronome';
import type { TouchSample } from '@/domain/tasks/recording';
import { createTiming } from '@/theme/motion';
import { useTheme } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';

import { DISC_SIZE, Pulse } from './Pulse';
import { GAUGE_MARKER_COUNT, TimingGauge } from './TimingGauge';
import type { DrillProps } from '../../task';
import { TaskHint } from '../../TaskHint';
import { TouchSurface } from '../../TouchSurface';
import { useTaskRecorder } from '../../useTaskRecorder';

/** Too short to time the next tap by. */
const TAP_RING_TIMING = createTiming(240);

/** Shows no change within a beat, and clears the badge once tapping has stopped. */
const BADGE_TIMING = createTiming(2600, Easing.in(Easing.exp));

/** Only a tap causes feedback. Reporting a missed beat would reveal when a dark beat fell. */
export function MetronomeTask({ level, isRunning, progress, onFinish }: DrillProps): ReactNode {
  const { text, error } = useTheme().colors;
  const parameters = getLevelParameters('metronome', level);
  const { toleranceMs } = parameters;
  const [beats] = useState(() => createMetronomeSchedule(parameters));
  const { clock, recordTouch } = useTaskRecorder({
    trials: beats,
    isRunning,
    progress,
    onEnd(recording) {
      const trials = gradeMetronome(beats, recording, toleranceMs);
      onFinish({ trials, responsePoints: [] });
    },
  });
  const recentIntervals = useSharedValue<TapInterval[]>([]);
  const badgeOpacity = useSharedValue(0);
  const tapRingOpacity = useSharedValue(0);
  const tapRingStyle = useAnimatedStyle(() => ({
    opacity: tapRingOpacity.get(),
    borderColor: recentIntervals.get()[0]?.isInTolerance === false ? error : text,
  }));

  function handleTap(touch: TouchSample): void {
    if (!isRunning) return;
    const interval = findClosedInterval(recordTouch(touch), touch, toleranceMs);
    recentIntervals.set((intervals) =>
      interval ? [interval, ...intervals].slice(0, GAUGE_MARKER_COUNT) : [],
    );
    badgeOpacity.set(1);
    badgeOpacity.set(withTiming(0, BADGE_TIMING));
    tapRingOpacity.set(1);
    tapRingOpacity.set(withTiming(0, TAP_RING_TIMING));
    // The error haptic is a rhythm of its own, so an incorrect tap gets the weaker single one.
    playHaptic(interval?.isInTolerance === false ? 'selection' : 'tap');
  }

  return (
    <TouchSurface onTouchDown={handleTap}>
      <View style={styles.stimulusArea}>
        <Pulse beats={beats} clock={clock} />
        <Animated.View style={[styles.tapRing, tapRingStyle]} />
      </View>
      <TimingGauge
        intervals={recentIntervals}
        toleranceMs={toleranceMs}
        badgeOpacity={badgeOpacity}
      />
      <TaskHint>Keep the beat when the pulse fades</TaskHint>
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  stimulusArea: {
    height: DISC_SIZE * 2.25,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  tapRing: {
    width: DISC_SIZE + 20,
    height: DISC_SIZE + 20,
    borderWidth: 3,
    borderRadius: radii.full,
  },
});
