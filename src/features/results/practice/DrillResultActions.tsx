import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { formatLockedLabel } from '@/components/content/plans';
import { closeScreen } from '@/components/navigation';
import { openPaywall } from '@/components/paywallNavigation';
import { isDrillLocked } from '@/domain/practice/catalog';
import type { DrillId } from '@/domain/practice/records';
import { useProAccess } from '@/hooks/useProAccess';

export function DrillResultActions({ drillId }: { drillId: DrillId }): ReactNode {
  const isLocked = isDrillLocked(drillId, useProAccess());
  const path = `/drill/${drillId}` as const;

  return (
    <Columns>
      <Button label="Done" variant="secondary" onPress={closeScreen} />
      {isLocked ? (
        <Button
          label="Go again"
          icon="lock-closed"
          accessibilityLabel={formatLockedLabel('Go again', isLocked)}
          onPress={() => openPaywall(path)}
        />
      ) : (
        <Button label="Go again" onPress={() => router.replace(path)} />
      )}
    </Columns>
  );
}
