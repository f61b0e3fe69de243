import type { ReactElement } from 'react';

import { Sheet } from '@/ui/Sheet';

import { DisclaimerText } from './DisclaimerText';

export function DisclaimerSheet(): ReactElement {
  return (
    <Sheet title="Disclaimer" subtitle="What Bayturn can and cannot tell you">
      <DisclaimerText />
    </Sheet>
  );
}
