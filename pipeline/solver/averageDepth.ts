import type { Bounds } from '@/prediction/geometry';
import type { DepthQuality as DepthQualityName } from '@/prediction/tidalModel';

import { DepthQuality, type DepthModel } from '../depth/depthModel';

export interface DepthAverage {
  waterFraction: number;
  /** Mean over the water, below chart datum. NaN if there is no water. */
  depthM: number;
  quality: DepthQualityName;
}

/**
 * Averages the depth model over `bounds`, widened to whole raster cells. Estimated depths below
 * chart datum are multiplied by `estimatedDepthFactor`.
 */
export function averageDepth(
  { grid, depthM, quality }: DepthModel,
  bounds: Bounds,
  estimatedDepthFactor: number,
): DepthAverage {
  const firstColumn = Math.floor((bounds.west - grid.westLon) / grid.lonStepDeg);
  const lastColumn = Math.floor((bounds.east - grid.westLon) / grid.lonStepDeg);
  const firstRow = Math.floor((grid.northLat - bounds.north) / grid.latStepDeg);
  const lastRow = Math.floor((grid.northLat - bounds.south) / grid.latStepDeg);
  let waterCount = 0;
  let estimatedCount = 0;
  let beyondCeilingCount = 0;
  let depthSumM = 0;
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const index = row * grid.columnCount + column;
      if (quality[index] === DepthQuality.Land) continue;
      const isEstimated = quality[index] === DepthQuality.Estimated;
      waterCount++;
      if (isEstimated) estimatedCount++;
      if (quality[index] === DepthQuality.BeyondCeiling) beyondCeilingCount++;
      depthSumM += depthM[index] * (isEstimated && depthM[index] > 0 ? estimatedDepthFactor : 1);
    }
  }

  const getQuality = (): DepthQualityName => {
    if (beyondCeilingCount > waterCount / 2) return 'deeperThanSurvey';
    return estimatedCount > waterCount / 2 ? 'estimated' : 'surveyed';
  };
  return {
    waterFraction: waterCount / ((lastRow - firstRow + 1) * (lastColumn - firstColumn + 1)),
    depthM: depthSumM / waterCount,
    quality: getQuality(),
  };
}
