import type { SolverGrid } from './solverGrid';

export const GRAVITY_MPS2 = 9.81;

/**
 * The faces of the grid. With `cellCount` cells, face `index` is the west face of cell `index`, and
 * face `cellCount + index` is its south face. Flow is positive eastward and northward.
 *
 * A substep sets `flux = retention * flux + forcing - conductance * levelDifference`.
 */
export interface Faces {
  /** Below mean sea level; -Infinity where the face is closed. */
  bedDepthsM: Float64Array;
  widthsM: Float64Array;
  /** One over the distance between the centres of the two cells. */
  inverseSpacingsPerM: Float64Array;
  /** g * n^2. */
  frictionFactors: Float64Array;
  /** Zero where the face is closed or dry. */
  sectionsM2: Float64Array;
  velocitiesMps: Float64Array;
  fluxesM3ps: Float64Array;
  retentions: Float64Array;
  forcings: Float64Array;
  conductances: Float64Array;
}

/** Returns the cells on the two sides of `face`, the western or southern one first. */
export function getFaceCells(grid: SolverGrid, face: number): [number, number] {
  const cellCount = grid.depthsM.length;
  const index = face % cellCount;
  return [index - (face < cellCount ? 1 : grid.columnWidthsM.length), index];
}

export function createFaces(grid: SolverGrid): Faces {
  const { columnWidthsM, rowHeightsM, manningCoefficients } = grid;
  const cellCount = grid.depthsM.length;
  const createField = (): Float64Array => new Float64Array(2 * cellCount);
  const faces = {
    bedDepthsM: createField().fill(-Infinity),
    widthsM: createField().fill(1),
    inverseSpacingsPerM: createField(),
    frictionFactors: createField(),
    sectionsM2: createField(),
    velocitiesMps: createField(),
    fluxesM3ps: createField(),
    retentions: createField(),
    forcings: createField(),
    conductances: createField(),
  };
  const getWidthM = (index: number): number => columnWidthsM[index % columnWidthsM.length];
  const getHeightM = (index: number): number =>
    rowHeightsM[Math.floor(index / columnWidthsM.length)];

  [...grid.westFaceDepthsM, ...grid.southFaceDepthsM].forEach((depthM, face) => {
    if (Number.isNaN(depthM)) return;
    const [behind, ahead] = getFaceCells(grid, face);
    const [getAlongM, getAcrossM] =
      face < cellCount ? [getWidthM, getHeightM] : [getHeightM, getWidthM];
    faces.bedDepthsM[face] = depthM;
    faces.widthsM[face] = getAcrossM(ahead);
    faces.inverseSpacingsPerM[face] = 2 / (getAlongM(behind) + getAlongM(ahead));
    faces.frictionFactors[face] =
      GRAVITY_MPS2 * manningCoefficients[behind] * manningCoefficients[ahead];
  });
  return faces;
}
