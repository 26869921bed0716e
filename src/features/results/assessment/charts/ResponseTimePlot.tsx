import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { PLOT_HEIGHT, PLOT_INSET, type TimeAxis } from './timeAxis';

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
          <Text
            key={tickMs}
            color="textSecondary"
            align="right"
            isTabular
            maxFontSizeMultiplier={1.3}
            style={styles.tick}
          >
            {tickMs}
          </Text>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', gap: spacing.sm },
  ticks: { height: PLOT_HEIGHT, minWidth: 28, justifyContent: 'space-between' },
  tick: { fontSize: 11, lineHeight: 2 * PLOT_INSET },
});
