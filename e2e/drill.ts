import type { Page } from '@playwright/test';

import { buildDrillSession } from '@test/builders';
import { seedStorage } from '@test/seedStorage';
import { createFakeStorage } from '@test/storage.fake';

import { openApp, pauseClock, pressButton } from './fixtures';

/** Stores a finished run that ended at `level`, then starts the drill. */
export async function startDrill(page: Page, drillId: string, level: number) {
  const storage = createFakeStorage();
  const sessions = [buildDrillSession({ drillId, levelAfter: level, daysAgo: 1 })];
  await seedStorage(storage, { sessions });
  await page.addInitScript(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...storage.values],
  );
  await openApp(page, `/drill/${drillId}?subscription=active`);
  await pauseClock(page);
  await pressButton(page, 'Start drill');
}
