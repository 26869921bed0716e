import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Notice } from '@/components/Notice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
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
  // If system settings do not open, the notice stays and still says what to do.
  const settingsLink = useAsyncAction(() => Linking.openSettings());
  const settingsAction = { label: 'Open system settings', onPress: settingsLink.runAction };
  if (!failure) return null;
  return (
    <Notice
      tone="neutral"
      icon="notifications-off-outline"
      {...NOTICES[failure]}
      action={failure === 'permissionDenied' ? settingsAction : undefined}
    />
  );
}
