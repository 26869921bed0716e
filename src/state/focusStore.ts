import { startOfSecond } from 'date-fns/startOfSecond';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasProAccess } from '@/domain/entitlement';
import {
  isCountdownFinished,
  limitEndTime,
  pauseCountdown,
  resumeCountdown,
} from '@/domain/focus/countdown';
import { isLengthLocked } from '@/domain/focus/plan';
import type { ActiveFocus, Ambience, Countdown, FocusPlan } from '@/domain/focus/records';
import {
  createActiveFocus,
  endFocusSession,
  recoverFocusSession,
  type FocusSession,
} from '@/domain/focus/session';
import { getTaskNameError } from '@/domain/focus/taskName';

import type { EntitlementStore } from './entitlementStore';
import { createFocusAmbience, type AmbienceStatus } from './focusAmbience';
import { createFocusNotifications, type FocusNotificationState } from './focusNotifications';
import type { StoreDependencies } from './storeDependencies';

export interface FocusState extends FocusNotificationState {
  activeFocus: ActiveFocus | null;
  ambienceStatus: AmbienceStatus;
  /** The session that has ended and whose result has not been shown yet. */
  finishedSessionId: string | null;
  /** The session that `recoverFocus` saved, until its notice is dismissed. */
  recoveredSession: FocusSession | null;
  /** Starts `plan` unless a session is already running. */
  startFocus: (plan: FocusPlan) => 'running' | 'invalidTaskName' | 'proRequired';
  pauseFocus: () => Promise<void>;
  resumeFocus: () => Promise<void>;
  endFocus: () => Promise<void>;
  /** Ends the session like `endFocus`, but leaves the alert for the system to deliver. */
  endFocusInBackground: () => Promise<void>;
  toggleAmbience: () => void;
  /** Turns the ambience off and frees its player. The countdown continues. */
  releaseAmbience: () => void;
  /** Plays `ambience` for a few seconds; `none` stops a preview. Ignored during a session. */
  previewAmbience: (ambience: Ambience) => void;
  acknowledgeFinishedSession: () => void;
  acknowledgeRecoveredSession: () => void;
  /** Saves the session that a killed process left in `activeFocus`. Never rejects. */
  recoverFocus: (activeFocus: ActiveFocus | null) => Promise<void>;
  /** Brings the running session up to date with the clock. Never rejects. */
  syncFocus: () => Promise<void>;
  /** Stops the running session, its sound and its notifications without saving it. Never rejects. */
  discardFocus: () => Promise<void>;
}

export type FocusStore = StoreApi<FocusState>;

/** Whole seconds keep a countdown in phase with the clocks that display it. */
function getNowMs(): number {
  return startOfSecond(Date.now()).getTime();
}

