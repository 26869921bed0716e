import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, readStoredData } from '@test/app';
import { buildAssessmentSession, buildCircuitSession, buildDrillSession } from '@test/builders';
import { buildBackupText } from '@test/userData';

const sessions = [
  buildAssessmentSession({ daysAgo: 40 }),
  buildDrillSession({ daysAgo: 2 }),
  buildCircuitSession({ daysAgo: 1 }),
];
const backupText = buildBackupText({ sessions });

async function launchBackupScreen(options = {}) {
  return (await launchApp({ url: '/backup', ...options })).services;
}

async function chooseFile(text, options = {}) {
  const services = await launchBackupScreen(options);
  services.storage.writtenKeys = [];
  services.filePicker.selectText(text);
  await pressButton('Choose a backup');
  return services;
}

describe('Create backup', () => {
  it('shares a dated JSON file', async () => {
    const { sharing } = await launchBackupScreen({ sessions });

    await pressButton('Create backup');

    expect(sharing.exportedFiles).toMatchObject([
      { name: 'fovea-backup-2027-01-09.json', mimeType: 'application/json' },
    ]);
  });

  it('is busy until the share sheet closes', async () => {
    const { sharing } = await launchBackupScreen();
    sharing.shareFile = () => new Promise(() => undefined);

    await pressButton('Create backup');

    expect(screen.getByRole('button', { name: 'Create backup' })).toBeBusy();
  });

  it('reports a failure', async () => {
    const { sharing } = await launchBackupScreen();
    sharing.shouldFail = true;

    await pressButton('Create backup');

    expect(screen.getByText('Couldn’t create a backup')).toBeOnTheScreen();
  });
});

describe('a valid backup', () => {
  it('is summarised by what it would add', async () => {
    await chooseFile(backupText, { sessions: sessions.slice(0, 1) });

    expect(screen.getByLabelText('Tests: None new')).toBeOnTheScreen();
    expect(screen.getByLabelText('Drills and circuits: 2 new')).toBeOnTheScreen();
    expect(screen.getByLabelText('Already on this phone: 1')).toBeOnTheScreen();
  });

  it('changes nothing when its summary is cancelled', async () => {
    const { storage } = await chooseFile(backupText);

    await pressButton('Cancel');

    expect(storage.writtenKeys).toEqual([]);
  });

  it('is confirmed with the number of sessions added', async () => {
    await chooseFile(backupText);

    await pressButton('Restore');

    expect(screen.getByText(/Added 3 sessions to History/)).toBeOnTheScreen();
  });

  it('adds nothing when its sessions are already stored', async () => {
    await chooseFile(backupText, { sessions });

    await pressButton('Restore');

    expect(screen.getByText(/no new sessions to add/)).toBeOnTheScreen();
  });

  it('shows a busy state while it is written', async () => {
    const { storage } = await chooseFile(backupText);
    storage.setItem = () => new Promise(() => undefined);

    await pressButton('Restore');

    expect(screen.getByRole('button', { name: 'Restore' })).toBeBusy();
  });

  it('can be restored again after a failed write', async () => {
    const services = await chooseFile(backupText);
    services.storage.failWritesAfter(1);
    await pressButton('Restore');
    services.storage.clearFaults();

    await pressButton('Try again');

    expect((await readStoredData(services)).sessions).toEqual(sessions);
  });
});

describe('an unusable file', () => {
  it.each([
    ['That file is empty', ''],
    ['That backup is incomplete', backupText.slice(0, -40)],
    ['That isn’t a Fovea backup', '{"habits":[]}'],
    ['That backup is from a newer version', buildBackupText({ version: 2 })],
    ['That backup is damaged', buildBackupText({ sessions: [{}] })],
  ])('gets the message "%s"', async (expected, text) => {
    await chooseFile(text);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['That file is too large', 60_000_000],
    ['Couldn’t read that file', 100],
  ])('gets the message "%s" at %d unreadable bytes', async (expected, sizeBytes) => {
    const { filePicker } = await launchBackupScreen();
    const readText = () => Promise.reject(new Error('simulated failure'));
    filePicker.selectedFile = { sizeBytes, readText };

    await pressButton('Choose a backup');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('changes nothing even if only its last session is invalid', async () => {
    const { storage } = await chooseFile(buildBackupText({ sessions: [...sessions, {}] }));

    expect(storage.writtenKeys).toEqual([]);
  });
});

it('shows no message when the file picker is cancelled', async () => {
  await launchBackupScreen();

  await pressButton('Choose a backup');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
