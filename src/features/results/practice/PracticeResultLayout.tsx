import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';

interface PracticeResultLayoutProps {
  title: string;
  startedAt: string;
  /** A result that was opened later also shows its date. */
  isJustFinished: boolean;
  footer: ReactNode;
  children: ReactNode;
}

export function PracticeResultLayout({
  title,
  startedAt,
  isJustFinished,
  footer,
  children,
}: PracticeResultLayoutProps): ReactNode {
  const { formatDateTime } = useDateFormatter();

  return (
    <Screen isImmersive header={<ScreenHeader action="close" title={title} />} footer={footer}>
      {!isJustFinished && (
        <Text variant="overline" color="textSecondary" align="center">
          {formatDateTime(startedAt)}
        </Text>
      )}
      {children}
    </Screen>
  );
}
