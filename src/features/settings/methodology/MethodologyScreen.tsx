import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { ComparisonSection } from './ComparisonSection';
import { DisclaimerSection } from './DisclaimerSection';
import { FormulasSection } from './FormulasSection';
import { OverviewCard } from './OverviewCard';
import { TasksSection } from './TasksSection';
import { ValiditySection } from './ValiditySection';

export function MethodologyScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader action="back" title="Methodology" />}>
      <OverviewCard />
      <TasksSection />
      <FormulasSection />
      <ValiditySection />
      <ComparisonSection />
      <DisclaimerSection />
    </Screen>
  );
}
