import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useFocusStore } from '@/state/StoresContext';

import { RunningFocusSummary } from './RunningFocusSummary';
import { FocusSetup } from './setup/FocusSetup';

export function FocusScreen(): ReactNode {
  const activeFocus = useFocusStore((state) => state.activeFocus);
  return (
    <Screen isImmersive isTab header={<TabHeader title="Focus" />}>
      {activeFocus ? <RunningFocusSummary activeFocus={activeFocus} /> : <FocusSetup />}
    </Screen>
  );
}
