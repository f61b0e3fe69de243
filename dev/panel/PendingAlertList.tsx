import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { formatDateTime } from '@/time/formatTime';
import { ActionButton } from '@/ui/ActionButton';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { browserAlertStore } from '../standIns/browserAlertScheduler';
import { advanceClock, offsetClock } from '../standIns/offsetClock';

/** The alerts that the browser's stand-in holds. Renders nothing on a phone. */
export function PendingAlertList({ onClose }: { onClose(): void }): ReactElement | null {
  const { pendingAlerts } = useSnapshot(browserAlertStore);
  if (pendingAlerts.length === 0) return null;

  function advanceToNextAlert(): void {
    advanceClock(pendingAlerts[0].fireAtMs - offsetClock.getTimeMs());
    onClose();
  }
  return (
    <RowGroup title={`Pending alerts: ${pendingAlerts.length}`}>
      <ActionButton kind="plain" label="Advance to the next alert" onPress={advanceToNextAlert} />
      {pendingAlerts.map(({ id, title, body, fireAtMs }) => (
        <ListRow key={id} title={title} subtitle={`${body}\nFires ${formatDateTime(fireAtMs)}`} />
      ))}
    </RowGroup>
  );
}
