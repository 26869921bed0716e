import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface PracticeResultLayoutProps {
  title: string;
  startedAt: string;
  /** A result that was opened later also shows its date. */
  isJustFinished: boolean;
  badge?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function PracticeResultLayout({
  title,
  startedAt,
  isJustFinished,
  badge,
  footer,
  children,
}: PracticeResultLayoutProps): ReactNode {
  const { formatDateTime } = useDateFormatter();
  const isLargeText = useIsLargeText();

  return (
    <Screen
      isImmersive
      header={<ScreenHeader action="close" title={title} trailing={!isLargeText && badge} />}
      footer={footer}
    >
      {!isJustFinished && (
        <Text variant="overline" color="textSecondary" align="center">
          {formatDateTime(startedAt)}
        </Text>
      )}
      {isLargeText && badge && <View style={styles.badge}>{badge}</View>}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
});
