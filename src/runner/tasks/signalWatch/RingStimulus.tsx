import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { SignalWatchTrial } from '@/domain/tasks/signalWatch';

import { Ring } from './Ring';
import type { TrialClock } from '../../useTrialClock';

export const RING_SIZE = 138;

interface RingStimulusProps {
  gapDegrees: number;
  trials: readonly SignalWatchTrial[];
  clock: TrialClock;
}

/** The ring of one gap size. It is visible at the start of each trial that has that gap. */
export function RingStimulus({ gapDegrees, trials, clock }: RingStimulusProps): ReactNode {
  const { trialIndex, trialElapsedMs } = clock;
  const animatedStyle = useAnimatedStyle(() => {
    const trial = trials[trialIndex.get()];
    const isVisible = trial?.gapDegrees === gapDegrees && trialElapsedMs.get() < trial.visibleMs;
    return {
      opacity: isVisible ? 1 : 0,
      transform: [{ rotate: `${isVisible ? trial.rotationDegrees : 0}deg` }],
    };
  });

  return (
    <Animated.View
      testID={gapDegrees === 0 ? 'closed-ring' : 'open-ring'}
      style={[styles.ring, animatedStyle]}
    >
      <Ring size={RING_SIZE} gapDegrees={gapDegrees} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute' },
});
