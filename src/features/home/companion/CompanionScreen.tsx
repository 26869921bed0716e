import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Columns } from '@/components/Columns';
import { Companion } from '@/components/companion/Companion';
import { ListCard } from '@/components/ListCard';
import { MetricCard } from '@/components/MetricCard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { pluralizeNoun } from '@/core/format';
import { CLARITY_PER_ASSESSMENT, FOCUS_MINUTES_PER_CLARITY, MAX_CLARITY } from '@/domain/companion';
import { useCompanionProgress } from '@/hooks/useCompanionProgress';
import { spacing } from '@/theme/tokens';

import { MilestoneRow } from './MilestoneRow';

const COMPANION_HEIGHT_RATIO = 0.3;

export function CompanionScreen(): ReactNode {
  const progress = useCompanionProgress();
  const { height } = useWindowDimensions();
  const { clarity, assessmentsDone, assessmentClarity, focusMinutes, focusClarity } = progress;

  return (
    <Screen isImmersive header={<ScreenHeader action="close" title="Your light" />}>
      <View style={styles.summary}>
        <Companion
          size={Math.round(height * COMPANION_HEIGHT_RATIO)}
          clarity={clarity}
          milestoneCount={progress.reachedMilestoneCount}
        />
        <Text variant="title" align="center">{`${clarity}% clear`}</Text>
        <Text color="textSecondary" align="center">
          {'It grows clearer when you show up.\nYour scores never change it.'}
        </Text>
      </View>
      <Columns>
        <MetricCard
          value={String(assessmentsDone)}
          label={`${pluralizeNoun(assessmentsDone, 'test')} · +${assessmentClarity}`}
        />
        <MetricCard
          value={String(focusMinutes)}
          label={`focus ${pluralizeNoun(focusMinutes, 'minute')} · +${focusClarity}`}
        />
      </Columns>
      <ListCard>
        {progress.milestones.map((milestone) => (
          <MilestoneRow key={milestone.id} milestone={milestone} />
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary" align="center" style={styles.rule}>
        {`Each test adds ${CLARITY_PER_ASSESSMENT}, and every ${FOCUS_MINUTES_PER_CLARITY} focus minutes add 1. It stops at ${MAX_CLARITY}, and days off never dim it.`}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs },
  rule: { paddingHorizontal: spacing.lg },
});
