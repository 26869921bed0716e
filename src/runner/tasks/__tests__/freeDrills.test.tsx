import { readLatestSession, startDrill } from '@test/participant/drill';
import { playInterference } from '@test/participant/interference';
import { playSignalWatch } from '@test/participant/signalWatch';
import { playTracking } from '@test/participant/tracking';

it.each([
  { drillId: 'signal', playDrill: playSignalWatch, meanResponseMs: 400 },
  { drillId: 'interference', playDrill: playInterference, meanResponseMs: 500 },
  { drillId: 'tracking', playDrill: playTracking, meanResponseMs: 1008 },
])('stores an accuracy of 1 for accurate play of $drillId', async (drill) => {
  const { drillId, playDrill, meanResponseMs } = drill;
  const app = await startDrill(drillId, 10);

  await playDrill();

  const { result } = await readLatestSession(app);
  expect(result).toMatchObject({ drillId, accuracy: 1, meanResponseMs, errorCount: 0 });
});
