import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { dismissStorageFault, storageFaultStore } from '@/storage/storageFaultStore';

import { Callout } from './Callout';

/** Shows the oldest storage fault that the user has not dismissed. */
export function StorageFaultNotice(): ReactElement | null {
  const [message] = useSnapshot(storageFaultStore).messages;
  if (!message) return null;
  return <Callout tone="error" message={message} onDismiss={() => dismissStorageFault(message)} />;
}
