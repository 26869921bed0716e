import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getItemAt } from '@/core/array';
import type { DrillId } from '@/domain/practice/records';
import { spacing } from '@/theme/tokens';

import { Card } from '../Card';
import { Text } from '../Text';
import { ValueRow } from '../ValueRow';
import { describeLevelParameters } from './levelParameterText';
import { formatChange } from './levelText';
import { LevelTrack } from './LevelTrack';

interface DrillLevelCardProps {
  drillId: DrillId;
  level: number;
  /** When it differs from `level`, the card shows each parameter's change. */
  previousLevel?: number;
  stars: number;
  caption?: string;
  /** Sits at the end of the title. */
  trailing: ReactNode;
}

export function DrillLevelCard({
  drillId,
  level,
  previousLevel = level,
  stars,
  caption,
  trailing,
}: DrillLevelCardProps): ReactNode {
  const previousParameters = describeLevelParameters(drillId, previousLevel);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="heading">
            {`Level ${formatChange(previousLevel, level)}`}
          </Text>
          {trailing}
        </View>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      <LevelTrack level={level} stars={stars} />
      {describeLevelParameters(drillId, level).map(({ label, value }, index) => (
        <ValueRow
          key={label}
          label={label}
          value={formatChange(getItemAt(previousParameters, index).value, value)}
          style={styles.parameter}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  header: { marginBottom: spacing.md },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  parameter: { paddingVertical: 6 },
});
