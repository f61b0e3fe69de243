import type { ComponentType, ReactNode } from 'react';

export interface SheetLayout {
  /** Heights at which the sheet rests, as ascending fractions of the screen. */
  detents: number[];
  initialDetentIndex: number;
  /** Whether the map stays undimmed and interactive behind the lowest detent. */
  isMapInteractive: boolean;
}

export interface SheetFrameProps {
  layout: SheetLayout;
  children: ReactNode;
}

export interface SheetHost {
  presentation: 'formSheet' | 'transparentModal';
  /** Wraps each sheet's content. */
  Frame: ComponentType<SheetFrameProps>;
}
