import type { ReactElement } from 'react';

import { Icon } from '@/ui/Icon';

export function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <Icon name="checkmark-circle" size={26} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="secondaryText" />
  );
}
