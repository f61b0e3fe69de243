import type { BayId, Position } from '@/prediction/geometry';
import type { GridAxes, RipSlackError } from '@/prediction/tidalModel';

/**
 * The unquantised model. Every array is dense over its grid, indexed by
 * `gridIndex = row * lons.length + column`; terms by `gridIndex * termCount + term`, in the order
 * of `createHarmonicBasis`. Values where `isWet` is 0 are ignored.
 */
export interface GridSource extends GridAxes {
  /** 1 where the grid point has data, drying banks included. */
  isWet: ArrayLike<number>;
}

export interface CurrentGridSource extends GridSource {
  /** Below chart datum; negative on a drying bank. */
  depthsM: ArrayLike<number>;
  /** Indexes into `DEPTH_QUALITIES`. */
  depthQualityCodes: ArrayLike<number>;
  /** The principal axis, in the sense towards which the flood runs. */
  floodDirectionsDeg: ArrayLike<number>;
  slackUncertaintiesMin: ArrayLike<number>;
  /** In m/s. */
  eastTerms: ArrayLike<number>;
  northTerms: ArrayLike<number>;
}

export interface LevelGridSource extends GridSource {
  /** In metres. The first term is the mean level above chart datum. */
  levelTerms: ArrayLike<number>;
}

export interface BaySource {
  bay: BayId;
  currents: CurrentGridSource;
  levels: LevelGridSource;
}

export interface TidalModelSource {
  /** Largest first: the leading constituents are stored with more precision. */
  currentConstituents: readonly string[];
  /** Largest first. Includes M2 and S2, which define springs and neaps. */
  levelConstituents: readonly string[];
  ripSlackError: RipSlackError;
  /** The shoreline at high water, at full resolution. */
  isWaterAt: (position: Position) => boolean;
  bays: readonly BaySource[];
}
