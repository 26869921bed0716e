import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import { formatCount, formatMinutesAndSeconds } from '@/core/format';
import type { NotificationId } from '@/services/notifier/notifier';
import type { FakeLiveCountdown } from '@test/liveCountdown.fake';
import type { FakeNotifier } from '@test/notifier.fake';

interface NotificationSectionProps {
  notifier: FakeNotifier;
  liveCountdown: FakeLiveCountdown;
}

function describeLockScreen(liveCountdown: FakeLiveCountdown): string {
  const display = liveCountdown.getDisplay();
  const updateCount = formatCount(liveCountdown.updates.length, 'update');
  if (!display) return `Not shown · ${updateCount}`;
  const clock = formatMinutesAndSeconds(display.remainingSec);
  return `${display.taskName}\n${display.isPaused ? 'Paused' : 'Running'} · ${clock} left · ${updateCount}`;
}

/** Lists what the fakes had recorded when the panel opened, and simulates presses. */
export function NotificationSection({
  notifier,
  liveCountdown,
}: NotificationSectionProps): ReactNode {
  function renderPressButton(id: NotificationId): ReactNode {
    return (
      <TextButton
        label="Press"
        accessibilityLabel={`Press ${id}`}
        onPress={() => notifier.pressNotification(id)}
      />
    );
  }

  return (
    <Section title="Notifications">
      <ListRow
        title={`Permission: ${notifier.permission}`}
        subtitle={`${formatCount(notifier.scheduled.size, 'notification')} scheduled`}
      />
      <ListRow
        title="Lock-screen countdown"
        subtitle={describeLockScreen(liveCountdown)}
        trailing={liveCountdown.getDisplay() && renderPressButton('focusCountdown')}
      />
      {Array.from(notifier.scheduled, ([id, { time, repeat, text }]) => (
        <ListRow
          key={id}
          title={text.title}
          subtitle={`${text.body}\n${id} · ${time.toLocaleString()} · repeat: ${repeat}`}
          trailing={renderPressButton(id)}
        />
      ))}
    </Section>
  );
}
