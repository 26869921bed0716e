import { captureScreen, openApp, pressButton, test } from '../fixtures';

const HEADINGS = {
  tasks: 'The three tasks',
  scores: 'The five scores',
  consistency: 'Consistency',
  index: 'Object Tracking',
  validity: 'When a test doesn’t count',
  comparison: 'Comparing results',
  disclaimer: 'What the index is not',
};

test('methodology', async ({ page }) => {
  await openApp(page, '/methodology?scenario=no-results');
  await captureScreen(page, 'methodology');

  await pressButton(page, 'Worked example for Consistency');
  await pressButton(page, 'Worked example for Attention Index');
  for (const [suffix, name] of Object.entries(HEADINGS)) {
    await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
    await captureScreen(page, `methodology-${suffix}`);
  }
});
