import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/fileStore';

const DIRECTORY_NAME = 'files';

function getFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

export const nativeFileStore: FileStore = {
  async listFileNames() {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  readText: async (fileName) => getFile(fileName).text(),
  async appendText(fileName, text) {
    const file = getFile(fileName);
    if (!file.exists) file.create({ intermediates: true });
    // On iOS, `File.write` with `append` raises an Objective-C exception when the disk is full.
    // A handle throws an ordinary error.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(new TextEncoder().encode(text));
    } finally {
      handle.close();
    }
  },
  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
