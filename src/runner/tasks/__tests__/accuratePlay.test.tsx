import { playBait } from '@test/participant/bait';
import { playDrift } from '@test/participant/drift';
import { readLatestSession, startDrill } from '@test/participant/drill';
import { playFeed } from '@test/participant/feed';
import { playHoldTheLine } from '@test/participant/holdTheLine';
import { playInterference } from '@test/participant/interference';
import { playMetronome } from '@test/participant/metronome';
import { playSequence } from '@test/participant/sequence';
import { playSignalWatch } from '@test/participant/signalWatch';
import { playTracking } from '@test/participant/tracking';
import { playWait } from '@test/participant/wait';

it.each([
  { drillId: 'signal', playDrill: playSignalWatch, meanResponseMs: 400, trialCount: 78 },
  { drillId: 'interference', playDrill: playInterference, meanResponseMs: 500, trialCount: 50 },
  { drillId: 'tracking', playDrill: playTracking, meanResponseMs: 1008, trialCount: 16 },
  { drillId: 'holdTheLine', playDrill: playHoldTheLine, meanResponseMs: 380, trialCount: 20 },
  { drillId: 'drift', playDrill: playDrift, meanResponseMs: 600, trialCount: 30 },
  { drillId: 'bait', playDrill: playBait, meanResponseMs: 650, trialCount: 36 },
  { drillId: 'wait', playDrill: playWait, meanResponseMs: 320, trialCount: 11 },
  // On 16 ms frames the first two pulses are 752 ms apart.
  { drillId: 'metronome', playDrill: playMetronome, meanResponseMs: 2, trialCount: 76 },
  { drillId: 'sequence', playDrill: playSequence, meanResponseMs: 400, trialCount: 56 },
  { drillId: 'feed', playDrill: playFeed, meanResponseMs: 800, trialCount: 111 },
])('stores $trialCount correct trials for accurate play of $drillId', async (drill) => {
  const { drillId, playDrill, meanResponseMs, trialCount } = drill;
  const app = await startDrill(drillId, 10);

  await playDrill();

  const { result, trials } = await readLatestSession(app);
  expect(result).toMatchObject({ drillId, accuracy: 1, meanResponseMs, errorCount: 0 });
  expect(trials).toHaveLength(trialCount);
});
