import type { FileStore } from '@/services/fileStore';

const KEY_PREFIX = 'file:';

/** Keeps each file in localStorage, whose quota stands in for a full disk. */
export const browserFileStore: FileStore = {
  listFileNames: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
  async readText(fileName) {
    const text = localStorage.getItem(KEY_PREFIX + fileName);
    if (text === null) throw new Error(`File ${fileName} does not exist`);
    return text;
  },
  async appendText(fileName, text) {
    const key = KEY_PREFIX + fileName;
    localStorage.setItem(key, (localStorage.getItem(key) ?? '') + text);
  },
  deleteFile: async (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
};
