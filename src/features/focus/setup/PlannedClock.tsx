import { addMinutes } from 'date-fns/addMinutes';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDateFormatter } from '@/hooks/DateFormatterProvider';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/tokens';

import { ClockRing } from '../ClockRing';

/** The height of the header, the form and the tab bar. The ring takes the rest. */
const FORM_HEIGHT = 520;
const MIN_SIZE = 140;
const MAX_SIZE = 180;

/** Previews the countdown. It is omitted where it would push the task field under the keyboard. */
export function PlannedClock({ plannedMin }: { plannedMin: number }): ReactNode {
  const now = useCurrentDate();
  const { formatTime } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height - FORM_HEIGHT);
  if (isLargeText || size < MIN_SIZE) return null;

  return (
    <View style={styles.container}>
      <ClockRing
        size={size}
        remainingSec={plannedMin * 60}
        remainingRatio={1}
        isPaused={false}
        caption={`Ends ${formatTime(addMinutes(now, plannedMin))}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingBottom: spacing.xs },
});
