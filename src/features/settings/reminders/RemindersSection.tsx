import type { ReactNode } from 'react';

import { ListCard } from '@/components/ListCard';
import { Section } from '@/components/Section';
import { hasEnabledReminder } from '@/domain/reminders';
import { useSettingsStore } from '@/state/StoresContext';

import { DailyReminderRow } from './DailyReminderRow';
import { ReminderNotice } from './ReminderNotice';
import { WeeklyReminderRow } from './WeeklyReminderRow';

export function RemindersSection(): ReactNode {
  const isAnyEnabled = useSettingsStore((state) => hasEnabledReminder(state.settings));
  return (
    <Section title="Reminders">
      <ListCard>
        <DailyReminderRow />
        <WeeklyReminderRow />
      </ListCard>
      {isAnyEnabled && <ReminderNotice />}
    </Section>
  );
}
