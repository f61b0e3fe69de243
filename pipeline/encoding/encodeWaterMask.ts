import { METRES_PER_DEGREE_LAT, METRES_PER_DEGREE_LON, type Position } from '@/prediction/geometry';
import type { GridAxes, WaterMask } from '@/prediction/tidalModel';

const CELL_SIZE_M = 25;

/** Rasterises `isWaterAt` over the bounding box of `grids`. */
export function encodeWaterMask(
  grids: readonly GridAxes[],
  isWaterAt: (position: Position) => boolean,
): WaterMask {
  const lons = grids.flatMap((grid) => [...grid.lons]);
  const lats = grids.flatMap((grid) => [...grid.lats]);
  const bounds = {
    west: Math.min(...lons),
    south: Math.min(...lats),
    east: Math.max(...lons),
    north: Math.max(...lats),
  };
  const widthDeg = bounds.east - bounds.west;
  const heightDeg = bounds.north - bounds.south;
  const columnCount = Math.ceil((widthDeg * METRES_PER_DEGREE_LON) / CELL_SIZE_M);
  const rowCount = Math.ceil((heightDeg * METRES_PER_DEGREE_LAT) / CELL_SIZE_M);

  const rowOffsets = new Int32Array(rowCount + 1);
  const transitionColumns: number[] = [];
  for (let row = 0; row < rowCount; row++) {
    const lat = bounds.south + ((row + 0.5) / rowCount) * heightDeg;
    let isWater = false;
    for (let column = 0; column < columnCount; column++) {
      const lon = bounds.west + ((column + 0.5) / columnCount) * widthDeg;
      if (isWaterAt({ lat, lon }) !== isWater) {
        isWater = !isWater;
        transitionColumns.push(column);
      }
    }
    rowOffsets[row + 1] = transitionColumns.length;
  }
  return {
    bounds,
    columnCount,
    rowCount,
    rowOffsets,
    transitionColumns: Uint16Array.from(transitionColumns),
  };
}
