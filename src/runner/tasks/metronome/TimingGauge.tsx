import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { createRange } from '@/core/array';
import type { TapInterval } from '@/domain/tasks/metronome';
import { useTheme } from '@/theme/ThemeContext';
import { applyOpacity, radii } from '@/theme/tokens';

import { GAUGE_PT_PER_MS, GAUGE_WIDTH, GaugeMarker } from './GaugeMarker';
import { TimingBadge, TIMINGS, type Timing } from './TimingBadge';

export const GAUGE_MARKER_COUNT = 8;

interface TimingGaugeProps {
  /** Newest first. */
  intervals: SharedValue<TapInterval[]>;
  toleranceMs: number;
  badgeOpacity: SharedValue<number>;
}

/** Plots the latest timing errors against the tolerance. */
export function TimingGauge({ intervals, toleranceMs, badgeOpacity }: TimingGaugeProps): ReactNode {
  const { surfaceVariant, consistency } = useTheme().colors;
  const shownTiming = useDerivedValue((): Timing | null => {
    const interval = intervals.get()[0];
    if (!interval) return null;
    if (interval.isInTolerance) return 'inTime';
    return interval.errorMs < 0 ? 'early' : 'late';
  });
  const badgeStyle = useAnimatedStyle(() => ({ opacity: badgeOpacity.get() }));
  const toleranceStyle = {
    width: 2 * toleranceMs * GAUGE_PT_PER_MS,
    backgroundColor: applyOpacity(consistency, 0.6),
  };

  return (
    <View aria-hidden>
      <View style={styles.row}>
        <View style={[styles.bar, { width: GAUGE_WIDTH, backgroundColor: surfaceVariant }]} />
        <View style={[styles.bar, toleranceStyle]} />
        {createRange(GAUGE_MARKER_COUNT).map((index) => (
          <GaugeMarker key={index} intervals={intervals} index={index} />
        ))}
      </View>
      <Animated.View style={[styles.row, badgeStyle]}>
        {TIMINGS.map((timing) => (
          <TimingBadge key={timing} timing={timing} shownTiming={shownTiming} />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: GAUGE_WIDTH, height: 36, alignItems: 'center', justifyContent: 'center' },
  bar: { position: 'absolute', height: 6, borderRadius: radii.full },
});
