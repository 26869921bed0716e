import { expect, type Page } from '@playwright/test';

import { openApp, pressButton, test } from '../fixtures';
import { runUntilVisible } from '../participant';
import { downloadFile } from '../userData';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Lets a task run out, then leaves its result. */
async function finishTask(page: Page, durationMs: number) {
  await page.getByLabel(/^Starting in/).waitFor({ state: 'hidden' });
  await page.clock.runFor(durationMs);
  await runUntilVisible(page, page.getByRole('button', { name: 'Done' }));
  await pressButton(page, 'Done');
}

// The page fixture fails this test on any request to another origin and any logged error or warning.
test('a new user visits every tab and exports each session', async ({ page }) => {
  await openApp(page, '/');
  await pressButton(page, 'Try 20-second challenge');
  await pressButton(page, 'Start');
  await finishTask(page, 20_000);

  await pressButton(page, 'Play daily challenge');
  await pressButton(page, 'Start');
  await finishTask(page, 20_000);

  await openTab(page, 'Practice');
  await pressButton(page, /^Drift/);
  await pressButton(page, /^Subscribe/);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start drill');
  await finishTask(page, 60_000);

  await openTab(page, 'Focus');
  await page.getByRole('textbox', { name: 'One task' }).fill('Read a chapter');
  await page.getByRole('radio', { name: 'Rain' }).click();
  await pressButton(page, 'Start focus');
  await page.getByRole('button', { name: 'Pause' }).waitFor();
  await page.clock.fastForward('25:00');
  await pressButton(page, 'Done');

  await openTab(page, 'History');
  await pressButton(page, /^Read a chapter/);
  await page.goBack();

  await openTab(page, 'Settings');
  const csvRows = (await downloadFile(page, 'Export CSV')).split('\n').slice(1);

  expect(csvRows.map((row) => row.split(',')[0])).toEqual([
    'practice_challenge',
    'daily',
    'drill',
    'focus',
  ]);
});
