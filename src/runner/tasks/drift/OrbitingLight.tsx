import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { getDriftOffsetPt, ORBIT_PERIOD_MS, type DriftTrial } from '@/domain/tasks/drift';
import { useReduceMotion } from '@/hooks/ReduceMotionProvider';

import { ORBIT_RADIUS } from './Orbit';
import { Trail } from './Trail';
import type { TrialClock } from '../../useTrialClock';
import { Light } from '../Light';

const LIGHT_SIZE = 60;

interface OrbitingLightProps {
  clock: TrialClock;
  openTrial: DerivedValue<DriftTrial | undefined>;
}

/** One view for the steady light and one for the drifting light, which differ only in position. */
export function OrbitingLight({ clock, openTrial }: OrbitingLightProps): ReactNode {
  const hasTrail = !useReduceMotion();
  const { elapsedMs, trialElapsedMs } = clock;
  const driftOffsetPt = useDerivedValue(() => {
    const trial = openTrial.get();
    const isDrifting = trial?.stimulusType === 'target' && trialElapsedMs.get() < trial.driftMs;
    return isDrifting ? getDriftOffsetPt(trial, trialElapsedMs.get()) : null;
  });

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(360 * elapsedMs.get()) / ORBIT_PERIOD_MS}deg` }],
  }));
  const steadyStyle = useAnimatedStyle(() => ({
    opacity: driftOffsetPt.get() === null ? 1 : 0,
    transform: [{ translateY: -ORBIT_RADIUS }],
  }));
  const driftingStyle = useAnimatedStyle(() => ({
    opacity: driftOffsetPt.get() === null ? 0 : 1,
    transform: [{ translateY: -ORBIT_RADIUS - (driftOffsetPt.get() ?? 0) }],
  }));

  return (
    <Animated.View style={[styles.frame, rotationStyle]}>
      {hasTrail && <Trail radius={ORBIT_RADIUS} />}
      <Animated.View testID="light-steady" style={[styles.light, steadyStyle]}>
        <Light color="sustained" size={LIGHT_SIZE} />
      </Animated.View>
      <Animated.View testID="light-drifting" style={[styles.light, driftingStyle]}>
        <Light color="sustained" size={LIGHT_SIZE} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    width: 2 * (ORBIT_RADIUS + LIGHT_SIZE),
    height: 2 * (ORBIT_RADIUS + LIGHT_SIZE),
    alignItems: 'center',
    justifyContent: 'center',
  },
  light: { position: 'absolute' },
});
