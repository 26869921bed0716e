import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { playHaptic } from '@/components/haptics';
import { getItemAt } from '@/core/array';
import { clamp } from '@/core/math';
import type { AssessmentSession } from '@/domain/session';

import { ChartCursor } from './ChartCursor';
import { createChartPoints, findNearestPointIndex, PLOT_HEIGHT } from './chartGeometry';
import { ChartSeries } from './ChartSeries';
import { getMetricContent, type Metric } from './metrics';

/** A drag scrubs once it is this long horizontally, and scrolls the list if vertically. */
const DRAG_THRESHOLDS_PT: [number, number] = [-8, 8];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartPlotProps {
  assessments: readonly AssessmentSession[];
  metric: Metric;
  selectedIndex: number;
  /** Describes the selected point to screen readers. */
  selectionText: string;
  onSelect: (index: number) => void;
}

/** A line chart whose selected point follows a tap, a drag or a screen reader's adjustment. */
export function ChartPlot({
  assessments,
  metric,
  selectedIndex,
  selectionText,
  onSelect,
}: ChartPlotProps): ReactNode {
  const [width, setWidth] = useState(0);
  const points = useMemo(
    () => createChartPoints(assessments, metric, width),
    [assessments, metric, width],
  );
  const { name, color } = getMetricContent(metric);

  function selectIndex(index: number): void {
    if (index === selectedIndex) return;
    playHaptic('selection');
    onSelect(index);
  }

  function selectNearestPoint({ x }: { x: number }): void {
    selectIndex(findNearestPointIndex(points, x));
  }

  function moveSelection(step: number): void {
    selectIndex(clamp(selectedIndex + step, 0, points.length - 1));
  }

  const panGesture = Gesture.Pan()
    .withTestId('chart-pan')
    .runOnJS(true)
    .activeOffsetX(DRAG_THRESHOLDS_PT)
    .failOffsetY(DRAG_THRESHOLDS_PT)
    .onUpdate(selectNearestPoint);
  const tapGesture = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .onStart(selectNearestPoint);

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`${name} over time`}
        aria-valuetext={selectionText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        {width > 0 && (
          <>
            <ChartSeries points={points} color={color} />
            <ChartCursor point={getItemAt(points, selectedIndex)} color={color} />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
});
