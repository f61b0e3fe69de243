import type { ReactElement } from 'react';

import { Sheet } from '@/ui/Sheet';

import { DisclaimerText } from './DisclaimerText';

export function DisclaimerSheet(): ReactElement {
  return (
    <Sheet title="Disclaimer" subtitle="Read before you go in">
      <DisclaimerText />
    </Sheet>
  );
}
