import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDeviceFilePicker } from '../filePicker.device';

const { pickFile } = createDeviceFilePicker();

function selectFile(text) {
  const file = new File(Paths.cache, 'picked.json');
  file.write(text);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
  return file;
}

it('resolves to null when the user cancels', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

  expect(await pickFile()).toBeNull();
});

it('reports the size in bytes', async () => {
  selectFile('■■');

  expect((await pickFile()).sizeBytes).toBe(6);
});

it('reads the text of the file', async () => {
  selectFile('■■');

  const pickedFile = await pickFile();

  expect(await pickedFile.readText()).toBe('■■');
});

it('removes the copy on iOS and keeps the original on Android', async () => {
  const file = selectFile('{}');
  const pickedFile = await pickFile();

  await pickedFile.readText();

  expect(file.exists).toBe(Platform.select({ ios: false, android: true }));
});
