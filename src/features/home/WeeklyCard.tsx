import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ASSESSMENT_NAMES } from '@/components/content/assessment';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { formatCount } from '@/core/format';
import type { WeeklyGate } from '@/domain/assessment/weeklyGate';

import { ActionCard } from './ActionCard';
import { RetestProgress } from './RetestProgress';

/** Renders nothing before the first valid result, while the hero card offers the test. */
export function WeeklyCard({ gate }: { gate: WeeklyGate }): ReactNode {
  if (gate.status === 'noBaseline') return null;

  const rowProps = {
    leading: <IconTile icon="calendar-clear" />,
    title: ASSESSMENT_NAMES.weekly,
    onPress: () => router.navigate('/assessment'),
  };
  if (gate.status === 'open') {
    return (
      <ActionCard
        {...rowProps}
        subtitle="Open now · 5 min"
        actionLabel="Start"
        actionVariant="primary"
      />
    );
  }

  const subtitle = `Opens in ${formatCount(gate.daysRemaining, 'day')}`;
  return (
    <ListCard>
      <ListRow
        {...rowProps}
        subtitle={subtitle}
        accessibilityLabel={`${rowProps.title}, ${subtitle}`}
        trailing={<RetestProgress daysRemaining={gate.daysRemaining} />}
      />
    </ListCard>
  );
}
