import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { CHALLENGE_NAMES } from '@/components/content/challenge';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { useReminderStore, useSettingsStore } from '@/state/StoresContext';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { ReminderTimeSheet } from './ReminderTimeSheet';
import { Toggle } from './Toggle';
import { useFormatTimeOfDay } from './useFormatTimeOfDay';

export function DailyReminderRow(): ReactNode {
  const time = useSettingsStore((state) => state.settings.dailyReminder);
  const setReminderEnabled = useReminderStore((state) => state.setReminderEnabled);
  const formatTimeOfDay = useFormatTimeOfDay();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title={CHALLENGE_NAMES.daily}
        leading={<Icon name="flash-outline" color="primary" />}
        trailing={
          <View style={styles.controls}>
            {time !== null && (
              <Touchable
                aria-label={`Reminder time: ${formatTimeOfDay(time)}`}
                onPress={() => setIsSheetOpen(true)}
                style={styles.timeButton}
              >
                <Badge label={formatTimeOfDay(time)} tone="primary" />
              </Touchable>
            )}
            <Toggle
              accessibilityLabel={`${CHALLENGE_NAMES.daily} reminder`}
              isOn={time !== null}
              onChange={(isEnabled) => setReminderEnabled('dailyReminder', isEnabled)}
            />
          </View>
        }
      />
      {isSheetOpen && time !== null && (
        <ReminderTimeSheet initialTime={time} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  timeButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -spacing.sm },
});
