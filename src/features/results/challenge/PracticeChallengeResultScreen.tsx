import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { CHALLENGE_NAMES } from '@/components/content/challenge';
import { closeScreen, openHome } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getWeeklyGate } from '@/domain/assessment/weeklyGate';
import type { SessionOfKind } from '@/domain/session';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useSessionStore } from '@/state/StoresContext';

import { ChallengeSummary } from './ChallengeSummary';

export function PracticeChallengeResultScreen({
  session,
}: {
  session: SessionOfKind<'practice_challenge'>;
}): ReactNode {
  const { formatDateTime } = useDateFormatter();
  const sessions = useSessionStore((state) => state.sessions);
  const isAssessmentOpen = getWeeklyGate(sessions, useCurrentDate()).status !== 'closed';
  const isOpenedFromDaily = useNavigation().getState()?.routes.at(-2)?.name === 'daily';

  const footer = (
    <>
      {isOpenedFromDaily && <Button label="On to the daily challenge" onPress={closeScreen} />}
      {!isOpenedFromDaily && isAssessmentOpen && (
        <Button label="Start full test" onPress={() => router.replace('/assessment')} />
      )}
      <Columns>
        <Button
          label="Done"
          variant="secondary"
          onPress={isOpenedFromDaily ? openHome : closeScreen}
        />
        <Button label="Go again" variant="secondary" onPress={() => router.replace('/challenge')} />
      </Columns>
    </>
  );

  return (
    <Screen
      isImmersive
      isCentered
      header={<ScreenHeader action="close" title={CHALLENGE_NAMES.practice_challenge} />}
      footer={footer}
    >
      <ChallengeSummary
        result={session.result}
        dateLabel={formatDateTime(session.startedAt)}
        note={'Each square stands for two rings.\nOnly the full test gives an Attention Index.'}
      />
    </Screen>
  );
}
