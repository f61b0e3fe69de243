import { decodeContainer } from '@/prediction/binaryContainer';
import type { BayId, Bounds } from '@/prediction/geometry';

export const TIDAL_MODEL_FORMAT = 'tidal-model-1';

/** Index into this list is the stored code. `deeperThanSurvey` exceeds the source's 40 m ceiling. */
export const DEPTH_QUALITIES = ['surveyed', 'estimated', 'deeperThanSurvey'] as const;
export type DepthQuality = (typeof DEPTH_QUALITIES)[number];

/** A rectilinear grid with ascending, unevenly spaced axes. */
export interface GridAxes {
  lons: Float64Array;
  lats: Float64Array;
}

export interface NodeGrid extends GridAxes {
  /** For `row * lons.length + column`, the index into the per-node arrays, or -1 without data. */
  nodeIndexes: Int32Array;
}

/**
 * The harmonic terms of one quantity at every node (see `createHarmonicBasis` for their order).
 * The leading terms have 16 bits and the rest 8, each group with one scale per node.
 */
export interface QuantisedTerms {
  majorTermCount: number;
  minorTermCount: number;
  majorValues: Int16Array;
  minorValues: Int8Array;
  majorScales: Float32Array;
  minorScales: Float32Array;
}

export interface CurrentGrid extends NodeGrid {
  /** Below chart datum; negative on a drying bank. */
  depthsM: Float32Array;
  depthQualityCodes: Uint8Array;
  floodDirectionsDeg: Uint16Array;
  slackUncertaintiesMin: Uint8Array;
  eastTerms: QuantisedTerms;
  northTerms: QuantisedTerms;
}

export interface LevelGrid extends NodeGrid {
  /** The first term is the mean level above chart datum. */
  levelTerms: QuantisedTerms;
}

export interface BayModel {
  bay: BayId;
  currents: CurrentGrid;
  levels: LevelGrid;
}

/** The shoreline as a run-length raster, much finer than the grids. Row 0 is the southern edge. */
export interface WaterMask {
  bounds: Bounds;
  columnCount: number;
  rowCount: number;
  /** Row `r` owns `transitionColumns[rowOffsets[r]]` up to, but excluding, `rowOffsets[r + 1]`. */
  rowOffsets: Int32Array;
  /** Columns at which a row changes between land and water. Every row starts on land. */
  transitionColumns: Uint16Array;
}

/** Cross-validated absolute error of slack times against the official table. */
export interface RipSlackError {
  medianMin: number;
  percentile80Min: number;
  percentile95Min: number;
}

export interface TidalModel {
  currentConstituents: readonly string[];
  levelConstituents: readonly string[];
  ripSlackError: RipSlackError;
  waterMask: WaterMask;
  bays: readonly BayModel[];
}

/** The model keeps views on `bytes`. Throws if `bytes` is not a complete tidal model file. */
export function decodeTidalModel(bytes: Uint8Array): TidalModel {
  return decodeContainer<TidalModel>(bytes, TIDAL_MODEL_FORMAT);
}
