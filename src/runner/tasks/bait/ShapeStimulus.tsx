import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { getShapeOffset, type BaitTrial } from '@/domain/tasks/bait';

import { BaitShape } from './BaitShape';

export const STIMULUS_APPEARANCES = ['distractor', 'ring', 'target'] as const;

type StimulusAppearance = (typeof STIMULUS_APPEARANCES)[number];

function getAppearance(trial: BaitTrial, shapeIndex: number): StimulusAppearance {
  'worklet';
  if (shapeIndex === trial.targetIndex) return 'target';
  return shapeIndex === trial.distractorIndex ? 'distractor' : 'ring';
}

interface ShapeStimulusProps {
  appearance: StimulusAppearance;
  shapeIndex: number;
  shapeCount: number;
  /** The trial that awaits a response, if any. */
  openTrial: DerivedValue<BaitTrial | undefined>;
}

/** One shape at one position. It is visible while the open trial has that shape there. */
export function ShapeStimulus({
  appearance,
  shapeIndex,
  shapeCount,
  openTrial,
}: ShapeStimulusProps): ReactNode {
  const { x, y } = getShapeOffset(shapeIndex, shapeCount);
  const animatedStyle = useAnimatedStyle(() => {
    const trial = openTrial.get();
    return { opacity: trial && getAppearance(trial, shapeIndex) === appearance ? 1 : 0 };
  });

  return (
    <Animated.View
      testID={`shape-${appearance}-${shapeIndex}`}
      style={[styles.shape, { transform: [{ translateX: x }, { translateY: y }] }, animatedStyle]}
    >
      <BaitShape appearance={appearance} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shape: { position: 'absolute' },
});
