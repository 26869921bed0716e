import type { Locator, Page } from '@playwright/test';

const STEP_MS = 96;
const TIMEOUT_MS = 180_000;

/** Advances the paused clock until `getValue` is truthy, and returns that value. */
export async function runUntil<Value>(page: Page, getValue: () => Promise<Value>) {
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += STEP_MS) {
    const value = await getValue();
    if (value) return value;
    await page.clock.runFor(STEP_MS);
  }
  throw new Error(`condition was still false after ${TIMEOUT_MS} ms: ${getValue}`);
}

export function runUntilVisible(page: Page, locator: Locator) {
  return runUntil(page, () => locator.isVisible());
}

/** Returns the test id of the drawn view whose id starts with `testIdPrefix`, if there is one. */
export function findShownTestId(page: Page, testIdPrefix: string) {
  return page.evaluate((prefix) => {
    const views = [...document.querySelectorAll<HTMLElement>(`[data-testid^="${prefix}"]`)];
    return views.find((view) => Number(view.style.opacity) > 0)?.dataset.testid;
  }, testIdPrefix);
}

export function runUntilShown(page: Page, testIdPrefix: string) {
  return runUntil(page, () => findShownTestId(page, testIdPrefix));
}

/** Waits for an intro card and advances the paused clock past it. */
export async function skipIntroCard(page: Page) {
  const countdown = page.getByLabel(/^Starting in/);
  await runUntilVisible(page, countdown);
  await page.clock.runFor(2800);
  await runUntil(page, () => countdown.isHidden());
}

/** Clicks the centre of `locator`, which itself receives no pointer events inside a task. */
export async function tapAt(page: Page, locator: Pick<Locator, 'boundingBox'>) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
}

export function tapSurface(page: Page) {
  return tapAt(page, page.getByTestId('touch-surface'));
}

/** Taps the pad that the middle arrow of the row `testId` points to. */
export function answerArrows(page: Page, testId: string) {
  return tapAt(page, page.getByText(testId.endsWith('left') ? 'Left' : 'Right', { exact: true }));
}

/** Notes the marked dots during the cue and follows them until picking starts. */
export async function followDots(page: Page) {
  await runUntilVisible(page, page.getByText(/^Remember these/));
  const targets = await page.getByTestId('dot-marked').elementHandles();
  const distractors = await page.getByTestId('dot-plain').elementHandles();
  await page.clock.runFor(8000);
  await runUntilVisible(page, page.getByText(/^Pick the/));
  await page.clock.runFor(400);
  return { targets, distractors };
}
