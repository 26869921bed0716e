import { createDeviceAmbiencePlayer } from '../ambiencePlayer.device';
import { installFakeVideoPlayers } from './videoPlayer.fake';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
// Jest gives every asset the id 1.
jest.mock('@assets/ambience/brown.m4a', () => 11);
jest.mock('@assets/ambience/rain.m4a', () => 12);
jest.mock('@assets/ambience/deepfield.m4a', () => 13);

const STOP_AT_MS = 600_000;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
});

async function startPlayback(sound = 'brown') {
  const videoPlayers = installFakeVideoPlayers();
  const player = createDeviceAmbiencePlayer();
  const onInterruption = jest.fn();
  const unsubscribe = player.addInterruptionListener(onInterruption);
  await player.play(sound, STOP_AT_MS);
  return { player, videoPlayer: videoPlayers[0], onInterruption, unsubscribe };
}

it('creates no native player before the first play', () => {
  const videoPlayers = installFakeVideoPlayers();
  createDeviceAmbiencePlayer().stop();
  expect(videoPlayers).toEqual([]);
});

describe('play', () => {
  it.each([
    ['brown', 11, 'Brown noise'],
    ['rain', 12, 'Rain'],
    ['deepfield', 13, 'Deep field'],
  ])('loads the file and title of %s', async (sound, assetId, title) => {
    const { videoPlayer } = await startPlayback(sound);
    expect(videoPlayer.replaceAsync).toHaveBeenCalledWith({
      assetId,
      metadata: { title, artist: 'Fovea' },
    });
  });

  it('starts the player and its time updates', async () => {
    const { videoPlayer } = await startPlayback();
    expect(videoPlayer).toMatchObject({ playing: true, timeUpdateEventInterval: 0.25 });
  });

  it('reuses the native player for the next sound', async () => {
    const { player, videoPlayer } = await startPlayback();
    await player.play('rain', STOP_AT_MS);
    expect(videoPlayer.play).toHaveBeenCalledTimes(2);
  });

  it('rejects when the file does not load', async () => {
    const { player, videoPlayer } = await startPlayback();
    videoPlayer.replaceAsync.mockRejectedValueOnce(new Error('missing file'));
    await expect(player.play('rain', STOP_AT_MS)).rejects.toThrow('missing file');
  });

  it('rejects when the player reports an error', async () => {
    const { player, videoPlayer } = await startPlayback();
    const result = player.play('rain', STOP_AT_MS);
    videoPlayer.emit('statusChange', { status: 'error', error: { message: 'no decoder' } });
    await expect(result).rejects.toThrow('playback failed: no decoder');
  });

  it('rejects when the player stays silent for 5 s', async () => {
    const { player, videoPlayer } = await startPlayback();
    videoPlayer.play.mockImplementationOnce(() => {});
    const result = Promise.all([
      player.play('rain', STOP_AT_MS),
      jest.advanceTimersByTimeAsync(5000),
    ]);
    await expect(result).rejects.toThrow('playback did not start within 5000 ms');
  });

  it('ignores the failed load of a sound that was replaced', async () => {
    const { player, videoPlayer } = await startPlayback();
    videoPlayer.replaceAsync.mockRejectedValueOnce(new Error('load cancelled'));
    await Promise.all([player.play('rain', STOP_AT_MS), player.play('deepfield', STOP_AT_MS)]);
    expect(videoPlayer.playing).toBe(true);
  });

  it.each([
    [599_999, true],
    [600_000, false],
  ])('at %d ms without timers leaves playing %s', async (nowMs, expected) => {
    const { videoPlayer } = await startPlayback();
    jest.setSystemTime(nowMs);
    videoPlayer.emitTimeUpdates(30);
    expect(videoPlayer.playing).toBe(expected);
  });
});

describe('stop', () => {
  it('pauses the player and its time updates', async () => {
    const { player, videoPlayer } = await startPlayback();
    player.stop();
    expect(videoPlayer).toMatchObject({ playing: false, timeUpdateEventInterval: 0 });
  });

  it('resolves a pending play without starting it', async () => {
    const { player, videoPlayer } = await startPlayback();
    videoPlayer.play.mockClear();
    const result = player.play('rain', STOP_AT_MS);
    player.stop();
    await Promise.all([result, jest.advanceTimersByTimeAsync(0)]);
    expect(videoPlayer.play).not.toHaveBeenCalled();
  });

  it('holds when the system media controls resume the player', async () => {
    const { player, videoPlayer } = await startPlayback();
    player.stop();
    videoPlayer.setPlaying(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(videoPlayer.playing).toBe(false);
  });
});

describe('an interruption', () => {
  it('is reported after 1 s of silence', async () => {
    const { videoPlayer, onInterruption } = await startPlayback();
    videoPlayer.setPlaying(false);
    await jest.advanceTimersByTimeAsync(1000);
    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  it('is reported once from time updates while timers are suspended', async () => {
    const { videoPlayer, onInterruption } = await startPlayback();
    videoPlayer.setPlaying(false);
    await jest.advanceTimersByTimeAsync(0);
    jest.setSystemTime(1000);
    videoPlayer.emitTimeUpdates(30, 30);
    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  it('is reported when the player fails during playback', async () => {
    const { videoPlayer, onInterruption } = await startPlayback();
    videoPlayer.emit('statusChange', { status: 'error', error: { message: 'no decoder' } });
    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  it('is not reported for a silence shorter than 1 s', async () => {
    const { videoPlayer, onInterruption } = await startPlayback();
    videoPlayer.setPlaying(false);
    await jest.advanceTimersByTimeAsync(999);
    videoPlayer.setPlaying(true);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onInterruption).not.toHaveBeenCalled();
  });

  it('is not reported for a stop', async () => {
    const { player, onInterruption } = await startPlayback();
    player.stop();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onInterruption).not.toHaveBeenCalled();
  });

  it('is not reported for a change of sound', async () => {
    const { player, onInterruption } = await startPlayback();
    await player.play('rain', STOP_AT_MS);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onInterruption).not.toHaveBeenCalled();
  });

  it('is not reported to a removed listener', async () => {
    const { videoPlayer, onInterruption, unsubscribe } = await startPlayback();
    unsubscribe();
    videoPlayer.setPlaying(false);
    await jest.advanceTimersByTimeAsync(1000);
    expect(onInterruption).not.toHaveBeenCalled();
  });
});

describe('release', () => {
  it('frees the native player', async () => {
    const { player, videoPlayer } = await startPlayback();
    player.release();
    expect(videoPlayer.release).toHaveBeenCalledTimes(1);
  });

  it('makes the next play use a new native player', async () => {
    const { player, videoPlayer } = await startPlayback();
    player.release();
    await player.play('rain', STOP_AT_MS);
    expect(videoPlayer.play).toHaveBeenCalledTimes(1);
  });
});
