import { createVideoPlayer, type VideoPlayer, type VideoSource } from 'expo-video';
import { Platform } from 'react-native';

import { clamp } from '@/core/math';

/** On iOS, the main player is silent for this long before and after its loop point. */
const SILENT_MARGIN_SEC = 1;
const CROSSFADE_DURATION_SEC = 9;

/** Loops a source without a gap. */
export interface LoopingPlayer {
  /** The player whose events describe the playback. */
  mainPlayer: VideoPlayer;
  load: (source: VideoSource) => Promise<unknown>;
  play: () => void;
  pause: () => void;
  release: () => void;
}

function createAudioPlayer(): VideoPlayer {
  const player = createVideoPlayer(null);
  player.loop = true;
  player.staysActiveInBackground = true;
  player.audioMixingMode = 'doNotMix';
  player.keepScreenOnWhilePlaying = false;
  // AirPlay then receives the phone's mixed output instead of taking over one player.
  player.allowsExternalPlayback = false;
  return player;
}

function createAndroidPlayer(): LoopingPlayer {
  const mainPlayer = createAudioPlayer();
  // Never reset: each change makes expo-video's service cancel all of the app's notifications.
  mainPlayer.showNowPlayingNotification = true;

  return {
    mainPlayer,
    load: (source) => mainPlayer.replaceAsync(source),
    play: () => mainPlayer.play(),
    pause: () => mainPlayer.pause(),
    release: () => mainPlayer.release(),
  };
}

/**
 * On iOS, expo-video loops by seeking, which leaves a gap. Around each loop point the output
 * therefore crossfades to a secondary player that plays the middle of the same source.
 */
function createIosPlayer(): LoopingPlayer {
  const mainPlayer = createAudioPlayer();
  const secondaryPlayer = createAudioPlayer();
  let isCrossfading = false;

  function startCrossfade(): void {
    isCrossfading = true;
    secondaryPlayer.volume = 0;
    secondaryPlayer.currentTime = mainPlayer.duration / 2;
    secondaryPlayer.play();
  }

  function endCrossfade(): void {
    isCrossfading = false;
    secondaryPlayer.pause();
    mainPlayer.volume = 1;
  }

  mainPlayer.addListener('timeUpdate', ({ currentTime }) => {
    if (!mainPlayer.playing) return;
    const remainingSec = mainPlayer.duration - currentTime;
    const loopPointDistanceSec = Math.min(currentTime, remainingSec);
    const mainShare = clamp(
      (loopPointDistanceSec - SILENT_MARGIN_SEC) / CROSSFADE_DURATION_SEC,
      0,
      1,
    );

    if (!isCrossfading) {
      if (mainShare < 1 && remainingSec < currentTime) startCrossfade();
    } else if (mainShare === 1) {
      endCrossfade();
    } else {
      // Sine and cosine gains keep the total power constant.
      mainPlayer.volume = Math.sin((mainShare * Math.PI) / 2);
      secondaryPlayer.volume = Math.cos((mainShare * Math.PI) / 2);
    }
  });

  return {
    mainPlayer,
    load: (source) =>
      Promise.all([mainPlayer.replaceAsync(source), secondaryPlayer.replaceAsync(source)]),
    play() {
      mainPlayer.showNowPlayingNotification = true;
      mainPlayer.play();
    },
    pause() {
      mainPlayer.pause();
      mainPlayer.showNowPlayingNotification = false;
      endCrossfade();
    },
    release() {
      mainPlayer.release();
      secondaryPlayer.release();
    },
  };
}

export function createLoopingPlayer(): LoopingPlayer {
  return Platform.OS === 'ios' ? createIosPlayer() : createAndroidPlayer();
}
