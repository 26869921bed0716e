import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { openSession } from '@/components/navigation';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getItemAt } from '@/core/array';
import type { AssessmentSession } from '@/domain/session';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { isInCurrentYear } from '../currentYear';
import { ChartAxes } from './ChartAxes';
import { getSmoothingWindowSize } from './chartGeometry';
import { ChartPlot } from './ChartPlot';
import { MetricPicker } from './MetricPicker';
import type { Metric } from './metrics';

function getFootnote(pointCount: number): string | null {
  if (pointCount === 1) return 'Your first re-test will start the line.';
  const windowSize = getSmoothingWindowSize(pointCount);
  return windowSize === null ? null : `The bold line averages ${windowSize} tests at a time.`;
}

interface ChartCardProps {
  /** Valid, oldest first, and at least one. */
  assessments: readonly AssessmentSession[];
  now: Date;
}

export function ChartCard({ assessments, now }: ChartCardProps): ReactNode {
  const lastIndex = assessments.length - 1;
  const [metric, setMetric] = useState<Metric>('index');
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const { formatShortDate, formatDateWithYear } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const isReadoutStacked = useIsNarrowWindow() && !isLargeText;

  function formatDateAt(index: number): string {
    const { startedAt } = getItemAt(assessments, index);
    return isInCurrentYear(startedAt, now)
      ? formatShortDate(startedAt)
      : formatDateWithYear(startedAt);
  }

  const { id, scaleVersion, result } = getItemAt(assessments, selectedIndex);
  const selectedDate = formatDateAt(selectedIndex) + (scaleVersion === 'v1' ? ' · v1' : '');
  const selectionText = `${result[metric]} on ${selectedDate}`;
  const footnote = getFootnote(assessments.length);

  return (
    <Card style={styles.card}>
      <View style={!isLargeText && styles.headerRow}>
        <MetricPicker selectedMetric={metric} onSelect={setMetric} />
        <Touchable
          aria-label={`Open result: ${selectionText}`}
          onPress={() => openSession(id)}
          style={[styles.readout, isReadoutStacked ? styles.readoutColumn : styles.readoutRow]}
        >
          <Text variant="caption" color="textSecondary">
            {selectedDate}
          </Text>
          <Text variant="heading" isTabular>
            {result[metric]}
          </Text>
        </Touchable>
      </View>
      <ChartAxes startLabel={formatDateAt(0)} endLabel={formatDateAt(lastIndex)}>
        <ChartPlot
          assessments={assessments}
          metric={metric}
          selectedIndex={selectedIndex}
          selectionText={`${selectionText}, test ${selectedIndex + 1} of ${assessments.length}`}
          onSelect={setSelectedIndex}
        />
      </ChartAxes>
      {footnote !== null && (
        <Text variant="caption" color="textSecondary" align="center" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
  headerRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  readout: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  readoutRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  readoutColumn: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    paddingTop: spacing.xs,
  },
  footnote: { marginTop: spacing.sm },
});
