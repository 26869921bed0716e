import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { getTrialIndex, type WaitPhase } from '@/domain/tasks/wait';
import { useReduceMotion } from '@/hooks/ReduceMotionProvider';
import { createTiming } from '@/theme/motion';

import { DashedRing } from './DashedRing';
import { UnlitCore } from './UnlitCore';
import type { TrialClock } from '../../useTrialClock';
import { Light } from '../Light';

export const CORE_SIZE = 106;

const RING_TIMING = createTiming(280);

interface WaitStimulusProps {
  phases: readonly WaitPhase[];
  clock: TrialClock;
  answeredPhaseIndex: SharedValue<number>;
}

/** Once the ring has closed in, nothing moves until the light comes on. */
export function WaitStimulus({ phases, clock, answeredPhaseIndex }: WaitStimulusProps): ReactNode {
  const idleRingScale = useReduceMotion() ? 1 : 1.25;
  const { elapsedMs, trialIndex: presentedPhaseIndex } = clock;

  const state = useDerivedValue(() => {
    // The clock has no presented phase just after a pause, although a wait may be continuing.
    const nowMs = elapsedMs.get();
    const phaseIndex = phases.findLastIndex(({ onsetMs }) => onsetMs <= nowMs);
    const phase = phases[phaseIndex];
    if (!phase || nowMs >= phase.onsetMs + phase.windowMs) return 'idle';

    const answeredIndex = answeredPhaseIndex.get();
    if (getTrialIndex(answeredIndex) === getTrialIndex(phaseIndex)) {
      return phases[answeredIndex]?.stimulusType === 'wait' ? 'failed' : 'idle';
    }
    if (phase.stimulusType === 'wait') return 'waiting';
    return presentedPhaseIndex.get() === phaseIndex ? 'lit' : 'idle';
  });

  const ringStyle = useAnimatedStyle(() => {
    const isOpen = state.get() === 'waiting' || state.get() === 'lit';
    return {
      opacity: withTiming(isOpen ? 0.7 : 0, RING_TIMING),
      transform: [{ scale: withTiming(isOpen ? 1 : idleRingScale, RING_TIMING) }],
    };
  });
  const noticeStyle = useAnimatedStyle(() => ({ opacity: state.get() === 'failed' ? 1 : 0 }));
  const lightStyle = useAnimatedStyle(() => ({ opacity: state.get() === 'lit' ? 1 : 0 }));

  return (
    <>
      <UnlitCore size={CORE_SIZE} />
      <Animated.View aria-hidden style={[styles.layer, noticeStyle]}>
        <Text variant="caption" color="textSecondary" align="center" allowFontScaling={false}>
          {'Next round\nsoon'}
        </Text>
      </Animated.View>
      <Animated.View testID="wait-light" style={[styles.layer, lightStyle]}>
        <Light color="responseControl" size={CORE_SIZE * 3} />
      </Animated.View>
      <Animated.View testID="wait-ring" style={[styles.layer, ringStyle]}>
        <DashedRing size={170} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
