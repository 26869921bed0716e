import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { Columns } from '@/components/Columns';
import { CHALLENGE_NAMES } from '@/components/content/challenge';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { describeCircuitTarget } from '@/components/practice/circuitText';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TabHeader } from '@/components/TabHeader';
import { deriveDrillProgress } from '@/domain/practice/progress';
import { CIRCUIT_LENGTHS, DRILL_IDS } from '@/domain/practice/records';
import { useCircuitSuggestion } from '@/hooks/useCircuitSuggestion';
import { useDrillRuns } from '@/hooks/useDrillRuns';
import { useProAccess } from '@/hooks/useProAccess';

import { CircuitCard } from './CircuitCard';
import { DrillSection } from './DrillSection';

export function PracticeScreen(): ReactNode {
  const hasPro = useProAccess();
  const suggestion = useCircuitSuggestion();
  const runs = useDrillRuns();
  const drills = useMemo(() => DRILL_IDS.map((id) => deriveDrillProgress(runs, id)), [runs]);
  const freeDrills = drills.filter((progress) => !progress.isPro);
  const proDrills = drills.filter((progress) => progress.isPro);

  return (
    <Screen isTab header={<TabHeader title="Practice" />}>
      <Section title={`Circuits · ${describeCircuitTarget(suggestion.targetCategory)}`}>
        <Columns>
          {CIRCUIT_LENGTHS.map((length) => (
            <CircuitCard
              key={length}
              length={length}
              isSuggested={length === suggestion.length}
              isLocked={!hasPro}
            />
          ))}
        </Columns>
      </Section>
      <DrillSection title="Free drills" drills={freeDrills} hasPro={hasPro} />
      <DrillSection title="Pro drills" drills={proDrills} hasPro={hasPro} />
      <Section title="Challenge">
        <ListCard>
          <ListRow
            hasChevron
            leading={<IconTile icon="flash-outline" color="consistency" />}
            title={CHALLENGE_NAMES.practice_challenge}
            subtitle="20 seconds, any time"
            onPress={() => router.navigate('/challenge')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
