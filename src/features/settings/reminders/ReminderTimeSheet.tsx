import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { playHaptic } from '@/components/haptics';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { shiftTimeOfDay } from '@/domain/reminders';
import { useSettingsStore } from '@/state/StoresContext';
import { spacing } from '@/theme/tokens';

import { TimeStepper } from './TimeStepper';
import { useFormatTimeOfDay } from './useFormatTimeOfDay';

interface ReminderTimeSheetProps {
  /** Local time as `HH:mm`. */
  initialTime: string;
  onClose: () => void;
}

export function ReminderTimeSheet({ initialTime, onClose }: ReminderTimeSheetProps): ReactNode {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const formatTimeOfDay = useFormatTimeOfDay();
  const [time, setTime] = useState(initialTime);

  function shiftTime(offsetMin: number): void {
    const shiftedTime = shiftTimeOfDay(time, offsetMin);
    setTime(shiftedTime);
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(formatTimeOfDay(shiftedTime));
  }

  function saveTime(): void {
    void updateSettings({ dailyReminder: time });
    onClose();
  }

  return (
    <Sheet title="Remind me each day at" icon="alarm" onClose={onClose}>
      <Text variant="score" align="center" isTabular style={styles.time}>
        {formatTimeOfDay(time)}
      </Text>
      <View style={styles.steppers}>
        <TimeStepper label="Hour" stepMin={60} stepDescription="1 hour" onStep={shiftTime} />
        <TimeStepper label="Minute" stepMin={5} stepDescription="5 minutes" onStep={shiftTime} />
      </View>
      <Button label="Save" onPress={saveTime} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  time: { marginVertical: spacing.xs },
  steppers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginBottom: spacing.md },
});
