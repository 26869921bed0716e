import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createDeviceSharing } from '../sharing.device';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'history.csv', mimeType: 'text/csv', text: 'kind,date' };
const sharing = createDeviceSharing();
const getCachedFile = () => new File(Paths.cache, 'exports', 'history.csv');

afterEach(() => sharing.clearExportedFiles());

it('shares text as a plain message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('■■■ 3/10');

  expect(share).toHaveBeenCalledWith({ message: '■■■ 3/10' });
});

it('shares the URI of the cached file with its MIME type', async () => {
  await sharing.shareFile(CSV_FILE);

  expect(shareAsync).toHaveBeenCalledWith(getCachedFile().uri, { mimeType: 'text/csv' });
});

it('replaces an earlier export of the same name', async () => {
  await sharing.shareFile(CSV_FILE);

  await sharing.shareFile({ ...CSV_FILE, text: 'kind' });

  expect(await getCachedFile().text()).toBe('kind');
});

it('removes exported files', async () => {
  await sharing.shareFile(CSV_FILE);

  sharing.clearExportedFiles();

  expect(getCachedFile().exists).toBe(false);
});

it('leaves other cached files when it removes exported ones', async () => {
  const otherFile = new File(Paths.cache, 'font.ttf');
  otherFile.write('glyphs');
  await sharing.shareFile(CSV_FILE);

  sharing.clearExportedFiles();

  expect(otherFile.exists).toBe(true);
});
