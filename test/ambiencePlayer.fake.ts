import type { AmbiencePlayer, AmbienceSound } from '@/services/ambiencePlayer/ambiencePlayer';

interface FakeAmbiencePlayer extends AmbiencePlayer {
  shouldFail: boolean;
  getPlayingSound: () => AmbienceSound | null;
  loseAudioFocus: () => void;
}

export function createFakeAmbiencePlayer(): FakeAmbiencePlayer {
  const listeners = new Set<() => void>();
  let playback: { sound: AmbienceSound; stopAtMs: number } | null = null;

  const player: FakeAmbiencePlayer = {
    shouldFail: false,
    getPlayingSound: () => (playback && Date.now() < playback.stopAtMs ? playback.sound : null),
    loseAudioFocus() {
      playback = null;
      listeners.forEach((listener) => listener());
    },
    async play(sound, stopAtMs) {
      if (player.shouldFail) throw new Error(`simulated failure to play "${sound}"`);
      playback = { sound, stopAtMs };
    },
    stop() {
      playback = null;
    },
    release: () => player.stop(),
    addInterruptionListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return player;
}
