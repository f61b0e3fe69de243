import { type ReactElement, useState } from 'react';

import { useServices } from '@/services/services';
import { Callout } from '@/ui/Callout';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { createCalendarFile } from '../calendarFile';
import { formatSharedWindow, type WindowDetails } from '../windowText';

export function ShareWindowButtons({ details }: { details: WindowDetails }): ReactElement {
  const { fileSharer } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  async function runShare(share: () => Promise<void>): Promise<void> {
    setHasFailed(false);
    try {
      await share();
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="share-outline"
          title="Share as text"
          onPress={() => void runShare(() => fileSharer.shareText(formatSharedWindow(details)))}
        />
        <ListRow
          icon="calendar-outline"
          title="Share as a calendar event"
          onPress={() => void runShare(() => fileSharer.shareFile(createCalendarFile(details)))}
        />
      </RowGroup>
      {hasFailed && (
        <Callout tone="error" message="This window could not be shared. Please try again." />
      )}
    </>
  );
}
