import type { Page } from '@playwright/test';

import { captureScreen, openApp, pressButton, test } from '../fixtures';
import { chooseBackup, downloadFile } from '../userData';

async function enableReminders(page: Page) {
  await page.getByRole('switch', { name: 'Daily challenge reminder' }).click();
  await page.getByRole('switch', { name: 'Weekly re-test reminder' }).click();
}

/** Opens the summary of a three-month backup on a phone without sessions. */
async function openRestoreSummary(page: Page, url: string) {
  await openApp(page, '/backup?scenario=three-months');
  const backupText = await downloadFile(page, 'Create backup');
  await page.goto(url);
  await chooseBackup(page, backupText);
  await page.getByText('Restore this backup?').waitFor();
}

test('settings', async ({ page }) => {
  await openApp(page, '/settings?scenario=no-results');
  await captureScreen(page, 'settings');
  await page.getByText(/no account/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-about');
});

test('reminders', async ({ page }) => {
  await openApp(page, '/settings?scenario=three-months');
  await enableReminders(page);
  await captureScreen(page, 'settings-reminders');
  await pressButton(page, /^Reminder time/);
  await captureScreen(page, 'settings-reminder-time');
});

test('notifications refused', async ({ page }) => {
  await openApp(page, '/settings?scenario=no-results&notifications=denied');
  await enableReminders(page);
  await page.getByText('Open system settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-notifications-refused');
});

test('appearance', async ({ page }) => {
  await openApp(page, '/settings?scenario=no-results');
  await pressButton(page, /^Appearance/);
  await captureScreen(page, 'settings-appearance');
});

test('delete all', async ({ page }) => {
  await openApp(page, '/settings?scenario=three-months');
  await pressButton(page, 'Delete all data');
  await captureScreen(page, 'delete-all');
  await page.getByRole('textbox').fill('DELETE');
  await captureScreen(page, 'delete-all-confirmed');
});

test('delete all failure', async ({ page }) => {
  await openApp(page, '/settings?scenario=three-months&storage=write-failure');
  await pressButton(page, 'Delete all data');
  await page.getByRole('textbox').fill('DELETE');
  await pressButton(page, 'Delete everything');
  await captureScreen(page, 'delete-all-failure');
});

test('backup', async ({ page }) => {
  await openApp(page, '/backup?scenario=three-months');
  await captureScreen(page, 'backup');
  await chooseBackup(page, 'kind,date,status');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'restore-rejected');
});

test('restore', async ({ page }) => {
  await openRestoreSummary(page, '/backup?scenario=no-results');
  await captureScreen(page, 'restore-summary');
  await pressButton(page, 'Restore');
  await page.getByText('Backup restored').scrollIntoViewIfNeeded();
  await captureScreen(page, 'restore-complete');
});

test('restore failure', async ({ page }) => {
  await openRestoreSummary(page, '/backup?scenario=no-results&storage=write-failure');
  await pressButton(page, 'Restore');
  await captureScreen(page, 'restore-failure');
});
