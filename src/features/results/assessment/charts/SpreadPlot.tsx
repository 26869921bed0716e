import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AxisLabel } from '@/components/AxisLabel';
import type { ResponseTimeSpread } from '@/domain/assessment/measures';
import type { ColorName } from '@/theme/themes';

import { ResponseTimePlot } from './ResponseTimePlot';
import { ScatterPanel } from './ScatterPanel';
import { createTimeAxis } from './timeAxis';

interface SpreadPlotProps {
  responseTimesMs: readonly number[];
  spread: ResponseTimeSpread;
  color: ColorName;
}

/** One task's reaction times, over a band of one standard deviation either side of their mean. */
export function SpreadPlot({ responseTimesMs, spread, color }: SpreadPlotProps): ReactNode {
  const { meanMs, standardDeviationMs } = spread;
  const bandMs = [Math.max(0, meanMs - standardDeviationMs), meanMs + standardDeviationMs] as const;
  const axis = createTimeAxis([...responseTimesMs, ...bandMs]);

  return (
    <ResponseTimePlot axis={axis}>
      <ScatterPanel
        axis={axis}
        responseTimesMs={responseTimesMs}
        centerMs={meanMs}
        bandMs={bandMs}
        color={color}
      >
        <View style={styles.labels}>
          <AxisLabel>Start</AxisLabel>
          <AxisLabel>End</AxisLabel>
        </View>
      </ScatterPanel>
    </ResponseTimePlot>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
