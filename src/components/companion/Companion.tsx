import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useReduceMotion } from '@/hooks/ReduceMotionProvider';
import { createTiming } from '@/theme/motion';

import type { CompanionArtworkProps } from './CompanionArtwork';
import { CrossfadeArtwork } from './CrossfadeArtwork';

const TURN_TIMING = createTiming(60_000, Easing.linear);
const REACTION_TIMING = createTiming(1600, Easing.inOut(Easing.quad));
/** Outlasts a screen transition. A screen that is covered sooner keeps its reaction pending. */
const REACTION_DELAY_MS = 300;
const PULSES_PER_TURN = 10;
const PULSE_SCALE = 0.03;
const REACTION_SCALE = 0.14;
const REACTION_FADE = 0.6;

interface CompanionProps extends CompanionArtworkProps {
  /** The companion reacts once, as soon as its screen is focused, each time this count rises. */
  reactionCount?: number;
}

/** Turns and pulses while its screen is focused. Under Reduce Motion it only fades. */
export function Companion({ reactionCount = 0, ...artworkProps }: CompanionProps): ReactNode {
  const isFocused = useIsFocused();
  const reduceMotion = useReduceMotion();
  const turns = useSharedValue(0);
  const reactionProgress = useSharedValue(0);
  const shownReactionCount = useRef(0);

  useEffect(() => {
    if (!isFocused || reduceMotion) return;
    const turn = withTiming(turns.get() + 1, TURN_TIMING);
    turns.set(withRepeat(turn, -1, false, undefined, ReduceMotion.Never));
    return () => cancelAnimation(turns);
  }, [isFocused, reduceMotion, turns]);

  useEffect(() => {
    // Deleting data lowers `reactionCount`.
    shownReactionCount.current = Math.min(shownReactionCount.current, reactionCount);
    if (!isFocused || reactionCount === shownReactionCount.current) return;

    const timer = setTimeout(() => {
      shownReactionCount.current = reactionCount;
      reactionProgress.set(0);
      reactionProgress.set(withTiming(1, REACTION_TIMING));
    }, REACTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused, reactionCount, reactionProgress]);

  const animatedStyle = useAnimatedStyle(() => {
    const reaction = Math.sin(reactionProgress.get() * Math.PI);
    const pulse = Math.sin(turns.get() * PULSES_PER_TURN * 2 * Math.PI);
    const scale = reduceMotion ? 1 : 1 + PULSE_SCALE * pulse + REACTION_SCALE * reaction;
    return {
      opacity: reduceMotion ? 1 - REACTION_FADE * reaction : 1,
      transform: [{ rotate: `${turns.get() * 360}deg` }, { scale }],
    };
  });

  const { size } = artworkProps;
  return (
    <Animated.View
      aria-hidden
      testID="companion"
      style={[{ width: size, height: size, pointerEvents: 'none' }, animatedStyle]}
    >
      <CrossfadeArtwork {...artworkProps} isVisible={isFocused} />
    </Animated.View>
  );
}
