import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { MetronomeBeat } from '@/domain/tasks/metronome';
import { useReduceMotion } from '@/hooks/ReduceMotionProvider';

import { Disc } from './Disc';
import { PulseRings } from './PulseRings';
import type { TrialClock } from '../../useTrialClock';
import { Glow } from '../Glow';

export const DISC_SIZE = 124;

/** Well short of a beat, so that the end of a pulse does not mark the dark beat after it. */
const PULSE_MS = 420;
const RING_GROWTH = 0.16;

interface PulseProps {
  beats: readonly MetronomeBeat[];
  clock: TrialClock;
}

/** Lights up at the onset of each lit beat, then fades. Nothing changes during a dark beat. */
export function Pulse({ beats, clock }: PulseProps): ReactNode {
  const ringGrowth = useReduceMotion() ? 0 : RING_GROWTH;
  const { trialIndex, trialElapsedMs } = clock;
  const pulseProgress = useDerivedValue(() => {
    const beat = beats[trialIndex.get()];
    return !beat || beat.isDark ? 1 : Math.min(1, trialElapsedMs.get() / PULSE_MS);
  });
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - pulseProgress.get() ** 2 }));
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - ringGrowth * (1 - pulseProgress.get()) ** 2 }],
  }));

  return (
    <>
      <Disc size={DISC_SIZE} isLit={false} />
      <Animated.View
        testID="metronome-pulse"
        style={[StyleSheet.absoluteFill, styles.pulse, pulseStyle]}
      >
        <Glow color="consistency" width={DISC_SIZE * 2.4} opacity={0.3} />
        <Animated.View style={ringStyle}>
          <PulseRings size={DISC_SIZE * 2} />
        </Animated.View>
        <Disc size={DISC_SIZE} isLit />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  pulse: { alignItems: 'center', justifyContent: 'center' },
});
