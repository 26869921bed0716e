import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { CHALLENGE_NAMES } from '@/components/content/challenge';
import { closeScreen } from '@/components/navigation';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { toDateKey } from '@/core/dates';
import { formatShareText } from '@/domain/challenge/grid';
import type { SessionOfKind } from '@/domain/session';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useServices } from '@/state/ServicesContext';

import { ChallengeSummary } from './ChallengeSummary';

function getNote(isCompleted: boolean, isToday: boolean): string {
  const patternNote = isToday
    ? 'Everyone gets the same pattern today.'
    : 'Everyone got the same pattern that day.';
  const firstLine = isCompleted ? patternNote : 'Left early, so unplayed squares count as misses.';
  return isToday ? `${firstLine}\nThe next one opens at midnight.` : firstLine;
}

export function DailyResultScreen({ session }: { session: SessionOfKind<'daily'> }): ReactNode {
  const { sharing } = useServices();
  const { formatLongDate } = useDateFormatter();
  const { result, status } = session;
  const isToday = result.dateKey === toDateKey(useCurrentDate());
  const gridShare = useAsyncAction(() =>
    sharing.shareText(formatShareText(result.dateKey, result)),
  );

  return (
    <Screen
      isImmersive
      isCentered
      header={<ScreenHeader action="close" title={CHALLENGE_NAMES.daily} />}
      footer={
        <>
          <Button label="Share grid" icon="share-outline" onPress={gridShare.runAction} />
          <Button label="Done" variant="secondary" onPress={closeScreen} />
        </>
      }
    >
      {gridShare.hasFailed && (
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
