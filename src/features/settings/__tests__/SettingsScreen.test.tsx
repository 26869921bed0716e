import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl, restartApp } from '@test/app';
import { buildFocusSession } from '@test/builders';
import { advanceTime } from '@test/clock';
import { setReduceMotion } from '@test/device';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '4.5.6' } },
}));

const launchSettings = (options = {}) => launchApp({ url: '/settings', ...options });

async function selectAppearance(label) {
  await pressButton(/^Appearance/);
  await pressControl('radio', label);
  await pressButton('Done');
}

describe('Display', () => {
  it.each([
    ['light', 'Dark', '#EEEEF9'],
    ['dark', 'Light', '#15162E'],
  ])('changes the appearance from %s to %s at once', async (appearance, label, expectedColor) => {
    await launchSettings({ settings: { appearance } });

    await selectAppearance(label);

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: expectedColor });
  });

  it('keeps the appearance after a restart', async () => {
    const { services } = await launchSettings();
    await selectAppearance('Dark');

    await restartApp(services, '/settings');

    expect(screen.getByRole('button', { name: 'Appearance: Dark' })).toBeOnTheScreen();
  });

  it('follows Reduce Motion while the screen is open', async () => {
    await launchSettings();

    await setReduceMotion(true);

    expect(screen.getByText('On in system settings')).toBeOnTheScreen();
  });
});

describe('Export CSV', () => {
  it('shares a dated file of the history', async () => {
    const { services } = await launchSettings({ sessions: [buildFocusSession()] });

    await pressButton('Export CSV');

    expect(services.sharing.exportedFiles).toEqual([
      {
        name: 'fovea-history-2027-01-09.csv',
        mimeType: 'text/csv',
        text: expect.stringMatching(/\r\nfocus,.*,25$/),
      },
    ]);
  });

  it('is disabled until the share sheet closes', async () => {
    const { services } = await launchSettings();
    services.sharing.shareFile = () => new Promise(() => undefined);

    await pressButton('Export CSV');

    expect(screen.getByRole('button', { name: 'Exporting CSV' })).toBeDisabled();
  });

  it('reports a failure', async () => {
    const { services } = await launchSettings();
    services.sharing.shouldFail = true;

    await pressButton('Export CSV');

    expect(screen.getByText('Couldn’t export your history')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  async function typeConfirmation(text) {
    const app = await launchSettings({ sessions: [buildFocusSession(), buildFocusSession()] });
    await pressButton('Delete all data');
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
    await advanceTime(0);
    return app;
  }

  it('says how many sessions it removes', async () => {
    await typeConfirmation('');

    expect(screen.getByText(/This removes 2 sessions/)).toBeOnTheScreen();
  });

  it.each(['', 'DELET', 'delete'])('is not confirmed by "%s"', async (text) => {
    await typeConfirmation(text);

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('ignores spaces around the confirmation', async () => {
    await typeConfirmation(' DELETE ');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeEnabled();
  });

  it('keeps the data when cancelled', async () => {
    const { services } = await typeConfirmation('DELETE');

    await pressButton('Cancel');

    expect(services.storage.values.has('fovea:sessions:2027-01')).toBe(true);
  });

  it('reports a failure', async () => {
    const { services } = await typeConfirmation('DELETE');
    services.storage.failWritesAfter(0);

    await pressButton('Delete everything');

    expect(screen.getByText('Couldn’t delete everything')).toBeOnTheScreen();
  });
});

it.each([
  ['Back up or restore', '/backup'],
  ['Methodology', '/methodology'],
  ['Privacy', '/privacy'],
  ['Terms', '/terms'],
])('the row "%s" opens %s', async (label, expectedPath) => {
  const app = await launchSettings();

  await pressButton(label);

  expect(app.getPathname()).toBe(expectedPath);
});

it('shows the version from the app config', async () => {
  await launchSettings();

  expect(screen.getByText('4.5.6')).toBeOnTheScreen();
});
