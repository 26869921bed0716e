import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AxisLabel } from '@/components/AxisLabel';
import { Divider } from '@/components/Divider';

import { getScoreY } from './chartGeometry';

const GRID_SCORES = [100, 50, 0];
const GRID_ROW_HEIGHT = 20;
const SCORE_LABEL_WIDTH = 30;

interface ChartAxesProps {
  startLabel: string;
  endLabel: string;
  /** The plot, drawn over the grid lines. */
  children: ReactNode;
}

export function ChartAxes({ startLabel, endLabel, children }: ChartAxesProps): ReactNode {
  const hasRange = startLabel !== endLabel;
  return (
    <View>
      {GRID_SCORES.map((score) => (
        <View
          key={score}
          aria-hidden
          style={[styles.gridRow, { top: getScoreY(score) - GRID_ROW_HEIGHT / 2 }]}
        >
          <View style={styles.scoreLabel}>
            <AxisLabel>{score}</AxisLabel>
          </View>
          <View style={styles.gridLine}>
            <Divider />
          </View>
        </View>
      ))}
      <View style={styles.plot}>
        {children}
        <View aria-hidden style={hasRange ? styles.dateRange : styles.singleDate}>
          <AxisLabel>{startLabel}</AxisLabel>
          {hasRange && <AxisLabel>{endLabel}</AxisLabel>}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gridRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: GRID_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  scoreLabel: { width: SCORE_LABEL_WIDTH },
  gridLine: { flex: 1 },
  plot: { marginLeft: SCORE_LABEL_WIDTH },
  dateRange: { flexDirection: 'row', justifyContent: 'space-between' },
  singleDate: { alignItems: 'center' },
});
