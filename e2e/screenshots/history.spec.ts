import { expect, type Page } from '@playwright/test';

import { captureScreen, openApp, pressButton, test } from '../fixtures';

const SCENARIO_BY_STATE = {
  empty: 'no-results',
  'no-valid-result': 'invalid-only',
  '1-point': 'first-result',
  '2-points': 'retest-open',
  'three-months': 'three-months',
  '500-points': 'ten-thousand-sessions',
};

function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

for (const [state, scenario] of Object.entries(SCENARIO_BY_STATE)) {
  test(`history-${state}`, async ({ page }) => {
    await openApp(page, `/history?scenario=${scenario}`);
    await captureScreen(page, `history-${state}`);
  });
}

test('history-all-kinds', async ({ page }) => {
  await openApp(page, '/history?scenario=three-months');
  await page.getByRole('heading', { name: 'Today' }).evaluate((node) => node.scrollIntoView());
  await captureScreen(page, 'history-all-kinds');
});

test('history-assessments', async ({ page }) => {
  await openApp(page, '/history?scenario=three-months');
  await selectOption(page, 'Tests');
  await page.getByRole('radio', { name: 'All' }).evaluate((node) => node.scrollIntoView());
  await captureScreen(page, 'history-invalid-rows');

  await page.mouse.wheel(0, 10_000);
  await page.getByText('Full test').scrollIntoViewIfNeeded();
  await captureScreen(page, 'history-v1-rows');
});

test('history-empty-filter', async ({ page }) => {
  await openApp(page, '/history?scenario=first-result');
  await selectOption(page, 'Focus');
  await captureScreen(page, 'history-empty-filter');
});

test('history-category', async ({ page }) => {
  await openApp(page, '/history?scenario=three-months');
  await pressButton(page, /^Change chart/);
  await captureScreen(page, 'history-metric-picker');

  await selectOption(page, 'Distractor Handling');
  await captureScreen(page, 'history-category');
});

test('history-scrubbed', async ({ page }) => {
  await openApp(page, '/history?scenario=three-months');
  const { x, y, width } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + width - 20, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + 35, y + 60, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText('Oct 19, 2026 · v1')).toBeVisible();
  await captureScreen(page, 'history-scrubbed');
});
