import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { playHaptic } from '@/components/haptics';
import { getFinishedSessionHref, showFinishedSession } from '@/components/navigation';
import { SECOND_MS } from '@/core/dates';
import { getRemainingMs, isCountdownPaused } from '@/domain/focus/countdown';
import { useIsTimedTaskOpen } from '@/hooks/useIsTimedTaskOpen';
import { useFocusStore } from '@/state/StoresContext';

import { COUNTDOWN_PATH } from './countdownNavigation';

function useCompletionTimer(isEnabled: boolean): void {
  const countdown = useFocusStore((state) => state.activeFocus?.countdown);
  const endFocus = useFocusStore((state) => state.endFocus);
  const endFocusInBackground = useFocusStore((state) => state.endFocusInBackground);

  useEffect(() => {
    if (!isEnabled || !countdown || isCountdownPaused(countdown)) return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    // Polls the wall clock, because a single long timeout stops while the phone sleeps.
    const checkCountdown = (): void => {
      const remainingMs = getRemainingMs(countdown, Date.now());
      if (remainingMs > 0) {
        timer = setTimeout(checkCountdown, Math.min(remainingMs, SECOND_MS));
      } else if (AppState.currentState === 'active') {
        playHaptic('success');
        void endFocus();
      } else {
        void endFocusInBackground();
      }
    };

    checkCountdown();
    return () => clearTimeout(timer);
  }, [isEnabled, countdown, endFocus, endFocusInBackground]);
}

function useResultNavigation(isEnabled: boolean): void {
  const pathname = usePathname();
  // The result of another session and the outcome of a purchase must be seen first.
  const isDeferred = useGlobalSearchParams().justFinished === 'true' || pathname === '/paywall';
  const sessionId = useFocusStore((state) => state.finishedSessionId);
  const acknowledgeFinishedSession = useFocusStore((state) => state.acknowledgeFinishedSession);

  useEffect(() => {
    if (!isEnabled || sessionId === null) return;
    if (pathname === `/session/${sessionId}`) {
      acknowledgeFinishedSession();
    } else if (pathname === COUNTDOWN_PATH) {
      showFinishedSession(sessionId);
    } else if (!isDeferred) {
      router.push(getFinishedSessionHref(sessionId));
    }
  }, [isEnabled, isDeferred, pathname, sessionId, acknowledgeFinishedSession]);
}

/**
 * Ends the running session at 00:00 and shows the result of an ended session. Both wait while a
 * timed task is open: saving re-renders the screens below the task, which would delay its stimuli.
 */
export function useFocusCompletion(): void {
  const isEnabled = !useIsTimedTaskOpen();
  useCompletionTimer(isEnabled);
  useResultNavigation(isEnabled);
}
