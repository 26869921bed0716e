import type { Page } from '@playwright/test';

import { captureScreen, openApp, pressButton, test } from '../fixtures';

const TASK_NAME = 'Draft the grant summary';
const LONG_TASK_NAME =
  'Rewrite the <b>R&D</b> budget for מכון ויצמן and send it to the finance team 📚📚📚';

async function fillSetup(page: Page, taskName = TASK_NAME, query = '') {
  await openApp(page, `/focus?scenario=three-months${query}`);
  await page.getByRole('textbox', { name: 'One task' }).fill(taskName);
  await page.getByRole('radio', { name: '25 min' }).click();
  await page.getByRole('radio', { name: 'Rain' }).click();
}

async function startFocus(page: Page, taskName = TASK_NAME, query = '') {
  await fillSetup(page, taskName, query);
  await pressButton(page, 'Start focus');
  await page.getByRole('button', { name: 'Pause' }).waitFor();
  await page.clock.fastForward('07:17');
}

test('focus setup', async ({ page }) => {
  await fillSetup(page);
  await captureScreen(page, 'focus-setup');

  await page.getByRole('textbox', { name: 'One task' }).fill('');
  await pressButton(page, 'Start focus');
  await captureScreen(page, 'focus-setup-blank');
});

test('focus countdown', async ({ page }) => {
  await startFocus(page);
  await captureScreen(page, 'focus-countdown');

  await pressButton(page, 'Pause');
  await captureScreen(page, 'focus-paused');

  await pressButton(page, 'Resume');
  await page.clock.fastForward('18:00');
  await page.getByRole('button', { name: 'Focus again' }).waitFor();
  await captureScreen(page, 'focus-complete');
});

test('focus minimised', async ({ page }) => {
  await startFocus(page);
  await pressButton(page, 'Minimise');
  await captureScreen(page, 'focus-tab-running');

  await page.getByRole('tab', { name: 'Home' }).click();
  await captureScreen(page, 'focus-time-left');

  await pressButton(page, /^Focus running/);
  await pressButton(page, 'Pause');
  await pressButton(page, 'Minimise');
  await captureScreen(page, 'focus-time-left-paused');
});

test('focus with a long name and notifications refused', async ({ page }) => {
  await startFocus(page, LONG_TASK_NAME, '&notifications=denied');
  await captureScreen(page, 'focus-notifications-off');

  await pressButton(page, 'End');
  await page.getByRole('button', { name: 'Focus again' }).waitFor();
  await captureScreen(page, 'focus-ended-early');

  await pressButton(page, 'Done');
  await page.getByRole('tab', { name: 'History' }).click();
  await pressButton(page, /Rewrite the/);
  await captureScreen(page, 'focus-detail');
});

test('focus recovered after a kill', async ({ page }) => {
  await startFocus(page);
  await page.goto('/');
  await page.getByText('7 minutes of focus saved').waitFor();
  await captureScreen(page, 'focus-recovered');
});
