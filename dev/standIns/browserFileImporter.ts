import type { FileImporter, ImportedFile } from '@/services/fileImporter';

const sharedFilesByUrl = new Map<string, ImportedFile>();

function pickFile(): Promise<ImportedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files ?? [];
      resolve({
        name: file.name,
        getSizeBytes: () => file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        release: () => undefined,
      });
    });
    input.click();
  });
}

/** Returns a URL such as the one with which Android delivers `file` to the app. */
export function registerSharedFile(file: ImportedFile): string {
  const url = `content://preview/${sharedFilesByUrl.size}`;
  sharedFilesByUrl.set(url, file);
  return url;
}

export const browserFileImporter: FileImporter = {
  pickFile,
  openIncomingFile(url) {
    const file = sharedFilesByUrl.get(url);
    if (!file) throw new Error(`No file was registered for url ${url}`);
    return file;
  },
};
