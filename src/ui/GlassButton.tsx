import type { ReactElement } from 'react';

import { GlassSurface } from './GlassSurface';
import { IconButton, type IconButtonProps } from './IconButton';
import { MIN_TOUCH_SIZE } from './theme';

export function GlassButton(props: Omit<IconButtonProps, 'background'>): ReactElement {
  return (
    <GlassSurface style={{ borderRadius: MIN_TOUCH_SIZE / 2 }}>
      <IconButton {...props} background={null} />
    </GlassSurface>
  );
}
