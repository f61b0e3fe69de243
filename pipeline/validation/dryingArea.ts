import { type Bounds, containsPosition } from '@/prediction/geometry';

import type { DepthModel } from '../depth/depthModel';
import { getCellCentre, getCellSizeM } from '../depth/grid';

/** Returns the area of the cells in `bounds` that are seaward of the shoreline and above chart datum. */
export function measureDryingAreaKm2({ grid, depthM }: DepthModel, bounds: Bounds): number {
  const dryingDepthsM = depthM.filter((cellDepthM, index) => {
    const [lon, lat] = getCellCentre(grid, index);
    return cellDepthM < 0 && containsPosition(bounds, { lon, lat });
  });
  return dryingDepthsM.length * (getCellSizeM(grid) / 1000) ** 2;
}
