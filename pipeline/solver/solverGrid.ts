/**
 * A stretched rectilinear Arakawa C-grid. Row 0 is south and `index = row * columnCount + column`.
 * The outermost ring of cells must be land, so that every wet cell has four neighbours.
 */
export interface SolverGrid {
  columnWidthsM: Float64Array;
  rowHeightsM: Float64Array;
  /** Below mean sea level; negative above it; NaN on land. */
  depthsM: Float64Array;
  /** Mean depth along each cell's west face; NaN where the face is closed. */
  westFaceDepthsM: Float64Array;
  /** Mean depth along each cell's south face; NaN where the face is closed. */
  southFaceDepthsM: Float64Array;
  /** Manning's n of each cell, in s/m^(1/3). */
  manningCoefficients: Float64Array;
  /** Cells whose level is prescribed. */
  boundaryIndexes: Int32Array;
  /** Coriolis parameter; negative in the southern hemisphere. */
  coriolisPerS: number;
  /** The step of advection, friction and drying. It must divide the sample interval. */
  stepS: number;
}

/** Returns the ascending indexes of the cells that are not land. */
export function getWetIndexes(depthsM: ArrayLike<number>): Int32Array {
  return Int32Array.from({ length: depthsM.length }, (_, index) => index).filter(
    (index) => !Number.isNaN(depthsM[index]),
  );
}
