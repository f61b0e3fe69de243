import { createFaces, GRAVITY_MPS2, updateCoefficients, updateSections, type Faces } from './faces';
import { getWetIndexes, type SolverGrid } from './solverGrid';

/**
 * The pressure gradient uses the level extrapolated by this fraction of a substep. That damps the
 * grid-scale gravity waves which destabilise a split-explicit scheme, and leaves tides unchanged.
 */
const DIVERGENCE_DAMPING = 0.15;

/** Highest level above the mean for which the substep is stable. */
const MAX_LEVEL_M = 2.5;

/**
 * State of the nonlinear depth-averaged shallow-water equations. The scheme is split-explicit:
 * advection, friction and drying advance by `stepS`, gravity waves by forward-backward substeps.
 */
export interface ShallowWaterState {
  grid: SolverGrid;
  stepS: number;
  substepCount: number;
  levelsM: Float64Array;
  eastFaces: Faces;
  northFaces: Faces;
  /** Start and exclusive end index of each run of consecutive wet cells. */
  wetRuns: Int32Array;
  /** Substep divided by cell area; zero at the open boundary. */
  levelGains: Float32Array;
  extrapolatedLevelsM: Float64Array;
}

function getCellAreaM2({ columnWidthsM, rowHeightsM }: SolverGrid, index: number): number {
  const columnCount = columnWidthsM.length;
  return columnWidthsM[index % columnCount] * rowHeightsM[Math.floor(index / columnCount)];
}

function findWetRuns(wetIndexes: Int32Array): Int32Array {
  const bounds: number[] = [];
  for (const index of wetIndexes) {
    if (bounds.at(-1) === index) bounds[bounds.length - 1] = index + 1;
    else bounds.push(index, index + 1);
  }
  return Int32Array.from(bounds);
}

/** Returns the gravity-wave stability limit, from Gershgorin's bound on the wave operator. */
function getMaxSubstepS(grid: SolverGrid, faceSets: Faces[]): number {
  const stiffnesses = new Float64Array(grid.depthsM.length);
  for (const { indexes, alongStride, bedDepthsM, widthsM, inverseSpacingsPerM } of faceSets) {
    indexes.forEach((index, face) => {
      const sectionM2 = Math.max(0, bedDepthsM[face] + MAX_LEVEL_M) * widthsM[face];
      const stiffness = GRAVITY_MPS2 * sectionM2 * inverseSpacingsPerM[face];
      stiffnesses[index] += stiffness;
      stiffnesses[index - alongStride] += stiffness;
    });
  }
  const maxRate = stiffnesses.reduce(
    (max, stiffness, index) => Math.max(max, stiffness / getCellAreaM2(grid, index)),
    0,
  );
  return Math.sqrt(2 / (maxRate * (1 + 2 * DIVERGENCE_DAMPING)));
}

/** Returns water at rest at mean sea level, with higher ground dry. */
export function createShallowWaterState(grid: SolverGrid, stepS: number): ShallowWaterState {
  const eastFaces = createFaces(grid, 'east');
  const northFaces = createFaces(grid, 'north');
  const substepCount = Math.ceil(stepS / getMaxSubstepS(grid, [eastFaces, northFaces]));
  const levelGains = Float32Array.from(
    grid.depthsM,
    (_, index) => stepS / substepCount / getCellAreaM2(grid, index),
  );
  for (const index of grid.boundaryIndexes) levelGains[index] = 0;
  return {
    grid,
    stepS,
    substepCount,
    levelsM: grid.depthsM.map((depthM) => (depthM < 0 ? -depthM : 0)),
    eastFaces,
    northFaces,
    wetRuns: findWetRuns(getWetIndexes(grid.depthsM)),
    levelGains,
    extrapolatedLevelsM: new Float64Array(grid.depthsM.length),
  };
}

/**
 * One pass serves continuity and momentum: in ascending index order, a cell's four fluxes are
 * still old when its level is updated, and its west and south neighbours' levels are already new.
 */
function advanceGravityWaves(state: ShallowWaterState): void {
  const { wetRuns, levelsM, levelGains, extrapolatedLevelsM, eastFaces, northFaces } = state;
  const rowStride = northFaces.alongStride;
  const { fluxesM3ps: eastFluxes, retentions: eastRetentions } = eastFaces;
  const { forcings: eastForcings, conductances: eastConductances } = eastFaces;
  const { fluxesM3ps: northFluxes, retentions: northRetentions } = northFaces;
  const { forcings: northForcings, conductances: northConductances } = northFaces;
  for (let run = 0; run < wetRuns.length; run += 2) {
    const end = wetRuns[run + 1];
    let westLevelM = 0;
    let westFlux = 0;
    for (let index = wetRuns[run]; index < end; index++) {
      const eastFlux = eastFluxes[index + 1];
      const southFlux = northFluxes[index];
      const riseM =
        levelGains[index] * (westFlux - eastFlux + southFlux - northFluxes[index + rowStride]);
      const levelM = levelsM[index] + riseM;
      const extrapolatedM = levelM + DIVERGENCE_DAMPING * riseM;
      levelsM[index] = levelM;
      extrapolatedLevelsM[index] = extrapolatedM;
      eastFluxes[index] =
        eastRetentions[index] * westFlux +
        eastForcings[index] -
        eastConductances[index] * (extrapolatedM - westLevelM);
      northFluxes[index] =
        northRetentions[index] * southFlux +
        northForcings[index] -
        northConductances[index] * (extrapolatedM - extrapolatedLevelsM[index - rowStride]);
      westLevelM = extrapolatedM;
      westFlux = eastFlux;
    }
  }
}

/** Advances by `stepS`, at the end of which `grid.boundaryIndexes` stand at `boundaryLevelsM`. */
export function advanceStep(state: ShallowWaterState, boundaryLevelsM: ArrayLike<number>): void {
  const { grid, stepS, substepCount, levelsM, eastFaces, northFaces } = state;
  const { boundaryIndexes, depthsM } = grid;
  updateSections(eastFaces, levelsM, depthsM);
  updateSections(northFaces, levelsM, depthsM);
  updateCoefficients(eastFaces, northFaces.velocitiesMps, stepS, stepS / substepCount);
  updateCoefficients(northFaces, eastFaces.velocitiesMps, stepS, stepS / substepCount);
  for (let remainingCount = substepCount; remainingCount > 0; remainingCount--) {
    for (let position = 0; position < boundaryIndexes.length; position++) {
      const index = boundaryIndexes[position];
      levelsM[index] += (boundaryLevelsM[position] - levelsM[index]) / remainingCount;
    }
    advanceGravityWaves(state);
  }
}

function getFaceVelocityMps({ fluxesM3ps, sectionsM2 }: Faces, index: number): number {
  return sectionsM2[index] > 0 ? fluxesM3ps[index] / sectionsM2[index] : 0;
}

/** Returns the velocity component normal to `faces` at the centre of cell `index`. */
export function getCellVelocityMps(faces: Faces, index: number): number {
  return (
    (getFaceVelocityMps(faces, index) + getFaceVelocityMps(faces, index + faces.alongStride)) / 2
  );
}
