import { launchApp, pressButton, readStoredData, readStoredTrials } from '../app';
import { buildDrillSession } from '../builders';
import { advanceTime } from '../clock';

/** Starts `drillId` at `level` as a subscriber, and stops on its intro card. */
export async function startDrill(drillId: string, level = 1) {
  const sessions = [buildDrillSession({ drillId, levelAfter: level, daysAgo: 1 })];
  const app = await launchApp({ url: `/drill/${drillId}`, hasPro: true, sessions });
  await pressButton('Start drill');
  return app;
}

/** Reads the newest stored session and its trials. */
export async function readLatestSession({ services }) {
  await advanceTime(0);
  const session = (await readStoredData(services)).sessions.at(-1);
  return { ...session, trials: await readStoredTrials(services, session.id) };
}