export function createFocusStore(
  { services, repository, storageStore, sessionStore }: StoreDependencies,
  entitlementStore: EntitlementStore,
): FocusStore {
  function hasPro(): boolean {
    const { entitlement } = entitlementStore.getState();
    return entitlement !== null && hasProAccess(entitlement, new Date());
  }

  function writeActiveFocus(activeFocus: ActiveFocus | null): Promise<boolean> {
    const write = activeFocus
      ? () => repository.saveActiveFocus(activeFocus)
      : repository.removeActiveFocus;
    return storageStore.getState().runWrite('activeFocus', write);
  }

  return createStore<FocusState>((set, get) => {
    const notifications = createFocusNotifications(services, () => get().activeFocus, set);
    const ambience = createFocusAmbience({
      player: services.ambiencePlayer,
      setStatus: (ambienceStatus) => set({ ambienceStatus }),
      repostCountdown: () => void notifications.syncLiveCountdown(),
    });

    /** Makes `activeFocus` the running session, in the app, in the player and on the lock screen. */
    function applyActiveFocus(activeFocus: ActiveFocus | null): Promise<void> {
      set({ activeFocus });
      ambience.syncPlayback(activeFocus, get().ambienceStatus);
      return notifications.syncLiveCountdown();
    }

    async function replaceActiveFocus(focus: ActiveFocus | null): Promise<void> {
      await Promise.all([
        applyActiveFocus(focus),
        notifications.syncAlert(),
        writeActiveFocus(focus),
      ]);
    }

    async function saveSession(session: FocusSession, source: ActiveFocus): Promise<void> {
      const pausedSource = { ...source, countdown: pauseCountdown(source.countdown, getNowMs()) };
      const isStored = await sessionStore.getState().saveSession(session);
      // After a failed write, the next launch recovers the same focus time from the paused record.
      if (!get().activeFocus) await writeActiveFocus(isStored ? null : pausedSource);
    }

    async function updateCountdown(
      transition: (countdown: Countdown, nowMs: number) => Countdown,
    ): Promise<void> {
      const { activeFocus, endFocus } = get();
      if (!activeFocus) return;
      if (isCountdownFinished(activeFocus.countdown, getNowMs())) return endFocus();
      const countdown = transition(activeFocus.countdown, getNowMs());
      if (countdown === activeFocus.countdown) return;
      await replaceActiveFocus({ ...activeFocus, countdown });
    }

    return {
      activeFocus: null,
      ambienceStatus: 'on',
      hasLiveCountdownFailed: false,
      alertFailure: null,
      finishedSessionId: null,
      recoveredSession: null,

      startFocus(plan) {
        if (get().activeFocus) return 'running';
        if (getTaskNameError(plan.taskName)) return 'invalidTaskName';
        if (isLengthLocked(plan.plannedMin, hasPro())) return 'proRequired';

        const activeFocus = createActiveFocus(services.createId(), plan, getNowMs());
        set({ ambienceStatus: 'on', recoveredSession: null });
        void applyActiveFocus(activeFocus);
        void writeActiveFocus(activeFocus);
        void notifications.enableNotifications();
        return 'running';
      },

      pauseFocus: () => updateCountdown(pauseCountdown),
      resumeFocus: () => updateCountdown(resumeCountdown),

      async endFocus() {
        await Promise.all([get().endFocusInBackground(), notifications.syncAlert()]);
      },

      async endFocusInBackground() {
        const { activeFocus } = get();
        if (!activeFocus) return;
        const session = endFocusSession(activeFocus, getNowMs());
        set({ finishedSessionId: session.id, ambienceStatus: 'off' });
        await Promise.all([applyActiveFocus(null), saveSession(session, activeFocus)]);
      },

      toggleAmbience() {
        set({ ambienceStatus: get().ambienceStatus === 'on' ? 'off' : 'on' });
        ambience.syncPlayback(get().activeFocus, get().ambienceStatus);
      },

      releaseAmbience() {
        set({ ambienceStatus: 'off' });
        ambience.releasePlayer();
      },

      previewAmbience(previewedAmbience) {
        if (get().activeFocus) return;
        set({ ambienceStatus: 'on' });
        ambience.playPreview(previewedAmbience);
      },

      acknowledgeFinishedSession: () => set({ finishedSessionId: null }),
      acknowledgeRecoveredSession: () => set({ recoveredSession: null }),

      async recoverFocus(activeFocus) {
        if (!activeFocus) return;
        const { sessions } = sessionStore.getState();
        if (sessions.some(({ id }) => id === activeFocus.sessionId)) return get().discardFocus();

        const session = recoverFocusSession(activeFocus, getNowMs());
        set({ recoveredSession: session });
        await Promise.all([
          applyActiveFocus(null),
          notifications.syncAlert(),
          saveSession(session, activeFocus),
        ]);
      },

      async syncFocus() {
        await updateCountdown(limitEndTime);
        // The user may have changed the permission or dismissed a notification outside the app.
        await Promise.all([notifications.syncLiveCountdown(), notifications.syncAlert()]);
      },

      discardFocus() {
        set({ finishedSessionId: null, recoveredSession: null });
        return replaceActiveFocus(null);
      },
    };
  });
}
