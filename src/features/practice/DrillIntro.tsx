import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { DrillLevelCard } from '@/components/practice/DrillLevelCard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { SECOND_MS } from '@/core/dates';
import { isDrillLocked } from '@/domain/practice/catalog';
import { DRILL_DURATION_MS } from '@/domain/practice/levels';
import { deriveDrillProgress } from '@/domain/practice/progress';
import type { DrillId } from '@/domain/practice/records';
import { useDrillRuns } from '@/hooks/useDrillRuns';
import { useProAccess } from '@/hooks/useProAccess';

import { DrillInstructions } from './DrillInstructions';
import { NextLevelCard } from './NextLevelCard';
import { PaywallRedirect } from './PaywallRedirect';

interface DrillIntroProps {
  drillId: DrillId;
  onStart: () => void;
}

/** Every single drill starts here, so no link can pass the Pro lock. */
export function DrillIntro({ drillId, onStart }: DrillIntroProps): ReactNode {
  const hasPro = useProAccess();
  const progress = deriveDrillProgress(useDrillRuns(), drillId);

  if (isDrillLocked(drillId, hasPro)) return <PaywallRedirect destination={`/drill/${drillId}`} />;
  return (
    <Screen
      isImmersive
      header={<ScreenHeader action="close" />}
      footer={<Button label="Start drill" icon="play" onPress={onStart} />}
    >
      <DrillInstructions drillId={drillId} />
      <DrillLevelCard
        drillId={drillId}
        level={progress.level}
        stars={progress.stars}
        trailing={
          <Text variant="caption" color="textSecondary">
            {`${DRILL_DURATION_MS / SECOND_MS} seconds`}
          </Text>
        }
      />
      <NextLevelCard progress={progress} />
    </Screen>
  );
}
