import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pressButton } from './fixtures';

/** Presses the button `name` and resolves to the text of the file that it shares. */
export async function downloadFile(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, name)]);
  return readFile(await download.path(), 'utf8');
}

export async function chooseBackup(page: Page, text: string) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a backup'),
  ]);
  const buffer = Buffer.from(text);
  await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}
