import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { closeScreen } from '@/components/navigation';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { toDateKey } from '@/core/dates';
import { formatShareText } from '@/domain/challenge/grid';
import type { SessionOfKind } from '@/domain/session';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useServices } from '@/state/ServicesContext';

import { ChallengeSummary } from './ChallengeSummary';

function getNote(isCompleted: boolean, isToday: boolean): string {
  const patternNote = isToday
    ? 'Everyone gets the same pattern today.'
    : 'Everyone got the same pattern that day.';
  const firstLine = isCompleted ? patternNote : 'Left early, so unplayed cells count as misses.';
  return isToday ? `${firstLine}\nThe next one opens at midnight.` : firstLine;
}

export function DailyResultScreen({ session }: { session: SessionOfKind<'daily'> }): ReactNode {
  const { sharing } = useServices();
  const { formatLongDate } = useDateFormatter();
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const { result, status } = session;
  const isToday = result.dateKey === toDateKey(useCurrentDate());

  function shareGrid(): void {
    setHasShareFailed(false);
    sharing.shareText(formatShareText(result.dateKey, result)).catch(() => setHasShareFailed(true));
  }

  return (
    <Screen
      isImmersive
      isCentered
      header={<ScreenHeader action="close" title="Daily challenge" />}
      footer={
        <>
          <Button label="Share grid" icon="share-outline" onPress={shareGrid} />
          <Button label="Done" variant="secondary" onPress={closeScreen} />
        </>
      }
    >
      {hasShareFailed && (
        <Notice
          tone="error"
          title="Couldn’t open sharing"
          message="Your grid is still here. Try again in a moment."
        />
      )}
      <ChallengeSummary
        result={result}
        dateLabel={formatLongDate(result.dateKey)}
        note={getNote(status === 'completed', isToday)}
      />
    </Screen>
  );
}
