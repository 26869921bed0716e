import type {
  NotificationId,
  NotificationPermission,
  NotificationRepeat,
  NotificationText,
  Notifier,
} from '@/services/notifier/notifier';
import { createPressEmitter } from '@/services/notifier/pressEmitter';

interface ScheduledNotification {
  time: Date;
  repeat: NotificationRepeat;
  text: NotificationText;
}

export interface FakeNotifier extends Notifier {
  scheduled: Map<NotificationId, ScheduledNotification>;
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission;
  shouldFail: boolean;
  pressNotification: (id: NotificationId) => void;
}

export function createFakeNotifier(): FakeNotifier {
  const { emitPress, addPressListener } = createPressEmitter();

  const notifier: FakeNotifier = {
    scheduled: new Map(),
    permission: 'undetermined',
    promptResult: 'granted',
    shouldFail: false,
    pressNotification: emitPress,
    async schedule(id, time, repeat, text) {
      if (notifier.shouldFail) throw new Error(`simulated failure to schedule "${id}"`);
      if (time.getTime() <= Date.now()) {
        throw new RangeError(`time must be in the future, received ${time.toISOString()}`);
      }
      notifier.scheduled.set(id, { time, repeat, text });
    },
    async cancel(id) {
      notifier.scheduled.delete(id);
    },
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.promptResult;
      return notifier.permission;
    },
    addPressListener,
  };
  return notifier;
}
