import {
  type Bounds,
  getPlanarDistanceM,
  METRES_PER_DEGREE_LAT,
  METRES_PER_DEGREE_LON,
  type Position,
} from '@/prediction/geometry';
import type { WaterMask } from '@/prediction/tidalModel';

/** Slightly under the mask's cell size, so that a path samples every cell that it crosses. */
const PATH_STEP_M = 20;
/** The mask and its source place the shoreline to within this distance. */
const SHORELINE_TOLERANCE_M = 30;

function getColumn({ bounds, columnCount }: WaterMask, lon: number): number {
  return Math.floor(((lon - bounds.west) / (bounds.east - bounds.west)) * columnCount);
}

function getRow({ bounds, rowCount }: WaterMask, lat: number): number {
  return Math.floor(((lat - bounds.south) / (bounds.north - bounds.south)) * rowCount);
}

/** Number of the row's transitions at or before `column`. An odd count means water. */
function countTransitions(mask: WaterMask, row: number, column: number): number {
  if (!(row >= 0 && row < mask.rowCount && column < mask.columnCount)) return 0;
  const start = mask.rowOffsets[row];
  const end = mask.rowOffsets[row + 1];
  let index = start;
  while (index < end && mask.transitionColumns[index] <= column) index++;
  return index - start;
}

/** Whether the position is below the high-water line. False outside the mask. */
export function isWaterAt(mask: WaterMask, { lat, lon }: Position): boolean {
  return countTransitions(mask, getRow(mask, lat), getColumn(mask, lon)) % 2 === 1;
}

/** Like `isWaterAt`, but also true on the shoreline itself, such as at the foot of a pier. */
export function isAtOrBesideWater(mask: WaterMask, { lat, lon }: Position): boolean {
  const latStep = SHORELINE_TOLERANCE_M / METRES_PER_DEGREE_LAT;
  const lonStep = SHORELINE_TOLERANCE_M / METRES_PER_DEGREE_LON;
  return (
    isWaterAt(mask, { lat, lon }) ||
    isWaterAt(mask, { lat: lat + latStep, lon }) ||
    isWaterAt(mask, { lat: lat - latStep, lon }) ||
    isWaterAt(mask, { lat, lon: lon + lonStep }) ||
    isWaterAt(mask, { lat, lon: lon - lonStep })
  );
}

export function containsOnlyWater(mask: WaterMask, bounds: Bounds): boolean {
  const westColumn = getColumn(mask, bounds.west);
  const eastColumn = getColumn(mask, bounds.east);
  const lastRow = getRow(mask, bounds.north);
  for (let row = getRow(mask, bounds.south); row <= lastRow; row++) {
    const count = countTransitions(mask, row, westColumn);
    if (count % 2 === 0 || count !== countTransitions(mask, row, eastColumn)) return false;
  }
  return true;
}

/**
 * Whether the straight path crosses land. Land that touches either end does not count: a grid
 * point whose cell is mostly water can itself lie just inshore.
 */
export function crossesLand(mask: WaterMask, from: Position, to: Position): boolean {
  const stepCount = Math.max(1, Math.ceil(getPlanarDistanceM(from, to) / PATH_STEP_M));
  let hasReachedWater = false;
  let hasReachedLandAgain = false;
  for (let step = 0; step <= stepCount; step++) {
    const fraction = step / stepCount;
    const isWater = isWaterAt(mask, {
      lat: from.lat + (to.lat - from.lat) * fraction,
      lon: from.lon + (to.lon - from.lon) * fraction,
    });
    if (isWater && hasReachedLandAgain) return true;
    if (isWater) hasReachedWater = true;
    else if (hasReachedWater) hasReachedLandAgain = true;
  }
  return false;
}
