import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Point } from '@/core/math';
import { useReduceMotion } from '@/hooks/ReduceMotionProvider';

import { BaitShape, SHAPE_SIZE } from './BaitShape';
import { FeedbackRipple } from '../../FeedbackRipple';
import type { Feedback, FeedbackKind } from '../../useFeedback';

const INITIAL_GROWTH = 0.22;

/** Where each mark of a decided trial is drawn, relative to the centre of the task's area. */
export type FeedbackOffsets = Partial<Record<FeedbackKind, Point>>;

interface ShapeFeedbackProps {
  kind: FeedbackKind;
  offsets: DerivedValue<FeedbackOffsets>;
  opacity: DerivedValue<number>;
  feedback: Feedback;
}

/** Marks the shape that was touched or, as `missed`, the target that was not. */
export function ShapeFeedback({ kind, offsets, opacity, feedback }: ShapeFeedbackProps): ReactNode {
  const growth = useReduceMotion() ? 0 : INITIAL_GROWTH;
  const { progress } = feedback;
  const animatedStyle = useAnimatedStyle(() => {
    const offset = offsets.get()[kind];
    return {
      opacity: offset ? opacity.get() : 0,
      transform: [
        { translateX: offset?.x ?? 0 },
        { translateY: offset?.y ?? 0 },
        { scale: 1 + growth * (1 - progress.get()) ** 4 },
      ],
    };
  });

  return (
    <Animated.View testID={`mark-${kind}`} style={[styles.mark, animatedStyle]}>
      {kind !== 'missed' && <FeedbackRipple feedback={feedback} size={SHAPE_SIZE * 1.2} />}
      <BaitShape appearance={kind} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
