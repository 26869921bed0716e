import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ASSESSMENT_NAMES } from '@/components/content/assessment';
import { Message } from '@/components/Message';
import { closeScreen } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { formatCount } from '@/core/format';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';

interface RetestClosedScreenProps {
  opensAt: Date;
  daysRemaining: number;
}

export function RetestClosedScreen({ opensAt, daysRemaining }: RetestClosedScreenProps): ReactNode {
  const { formatLongDate, formatTime } = useDateFormatter();

  return (
    <Screen
      isImmersive
      isCentered
      header={<ScreenHeader action="close" title={ASSESSMENT_NAMES.weekly} />}
      footer={
        <>
          <Button label="Practice a drill" onPress={() => router.dismissTo('/practice')} />
          <Button label="Done" variant="secondary" onPress={closeScreen} />
        </>
      }
    >
      <Message
        icon="calendar"
        title={`Opens in ${formatCount(daysRemaining, 'day')}`}
        body={`A week between tests keeps the comparison fair. Yours opens on ${formatLongDate(opensAt)} at ${formatTime(opensAt)}, and stays open until you take it.`}
      />
    </Screen>
  );
}
