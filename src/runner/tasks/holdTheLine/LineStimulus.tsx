import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { LineShape, type LineShapeProps, type LineState } from './LineShape';

interface LineStimulusProps extends LineShapeProps {
  shownState: DerivedValue<LineState>;
}

/** The line in one state. It is visible while that state is `shownState`. */
export function LineStimulus({ shownState, state, ...shapeProps }: LineStimulusProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({ opacity: shownState.get() === state ? 1 : 0 }));

  return (
    <Animated.View testID={`line-${state}`} style={[styles.line, animatedStyle]}>
      <LineShape state={state} {...shapeProps} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute' },
});
