import type { ReactNode } from 'react';

import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { isDrillLocked } from '@/domain/practice/catalog';
import type { DrillProgress } from '@/domain/practice/progress';

import { DrillRow } from './DrillRow';

interface DrillSectionProps {
  title: string;
  drills: readonly DrillProgress[];
  hasPro: boolean;
}

export function DrillSection({ title, drills, hasPro }: DrillSectionProps): ReactNode {
  return (
    <Section title={title}>
      <ListCard>
        {drills.map((progress) => (
          <DrillRow
            key={progress.drillId}
            progress={progress}
            isLocked={isDrillLocked(progress.drillId, hasPro)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
