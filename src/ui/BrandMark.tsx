import type { ReactElement } from 'react';
import { Image } from 'react-native';

import appIcon from '@/assets/images/icon.png';

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={appIcon}
      style={{ width: size, height: size, borderRadius: size * 0.225 }}
    />
  );
}
