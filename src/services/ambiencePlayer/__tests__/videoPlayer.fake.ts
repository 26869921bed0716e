import { EventEmitter } from 'node:events';

import { createVideoPlayer } from 'expo-video';

/** The members of expo-video's player that the adapter uses, with their native defaults. */
class FakeVideoPlayer extends EventEmitter {
  playing = false;
  volume = 1;
  currentTime = 0;
  duration = 90;
  showNowPlayingNotification = false;
  timeUpdateEventInterval = 0;
  replaceAsync = jest.fn(async () => {});
  play = jest.fn(() => this.setPlaying(true));
  release = jest.fn();
  pause = jest.fn(() => this.setPlaying(false));

  setPlaying(isPlaying: boolean) {
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    // Native events reach JavaScript after the call that caused them has returned.
    void Promise.resolve().then(() => this.emit('playingChange', { isPlaying }));
  }

  emitTimeUpdates(...timesSec: number[]) {
    timesSec.forEach((currentTime) => this.emit('timeUpdate', { currentTime }));
  }
}

/** Returns the array that collects each player created through the mocked expo-video module. */
export function installFakeVideoPlayers() {
  const videoPlayers: FakeVideoPlayer[] = [];
  jest.mocked(createVideoPlayer).mockImplementation(() => {
    videoPlayers.push(new FakeVideoPlayer());
    return videoPlayers.at(-1);
  });
  return videoPlayers;
}
