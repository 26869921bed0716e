import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { CATEGORY_CONTENT } from '@/components/content/categories';
import { DRILL_CONTENT } from '@/components/content/drills';
import { IconTile } from '@/components/IconTile';
import { IntroHeading } from '@/components/IntroHeading';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { getCircuitMinutes, getCircuitName } from '@/components/practice/circuitText';
import { DrillIcon } from '@/components/practice/DrillIcon';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { Category } from '@/domain/category';
import { DRILL_CATEGORIES } from '@/domain/practice/catalog';
import { planCircuitSteps, type CircuitPlan } from '@/domain/practice/circuit';
import { deriveDrillProgress } from '@/domain/practice/progress';
import type { CircuitLength } from '@/domain/practice/records';
import { useCircuitSuggestion } from '@/hooks/useCircuitSuggestion';
import { useDrillRuns } from '@/hooks/useDrillRuns';
import { useProAccess } from '@/hooks/useProAccess';

import { PaywallRedirect } from './PaywallRedirect';

interface CircuitOverviewProps {
  length: CircuitLength;
  onStart: (plan: CircuitPlan) => void;
}

function explainSelection(targetCategory: Category | null): string {
  if (!targetCategory) {
    return 'With no valid test to go by yet, the five categories take turns. The set changes each day.';
  }
  const { name } = CATEGORY_CONTENT[targetCategory];
  return `${name} was the lowest score in your latest valid test, so its drills come first.`;
}

/** Today's drills and their reason. Every circuit starts here, so no link can pass the Pro lock. */
export function CircuitOverview({ length, onStart }: CircuitOverviewProps): ReactNode {
  const hasPro = useProAccess();
  const runs = useDrillRuns();
  const { targetCategory, dateKey } = useCircuitSuggestion();
  if (!hasPro) return <PaywallRedirect destination={`/circuit/${length}`} />;

  const steps = planCircuitSteps(length, targetCategory, dateKey);
  const plan = { length, targetCategory, drillIds: steps.map((step) => step.drillId) };
  const reasonIcon = targetCategory ? (
    <IconTile icon={CATEGORY_CONTENT[targetCategory].icon} color={targetCategory} />
  ) : (
    <IconTile icon="shuffle" />
  );

  return (
    <Screen
      isImmersive
      header={<ScreenHeader action="close" />}
      footer={<Button label="Start circuit" icon="play" onPress={() => onStart(plan)} />}
    >
      <IntroHeading
        title={getCircuitName(length)}
        subtitle={`${steps.length} drills, about ${getCircuitMinutes(length)} minutes.`}
      />
      <ListCard>
        <ListRow
          leading={reasonIcon}
          title="Why these drills"
          subtitle={explainSelection(targetCategory)}
        />
      </ListCard>
      <Section title="Today’s order">
        <ListCard>
          {steps.map(({ drillId, category }) => (
            <ListRow
              key={drillId}
              leading={<DrillIcon drillId={drillId} />}
              title={DRILL_CONTENT[drillId].name}
              subtitle={`${category === DRILL_CATEGORIES[drillId] ? 'For' : 'Also for'} ${CATEGORY_CONTENT[category].name}`}
              trailing={
                <Text variant="caption" color="textSecondary">
                  {`Level ${deriveDrillProgress(runs, drillId).level}`}
                </Text>
              }
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
