import { buildDailySession, buildFocusSession } from '@test/builders';
import { createFakeServices } from '@test/services.fake';

import { loadStores } from '../lifecycle';
import { createStores } from '../stores';

it.each([
  ['completed', buildFocusSession, 1],
  ['ended_early', buildFocusSession, 1],
  ['abandoned', buildDailySession, 0],
])('counts the finished sessions after a save with status %s', async (status, build, expected) => {
  const stores = createStores(createFakeServices());
  await loadStores(stores);

  await stores.sessionStore.getState().saveSession(build({ status }));

  expect(stores.sessionStore.getState().savedResultCount).toBe(expected);
});
