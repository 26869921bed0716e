import type { ReactNode } from 'react';

import { ASSESSMENT_NAMES } from '@/components/content/assessment';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { DateFormatter } from '@/core/dateFormatter';
import { getWeeklyGate } from '@/domain/assessment/weeklyGate';
import { getWeeklyReminderTime } from '@/domain/reminders';
import type { Session } from '@/domain/session';
import { useDateFormatter } from '@/hooks/DateFormatterProvider';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useReminderStore, useSessionStore, useSettingsStore } from '@/state/StoresContext';

import { Toggle } from './Toggle';

function describeSchedule(
  sessions: readonly Session[],
  now: Date,
  { formatShortDate, formatTime }: DateFormatter,
): string {
  const time = getWeeklyReminderTime(sessions, now);
  if (time) return `${formatShortDate(time)} at ${formatTime(time)}`;
  return getWeeklyGate(sessions, now).status === 'noBaseline'
    ? 'After your first test'
    : 'Your re-test is open now';
}

export function WeeklyReminderRow(): ReactNode {
  const isOn = useSettingsStore((state) => state.settings.weeklyReminder);
  const setReminderEnabled = useReminderStore((state) => state.setReminderEnabled);
  const sessions = useSessionStore((state) => state.sessions);
  const formatter = useDateFormatter();
  const now = useCurrentDate();

  return (
    <ListRow
      title={ASSESSMENT_NAMES.weekly}
      subtitle={isOn ? describeSchedule(sessions, now, formatter) : undefined}
      leading={<Icon name="calendar-clear-outline" color="primary" />}
      trailing={
        <Toggle
          accessibilityLabel={`${ASSESSMENT_NAMES.weekly} reminder`}
          isOn={isOn}
          onChange={(isEnabled) => setReminderEnabled('weeklyReminder', isEnabled)}
        />
      }
    />
  );
}
