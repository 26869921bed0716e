import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import type { FocusState } from '@/state/focusStore';
import { useFocusStore } from '@/state/StoresContext';

const NOTICES = {
  permissionDenied: {
    title: 'Notifications are off',
    message: 'The timer still runs. For an alert at the end, allow them in system settings.',
  },
  scheduleFailed: {
    title: 'No alert at the end',
    message: 'The alert couldn’t be set. The timer still runs, and your minutes will be saved.',
  },
  postFailed: {
    title: 'Not on the lock screen',
    message: 'The countdown couldn’t be shown there. It keeps running here.',
  },
};

function selectFailure(state: FocusState): keyof typeof NOTICES | null {
  return state.alertFailure ?? (state.hasLiveCountdownFailed ? 'postFailed' : null);
}

/** Says what will be missing outside the app, before the user locks the phone. */
export function NotificationNotice(): ReactNode {
  const failure = useFocusStore(selectFailure);
  if (!failure) return null;
  return <Notice tone="neutral" icon="notifications-off-outline" {...NOTICES[failure]} />;
}
