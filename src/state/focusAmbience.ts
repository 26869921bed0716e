import { isCountdownPaused } from '@/domain/focus/countdown';
import type { ActiveFocus, Ambience } from '@/domain/focus/records';
import type { AmbiencePlayer } from '@/services/ambiencePlayer/ambiencePlayer';

const PREVIEW_DURATION_MS = 5000;

/** Android's playback service can start, and clear the notifications, just after playback does. */
const REPOST_DELAY_MS = 2000;

/** `on` means that the ambience plays whenever the countdown runs. */
export type AmbienceStatus = 'on' | 'off' | 'failed';

interface FocusAmbienceOptions {
  player: AmbiencePlayer;
  setStatus: (status: AmbienceStatus) => void;
  /** Called after playback starts, which on Android removes all of the app's notifications. */
  repostCountdown: () => void;
}

interface FocusAmbience {
  /** Plays the ambience of `activeFocus` until its end time, or stops playback. */
  syncPlayback: (activeFocus: ActiveFocus | null, status: AmbienceStatus) => void;
  playPreview: (ambience: Ambience) => void;
  releasePlayer: () => void;
}

export function createFocusAmbience(options: FocusAmbienceOptions): FocusAmbience {
  const { player, setStatus, repostCountdown } = options;
  let latestRequestId = 0;
  let repostTimer: ReturnType<typeof setTimeout> | undefined;

  function stopPlayback(): void {
    latestRequestId += 1;
    player.stop();
  }

  async function playAmbience(ambience: Ambience, stopAtMs: number): Promise<void> {
    if (ambience === 'none') return stopPlayback();
    latestRequestId += 1;
    const requestId = latestRequestId;
    try {
      await player.play(ambience, stopAtMs);
    } catch {
      if (requestId === latestRequestId) setStatus('failed');
    }
    repostCountdown();
    clearTimeout(repostTimer);
    repostTimer = setTimeout(repostCountdown, REPOST_DELAY_MS);
  }

  player.addInterruptionListener(() => setStatus('off'));

  return {
    syncPlayback(activeFocus, status) {
      if (activeFocus && status === 'on' && !isCountdownPaused(activeFocus.countdown)) {
        void playAmbience(activeFocus.ambience, activeFocus.countdown.endsAtMs);
      } else {
        stopPlayback();
      }
    },
    playPreview: (ambience) => void playAmbience(ambience, Date.now() + PREVIEW_DURATION_MS),
    releasePlayer() {
      player.release();
      repostCountdown();
    },
  };
}
