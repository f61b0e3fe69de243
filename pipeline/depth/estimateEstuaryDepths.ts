import { computeDistancesM } from './distanceField';
import {
  createMask,
  getCellCentre,
  getCellSizeM,
  getGridCoordinates,
  type Grid,
  type LonLat,
} from './grid';
import { rasterisePolygons, sampleSpline, type PolygonRings } from './rasterise';
import { interpolateScatteredValues, type ScatteredValue } from './scatteredValues';
import { blurRaster } from './smoothing';

/** Vertices of `[lon, lat, depthM, halfWidthM]`. */
export type Centreline = number[][];

export interface EstuaryFeatures {
  land: PolygonRings[];
  flats: PolygonRings[];
  channels: Centreline[];
  shoals: Centreline[];
  shelfDepths: ScatteredValue[];
}

/** Height of a flat above chart datum: a rise from its edge, plus a rise towards the shore. */
const FLAT_PLATEAU_HEIGHT_M = 0.45;
const FLAT_EDGE_SCALE_M = 200;
const FLAT_SHORE_RISE_M = 1.3;
const FLAT_SHORE_SCALE_M = 600;
/** Distance from the low-water line at which the depth reaches 63% of the shelf depth. */
const SHELF_SCALE_M = 400;
/** Channels shoal to the shore over this distance, so that they leave no cliff at a headland. */
const SHORE_TAPER_M = 70;
const SHELF_DISTANCE_EXPONENT = 4;
const SMOOTHING_RADIUS_M = 35;

/** Depth below chart datum in every cell of `grid`, land included, from outlines and centrelines. */
export function estimateEstuaryDepths(grid: Grid, features: EstuaryFeatures): Float32Array {
  const isLand = rasterisePolygons(grid, features.land);
  const isFlat = rasterisePolygons(grid, features.flats);
  const isDry = createMask(grid, (index) => isLand[index] === 1 || isFlat[index] === 1);
  const shoreDistancesM = computeDistancesM(grid, isLand);
  const lowWaterDistancesM = computeDistancesM(grid, isDry);
  const edgeDistancesM = computeDistancesM(
    grid,
    createMask(grid, (index) => !isDry[index]),
  );

  const baseM = shoreDistancesM.map((shoreDistanceM, index) => {
    if (isDry[index]) {
      const shoreRiseM = FLAT_SHORE_RISE_M * Math.exp(-shoreDistanceM / FLAT_SHORE_SCALE_M);
      const edgeFactor = 1 - Math.exp(-edgeDistancesM[index] / FLAT_EDGE_SCALE_M);
      return -(FLAT_PLATEAU_HEIGHT_M + shoreRiseM) * edgeFactor;
    }
    const position = getCellCentre(grid, index);
    const shelfDepthM = interpolateScatteredValues(
      features.shelfDepths,
      position,
      SHELF_DISTANCE_EXPONENT,
    );
    return shelfDepthM * (1 - Math.exp(-lowWaterDistancesM[index] / SHELF_SCALE_M));
  });

  const withChannelsM = applyCentrelines(grid, baseM, features.channels, Math.max).map(
    (depthM, index) =>
      depthM + (baseM[index] - depthM) * Math.exp(-shoreDistancesM[index] / SHORE_TAPER_M),
  );
  const withShoalsM = applyCentrelines(grid, withChannelsM, features.shoals, Math.min);
  return blurRaster(grid, withShoalsM, SMOOTHING_RADIUS_M);
}

/**
 * Blends `baseM` towards each centreline's depth with a bell-shaped cross-section. `selectDepth`
 * resolves overlaps: `Math.max` only deepens, and `Math.min` only shoals.
 */
function applyCentrelines(
  grid: Grid,
  baseM: Float32Array,
  centrelines: Centreline[],
  selectDepth: (first: number, second: number) => number,
): Float32Array {
  const resultM = baseM.slice();
  const samples = centrelines.flatMap((centreline) => sampleSpline(grid, centreline));
  for (const [lon, lat, depthM, halfWidthM] of samples) {
    const position: LonLat = [lon, lat];
    const [centreColumn, centreRow] = getGridCoordinates(grid, position);
    const radius = halfWidthM / getCellSizeM(grid);
    const firstColumn = Math.max(0, Math.ceil(centreColumn - radius));
    const lastColumn = Math.min(grid.columnCount - 1, centreColumn + radius);
    const lastRow = Math.min(grid.rowCount - 1, centreRow + radius);
    for (let row = Math.max(0, Math.ceil(centreRow - radius)); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const squaredOffset = ((column - centreColumn) ** 2 + (row - centreRow) ** 2) / radius ** 2;
        if (squaredOffset >= 1) continue;
        const index = row * grid.columnCount + column;
        const weight = (1 - squaredOffset) * Math.sqrt(1 - squaredOffset);
        resultM[index] = selectDepth(
          resultM[index],
          baseM[index] + weight * (depthM - baseM[index]),
        );
      }
    }
  }
  return resultM;
}
