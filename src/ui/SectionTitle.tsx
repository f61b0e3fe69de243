import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { GUTTER } from './theme';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="secondary"
      color="secondaryText"
      isBold
      style={{ paddingHorizontal: GUTTER }}
    >
      {children}
    </AppText>
  );
}
