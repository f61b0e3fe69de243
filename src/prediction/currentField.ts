import { type BasisFunction, createHarmonicBasis } from '@/prediction/astronomy';
import { DRY_DEPTH_M } from '@/prediction/drying';
import { type Bounds, containsPosition, type Position } from '@/prediction/geometry';
import { getGridPosition } from '@/prediction/gridSearch';
import {
  findCurrentWeights,
  interpolateNodeValues,
  type NodeWeights,
} from '@/prediction/gridWeights';
import { evaluateNodes } from '@/prediction/harmonicTerms';
import { findCoarseGridWeights } from '@/prediction/coarseGridWeights';
import { memoiseByObject } from '@/prediction/memoise';
import type {
  BayModel,
  CurrentGrid,
  LevelGrid,
  NodeGrid,
  TidalModel,
} from '@/prediction/tidalModel';

/** One bay at one instant. The first five arrays have one entry for each node of `grid`. */
export interface BayField {
  grid: CurrentGrid;
  nodePositions: Position[];
  /** Zero on a dry bank. */
  eastMps: Float32Array;
  northMps: Float32Array;
  /** The tide included. At or under `DRY_DEPTH_M` the node is dry. */
  waterDepthsM: Float32Array;
  levelWeights: NodeWeights[];
  levelGrid: LevelGrid;
  /** For each node of `levelGrid`. */
  levelHeightsM: Float32Array;
}

/** The current at every node at one instant, for drawing. */
export interface CurrentField {
  model: TidalModel;
  bays: BayField[];
  getCurrentBasis: BasisFunction;
  getLevelBasis: BasisFunction;
}

export interface Velocity {
  eastMps: number;
  northMps: number;
}

/** The position of each node, in node order. */
function listNodePositions(grid: CurrentGrid): Position[] {
  const positions: Position[] = [];
  grid.nodeIndexes.forEach((node, gridIndex) => {
    if (node >= 0) positions.push(getGridPosition(grid, gridIndex));
  });
  return positions;
}

function createBayField(model: TidalModel, { currents, levels }: BayModel): BayField {
  const nodePositions = listNodePositions(currents);
  return {
    grid: currents,
    nodePositions,
    eastMps: new Float32Array(nodePositions.length),
    northMps: new Float32Array(nodePositions.length),
    waterDepthsM: new Float32Array(nodePositions.length),
    levelWeights: nodePositions.map((position) =>
      findCoarseGridWeights(levels, model.waterMask, position),
    ),
    levelGrid: levels,
    levelHeightsM: new Float32Array(levels.levelTerms.majorScales.length),
  };
}

/** Allocates a field. It holds no instant until `updateCurrentField` is called. */
export function createCurrentField(model: TidalModel): CurrentField {
  return {
    model,
    bays: model.bays.map((bay) => createBayField(model, bay)),
    getCurrentBasis: createHarmonicBasis(model.currentConstituents),
    getLevelBasis: createHarmonicBasis(model.levelConstituents),
  };
}

const listNodes = memoiseByObject(({ nodeIndexes }: NodeGrid) =>
  Int32Array.from(nodeIndexes).filter((node) => node >= 0),
);

/** With `bounds`, only the nodes inside them are updated, and the others keep their values. */
export function updateCurrentField(field: CurrentField, timeMs: number, bounds?: Bounds): void {
  const currentBasis = field.getCurrentBasis(timeMs);
  const levelBasis = field.getLevelBasis(timeMs);
  for (const bay of field.bays) {
    const { grid, eastMps, northMps, waterDepthsM, levelHeightsM, levelWeights } = bay;
    const nodes = bounds
      ? listNodes(grid).filter((node) => containsPosition(bounds, bay.nodePositions[node]))
      : listNodes(grid);
    evaluateNodes(grid.eastTerms, nodes, currentBasis, eastMps);
    evaluateNodes(grid.northTerms, nodes, currentBasis, northMps);
    evaluateNodes(bay.levelGrid.levelTerms, listNodes(bay.levelGrid), levelBasis, levelHeightsM);
    for (const node of nodes) {
      const heightM = interpolateNodeValues(levelHeightsM, levelWeights[node]);
      waterDepthsM[node] = grid.depthsM[node] + heightM;
      if (waterDepthsM[node] <= DRY_DEPTH_M) {
        eastMps[node] = 0;
        northMps[node] = 0;
      }
    }
  }
}

/** Writes the velocity into `output`. False on land, on a dry bank and outside the model. */
export function sampleCurrentField(
  field: CurrentField,
  position: Position,
  output: Velocity,
): boolean {
  const weights = findCurrentWeights(field.model, position);
  if (!weights) return false;
  const bay = field.bays[weights.bayIndex];
  if (interpolateNodeValues(bay.waterDepthsM, weights) <= DRY_DEPTH_M) return false;
  output.eastMps = interpolateNodeValues(bay.eastMps, weights);
  output.northMps = interpolateNodeValues(bay.northMps, weights);
  return true;
}
