import { type Faces, GRAVITY_MPS2 } from './faces';
import type { SolverGrid } from './solverGrid';

/**
 * The pressure gradient uses the level extrapolated by this fraction of a substep. That damps the
 * grid-scale gravity waves which destabilise a split-explicit scheme, and leaves tides unchanged.
 */
export const DIVERGENCE_DAMPING = 0.15;

/** A face with less water than this carries no flow. */
const DRY_DEPTH_M = 0.05;

/** Bounds a face's depth by the upwind cell's, so that outflow stops as the cell empties. */
const MAX_FACE_TO_CELL_DEPTH_RATIO = 3;

/** Acceleration is scaled down above this Courant number, which leaves steady flow unchanged. */
const MAX_ADVECTIVE_COURANT_NUMBER = 0.9;

const DEPTH_TABLE_BINS_PER_M = 100;
const DEPTH_TABLE_MAX_M = 200;

/** depth^(-4/3) by centimetre, in place of Math.pow in the inner loop. */
const FRICTION_DEPTH_TABLE = Float64Array.from(
  { length: DEPTH_TABLE_MAX_M * DEPTH_TABLE_BINS_PER_M },
  (_, bin) => ((bin + 0.5) / DEPTH_TABLE_BINS_PER_M) ** (-4 / 3),
);

interface KernelInputs {
  grid: SolverGrid;
  faces: Faces;
  levelsM: Float64Array;
  /** Substep divided by cell area; zero at the open boundary. */
  levelGains: Float64Array;
  substepS: number;
}

/** Each kernel updates the run of consecutive wet cells from `start` up to, but excluding, `end`. */
export interface Kernels {
  /** Recovers face velocities from the fluxes, and takes new sections from the upwind cells. */
  updateSections: (start: number, end: number, isWestFace: boolean) => void;
  /** Evaluates upwind advection (free slip at the shore), Coriolis and implicit friction. */
  updateCoefficients: (start: number, end: number, isWestFace: boolean) => void;
  /** One forward-backward substep of continuity and momentum. Runs must come south to north. */
  advanceGravityWaves: (start: number, end: number) => void;
}

/**
 * The kernels are closures because V8 compiles a closure's arrays in as constants, which is four
 * times faster than passing them. It does so only while a process has called this function once,
 * so `loadRun` gives each run its own process.
 */
