import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { getStores, loadStores, refreshStores } from '@/state/lifecycle';
import { useServices } from '@/state/ServicesContext';
import { StoresContext } from '@/state/StoresContext';

import { useOnForeground } from './useOnForeground';

/** Loads the stores at launch and refreshes them on each return to the foreground. */
export function StoresProvider({ children }: PropsWithChildren): ReactNode {
  const stores = getStores(useServices());

  useEffect(() => {
    if (stores.storageStore.getState().isLoaded) {
      refreshStores(stores);
    } else {
      void loadStores(stores);
    }
    // After a swipe from Android's Recents, the sound would continue without any control.
    return () => stores.focusStore.getState().releaseAmbience();
  }, [stores]);
  useOnForeground(() => refreshStores(stores));

  return <StoresContext value={stores}>{children}</StoresContext>;
}
