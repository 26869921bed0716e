import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChallengeGrid } from '@/components/challenge/ChallengeGrid';
import { Columns } from '@/components/Columns';
import { MetricCard } from '@/components/MetricCard';
import { Text } from '@/components/Text';
import { pluralizeNoun } from '@/core/format';
import { CELL_COUNT, type ChallengeResult } from '@/domain/challenge/records';

const MAX_CELL_SIZE = 56;

interface ChallengeSummaryProps {
  result: ChallengeResult;
  dateLabel: string;
  note: string;
}

export function ChallengeSummary({ result, dateLabel, note }: ChallengeSummaryProps): ReactNode {
  const { height } = useWindowDimensions();
  const { grid, hits, falseTaps } = result;
  const misses = CELL_COUNT - hits - falseTaps;
  const cellSize = Math.min(MAX_CELL_SIZE, Math.floor(height / 15));

  return (
    <View style={[styles.summary, { gap: cellSize * 0.36 }]}>
      <View style={styles.summary}>
        <Text variant="overline" color="textSecondary" align="center">
          {dateLabel}
        </Text>
        <Text variant="scoreMedium">
          {hits}
          <Text variant="title" color="textSecondary" style={styles.total}>
            {` of ${CELL_COUNT}`}
          </Text>
        </Text>
      </View>
      <ChallengeGrid grid={grid} cellSize={cellSize} columnCount={CELL_COUNT / 2} />
      <Columns>
        <MetricCard value={String(hits)} label={pluralizeNoun(hits, 'Hit')} />
        <MetricCard value={String(misses)} label={pluralizeNoun(misses, 'Miss', 'Misses')} />
        <MetricCard value={String(falseTaps)} label={pluralizeNoun(falseTaps, 'False tap')} />
      </Columns>
      <Text variant="caption" color="textSecondary" align="center">
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  // A nested span's own line height would clip the larger digits around it.
  total: { lineHeight: undefined },
});
