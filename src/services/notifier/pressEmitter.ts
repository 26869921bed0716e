import type { NotificationId, Notifier } from './notifier';

interface PressEmitter extends Pick<Notifier, 'addPressListener'> {
  emitPress: (id: NotificationId) => void;
}

/** Buffers presses while there is no listener, as is the case during launch. */
export function createPressEmitter(): PressEmitter {
  const listeners = new Set<(id: NotificationId) => void>();
  const bufferedIds: NotificationId[] = [];

  return {
    emitPress(id) {
      if (listeners.size === 0) bufferedIds.push(id);
      listeners.forEach((listener) => listener(id));
    },
    addPressListener(listener) {
      listeners.add(listener);
      bufferedIds.splice(0).forEach((id) => listener(id));
      return () => listeners.delete(listener);
    },
  };
}
