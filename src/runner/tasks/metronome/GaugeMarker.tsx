import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { clamp } from '@/core/math';
import type { TapInterval } from '@/domain/tasks/metronome';
import { useTheme } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';

export const GAUGE_WIDTH = 248;
export const GAUGE_PT_PER_MS = 0.5;

interface GaugeMarkerProps {
  /** Newest first. */
  intervals: SharedValue<TapInterval[]>;
  index: number;
}

/** Marks the timing error of one interval. Older markers are smaller and fainter. */
export function GaugeMarker({ intervals, index }: GaugeMarkerProps): ReactNode {
  const { text, error } = useTheme().colors;
  const animatedStyle = useAnimatedStyle(() => {
    const interval = intervals.get()[index];
    const offset = (interval?.errorMs ?? 0) * GAUGE_PT_PER_MS;
    return {
      opacity: interval ? 0.75 ** index : 0,
      backgroundColor: interval?.isInTolerance ? text : error,
      transform: [{ translateX: clamp(offset, -GAUGE_WIDTH / 2, GAUGE_WIDTH / 2) }],
    };
  });

  return <Animated.View style={[styles.marker, index === 0 && styles.newest, animatedStyle]} />;
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', width: 2, height: 14, borderRadius: radii.full },
  newest: { width: 4, height: 24 },
});
