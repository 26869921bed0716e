import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { InterferenceCondition, InterferenceTrial } from '@/domain/tasks/interference';

import { ArrowRow } from './ArrowRow';

const ROW_WIDTH = 270;

interface ArrowStimulusProps extends InterferenceCondition {
  /** The trial that awaits a response, if any. */
  openTrial: DerivedValue<InterferenceTrial | undefined>;
}

/** The row of arrows of one condition. It is visible while a trial of that condition is open. */
export function ArrowStimulus({
  stimulusType,
  direction,
  openTrial,
}: ArrowStimulusProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const trial = openTrial.get();
    const isVisible = trial?.stimulusType === stimulusType && trial.direction === direction;
    return {
      opacity: isVisible ? 1 : 0,
      transform: [{ translateY: isVisible ? trial.offsetPt : 0 }],
    };
  });

  return (
    <Animated.View
      testID={`arrows-${stimulusType}-${direction}`}
      style={[styles.row, animatedStyle]}
    >
      <ArrowRow stimulusType={stimulusType} direction={direction} width={ROW_WIDTH} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute' },
});
