import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { DRILL_CONTENT } from '@/components/content/drills';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { MetricCard } from '@/components/MetricCard';
import { closeScreen } from '@/components/navigation';
import { CircuitRunRow } from '@/components/practice/CircuitRunRow';
import { describeCircuitTarget, getCircuitName } from '@/components/practice/circuitText';
import { Section } from '@/components/Section';
import { countWhere } from '@/core/array';
import { pluralizeNoun } from '@/core/format';
import { getMeanAccuracy } from '@/domain/practice/run';
import type { SessionOfKind } from '@/domain/session';
import { useDrillRuns } from '@/hooks/useDrillRuns';

import { AccuracyRing } from './AccuracyRing';
import { PracticeResultLayout } from './PracticeResultLayout';

interface CircuitResultScreenProps {
  session: SessionOfKind<'circuit'>;
  isJustFinished: boolean;
}

export function CircuitResultScreen({
  session,
  isJustFinished,
}: CircuitResultScreenProps): ReactNode {
  const allRuns = useDrillRuns();
  const { length, drillIds, targetCategory, runs } = session.result;
  const levelUpCount = countWhere(runs, (run) => run.levelAfter > run.levelBefore);

  return (
    <PracticeResultLayout
      title={getCircuitName(length)}
      startedAt={session.startedAt}
      isJustFinished={isJustFinished}
      badge={session.status !== 'completed' && <Badge label="Ended early" />}
      footer={<Button label="Done" onPress={closeScreen} />}
    >
      <AccuracyRing accuracy={getMeanAccuracy(runs)} label="Average" />
      <Columns>
        <MetricCard value={`${runs.length} of ${drillIds.length}`} label="Drills finished" />
        <MetricCard value={String(levelUpCount)} label={pluralizeNoun(levelUpCount, 'Level-up')} />
      </Columns>
      <Section title={`Drills · ${describeCircuitTarget(targetCategory)}`}>
        <ListCard>
          {runs.map((run) => (
            <CircuitRunRow key={run.drillId} run={run} allRuns={allRuns} />
          ))}
          {drillIds.slice(runs.length).map((drillId) => (
            <ListRow
              key={drillId}
              leading={<IconTile icon={DRILL_CONTENT[drillId].icon} color="textSecondary" />}
              title={DRILL_CONTENT[drillId].name}
              titleColor="textSecondary"
              subtitle="Not finished"
            />
          ))}
        </ListCard>
      </Section>
    </PracticeResultLayout>
  );
}
