import {
  type Bounds,
  METRES_PER_DEGREE_LAT,
  METRES_PER_DEGREE_LON,
  type Position,
  RADIANS_PER_DEGREE,
} from '@/prediction/geometry';
import { findNearestGridIndex, getGridPosition } from '@/prediction/gridSearch';
import { DEPTH_QUALITIES, type GridAxes } from '@/prediction/tidalModel';

import type { BayConfiguration, SpacingStop } from '../bays/bayConfiguration';
import { getMeanSeaLevelM } from '../depth/chartDatum';
import type { DepthModel } from '../depth/depthModel';
import { averageDepth } from './averageDepth';
import { createAxisEdges } from './gridAxis';
import { getWetIndexes, type SolverGrid } from './solverGrid';
import { measureWaterDistances } from './waterDistance';

const EARTH_ROTATION_RAD_PER_S = 7.2921e-5;
const MIN_CELL_WATER_FRACTION = 0.5;
const MIN_FACE_WATER_FRACTION = 0.2;

/** A cell this far below chart datum never dries, so its level is the tide's. */
const MIN_SUBTIDAL_DEPTH_M = 0.5;
const SUBTIDAL_SEARCH_RADIUS = 40;

/** A bay's solver grid, with the positions of its cell centres. */
export interface BayGrid extends SolverGrid, GridAxes {
  /** Below chart datum; NaN on land. */
  chartDepthsM: Float64Array;
  /** Indexes into `DEPTH_QUALITIES`. */
  depthQualityCodes: Uint8Array;
}

/** Multipliers on a bay's configuration, for the sensitivity runs. */
export interface GridVariation {
  frictionFactor?: number;
  cellSizeFactor?: number;
  estimatedDepthFactor?: number;
}

interface Axis {
  edges: number[];
  centres: Float64Array;
  sizesM: Float64Array;
}

/** Adds one cell at each end for the ring of land that the solver requires. */
function createAxis(stops: readonly SpacingStop[], metresPerDegree: number, factor: number): Axis {
  const inner = createAxisEdges(stops, metresPerDegree / factor);
  const last = inner.length - 1;
  const edges = [2 * inner[0] - inner[1], ...inner, 2 * inner[last] - inner[last - 1]];
  const starts = edges.slice(0, -1);
  return {
    edges,
    centres: Float64Array.from(starts, (start, cell) => (start + edges[cell + 1]) / 2),
    sizesM: Float64Array.from(starts, (start, cell) => (edges[cell + 1] - start) * metresPerDegree),
  };
}

/** Returns the nearest cell to `position` that never dries. */
export function findSubtidalIndex(grid: BayGrid, position: Position): number {
  const index = findNearestGridIndex(grid, position, SUBTIDAL_SEARCH_RADIUS, (candidate) =>
    isSubtidal(grid, candidate),
  );
  if (index < 0) throw new Error(`No subtidal cell near ${position.lat}, ${position.lon}.`);
  return index;
}

function isSubtidal(grid: BayGrid, index: number): boolean {
  return grid.chartDepthsM[index] >= MIN_SUBTIDAL_DEPTH_M;
}

function removeDisconnectedWater(grid: BayGrid, seed: Position): void {
  const { distancesM } = measureWaterDistances(grid, [findSubtidalIndex(grid, seed)]);
  distancesM.forEach((distanceM, index) => {
    if (Number.isFinite(distanceM)) return;
    grid.depthsM[index] = grid.chartDepthsM[index] = NaN;
    grid.westFaceDepthsM[index] = grid.southFaceDepthsM[index] = NaN;
  });
}

function findBoundaryIndexes(grid: BayGrid): Int32Array {
  const { lons, lats } = grid;
  return getWetIndexes(grid.depthsM).filter((index) => {
    const { lon, lat } = getGridPosition(grid, index);
    const isOnEdge = lon === lons[1] || lon === lons.at(-2) || lat === lats[1];
    return isOnEdge && isSubtidal(grid, index);
  });
}

/** Averages the depth model onto the bay's grid. */
export function createBayGrid(
  configuration: BayConfiguration,
  depthModel: DepthModel,
  { frictionFactor = 1, cellSizeFactor = 1, estimatedDepthFactor = 1 }: GridVariation = {},
): BayGrid {
  const columns = createAxis(configuration.lonSpacing, METRES_PER_DEGREE_LON, cellSizeFactor);
  const rows = createAxis(configuration.latSpacing, METRES_PER_DEGREE_LAT, cellSizeFactor);
  const columnCount = columns.centres.length;
  const cellCount = columnCount * rows.centres.length;
  const createField = (): Float64Array => new Float64Array(cellCount).fill(NaN);
  const grid: BayGrid = {
    lons: columns.centres,
    lats: rows.centres,
    columnWidthsM: columns.sizesM,
    rowHeightsM: rows.sizesM,
    depthsM: createField(),
    chartDepthsM: createField(),
    westFaceDepthsM: createField(),
    southFaceDepthsM: createField(),
    manningCoefficients: createField(),
    depthQualityCodes: new Uint8Array(cellCount),
    boundaryIndexes: new Int32Array(),
    stepS: configuration.stepS,
    coriolisPerS:
      2 * EARTH_ROTATION_RAD_PER_S * Math.sin(configuration.seed.lat * RADIANS_PER_DEGREE),
  };

  for (let row = 1; row < rows.centres.length - 1; row++) {
    for (let column = 1; column < columnCount - 1; column++) {
      const [west, east] = columns.edges.slice(column, column + 2);
      const [south, north] = rows.edges.slice(row, row + 2);
      const cell = averageDepth(depthModel, { west, south, east, north }, estimatedDepthFactor);
      if (cell.waterFraction < MIN_CELL_WATER_FRACTION) continue;

      const index = row * columnCount + column;
      const { lon, lat } = getGridPosition(grid, index);
      const meanSeaLevelM = getMeanSeaLevelM(lon, lat);
      const convertDepth = (chartDepthM: number): number =>
        Math.min(configuration.maxDepthM, chartDepthM + meanSeaLevelM);
      const getFaceDepthM = (bounds: Bounds, neighbour: number): number => {
        const { waterFraction, depthM } = averageDepth(depthModel, bounds, estimatedDepthFactor);
        const isClosed = waterFraction < MIN_FACE_WATER_FRACTION;
        if (isClosed || Number.isNaN(grid.depthsM[neighbour])) return NaN;
        // Land on part of the face reduces its section.
        return Math.min(convertDepth(depthM), convertDepth(depthM) * waterFraction);
      };

      grid.chartDepthsM[index] = cell.depthM;
      grid.depthsM[index] = convertDepth(cell.depthM);
      grid.depthQualityCodes[index] = DEPTH_QUALITIES.indexOf(cell.quality);
      grid.manningCoefficients[index] =
        frictionFactor * configuration.getManningCoefficient(lon, lat);
      grid.westFaceDepthsM[index] = getFaceDepthM({ west, south, east: west, north }, index - 1);
      grid.southFaceDepthsM[index] = getFaceDepthM(
        { west, south, east, north: south },
        index - columnCount,
      );
    }
  }
  removeDisconnectedWater(grid, configuration.seed);
  return { ...grid, boundaryIndexes: findBoundaryIndexes(grid) };
}
