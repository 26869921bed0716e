import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';

import { formatDayTitle } from './historyItems';

export function DayHeading({ dateKey, now }: { dateKey: string; now: Date }): ReactNode {
  const formatter = useDateFormatter();
  return (
    <Text role="heading" variant="overline" color="textSecondary" style={styles.heading}>
      {formatDayTitle(dateKey, now, formatter)}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 20 },
});
