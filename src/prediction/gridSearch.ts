import { getPlanarDistanceM, type Position } from '@/prediction/geometry';
import type { GridAxes } from '@/prediction/tidalModel';

/** A site's node is at least this far below chart datum, so it holds water at every tide. */
const MIN_SITE_DEPTH_M = 0.5;
/** About one cell of the current grid along the shore. */
const MAX_OPEN_WATER_DISTANCE_M = 200;
const SITE_SEARCH_RADIUS = 2;

/** Index of the last axis value at or below `value`, or -1 if there is none. */
export function findAxisIndex(axis: ArrayLike<number>, value: number): number {
  let low = -1;
  let high = axis.length;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (axis[middle] <= value) low = middle;
    else high = middle;
  }
  return low;
}

export function getGridPosition({ lons, lats }: GridAxes, gridIndex: number): Position {
  return { lat: lats[Math.floor(gridIndex / lons.length)], lon: lons[gridIndex % lons.length] };
}

/**
 * Grid index (`row * lons.length + column`) of the nearest accepted grid point within `radius`
 * rows and columns of the cell that holds `position`, or -1.
 */
export function findNearestGridIndex(
  axes: GridAxes,
  position: Position,
  radius: number,
  isAccepted: (gridIndex: number) => boolean,
): number {
  const { lons, lats } = axes;
  const cellRow = findAxisIndex(lats, position.lat);
  const cellColumn = findAxisIndex(lons, position.lon);
  const lastRow = Math.min(lats.length - 1, cellRow + 1 + radius);
  const lastColumn = Math.min(lons.length - 1, cellColumn + 1 + radius);
  let nearestIndex = -1;
  let nearestDistanceM = Infinity;
  for (let row = Math.max(0, cellRow - radius); row <= lastRow; row++) {
    for (let column = Math.max(0, cellColumn - radius); column <= lastColumn; column++) {
      const distanceM = getPlanarDistanceM(position, { lat: lats[row], lon: lons[column] });
      const gridIndex = row * lons.length + column;
      if (distanceM < nearestDistanceM && isAccepted(gridIndex)) {
        nearestIndex = gridIndex;
        nearestDistanceM = distanceM;
      }
    }
  }
  return nearestIndex;
}

/**
 * Grid index of the wet node that predicts a site, or -1. A node beside land averages in the zero
 * flow through the shore and understates the stream at a pier's head, so a nearby node with data
 * on all four sides takes precedence. `getDepthM` returns the depth below chart datum, or NaN where
 * the grid has no data.
 */
export function findSiteGridIndex(
  axes: GridAxes,
  site: Position,
  getDepthM: (gridIndex: number) => number,
): number {
  const neighbourOffsets = [-1, 1, -axes.lons.length, axes.lons.length];
  const isWet = (index: number): boolean => getDepthM(index) >= MIN_SITE_DEPTH_M;
  const isNearbyOpenWater = (index: number): boolean =>
    isWet(index) &&
    getPlanarDistanceM(site, getGridPosition(axes, index)) <= MAX_OPEN_WATER_DISTANCE_M &&
    neighbourOffsets.every((offset) => Number.isFinite(getDepthM(index + offset)));
  const openWaterIndex = findNearestGridIndex(axes, site, SITE_SEARCH_RADIUS, isNearbyOpenWater);
  if (openWaterIndex >= 0) return openWaterIndex;
  return findNearestGridIndex(axes, site, SITE_SEARCH_RADIUS, isWet);
}
