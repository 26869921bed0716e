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
  const { focusStore } = useStores();
  const activeFocus = useFocusStore((state) => state.activeFocus);

  // A leftover lock-screen countdown can open this screen after its session has ended.
  useFocusEffect(
    useCallback(() => {
      const state = focusStore.getState();
      if (state.activeFocus === null && state.finishedSessionId === null) closeScreen();
    }, [focusStore]),
  );

  if (!activeFocus) return <ScreenFrame isImmersive>{null}</ScreenFrame>;

  const { ambience, countdown } = activeFocus;
  const isPaused = isCountdownPaused(countdown);
  return (
    <Screen
      isImmersive
      isCentered
      header={<ScreenHeader action="minimize" />}
      footer={<CountdownControls isPaused={isPaused} />}
    >
      <TaskCountdown activeFocus={activeFocus} />
      {ambience !== 'none' && <AmbienceToggle ambience={ambience} isPaused={isPaused} />}
      <NotificationNotice />
    </Screen>
  );
}
