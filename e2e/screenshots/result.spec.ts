import { captureScreen, openApp, pressButton, test } from '../fixtures';

const PATHS = {
  'result-v1': 'v1',
  'result-same': 'same',
  'result-up': 'up',
  'result-down': 'down',
  'result-familiarity': 'familiarity',
  'result-invalid': 'invalid',
  'result-invalid-paused': 'invalid-paused',
  'category-sustained': 'same/sustained',
  'category-response-control': 'same/responseControl',
  'category-tracking': 'same/tracking',
  'category-too-few-responses': 'invalid/consistency',
  'category-unknown': 'same/unknown',
};

const openSession = (page, path) => openApp(page, `/session/${path}?scenario=three-months`);

for (const [name, path] of Object.entries(PATHS)) {
  test(name, async ({ page }) => {
    await openSession(page, path);
    await captureScreen(page, name);
  });
}

for (const category of ['consistency', 'distractor']) {
  test(`category-${category}`, async ({ page }) => {
    await openSession(page, `same/${category}`);
    await captureScreen(page, `category-${category}`);
    await page.getByRole('button', { name: 'How scoring works' }).scrollIntoViewIfNeeded();
    await captureScreen(page, `category-${category}-calculation`);
  });
}

test('result-first', async ({ page }) => {
  await openApp(page, '/session/first?scenario=first-result');
  await captureScreen(page, 'result-first');
});

test('result-invalid-retake', async ({ page }) => {
  await openSession(page, 'invalid');
  await page.clock.fastForward(7 * 24 * 60 * 60 * 1000);
  await captureScreen(page, 'result-invalid-retake');
});

test('category-no-trials', async ({ page }) => {
  await openSession(page, 'v1');
  await page.evaluate(() => localStorage.removeItem('fovea:trials:v1'));
  await pressButton(page, /^Consistency/);
  await captureScreen(page, 'category-no-trials');
});

test('category-read-failure', async ({ page }) => {
  await openSession(page, 'same');
  await page.evaluate(() => {
    Storage.prototype.getItem = () => {
      throw new Error('simulated read failure');
    };
  });
  await pressButton(page, /^Consistency/);
  await captureScreen(page, 'category-read-failure');
});

test('category-loading', async ({ page }) => {
  await openSession(page, 'same');
  await page.evaluate(() => {
    Storage.prototype.getItem = () => new Promise(() => {});
  });
  await pressButton(page, /^Consistency/);
  await captureScreen(page, 'category-loading');
});
