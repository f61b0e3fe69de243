import type { Position } from '@/prediction/geometry';
import {
  findBilinearWeights,
  findNearestWeights,
  type NodeWeights,
} from '@/prediction/gridWeights';
import type { LevelGrid, WaterMask } from '@/prediction/tidalModel';
import { crossesLand } from '@/prediction/waterMask';

const SEARCH_RADIUS_CELLS = 2;

/**
 * Weights on the level grid for a position that has current data. That grid is too coarse to
 * enter every inlet, so the last resort is its nearest node.
 */
export function findLevelWeights(
  grid: LevelGrid,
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
    findNearestWeights(grid, position, Infinity, () => true);
  if (!found) throw new Error('The level grid has no nodes.');
  return found;
}
