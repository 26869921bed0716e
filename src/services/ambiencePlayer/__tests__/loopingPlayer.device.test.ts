import { Platform } from 'react-native';

import { createLoopingPlayer } from '../loopingPlayer.device';
import { installFakeVideoPlayers } from './videoPlayer.fake';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

async function startPlayer(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const videoPlayers = installFakeVideoPlayers();
  const player = createLoopingPlayer();
  await player.load({ assetId: 7 });
  player.play();
  return { player, videoPlayers, mainPlayer: videoPlayers[0], secondaryPlayer: videoPlayers[1] };
}

const BACKGROUND_LOOP_SETTINGS = {
  loop: true,
  staysActiveInBackground: true,
  audioMixingMode: 'doNotMix',
  keepScreenOnWhilePlaying: false,
  allowsExternalPlayback: false,
};

describe('on Android', () => {
  it('loops in the background on one player with a media notification', async () => {
    const { videoPlayers } = await startPlayer('android');
    expect(videoPlayers).toMatchObject([
      { ...BACKGROUND_LOOP_SETTINGS, showNowPlayingNotification: true, playing: true },
    ]);
  });

  it('keeps the media session at a pause, so that the countdown notification survives', async () => {
    const { player, mainPlayer } = await startPlayer('android');
    player.pause();
    expect(mainPlayer).toMatchObject({ playing: false, showNowPlayingNotification: true });
  });
});

describe('on iOS', () => {
  it('loops in the background and shows only the main player in Now Playing', async () => {
    const { videoPlayers } = await startPlayer('ios');
    expect(videoPlayers).toMatchObject([
      { ...BACKGROUND_LOOP_SETTINGS, showNowPlayingNotification: true, playing: true },
      { ...BACKGROUND_LOOP_SETTINGS, showNowPlayingNotification: false, playing: false },
    ]);
  });

  it('leaves Now Playing at a pause', async () => {
    const { player, mainPlayer } = await startPlayer('ios');
    player.pause();
    expect(mainPlayer).toMatchObject({ playing: false, showNowPlayingNotification: false });
  });

  it('loads the source into the secondary player', async () => {
    const { secondaryPlayer } = await startPlayer('ios');
    expect(secondaryPlayer.replaceAsync).toHaveBeenCalledWith({ assetId: 7 });
  });

  it('does not crossfade at the start of playback', async () => {
    const { mainPlayer, secondaryPlayer } = await startPlayer('ios');
    mainPlayer.emitTimeUpdates(0, 0.25);
    expect([mainPlayer.volume, secondaryPlayer.playing]).toEqual([1, false]);
  });

  it('starts the secondary player silently at mid-source, 10 s before the loop point', async () => {
    const { mainPlayer, secondaryPlayer } = await startPlayer('ios');
    mainPlayer.emitTimeUpdates(80, 80.25);
    expect(secondaryPlayer).toMatchObject({ playing: true, volume: 0, currentTime: 45 });
  });

  it.each([84.5, 5.5])('plays both players at half power at %d s', async (timeSec) => {
    const { mainPlayer, secondaryPlayer } = await startPlayer('ios');
    mainPlayer.emitTimeUpdates(80.25, timeSec);
    expect(mainPlayer.volume).toBeCloseTo(0.707);
    expect(secondaryPlayer.volume).toBeCloseTo(0.707);
  });

  it.each([89, 0, 1])('plays only the secondary player at %d s', async (timeSec) => {
    const { mainPlayer, secondaryPlayer } = await startPlayer('ios');
    mainPlayer.emitTimeUpdates(80.25, timeSec);
    expect([mainPlayer.volume, secondaryPlayer.volume]).toEqual([0, 1]);
  });

  it('returns to the main player 10 s after the loop point', async () => {
    const { mainPlayer, secondaryPlayer } = await startPlayer('ios');
    mainPlayer.emitTimeUpdates(80.25, 89, 10);
    expect([mainPlayer.volume, secondaryPlayer.playing]).toEqual([1, false]);
  });

  it('ends a crossfade at a pause', async () => {
    const { player, mainPlayer, secondaryPlayer } = await startPlayer('ios');
    mainPlayer.emitTimeUpdates(80.25, 89);
    player.pause();
    expect([mainPlayer.volume, secondaryPlayer.playing]).toEqual([1, false]);
  });

  it('ignores a time update that arrives after a pause', async () => {
    const { player, mainPlayer, secondaryPlayer } = await startPlayer('ios');
    player.pause();
    mainPlayer.emitTimeUpdates(85);
    expect(secondaryPlayer.playing).toBe(false);
  });
});
