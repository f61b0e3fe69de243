import type { Position } from '@/prediction/geometry';
import {
  findBilinearWeights,
  findNearestWeights,
  type NodeWeights,
} from '@/prediction/gridWeights';
import type { NodeGrid, WaterMask } from '@/prediction/tidalModel';
import { crossesLand } from '@/prediction/waterMask';

const SEARCH_RADIUS_CELLS = 2;

/**
 * Weights on the level or fetch grid for a position that has current data. Those grids are too
 * coarse to enter every inlet, so the last resort is the nearest node.
 */
export function findCoarseGridWeights(
  grid: NodeGrid,
  mask: WaterMask,
  position: Position,
): NodeWeights {
  const found =
    findBilinearWeights(grid, mask, position) ??
    findNearestWeights(
      grid,
      position,
      SEARCH_RADIUS_CELLS,
      (nodePosition) => !crossesLand(mask, position, nodePosition),
    ) ??
    findNearestWeights(grid, position, SEARCH_RADIUS_CELLS, () => true) ??
    findNearestWeights(grid, position, 4 * SEARCH_RADIUS_CELLS, () => true) ??
    findNearestWeights(grid, position, Infinity, () => true);
  if (!found) throw new Error('The grid has no nodes.');
  return found;
}
