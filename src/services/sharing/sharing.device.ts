import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './sharing';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function createDeviceSharing(): Sharing {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },

    // The file outlives the call, because an Android app can read it after the sheet has closed.
    async shareFile({ name, mimeType, text }) {
      const file = new File(getExportDirectory(), name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },

    clearExportedFiles() {
      const directory = getExportDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
