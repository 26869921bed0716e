import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStarOutcome } from '@/domain/practice/outcome';
import type { DrillRun } from '@/domain/practice/records';
import { spacing } from '@/theme/tokens';

import { DRILL_CONTENT } from '../content/drills';
import { Text } from '../Text';
import { DrillIcon } from './DrillIcon';
import { formatAccuracy } from './formatAccuracy';
import { describeLevelReason, formatChange } from './levelText';
import { NewStarBadge } from './NewStarBadge';

interface CircuitRunRowProps {
  run: DrillRun;
  /** Every stored run, including `run`. */
  allRuns: readonly DrillRun[];
}

function describeRun({ drillId, levelBefore, levelAfter, meanResponseMs }: DrillRun): string {
  const levelText = `Level ${formatChange(levelBefore, levelAfter)}`;
  if (meanResponseMs === null) return levelText;
  return `${levelText} · ${meanResponseMs} ms ${DRILL_CONTENT[drillId].responseTimeName}`;
}

/** The result of one drill in a circuit. */
export function CircuitRunRow({ run, allRuns }: CircuitRunRowProps): ReactNode {
  const { stars, isNewStar } = getStarOutcome(allRuns, run);
  const isLevelUp = run.levelAfter > run.levelBefore;

  return (
    <View accessible style={styles.row}>
      <DrillIcon drillId={run.drillId} />
      <View style={styles.content}>
        <View style={styles.title}>
          <Text variant="label" style={styles.name}>
            {DRILL_CONTENT[run.drillId].name}
          </Text>
          <Text variant="heading" isTabular>
            {formatAccuracy(run.accuracy)}
          </Text>
        </View>
        <Text variant="caption">{describeRun(run)}</Text>
        <Text variant="caption" color={isLevelUp ? 'success' : 'textSecondary'}>
          {describeLevelReason(run)}
        </Text>
        {isNewStar && (
          <View style={styles.badge}>
            <NewStarBadge stars={stars} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, maxWidth: '100%' },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
