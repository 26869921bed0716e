import { runFrames, waitForTaskStart } from './display';
import { launchApp, pressButton, readStoredData, readStoredTrials } from '../app';
import { buildDrillSession } from '../builders';
import { advanceTime } from '../clock';

/** A whole number of frames. */
const PAUSE_MS = 1008;

/** Starts `drillId` at `level` as a subscriber, and stops on its intro card. */
export async function startDrill(drillId: string, level = 1) {
  const sessions = [buildDrillSession({ drillId, levelAfter: level, daysAgo: 1 })];
  const app = await launchApp({ url: `/drill/${drillId}`, hasPro: true, sessions });
  await pressButton('Start drill');
  return app;
}

/** Starts `drillId` at `level` and waits for the first frame of its task. */
export async function startDrillTask(drillId: string, level = 1) {
  const app = await startDrill(drillId, level);
  await waitForTaskStart();
  return app;
}

/** Stops on the intro card that precedes the resume. */
export async function pauseAndResume() {
  await pressButton('Pause');
  await runFrames(PAUSE_MS);
  await pressButton('Resume');
}

/** Reads the newest stored session and its trials. */
export async function readLatestSession({ services }) {
  await advanceTime(0);
  const session = (await readStoredData(services)).sessions.at(-1);
  return { ...session, trials: await readStoredTrials(services, session.id) };
}
