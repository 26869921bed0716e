import { Platform } from 'react-native';

import { AMBIENCE_ASSETS } from '@/services/ambiencePlayer/ambienceAssets';
import type { AmbiencePlayer, AmbienceSound } from '@/services/ambiencePlayer/ambiencePlayer';
import { createFakeAmbiencePlayer } from '@test/ambiencePlayer.fake';

import { SAMPLE_RATE_HZ } from '../scripts/ambience/format';

async function loadSound(context: AudioContext, sound: AmbienceSound): Promise<AudioBuffer> {
  // In a web bundle, Metro exports an asset's URL in place of its id.
  const response = await fetch(String(AMBIENCE_ASSETS[sound].assetId));
  return context.decodeAudioData(await response.arrayBuffer());
}

/** Plays through Web Audio, which loops without the gap that an audio element leaves. */
function createBrowserAmbiencePlayer(): AmbiencePlayer {
  let context: AudioContext | null = null;
  let activeSource: AudioBufferSourceNode | null = null;

  function stop(): void {
    // A source has a buffer only once it has started, and stopping it earlier throws.
    if (activeSource?.buffer) activeSource.stop();
    activeSource = null;
  }

  return {
    async play(sound, stopAtMs) {
      stop();
      // A browser starts a context only after a user gesture. Resampling would break the loop.
      context ??= new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
      const source = new AudioBufferSourceNode(context, { loop: true });
      activeSource = source;

      const buffer = await loadSound(context, sound);
      if (activeSource !== source) return;
      source.buffer = buffer;
      source.connect(context.destination);
      source.start();
      source.stop(context.currentTime + Math.max(0, stopAtMs - Date.now()) / 1000);
    },
    stop,
    release: stop,
    addInterruptionListener: () => () => undefined,
  };
}

/** Plays in a browser. On a phone the dev entry is silent; a native build has sound. */
export function createDevAmbiencePlayer(): AmbiencePlayer {
  return Platform.OS === 'web' ? createBrowserAmbiencePlayer() : createFakeAmbiencePlayer();
}
