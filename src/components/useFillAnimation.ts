import { useEffect, useRef } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useReduceMotion } from '@/hooks/ReduceMotionProvider';
import { ENTRY_TIMING } from '@/theme/motion';

/** A smaller change, such as one second of a countdown, is not worth redrawing on every frame. */
const MIN_ANIMATED_CHANGE = 0.01;

interface FillAnimation {
  fill: SharedValue<number>;
  opacity: SharedValue<number>;
}

/** Fills a ring or bar up to `progress`. Under Reduce Motion it fades in already filled. */
export function useFillAnimation(progress: number): FillAnimation {
  const reduceMotion = useReduceMotion();
  const fill = useSharedValue(reduceMotion ? progress : 0);
  const opacity = useSharedValue(0);
  const previousProgressRef = useRef(0);

  useEffect(() => {
    const isSmallChange = Math.abs(progress - previousProgressRef.current) < MIN_ANIMATED_CHANGE;
    previousProgressRef.current = progress;
    fill.set(reduceMotion || isSmallChange ? progress : withTiming(progress, ENTRY_TIMING));
    // A round line cap would draw a dot at a progress of 0.
    opacity.set(withTiming(progress > 0 ? 1 : 0, ENTRY_TIMING));
  }, [fill, opacity, progress, reduceMotion]);

  return { fill, opacity };
}
