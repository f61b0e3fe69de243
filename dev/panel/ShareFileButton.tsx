import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { redirectIncomingUrl } from '@/spots/incomingFiles';
import { ActionButton } from '@/ui/ActionButton';

import { browserFileImporter, registerSharedFile } from '../standIns/browserFileImporter';

/** Hands a local file to the app as a share. A phone has its own share sheet for this. */
export function ShareFileButton({ onShared }: { onShared(): void }): ReactElement | null {
  if (Platform.OS !== 'web') return null;

  async function shareFile(): Promise<void> {
    const file = await browserFileImporter.pickFile();
    if (!file) return;
    onShared();
    redirectIncomingUrl({ path: registerSharedFile(file), initial: false });
  }

  return <ActionButton kind="secondary" label="Share a file to the app" onPress={shareFile} />;
}
