import type { ReactElement } from 'react';

import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';

export function PrivacyScreen(): ReactElement {
  return (
    <Sheet title="Privacy" subtitle="No user data is collected">
      <RowGroup footnote="Your phone’s own backup may include Bayturn’s data. Deleting the app removes the data from the phone, so export your spots and tracks first.">
        <ListRow
          icon="shield-checkmark"
          iconColor="slack"
          title="No account, no tracking"
          subtitle="Bayturn has no server, analytics or advertising."
        />
        <ListRow
          icon="phone-portrait"
          title="Your marks stay on your phone"
          subtitle="Spots and tracks leave it only when you export or share them."
        />
        <ListRow
          icon="navigate"
          title="Location only when you ask"
          subtitle="It is used to show your position, place a spot or record a track."
        />
        <ListRow
          icon="cloud-download"
          title="One download: the forecast"
          subtitle="Every phone asks for the same grid over both bays, never for your position. The forecast host sees your internet address, as every website does."
        />
      </RowGroup>
    </Sheet>
  );
}
