import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp, openTab, pressButton, pressControl, readStoredData } from '@test/app';
import { buildFocusSession } from '@test/builders';
import { advanceTime } from '@test/clock';
import { suspendApp } from '@test/device';
import { submitFocusSetup, typeTaskName } from '@test/focus';

const launchSetup = (options = {}) => launchApp({ url: '/focus', ...options });
const getOption = (name) => screen.getByRole('radio', { name });

it.each([
  ['   ', 'Name the task you’ll focus on.'],
  ['a'.repeat(81), 'Shorten the name to 80 characters or fewer.'],
])('refuses the task name "%s"', async (taskName, expectedMessage) => {
  const app = await launchSetup();

  await submitFocusSetup([], taskName);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(app.getPathname()).toBe('/focus');
});

it.each(['a'.repeat(80), '📚'.repeat(80), 'مراجعة التقرير', '<b>R&D</b>'])(
  'shows the task name %s as typed, on the lock screen too',
  async (taskName) => {
    const { services } = await launchSetup();

    await submitFocusSetup([], taskName);

    expect(screen.getByRole('heading', { name: taskName })).toBeOnTheScreen();
    expect(services.liveCountdown.getDisplay().taskName).toBe(taskName);
  },
);

it('opens one countdown and saves one session after a double tap on Start', async () => {
  const app = await launchSetup();
  typeTaskName('Write');
  const startButton = screen.getByRole('button', { name: 'Start focus' });

  act(() => {
    fireEvent.press(startButton);
    fireEvent.press(startButton);
  });
  await advanceTime(0);
  await pressButton('End');
  await pressButton('Done');

  expect((await readStoredData(app.services)).sessions).toHaveLength(1);
  expect(app.getPathname()).toBe('/focus');
});

it('remembers the choices of the latest session', async () => {
  const session = buildFocusSession({ taskName: 'Read', plannedMin: 90, ambience: 'deepfield' });

  await launchSetup({ sessions: [session], hasPro: true });

  expect(screen.getByLabelText('One task')).toHaveDisplayValue('Read');
  expect(getOption('90 min')).toBeChecked();
  expect(getOption('Deep field')).toBeChecked();
});

it('offers 25 minutes in place of a remembered Pro length after Pro has lapsed', async () => {
  await launchSetup({ sessions: [buildFocusSession({ plannedMin: 90 })] });

  expect(getOption('25 min')).toBeChecked();
});

it('keeps the free length when the paywall is closed', async () => {
  await launchSetup();
  await pressControl('radio', '10 min');
  await pressControl('radio', /^45 min/);

  await pressButton('Close');

  expect(getOption('10 min')).toBeChecked();
});

it('selects the locked length that was pressed once Pro is active', async () => {
  const { services } = await launchSetup();
  await pressControl('radio', /^45 min/);
  await pressButton('Close');

  services.billing.activateSubscription();
  await suspendApp(1000);

  expect(getOption('45 min')).toBeChecked();
});

it('previews an ambience until the tab is left', async () => {
  const { services } = await launchSetup();

  await pressControl('radio', 'Brown noise');
  expect(services.ambiencePlayer.getPlayingSound()).toBe('brown');

  await openTab('History');
  expect(services.ambiencePlayer.getPlayingSound()).toBeNull();
});
