import { MINUTE_MS } from '@/core/dates';

import { buildDrillSession } from '../builders';
import { flushPendingWork, shiftWallClock } from '../clock';
import { getSessionsAfterRelaunch, launchStores } from '../stores';

const earlierSession = buildDrillSession({ daysAgo: 1 });

/** Focuses for 2 minutes, pauses for 1, focuses for 2 more and ends the session. */
async function runFocusSession({ focusStore }) {
  focusStore.getState().startFocus({ taskName: 'Read', plannedMin: 25, ambience: 'none' });
  await flushPendingWork();
  shiftWallClock(2 * MINUTE_MS);
  await focusStore.getState().pauseFocus();
  shiftWallClock(MINUTE_MS);
  await focusStore.getState().resumeFocus();
  shiftWallClock(2 * MINUTE_MS);
  await focusStore.getState().endFocus();
}

// The next launch credits the focus time that the last stored record describes.
describe.each([
  { write: 'the start', successCount: 0, expectedMinutes: [] },
  { write: 'the pause', successCount: 1, expectedMinutes: [5] },
  { write: 'the resume', successCount: 2, expectedMinutes: [2] },
  { write: 'the session', successCount: 3, expectedMinutes: [4] },
  { write: 'the removal of activeFocus', successCount: 4, expectedMinutes: [4] },
])('a focus session stopped at the write of $write', ({ successCount, expectedMinutes }) => {
  async function loadSessionsAfterFailure() {
    const { services, stores } = await launchStores({ sessions: [earlierSession] });
    services.storage.failWritesAfter(successCount);
    await runFocusSession(stores);
    services.storage.clearFaults();
    return getSessionsAfterRelaunch(services);
  }

  it('leaves the earlier session for the next launch', async () => {
    expect(await loadSessionsAfterFailure()).toContainEqual(earlierSession);
  });

  it('is credited at most once', async () => {
    const focusSessions = (await loadSessionsAfterFailure()).filter(({ kind }) => kind === 'focus');

    expect(focusSessions.map(({ result }) => result.actualSec / 60)).toEqual(expectedMinutes);
  });
});
