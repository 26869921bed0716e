import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { chunk } from 'simple-statistics';

import { formatProportion } from '@/components/scoring/explainScore';
import { Text } from '@/components/Text';
import { filterByTask, getAccuracy } from '@/domain/assessment/measures';
import { ASSESSMENT_PARAMETERS } from '@/domain/assessment/parameters';
import type { TrialEvent } from '@/domain/trial';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import type { CategoryChartProps } from './chartProps';
import { ChartSection, type LegendItem } from './ChartSection';
import { Marker } from './Marker';

const PICKS_PER_ROUND = ASSESSMENT_PARAMETERS.tracking.targetCount;

/** One column for each round, with a marker for each pick. */
export function TrackingChart({ trials, color }: CategoryChartProps): ReactNode {
  const { colors } = useTheme();
  const rounds = chunk(filterByTask(trials, 'tracking'), PICKS_PER_ROUND);
  const correctMarker: LegendItem = { label: 'Found', shape: 'dot', color };
  const incorrectMarker: LegendItem = {
    label: 'Wrong pick',
    shape: 'cross',
    color: 'textSecondary',
  };
  const omittedMarker: LegendItem = {
    label: 'No pick',
    shape: 'hollowDot',
    color: 'textSecondary',
  };

  function getMarker({ correct, responseMs }: TrialEvent): LegendItem {
    if (correct) return correctMarker;
    return responseMs === null ? omittedMarker : incorrectMarker;
  }

  return (
    <ChartSection
      title="Your picks, round by round"
      textEquivalent={rounds
        .map((picks, index) => `Round ${index + 1}: ${formatProportion(getAccuracy(picks))} found.`)
        .join(' ')}
      legend={[correctMarker, incorrectMarker, omittedMarker]}
    >
      <View style={styles.rounds}>
        {rounds.map((picks, roundIndex) => (
          <View key={roundIndex} style={styles.round}>
            <View style={[styles.picks, { backgroundColor: colors.surfaceVariant }]}>
              {picks.map((pick, pickIndex) => (
                <Marker key={pickIndex} {...getMarker(pick)} size={24} />
              ))}
            </View>
            <Text variant="badge" color="textSecondary">
              {roundIndex + 1}
            </Text>
          </View>
        ))}
      </View>
    </ChartSection>
  );
}

const styles = StyleSheet.create({
  rounds: { flexDirection: 'row', gap: spacing.sm },
  round: { flex: 1, alignItems: 'center', gap: 6 },
  picks: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
});
