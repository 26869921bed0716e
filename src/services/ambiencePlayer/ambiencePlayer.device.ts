import { AMBIENCE_ASSETS } from './ambienceAssets';
import type { AmbiencePlayer, AmbienceSound } from './ambiencePlayer';
import { createLoopingPlayer, type LoopingPlayer } from './loopingPlayer.device';

/** Also the step of the iOS crossfade. */
const TIME_UPDATE_INTERVAL_SEC = 0.25;
/** A player that is denied audio output, as during a call, reports no error. */
const START_TIMEOUT_MS = 5000;
/** An interruption shows only as `playingChange`, which a seek or an iOS loop also emits. */
const INTERRUPTION_TIMEOUT_MS = 1000;

interface Playback {
  stopAtMs: number;
  hasStarted: boolean;
  resolveStart: () => void;
  rejectStart: (error: unknown) => void;
}

export function createDeviceAmbiencePlayer(): AmbiencePlayer {
  const interruptionListeners = new Set<() => void>();
  // Created at the first `play`: on Android it starts a service, which a background launch may not.
  // Kept between playbacks, because at its release the service cancels all notifications.
  let player: LoopingPlayer | null = null;
  let playback: Playback | null = null;
  let silenceTimeout: { expiresAtMs: number; timerId: ReturnType<typeof setTimeout> } | null = null;

  function clearSilenceTimeout(): void {
    clearTimeout(silenceTimeout?.timerId);
    silenceTimeout = null;
  }

  function startSilenceTimeout(timeoutMs: number): void {
    silenceTimeout ??= {
      expiresAtMs: Date.now() + timeoutMs,
      timerId: setTimeout(handleSilenceTimeout, timeoutMs),
    };
  }

  function stop(): void {
    if (!player || !playback) return;
    playback.resolveStart();
    playback = null;
    clearSilenceTimeout();
    player.mainPlayer.timeUpdateEventInterval = 0;
    player.pause();
  }

  /** Stops playback, and rejects a pending `play` or else reports an interruption. */
  function abortPlayback(error: unknown): void {
    if (!playback) return;
    const { hasStarted } = playback;
    playback.rejectStart(error);
    stop();
    if (hasStarted) interruptionListeners.forEach((listener) => listener());
  }

  function handleSilenceTimeout(): void {
    abortPlayback(new Error(`playback did not start within ${START_TIMEOUT_MS} ms`));
  }

  /** JS timers stop in the background on Android, while `timeUpdate` continues, even if paused. */
  function handleTimeUpdate(): void {
    if (playback && Date.now() >= playback.stopAtMs) stop();
    if (silenceTimeout && Date.now() >= silenceTimeout.expiresAtMs) handleSilenceTimeout();
  }

  function handlePlayingChange({ isPlaying }: { isPlaying: boolean }): void {
    if (!playback) {
      // The system's media controls can resume a stopped player, which would then never stop.
      if (isPlaying) player?.pause();
    } else if (isPlaying) {
      clearSilenceTimeout();
      playback.hasStarted = true;
      playback.resolveStart();
    } else {
      startSilenceTimeout(INTERRUPTION_TIMEOUT_MS);
    }
  }

  function createObservedPlayer(): LoopingPlayer {
    const loopingPlayer = createLoopingPlayer();
    loopingPlayer.mainPlayer.addListener('timeUpdate', handleTimeUpdate);
    loopingPlayer.mainPlayer.addListener('playingChange', handlePlayingChange);
    loopingPlayer.mainPlayer.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') abortPlayback(new Error(`playback failed: ${error?.message}`));
    });
    return loopingPlayer;
  }

  async function startPlayback(
    loopingPlayer: LoopingPlayer,
    sound: AmbienceSound,
    request: Playback,
  ): Promise<void> {
    stop();
    playback = request;
    startSilenceTimeout(START_TIMEOUT_MS);
    const { assetId, title } = AMBIENCE_ASSETS[sound];
    try {
      await loopingPlayer.load({ assetId, metadata: { title, artist: 'Fovea' } });
      if (playback !== request) return;
      loopingPlayer.mainPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
      loopingPlayer.play();
    } catch (error) {
      if (playback === request) abortPlayback(error);
    }
  }

  return {
    play(sound, stopAtMs) {
      return new Promise((resolveStart, rejectStart) => {
        player ??= createObservedPlayer();
        void startPlayback(player, sound, {
          stopAtMs,
          hasStarted: false,
          resolveStart,
          rejectStart,
        });
      });
    },
    stop,
    release() {
      stop();
      player?.release();
      player = null;
    },
    addInterruptionListener(listener) {
      interruptionListeners.add(listener);
      return () => interruptionListeners.delete(listener);
    },
  };
}
