import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { loadStores, refreshStores } from '@/state/lifecycle';
import { useServices } from '@/state/ServicesContext';
import { createStores } from '@/state/stores';
import { StoresContext } from '@/state/StoresContext';

import { useOnForeground } from './useOnForeground';

/** Creates the stores, loads them at launch and refreshes them on each return to the foreground. */
export function StoresProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [stores] = useState(() => createStores(services));

  useEffect(() => {
    void loadStores(stores);
  }, [stores]);
  useOnForeground(() => refreshStores(stores));

  return <StoresContext value={stores}>{children}</StoresContext>;
}
