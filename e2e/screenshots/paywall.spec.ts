import type { Page } from '@playwright/test';

import { captureFrame, captureScreen, openApp, pauseClock, pressButton, test } from '../fixtures';

const PAYWALL_URL = '/paywall?scenario=no-results';
const SETTINGS_URL = '/settings?scenario=no-results';

const URLS = {
  paywall: PAYWALL_URL,
  'paywall-loading': `${PAYWALL_URL}&billing=timeout`,
  'paywall-offline': `${PAYWALL_URL}&billing=offline`,
  'paywall-no-products': `${PAYWALL_URL}&billing=no-products`,
  'paywall-subscribed': `${PAYWALL_URL}&subscription=active`,
  'subscription-active': `${SETTINGS_URL}&subscription=active`,
  terms: '/terms?scenario=no-results',
  privacy: '/privacy?scenario=no-results',
};

/** The launch URL, the button to press and the text of the resulting state. */
const OUTCOMES = {
  'paywall-success': [PAYWALL_URL, /^Subscribe/, 'Welcome to Fovea Pro'],
  'paywall-pending': [`${PAYWALL_URL}&billing=pending`, /^Subscribe/, 'Payment pending'],
  'paywall-purchase-failed': [`${PAYWALL_URL}&billing=decline`, /^Subscribe/, 'didn’t go through'],
  'paywall-nothing-to-restore': [PAYWALL_URL, /^Restore purchases/, 'Nothing to restore'],
  'paywall-restore-failed': [`${PAYWALL_URL}&billing=offline`, /^Restore purchases/, 'Couldn’t'],
  'subscription-restore-failed': [
    `${SETTINGS_URL}&billing=offline`,
    /^Restore purchases/,
    'Couldn’t',
  ],
  'subscription-restored': [
    `${SETTINGS_URL}&subscription=active`,
    /^Restore purchases/,
    'restored',
  ],
} as const;

async function expireWhileOffline(page: Page) {
  await pressButton(page, 'Open dev panel');
  await page.getByRole('radio', { name: 'offline' }).click();
  await page.clock.setSystemTime(new Date('2027-03-01T09:41:00-05:00'));
  await pressButton(page, 'Expire subscription');
  await pressButton(page, 'Close dev panel');
  await page.getByText('Connect to confirm your subscription').waitFor();
}

for (const [name, url] of Object.entries(URLS)) {
  test(name, async ({ page }) => {
    await openApp(page, url);
    await captureScreen(page, name);
  });
}

for (const [name, [url, buttonName, expectedText]] of Object.entries(OUTCOMES)) {
  test(name, async ({ page }) => {
    await openApp(page, url);
    await pressButton(page, buttonName);
    await page.getByText(expectedText).waitFor();
    await captureScreen(page, name);
  });
}

test('paywall-purchasing', async ({ page }) => {
  await openApp(page, PAYWALL_URL);
  await pauseClock(page);
  await pressButton(page, /^Subscribe/);
  await page.getByText('Waiting for the store…').waitFor();
  await captureFrame(page, 'paywall-purchasing');
});

for (const [name, url] of [
  ['paywall-unconfirmed', PAYWALL_URL],
  ['subscription-unconfirmed', SETTINGS_URL],
]) {
  test(name, async ({ page }) => {
    await openApp(page, `${url}&subscription=active`);
    await expireWhileOffline(page);
    await captureScreen(page, name);
  });
}
