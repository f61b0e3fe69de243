import type { FileSharer } from '@/services/fileSharer';

import { browserSystemUi } from './browserSystemUi';

/** Downloads a shared file, and shows shared text in a dialog. */
export const browserFileSharer: FileSharer = {
  async shareFile({ fileName, text, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async shareText(text) {
    await browserSystemUi.requestConfirmation({
      title: 'Share sheet',
      message: text,
      confirmLabel: 'Done',
    });
  },
};
