import { buildDrillSession, buildFocusSession, NOW } from '@test/builders';

import { getWeeklyFocusSec } from '../weeklyTotal';

it('sums the focus sessions from Monday to Sunday', () => {
  const sessions = [
    buildFocusSession({ daysAgo: 6, actualSec: 1 }),
    buildFocusSession({ daysAgo: 5, actualSec: 20 }),
    buildDrillSession(),
    buildFocusSession({ daysAgo: -1, actualSec: 300 }),
    buildFocusSession({ daysAgo: -2, actualSec: 1000 }),
  ];

  expect(getWeeklyFocusSec(sessions, NOW)).toBe(320);
});
