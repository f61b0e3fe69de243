import type { ReactElement } from 'react';

import { ActionButton } from '@/ui/ActionButton';
import { EmptyState } from '@/ui/EmptyState';
import { Sheet } from '@/ui/Sheet';
import { returnToMap } from '@/ui/sheetNavigation';

export function UnknownRouteScreen(): ReactElement {
  return (
    <Sheet title="Page not found">
      <EmptyState
        icon="compass"
        title="That link is off our chart"
        message="It may be mistyped, or meant for another version of Bayturn."
      >
        <ActionButton label="Back to the map" onPress={returnToMap} />
      </EmptyState>
    </Sheet>
  );
}