export function createKernels(inputs: KernelInputs): Kernels {
  const { grid, faces, levelsM, levelGains, substepS } = inputs;
  const { depthsM, coriolisPerS, stepS } = grid;
  const { bedDepthsM, widthsM, inverseSpacingsPerM, frictionFactors, sectionsM2 } = faces;
  const { velocitiesMps, fluxesM3ps, retentions, forcings, conductances } = faces;
  const cellCount = depthsM.length;
  const rowStride = grid.columnWidthsM.length;
  const extrapolatedLevelsM = new Float64Array(cellCount);
  const maxRatePerS = MAX_ADVECTIVE_COURANT_NUMBER / stepS;
  const gravityMps2 = GRAVITY_MPS2;

  const updateSections: Kernels['updateSections'] = (start, end, isWestFace) => {
    const faceOffset = isWestFace ? 0 : cellCount;
    const alongStride = isWestFace ? 1 : rowStride;
    for (let index = start; index < end; index++) {
      const face = index + faceOffset;
      const behind = index - alongStride;
      const flux = fluxesM3ps[face];
      const isForward = flux === 0 ? levelsM[behind] > levelsM[index] : flux > 0;
      const upwind = isForward ? behind : index;
      const levelM = levelsM[upwind];
      const faceDepthM = bedDepthsM[face] + levelM;
      const limitM = MAX_FACE_TO_CELL_DEPTH_RATIO * (depthsM[upwind] + levelM);
      const depthM = limitM < faceDepthM ? limitM : faceDepthM;
      const isWet = depthM > DRY_DEPTH_M;
      const velocityMps = isWet && flux !== 0 ? flux / sectionsM2[face] : 0;
      const sectionM2 = isWet ? depthM * widthsM[face] : 0;
      velocitiesMps[face] = velocityMps;
      sectionsM2[face] = sectionM2;
      fluxesM3ps[face] = velocityMps * sectionM2;
    }
  };

  const updateCoefficients: Kernels['updateCoefficients'] = (start, end, isWestFace) => {
    const faceOffset = isWestFace ? 0 : cellCount;
    const crossOffset = cellCount - faceOffset;
    const alongStride = isWestFace ? 1 : rowStride;
    const acrossStride = isWestFace ? rowStride : 1;
    const signedCoriolisPerS = isWestFace ? coriolisPerS : -coriolisPerS;
    for (let index = start; index < end; index++) {
      const face = index + faceOffset;
      const crossFace = index + crossOffset;
      const along = velocitiesMps[face];
      const across =
        0.25 *
        (velocitiesMps[crossFace] +
          velocitiesMps[crossFace - alongStride] +
          velocitiesMps[crossFace + acrossStride] +
          velocitiesMps[crossFace - alongStride + acrossStride]);

      const inverseWidth = 1 / widthsM[face];
      const inverseSpacing = inverseSpacingsPerM[face];
      const alongUpwind = along > 0 ? face - alongStride : face + alongStride;
      const acrossUpwind = across > 0 ? face - acrossStride : face + acrossStride;
      const alongRate = Math.abs(along) * inverseSpacing;
      const acrossRate = sectionsM2[acrossUpwind] > 0 ? Math.abs(across) * inverseWidth : 0;
      const advection =
        alongRate * (velocitiesMps[alongUpwind] - along) +
        acrossRate * (velocitiesMps[acrossUpwind] - along);

      const rate = alongRate + acrossRate;
      const localStepS = rate > maxRatePerS ? (substepS * maxRatePerS) / rate : substepS;
      const sectionM2 = sectionsM2[face];
      const depthBin = (sectionM2 * inverseWidth * DEPTH_TABLE_BINS_PER_M) | 0;
      const speedMps = Math.sqrt(along * along + across * across);
      const dragPerS = frictionFactors[face] * speedMps * FRICTION_DEPTH_TABLE[depthBin];
      const retention = 1 / (1 + localStepS * dragPerS);
      const gain = retention * localStepS * sectionM2;
      retentions[face] = retention;
      forcings[face] = gain * (advection + signedCoriolisPerS * across);
      conductances[face] = gain * gravityMps2 * inverseSpacing;
    }
  };

  // One pass serves both equations: a cell's four fluxes are still old when its level is updated,
  // and the levels of its west and south neighbours are already new.
  const advanceGravityWaves: Kernels['advanceGravityWaves'] = (start, end) => {
    let westLevelM = 0;
    let westFlux = 0;
    for (let index = start; index < end; index++) {
      const southFace = index + cellCount;
      const eastFlux = fluxesM3ps[index + 1];
      const southFlux = fluxesM3ps[southFace];
      const riseM =
        levelGains[index] * (westFlux - eastFlux + southFlux - fluxesM3ps[southFace + rowStride]);
      const levelM = levelsM[index] + riseM;
      const extrapolatedM = levelM + DIVERGENCE_DAMPING * riseM;
      levelsM[index] = levelM;
      extrapolatedLevelsM[index] = extrapolatedM;
      fluxesM3ps[index] =
        retentions[index] * westFlux +
        forcings[index] -
        conductances[index] * (extrapolatedM - westLevelM);
      fluxesM3ps[southFace] =
        retentions[southFace] * southFlux +
        forcings[southFace] -
        conductances[southFace] * (extrapolatedM - extrapolatedLevelsM[index - rowStride]);
      westLevelM = extrapolatedM;
      westFlux = eastFlux;
    }
  };

  return { updateSections, updateCoefficients, advanceGravityWaves };
}
