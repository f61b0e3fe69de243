import { createFaces, type Faces, getFaceCells, GRAVITY_MPS2 } from './faces';
import { createKernels, DIVERGENCE_DAMPING, type Kernels } from './kernels';
import { getWetIndexes, type SolverGrid } from './solverGrid';

/** Highest level above the mean for which the substep is stable. */
const MAX_LEVEL_M = 2.5;

/** Consecutive wet cells of one row; `end` is exclusive. */
interface WetRun {
  start: number;
  end: number;
}

/**
 * State of the nonlinear depth-averaged shallow-water equations. The scheme is split-explicit:
 * advection, friction and drying advance by whole steps, and gravity waves by shorter substeps.
 */
export interface ShallowWaterState {
  grid: SolverGrid;
  levelsM: Float64Array;
  faces: Faces;
  kernels: Kernels;
  wetRuns: WetRun[];
  /** Every wet run, once for each substep. */
  substepRuns: WetRun[];
}

function getCellAreaM2({ columnWidthsM, rowHeightsM }: SolverGrid, index: number): number {
  const columnCount = columnWidthsM.length;
  return columnWidthsM[index % columnCount] * rowHeightsM[Math.floor(index / columnCount)];
}

function findWetRunsByRow(grid: SolverGrid): WetRun[][] {
  const rows = Array.from(grid.rowHeightsM, (): WetRun[] => []);
  for (const index of getWetIndexes(grid.depthsM)) {
    const runs = rows[Math.floor(index / grid.columnWidthsM.length)];
    const lastRun = runs.at(-1);
    if (lastRun?.end === index) lastRun.end++;
    else runs.push({ start: index, end: index + 1 });
  }
  return rows;
}

/**
 * Orders the substeps as a wavefront: each follows one row behind the previous one. The result
 * equals that of whole sweeps, but the rows in use stay in the CPU cache.
 */
function orderSubstepRuns(rows: WetRun[][], substepCount: number): WetRun[] {
  const runs: WetRun[] = [];
  for (let leadingRow = 0; leadingRow < rows.length + substepCount; leadingRow++) {
    for (let substep = 0; substep < substepCount; substep++) {
      runs.push(...(rows[leadingRow - substep] ?? []));
    }
  }
  return runs;
}

/** Returns the gravity-wave stability limit, from Gershgorin's bound on the wave operator. */
function getMaxSubstepS(grid: SolverGrid, faces: Faces): number {
  const stiffnesses = new Float64Array(grid.depthsM.length);
  faces.bedDepthsM.forEach((depthM, face) => {
    if (depthM < -MAX_LEVEL_M) return;
    const sectionM2 = (depthM + MAX_LEVEL_M) * faces.widthsM[face];
    for (const index of getFaceCells(grid, face)) {
      stiffnesses[index] += GRAVITY_MPS2 * sectionM2 * faces.inverseSpacingsPerM[face];
    }
  });
  const maxRate = stiffnesses.reduce(
    (max, stiffness, index) => Math.max(max, stiffness / getCellAreaM2(grid, index)),
    0,
  );
  return Math.sqrt(2 / (maxRate * (1 + 2 * DIVERGENCE_DAMPING)));
}

/** Returns water at rest at mean sea level, with higher ground dry. */
export function createShallowWaterState(grid: SolverGrid): ShallowWaterState {
  const { stepS } = grid;
  const faces = createFaces(grid);
  const substepCount = Math.ceil(stepS / getMaxSubstepS(grid, faces));
  const substepS = stepS / substepCount;
  const levelGains = grid.depthsM.map((_, index) => substepS / getCellAreaM2(grid, index));
  for (const index of grid.boundaryIndexes) levelGains[index] = 0;
  const levelsM = grid.depthsM.map((depthM) => (depthM < 0 ? -depthM : 0));
  const rows = findWetRunsByRow(grid);
  return {
    grid,
    levelsM,
    faces,
    kernels: createKernels({ grid, faces, levelsM, levelGains, substepS }),
    wetRuns: rows.flat(),
    substepRuns: orderSubstepRuns(rows, substepCount),
  };
}

/** Advances by one step, during which `grid.boundaryIndexes` stand at `boundaryLevelsM`. */
export function advanceStep(state: ShallowWaterState, boundaryLevelsM: ArrayLike<number>): void {
  const { grid, levelsM, kernels, wetRuns, substepRuns } = state;
  grid.boundaryIndexes.forEach((index, cell) => (levelsM[index] = boundaryLevelsM[cell]));
  for (const { start, end } of wetRuns) {
    kernels.updateSections(start, end, true);
    kernels.updateSections(start, end, false);
  }
  for (const { start, end } of wetRuns) {
    kernels.updateCoefficients(start, end, true);
    kernels.updateCoefficients(start, end, false);
  }
  for (const { start, end } of substepRuns) kernels.advanceGravityWaves(start, end);
}

function getFaceVelocityMps({ fluxesM3ps, sectionsM2 }: Faces, face: number): number {
  return sectionsM2[face] > 0 ? fluxesM3ps[face] / sectionsM2[face] : 0;
}

/** Returns the eastward velocity at the centre of cell `index`. */
export function getEastVelocityMps({ faces }: ShallowWaterState, index: number): number {
  return (getFaceVelocityMps(faces, index) + getFaceVelocityMps(faces, index + 1)) / 2;
}

/** Returns the northward velocity at the centre of cell `index`. */
export function getNorthVelocityMps({ faces, grid }: ShallowWaterState, index: number): number {
  const southFace = grid.depthsM.length + index;
  const northFace = southFace + grid.columnWidthsM.length;
  return (getFaceVelocityMps(faces, southFace) + getFaceVelocityMps(faces, northFace)) / 2;
}
