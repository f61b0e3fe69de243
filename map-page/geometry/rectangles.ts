import type { ScreenRectangle } from '@/map/protocol/messages';

import { clamp } from './clamp';
import type { Point } from './mercator';

export function createCenteredRectangle(
  center: Point,
  width: number,
  height: number,
): ScreenRectangle {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Returns true if the rectangles overlap or are closer than `gapPx` on both axes. */
export function doRectanglesOverlap(a: ScreenRectangle, b: ScreenRectangle, gapPx = 0): boolean {
  return (
    a.x < b.x + b.width + gapPx &&
    b.x < a.x + a.width + gapPx &&
    a.y < b.y + b.height + gapPx &&
    b.y < a.y + a.height + gapPx
  );
}

export function isRectangleInside(inner: ScreenRectangle, outer: ScreenRectangle): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** Returns 0 for a point inside the rectangle. */
export function getDistanceToRectangle({ x, y }: Point, rectangle: ScreenRectangle): number {
  return Math.hypot(
    x - clamp(x, rectangle.x, rectangle.x + rectangle.width),
    y - clamp(y, rectangle.y, rectangle.y + rectangle.height),
  );
}
