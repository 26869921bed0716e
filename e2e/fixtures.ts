import { test as baseTest, expect, type Page } from '@playwright/test';

/** Saturday, 9 January 2027, 09:41 in the configured time zone. */
const START_TIME = new Date('2027-01-09T09:41:00-05:00');

/** Longer than every entry animation. */
const SETTLE_MS = 800;

/** Fails a test whose page logs an error or a warning, or requests another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`uncaught: ${error.message}`));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL)) problems.push(`request to ${url}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Gives the page the status bar and home indicator of a phone of its size. */
async function emulateSafeArea(page: Page) {
  const insets = page.viewportSize().height > 700 ? { top: 47, bottom: 34 } : { top: 20 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Opens `url` of the dev entry under a fake clock that runs at real speed from `now`. */
export async function openApp(page: Page, url: string, now = START_TIME) {
  await emulateSafeArea(page);
  await page.clock.install({ time: now });
  await page.goto(url);
  await page.getByRole('heading').first().waitFor();
}

/** Stops the clock, so that only `page.clock.runFor` advances it. */
export async function pauseClock(page: Page) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(nowMs + 5000);
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Saves the current frame as screenshots/<scheme>-<width>/<name>.png. */
export async function captureFrame(page: Page, name: string) {
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({
    path: `screenshots/${variant}/${name}.png`,
    animations: 'disabled',
    style: '[aria-label="Open dev panel"] { display: none }',
  });
}

export async function captureFrameAfter(page: Page, delayMs: number, name: string) {
  await page.clock.runFor(delayMs);
  await captureFrame(page, name);
}

/** Lets entry animations finish, then saves the frame. */
export function captureScreen(page: Page, name: string) {
  return captureFrameAfter(page, SETTLE_MS, name);
}
