import { launchApp, pressButton } from '@test/app';
import { pressNotification } from '@test/device';
import { submitFocusSetup } from '@test/focus';
import { createFakeServices } from '@test/services.fake';

it.each([
  ['dailyReminder', '/daily'],
  ['weeklyReminder', '/assessment'],
])('after a launch by %s opens %s', async (id, expectedPath) => {
  const services = createFakeServices();
  services.notifier.pressNotification(id);

  const app = await launchApp({ services });

  expect(app.getPathname()).toBe(expectedPath);
});

it('opens the countdown from its notification', async () => {
  const app = await launchApp({ url: '/focus' });
  await submitFocusSetup();
  await pressButton('Minimise');

  await pressNotification(app.services.notifier, 'focusCountdown');

  expect(app.getPathname()).toBe('/countdown');
});

it('ignores a press during a timed task', async () => {
  const app = await launchApp({ url: '/assessment' });
  await pressButton('Begin test');

  await pressNotification(app.services.notifier, 'dailyReminder');

  expect(app.getPathname()).toBe('/assessment');
});
