import { proxy, subscribe } from 'valtio';

import { isFileUrl, isShareUrl } from '@/services/fileImporter';
import type { Services } from '@/services/services';

import { openImportFile } from './importStore';

/** Holds a file's URL until the navigator is mounted, which may be after the disclaimer. */
const pendingFileStore = proxy<{ url: string | null }>({ url: null });

/**
 * Keeps a file's URL from the router, which would treat it as an unknown route. Returns the path
 * for the router to open, or null to stay on the current screen.
 */
export function redirectIncomingUrl(event: { path: string; initial: boolean }): string | null {
  if (!isFileUrl(event.path) && !isShareUrl(event.path)) return event.path;
  pendingFileStore.url = event.path;
  return event.initial ? '/' : null;
}

/** Opens the import sheet for a pending file and for each later one. Returns a stop function. */
export function startIncomingFileHandling({ fileImporter }: Services): () => void {
  function openPendingFile(): void {
    const { url } = pendingFileStore;
    if (url === null) return;
    pendingFileStore.url = null;
    openImportFile(fileImporter.openIncomingFile(url));
  }
  openPendingFile();
  return subscribe(pendingFileStore, openPendingFile);
}
