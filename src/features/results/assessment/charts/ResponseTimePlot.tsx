import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AxisLabel } from '@/components/AxisLabel';
import { spacing } from '@/theme/tokens';

import { PLOT_HEIGHT, type TimeAxis } from './timeAxis';

interface ResponseTimePlotProps {
  axis: TimeAxis;
  /** One ScatterPanel or more, side by side. */
  children: ReactNode;
}

export function ResponseTimePlot({ axis, children }: ResponseTimePlotProps): ReactNode {
  return (
    <View style={styles.plot}>
      <View style={styles.ticks}>
        {axis.ticksMs.map((tickMs) => (
          <AxisLabel key={tickMs}>{tickMs}</AxisLabel>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', gap: spacing.sm },
  ticks: {
    height: PLOT_HEIGHT,
    minWidth: 28,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});
