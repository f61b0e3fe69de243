import { getPlanarDistanceM, type Position } from '@/prediction/geometry';
import { findAxisIndex, findNearestGridIndex, getGridPosition } from '@/prediction/gridSearch';
import { memoiseByObject } from '@/prediction/memoise';
import type { NodeGrid, TidalModel, WaterMask } from '@/prediction/tidalModel';
import { containsOnlyWater, crossesLand, isWaterAt } from '@/prediction/waterMask';

/** Water in a cell with no usable corner takes a node at most this far away. */
const MAX_FALLBACK_DISTANCE_M = 300;

/** Node indexes and their weights, which sum to 1. */
export interface NodeWeights {
  nodes: number[];
  weights: number[];
}

export interface CurrentWeights extends NodeWeights {
  bayIndex: number;
}

enum CellKind {
  Unclassified,
  OpenWater,
  Coastal,
}

const getCellKinds = memoiseByObject((grid: NodeGrid) => new Uint8Array(grid.nodeIndexes.length));

function isCoastalCell(grid: NodeGrid, mask: WaterMask, row: number, column: number): boolean {
  const { lons, lats } = grid;
  const cellKinds = getCellKinds(grid);
  const cellIndex = row * lons.length + column;
  if (cellKinds[cellIndex] === CellKind.Unclassified) {
    const isOpenWater = containsOnlyWater(mask, {
      west: lons[column],
      east: lons[column + 1],
      south: lats[row],
      north: lats[row + 1],
    });
    cellKinds[cellIndex] = isOpenWater ? CellKind.OpenWater : CellKind.Coastal;
  }
  return cellKinds[cellIndex] === CellKind.Coastal;
}

/** Bilinear weights of the cell's corners that have data and are not across land, or null. */
export function findBilinearWeights(
  grid: NodeGrid,
  mask: WaterMask,
  position: Position,
): NodeWeights | null {
  const { lons, lats, nodeIndexes } = grid;
  const row = findAxisIndex(lats, position.lat);
  const column = findAxisIndex(lons, position.lon);
  if (row < 0 || row >= lats.length - 1 || column < 0 || column >= lons.length - 1) return null;

  const northFraction = (position.lat - lats[row]) / (lats[row + 1] - lats[row]);
  const eastFraction = (position.lon - lons[column]) / (lons[column + 1] - lons[column]);
  const isCoastal = isCoastalCell(grid, mask, row, column);
  const nodes: number[] = [];
  const weights: number[] = [];
  let totalWeight = 0;
  for (let corner = 0; corner < 4; corner++) {
    const rowOffset = corner >> 1;
    const columnOffset = corner & 1;
    const gridIndex = (row + rowOffset) * lons.length + column + columnOffset;
    const weight =
      (rowOffset ? northFraction : 1 - northFraction) *
      (columnOffset ? eastFraction : 1 - eastFraction);
    if (weight === 0 || nodeIndexes[gridIndex] < 0) continue;
    if (isCoastal && crossesLand(mask, position, getGridPosition(grid, gridIndex))) continue;
    nodes.push(nodeIndexes[gridIndex]);
    weights.push(weight);
    totalWeight += weight;
  }
  if (nodes.length === 0) return null;
  for (let index = 0; index < weights.length; index++) weights[index] /= totalWeight;
  return { nodes, weights };
}

/** All the weight on the nearest accepted node within `radius` cells, or null. */
export function findNearestWeights(
  grid: NodeGrid,
  position: Position,
  radius: number,
  isAccepted: (nodePosition: Position) => boolean,
): NodeWeights | null {
  const gridIndex = findNearestGridIndex(
    grid,
    position,
    radius,
    (index) => grid.nodeIndexes[index] >= 0 && isAccepted(getGridPosition(grid, index)),
  );
  return gridIndex < 0 ? null : { nodes: [grid.nodeIndexes[gridIndex]], weights: [1] };
}

/** Weights on the current grid for a position that is known to be at or beside water. */
export function findShoreOrWaterWeights(
  { bays, waterMask }: TidalModel,
  position: Position,
): CurrentWeights | null {
  for (let bayIndex = 0; bayIndex < bays.length; bayIndex++) {
    const grid = bays[bayIndex].currents;
    const found =
      findBilinearWeights(grid, waterMask, position) ??
      findNearestWeights(
        grid,
        position,
        1,
        (nodePosition) =>
          getPlanarDistanceM(position, nodePosition) <= MAX_FALLBACK_DISTANCE_M &&
          !crossesLand(waterMask, position, nodePosition),
      );
    if (found) return { bayIndex, nodes: found.nodes, weights: found.weights };
  }
  return null;
}

/** Weights on the current grid, or null on land and outside the model. */
export function findCurrentWeights(model: TidalModel, position: Position): CurrentWeights | null {
  return isWaterAt(model.waterMask, position) ? findShoreOrWaterWeights(model, position) : null;
}

export function interpolateNodeValues(values: ArrayLike<number>, found: NodeWeights): number {
  let sum = 0;
  for (let index = 0; index < found.nodes.length; index++) {
    sum += found.weights[index] * values[found.nodes[index]];
  }
  return sum;
}
