import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileSharer } from '@/services/fileSharer';

export const nativeFileSharer: FileSharer = {
  async shareFile({ fileName, text, mimeType }) {
    // The receiving app may read the file after `shareAsync` resolves, so the system evicts it.
    const file = new File(Paths.cache, 'exports', fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
