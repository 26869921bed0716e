import { expect, type Page } from '@playwright/test';

import { openApp, pressButton, test } from '../fixtures';
import { chooseBackup, downloadFile } from '../userData';

async function exportCsv(page: Page) {
  await page.goto('/settings');
  return downloadFile(page, 'Export CSV');
}

test('back up, delete all and restore gives the same CSV', async ({ page }) => {
  await openApp(page, '/backup?scenario=three-months');
  const backupText = await downloadFile(page, 'Create backup');
  const originalCsv = await exportCsv(page);

  await pressButton(page, 'Delete all data');
  await page.getByRole('textbox').fill('DELETE');
  await pressButton(page, 'Delete everything');
  await pressButton(page, 'Try 20-second challenge');
  expect(await exportCsv(page)).not.toContain('\n');

  await pressButton(page, 'Back up or restore');
  await chooseBackup(page, backupText);
  await pressButton(page, 'Restore');
  await page.getByText('Backup restored').waitFor();

  expect(await exportCsv(page)).toBe(originalCsv);
});
