import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { SECOND_MS } from '@/core/dates';
import { formatMinutesAndSeconds } from '@/core/format';
import { isPauseLimitExceeded } from '@/domain/assessment/validity';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { PausePanel, type PauseControls } from '@/runner/PausePanel';

interface AssessmentPausePanelProps {
  controls: PauseControls;
  onRestart: () => void;
}

export function AssessmentPausePanel({
  controls,
  onRestart,
}: AssessmentPausePanelProps): ReactNode {
  const pausedMs = controls.getPausedMs(useCurrentDate(SECOND_MS).getTime());
  const isOverLimit = isPauseLimitExceeded(pausedMs);

  return (
    <PausePanel
      controls={controls}
      title="Test paused"
      body={
        isOverLimit
          ? 'After more than a minute of pauses, this test can no longer count.'
          : 'Pick up where you left off. More than a minute of pauses marks the test as invalid.'
      }
      abandonNote="An abandoned test isn’t saved."
      primaryAction={
        isOverLimit && <Button label="Start over" icon="refresh" onPress={onRestart} />
      }
    >
      <Badge
        tone={isOverLimit ? 'error' : 'warning'}
        label={`Paused ${formatMinutesAndSeconds(pausedMs / SECOND_MS)} so far`}
      />
    </PausePanel>
  );
}
