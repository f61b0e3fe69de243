import { getWetIndexes, type SolverGrid } from './solverGrid';

export const GRAVITY_MPS2 = 9.81;

/** A face with less water than this carries no flow. */
export const DRY_DEPTH_M = 0.05;

/** Bounds a face's depth by the upwind cell's, so that outflow stops as the cell empties. */
const MAX_FACE_TO_CELL_DEPTH_RATIO = 3;

/** Advection is scaled down above this Courant number, which leaves steady flow unchanged. */
const MAX_ADVECTIVE_COURANT_NUMBER = 0.9;

const DEPTH_TABLE_BINS_PER_M = 100;
const DEPTH_TABLE_MAX_M = 200;

/** depth^(-4/3) by centimetre, in place of Math.pow in the inner loop. */
const FRICTION_DEPTH_TABLE = Float32Array.from(
  { length: DEPTH_TABLE_MAX_M * DEPTH_TABLE_BINS_PER_M },
  (_, bin) => ((bin + 0.5) / DEPTH_TABLE_BINS_PER_M) ** (-4 / 3),
);

/**
 * The faces normal to one axis. Face `index` separates cells `index - alongStride` and `index`.
 * A substep sets `flux = retention * flux + forcing - conductance * levelDifference`.
 */
export interface Faces {
  alongStride: number;
  acrossStride: number;
  /** Multiplies the cross velocity: +f for eastward flow, -f for northward flow. */
  coriolisPerS: number;
  /** The open faces. The next four arrays run parallel to this one. */
  indexes: Int32Array;
  bedDepthsM: Float32Array;
  widthsM: Float32Array;
  inverseSpacingsPerM: Float32Array;
  /** g * n^2. */
  frictionFactors: Float32Array;
  /** This and the following arrays are indexed by cell. */
  sectionsM2: Float32Array;
  velocitiesMps: Float32Array;
  fluxesM3ps: Float64Array;
  retentions: Float32Array;
  forcings: Float32Array;
  conductances: Float32Array;
}

export function createFaces(grid: SolverGrid, axis: 'east' | 'north'): Faces {
  const { columnWidthsM, rowHeightsM, manningCoefficients } = grid;
  const columnCount = columnWidthsM.length;
  const cellCount = grid.depthsM.length;
  const isEast = axis === 'east';
  const alongStride = isEast ? 1 : columnCount;
  const faceDepthsM = isEast ? grid.westFaceDepthsM : grid.southFaceDepthsM;
  const indexes = getWetIndexes(faceDepthsM);
  const getWidthM = (index: number): number => columnWidthsM[index % columnCount];
  const getHeightM = (index: number): number => rowHeightsM[Math.floor(index / columnCount)];
  const getLengthM = isEast ? getWidthM : getHeightM;
  return {
    alongStride,
    acrossStride: isEast ? columnCount : 1,
    coriolisPerS: isEast ? grid.coriolisPerS : -grid.coriolisPerS,
    indexes,
    bedDepthsM: Float32Array.from(indexes, (index) => faceDepthsM[index]),
    widthsM: Float32Array.from(indexes, isEast ? getHeightM : getWidthM),
    inverseSpacingsPerM: Float32Array.from(
      indexes,
      (index) => 2 / (getLengthM(index) + getLengthM(index - alongStride)),
    ),
    frictionFactors: Float32Array.from(
      indexes,
      (index) =>
        GRAVITY_MPS2 * manningCoefficients[index] * manningCoefficients[index - alongStride],
    ),
    sectionsM2: new Float32Array(cellCount),
    velocitiesMps: new Float32Array(cellCount),
    fluxesM3ps: new Float64Array(cellCount),
    retentions: new Float32Array(cellCount),
    forcings: new Float32Array(cellCount),
    conductances: new Float32Array(cellCount),
  };
}

/** Recovers each face's velocity from its flux, and takes its new section from the upwind cell. */
export function updateSections(faces: Faces, levelsM: Float64Array, depthsM: Float64Array): void {
  const { indexes, alongStride, bedDepthsM, widthsM, sectionsM2, velocitiesMps, fluxesM3ps } =
    faces;
  for (let face = 0; face < indexes.length; face++) {
    const index = indexes[face];
    const behind = index - alongStride;
    const flux = fluxesM3ps[index];
    const isForward = flux === 0 ? levelsM[behind] > levelsM[index] : flux > 0;
    const upwind = isForward ? behind : index;
    const levelM = levelsM[upwind];
    const faceDepthM = bedDepthsM[face] + levelM;
    const limitM = MAX_FACE_TO_CELL_DEPTH_RATIO * (depthsM[upwind] + levelM);
    const depthM = faceDepthM < limitM ? faceDepthM : limitM;
    const isWet = depthM > DRY_DEPTH_M;
    const velocityMps = isWet && flux !== 0 ? flux / sectionsM2[index] : 0;
    const sectionM2 = isWet ? depthM * widthsM[face] : 0;
    velocitiesMps[index] = velocityMps;
    sectionsM2[index] = sectionM2;
    fluxesM3ps[index] = velocityMps * sectionM2;
  }
}

/**
 * Evaluates upwind advection (free slip at the shore), Coriolis and implicit quadratic friction,
 * which stay fixed for the substeps of one `stepS`.
 */
export function updateCoefficients(
  faces: Faces,
  crossVelocitiesMps: Float32Array,
  stepS: number,
  substepS: number,
): void {
  const { indexes, alongStride, acrossStride, coriolisPerS, widthsM, inverseSpacingsPerM } = faces;
  const { frictionFactors, sectionsM2, velocitiesMps, retentions, forcings, conductances } = faces;
  const maxRatePerS = MAX_ADVECTIVE_COURANT_NUMBER / stepS;
  const depthTable = FRICTION_DEPTH_TABLE;
  for (let face = 0; face < indexes.length; face++) {
    const index = indexes[face];
    const sectionM2 = sectionsM2[index];
    const behind = index - alongStride;
    const along = velocitiesMps[index];
    const across =
      0.25 *
      (crossVelocitiesMps[index] +
        crossVelocitiesMps[behind] +
        crossVelocitiesMps[index + acrossStride] +
        crossVelocitiesMps[behind + acrossStride]);

    const inverseWidth = 1 / widthsM[face];
    const inverseSpacing = inverseSpacingsPerM[face];
    const alongUpwind = along > 0 ? behind : index + alongStride;
    const acrossUpwind = across > 0 ? index - acrossStride : index + acrossStride;
    const alongRate = Math.abs(along) * inverseSpacing;
    const acrossRate = sectionsM2[acrossUpwind] > 0 ? Math.abs(across) * inverseWidth : 0;
    const advection =
      alongRate * (velocitiesMps[alongUpwind] - along) +
      acrossRate * (velocitiesMps[acrossUpwind] - along);

    const rate = alongRate + acrossRate;
    const localStepS = rate > maxRatePerS ? (substepS * maxRatePerS) / rate : substepS;
    const depthBin = (sectionM2 * inverseWidth * DEPTH_TABLE_BINS_PER_M) | 0;
    const speedMps = Math.sqrt(along * along + across * across);
    const retention =
      1 / (1 + localStepS * frictionFactors[face] * speedMps * depthTable[depthBin]);
    const gain = retention * localStepS * sectionM2;
    retentions[index] = retention;
    forcings[index] = gain * (advection + coriolisPerS * across);
    conductances[index] = gain * GRAVITY_MPS2 * inverseSpacing;
  }
}
