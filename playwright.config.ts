import { execSync } from 'node:child_process';

import { defineConfig, type Project } from '@playwright/test';

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const chromiumPath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

const SMALL_VIEWPORT = { width: 320, height: 568 };
const STANDARD_VIEWPORT = { width: 390, height: 844 };

const screenshotProjects = (['light', 'dark'] as const).flatMap((colorScheme) =>
  [SMALL_VIEWPORT, STANDARD_VIEWPORT].map((viewport): Project => ({
    name: `screenshots-${colorScheme}-${viewport.width}`,
    testDir: 'e2e/screenshots',
    use: { colorScheme, viewport, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: STANDARD_VIEWPORT,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks' },
    ...screenshotProjects,
  ],
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`,
    port,
    reuseExistingServer: !process.env.CI,
  },
});
