import { findAxisIndex } from '@/prediction/gridSearch';
import type { GridAxes } from '@/prediction/tidalModel';

import {
  convertPositionToWorld,
  convertToScreen,
  convertToWorld,
  convertWorldToPosition,
  type Point,
  type View,
} from '../geometry/mercator';
import { doRectanglesOverlap } from '../geometry/rectangles';

/** Returns the fractional index of `value` on an ascending axis, clamped to the axis. */
export function getAxisCoordinate(axis: Float64Array, value: number): number {
  const index = findAxisIndex(axis, value);
  if (index < 0) return 0;
  if (index === axis.length - 1) return index;
  return index + (value - axis[index]) / (axis[index + 1] - axis[index]);
}

/**
 * Maps a drawing buffer to a grid. The map never rotates, so a pixel's grid column depends only on
 * its x and its grid row only on its y. Returns two rows of equal length: the grid column of each
 * pixel from the left, then the grid row of each pixel from the bottom.
 */
export function createGridCoordinates(
  axes: GridAxes,
  view: View,
  bufferWidth: number,
  bufferHeight: number,
): Float32Array {
  const length = Math.max(bufferWidth, bufferHeight);
  const coordinates = new Float32Array(2 * length);
  for (let pixel = 0; pixel < length; pixel++) {
    const x = ((pixel + 0.5) / bufferWidth) * view.width;
    const y = (1 - (pixel + 0.5) / bufferHeight) * view.height;
    const { lat, lon } = convertWorldToPosition(convertToWorld(view, { x, y }));
    coordinates[pixel] = getAxisCoordinate(axes.lons, lon);
    coordinates[length + pixel] = getAxisCoordinate(axes.lats, lat);
  }
  return coordinates;
}

/** Covers the arrows whose centres lie just off the screen. */
const VIEW_MARGIN_PX = 50;

export function isGridInView({ lons, lats }: GridAxes, view: View): boolean {
  const getScreen = (lat: number, lon: number): Point =>
    convertToScreen(view, convertPositionToWorld({ lat, lon }));
  const topLeft = getScreen(lats[lats.length - 1], lons[0]);
  const bottomRight = getScreen(lats[0], lons[lons.length - 1]);
  const frame = { ...topLeft, width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y };
  return doRectanglesOverlap(
    frame,
    { x: 0, y: 0, width: view.width, height: view.height },
    VIEW_MARGIN_PX,
  );
}
