import type { Grid } from './grid';

export const DepthQuality = {
  Land: 0,
  Surveyed: 1,
  Estimated: 2,
  /** Deeper than the survey's ceiling of about 40 m. `depthM` is an estimate for the solver only. */
  BeyondCeiling: 3,
} as const;

export interface DepthModel {
  grid: Grid;
  /** Depth below chart datum: negative on drying banks, NaN on land. */
  depthM: Float32Array;
  /** One `DepthQuality` value per cell. */
  quality: Uint8Array;
}
