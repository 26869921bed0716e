import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';

import type { Stores } from '@/state/stores';
import { useStores } from '@/state/StoresContext';

import { useIsTimedTaskOpen } from './useIsTimedTaskOpen';
import { useOnForeground } from './useOnForeground';

function getDeviceTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

function hasWorkInProgress(stores: Stores): boolean {
  const { activeFocus, finishedSessionId } = stores.focusStore.getState();
  return (
    activeFocus !== null ||
    finishedSessionId !== null ||
    stores.storageStore.getState().writeFailure !== null ||
    stores.entitlementStore.getState().activeOperation !== null ||
    stores.userDataStore.getState().activeOperation !== null
  );
}

/**
 * Hermes caches the UTC offset for the life of its runtime, so after travel every local date and
 * reminder time would use the old zone. This reloads the app on its next return to the foreground
 * at which nothing can be lost.
 */
export function useReloadOnTimeZoneChange(): void {
  const stores = useStores();
  const isTimedTaskOpen = useIsTimedTaskOpen();
  const [launchTimeZone] = useState(getDeviceTimeZone);

  useOnForeground(() => {
    if (getDeviceTimeZone() === launchTimeZone) return;
    if (isTimedTaskOpen || hasWorkInProgress(stores)) return;
    // A failed reload is repeated on the next return to the foreground.
    reloadAppAsync('the time zone changed').catch(() => undefined);
  });
}
