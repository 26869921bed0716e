import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/core/format';
import { filterByStimulus, measureResponseControl } from '@/domain/assessment/measures';
import { spacing } from '@/theme/tokens';

import type { CategoryChartProps } from './chartProps';
import { ChartSection } from './ChartSection';
import { Marker, type MarkerStyle } from './Marker';

/** One marker for each decoy. */
export function ResponseControlChart({ trials, color }: CategoryChartProps): ReactNode {
  const { count: tappedCount, total } = measureResponseControl(trials).falseTaps;
  const ignoredCount = total - tappedCount;
  const ignoredMarker: MarkerStyle = { shape: 'gappedRing', color };
  const tappedMarker: MarkerStyle = { shape: 'cross', color: 'textSecondary' };

  return (
    <ChartSection
      title="Every decoy, in order"
      textEquivalent={`Of ${formatCount(total, 'decoy')}, you held back on ${ignoredCount} and tapped ${tappedCount}.`}
      legend={[
        { label: `Held back: ${ignoredCount}`, ...ignoredMarker },
        { label: `Tapped: ${tappedCount}`, ...tappedMarker },
      ]}
    >
      <View style={styles.grid}>
        {filterByStimulus(trials, 'decoy').map(({ responseMs }, index) => (
          <View key={index} style={styles.cell}>
            <Marker {...(responseMs === null ? ignoredMarker : tappedMarker)} size={26} />
          </View>
        ))}
      </View>
    </ChartSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingVertical: spacing.xs },
  // Nine columns, so that each row is one third of the task.
  cell: { width: '11.1%', alignItems: 'center' },
});
