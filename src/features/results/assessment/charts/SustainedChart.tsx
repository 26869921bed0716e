import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatProportion } from '@/components/scoring/explainScore';
import { getAccuracy, splitSignalsByThird } from '@/domain/assessment/measures';
import { useTheme } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import type { CategoryChartProps } from './chartProps';
import { ChartSection } from './ChartSection';
import { SeriesHeading } from './SeriesHeading';

const BAR_HEIGHT = 28;

/** One bar for each signal, in a row for each third of Signal Watch. */
export function SustainedChart({ trials, color }: CategoryChartProps): ReactNode {
  const { colors } = useTheme();
  const { first, middle, last } = splitSignalsByThird(trials);
  const rows = [
    { title: 'First third', signals: first },
    { title: 'Middle third', signals: middle },
    { title: 'Last third', signals: last },
  ].map((row) => ({ ...row, summary: `${formatProportion(getAccuracy(row.signals))} caught` }));
  const hitStyle = { height: BAR_HEIGHT, backgroundColor: colors[color] };
  const missStyle = { height: 6, backgroundColor: colors.textSecondary };

  return (
    <ChartSection
      title="Every signal, in order"
      textEquivalent={rows.map(({ title, summary }) => `${title}: ${summary}.`).join(' ')}
      legend={[
        { label: 'Caught', shape: 'bar', color },
        { label: 'Missed', shape: 'shortBar', color: 'textSecondary' },
      ]}
    >
      {rows.map(({ title, summary, signals }) => (
        <View key={title}>
          <SeriesHeading title={title} summary={summary} />
          <View style={styles.bars}>
            {signals.map(({ correct }, index) => (
              <View key={index} style={[styles.bar, correct ? hitStyle : missStyle]} />
            ))}
          </View>
        </View>
      ))}
    </ChartSection>
  );
}

const styles = StyleSheet.create({
  bars: { height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  bar: { flex: 1, borderRadius: 4 },
});
