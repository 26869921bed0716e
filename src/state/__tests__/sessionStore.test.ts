import { buildDailySession, buildFocusSession } from '@test/builders';
import { launchStores } from '@test/stores';

it.each([
  ['completed', 1, buildFocusSession],
  ['ended_early', 1, buildFocusSession],
  ['abandoned', 0, buildDailySession],
])(
  'after a save with status %s has a savedResultCount of %i',
  async (status, expected, buildSession) => {
    const { getSessionState } = await launchStores();

    await getSessionState().saveSession(buildSession({ status }));

    expect(getSessionState().savedResultCount).toBe(expected);
  },
);
