import type { MapViewport, ScreenRectangle } from '@/map/protocol/messages';

import type { View } from './mercator';

/** Returns the part of the screen between the status bar and the card or sheet. */
export function getUncoveredArea(view: View, { padding }: MapViewport): ScreenRectangle {
  const height = Math.max(view.height - padding.top - padding.bottom, 0);
  return { x: 0, y: padding.top, width: view.width, height };
}
