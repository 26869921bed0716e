import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { closeScreen } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { isCountdownPaused } from '@/domain/focus/countdown';
import { useFocusStore, useStores } from '@/state/StoresContext';

import { TaskCountdown } from '../TaskCountdown';
import { AmbienceToggle } from './AmbienceToggle';
import { CountdownControls } from './CountdownControls';
import { NotificationNotice } from './NotificationNotice';

export function CountdownScreen(): ReactNode {
  const { focusStore, runStore } = useStores();
  const activeFocus = useFocusStore((state) => state.activeFocus);

  // The lock-screen countdown can open this screen after its session, or during a timed task.
  useFocusEffect(
    useCallback(() => {
      const state = focusStore.getState();
      const hasNoSession = state.activeFocus === null && state.finishedSessionId === null;
      if (hasNoSession || runStore.getState().runCount > 0) closeScreen();
    }, [focusStore, runStore]),
  );

  if (!activeFocus) return <ScreenFrame isImmersive>{null}</ScreenFrame>;

  const { ambience, countdown } = activeFocus;
  const isPaused = isCountdownPaused(countdown);
  return (
    <Screen
      isImmersive
      isCentered
      isFooterAlwaysPinned
      header={<ScreenHeader action="minimize" />}
      footer={<CountdownControls isPaused={isPaused} />}
    >
      <TaskCountdown activeFocus={activeFocus} />
      {ambience !== 'none' && <AmbienceToggle ambience={ambience} isPaused={isPaused} />}
      <NotificationNotice />
    </Screen>
  );
}
