import type { ReactNode } from 'react';

import { Columns } from '@/components/Columns';
import { DRILL_CONTENT } from '@/components/content/drills';
import { MetricCard } from '@/components/MetricCard';
import { DrillLevelCard } from '@/components/practice/DrillLevelCard';
import { describeLevelReason } from '@/components/practice/levelText';
import { NewStarBadge } from '@/components/practice/NewStarBadge';
import { Text } from '@/components/Text';
import { pluralizeNoun } from '@/core/format';
import { DECOY_DRILL_IDS } from '@/domain/practice/catalog';
import { getStarOutcome } from '@/domain/practice/outcome';
import type { SessionOfKind } from '@/domain/session';
import { useDrillRuns } from '@/hooks/useDrillRuns';

import { AccuracyRing } from './AccuracyRing';
import { DrillResultActions } from './DrillResultActions';
import { PracticeResultLayout } from './PracticeResultLayout';

interface DrillResultScreenProps {
  session: SessionOfKind<'drill'>;
  isJustFinished: boolean;
}

export function DrillResultScreen({ session, isJustFinished }: DrillResultScreenProps): ReactNode {
  const run = session.result;
  const { drillId, meanResponseMs, errorCount } = run;
  const { name, errorName, responseTimeName } = DRILL_CONTENT[drillId];
  const { stars, isNewStar } = getStarOutcome(useDrillRuns(), run);

  return (
    <PracticeResultLayout
      title={name}
      startedAt={session.startedAt}
      isJustFinished={isJustFinished}
      footer={<DrillResultActions drillId={drillId} />}
    >
      <AccuracyRing accuracy={run.accuracy} label="Accuracy" />
      {DECOY_DRILL_IDS.includes(drillId) && (
        <Text variant="caption" color="textSecondary" align="center">
          Half for what you caught, half for what you left alone.
        </Text>
      )}
      <Columns>
        <MetricCard
          value={meanResponseMs === null ? 'None' : `${meanResponseMs} ms`}
          label={`Mean ${responseTimeName}`}
        />
        <MetricCard value={String(errorCount)} label={pluralizeNoun(errorCount, errorName)} />
      </Columns>
      <DrillLevelCard
        drillId={drillId}
        level={run.levelAfter}
        previousLevel={run.levelBefore}
        stars={stars}
        caption={describeLevelReason(run)}
        trailing={isNewStar && <NewStarBadge stars={stars} />}
      />
    </PracticeResultLayout>
  );
}
