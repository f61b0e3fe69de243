import { decodeContainer } from '@/prediction/binaryContainer';
import { type Position, wrapDegrees } from '@/prediction/geometry';
import { findCoarseGridWeights } from '@/prediction/coarseGridWeights';
import { interpolateNodeValues, type NodeWeights } from '@/prediction/gridWeights';
import type { NodeGrid, WaterMask } from '@/prediction/tidalModel';

export const FETCH_TABLE_FORMAT = 'fetch-table-1';
/** Direction 0 is wind from the north, and the rest follow clockwise. */
export const FETCH_DIRECTION_COUNT = 16;
export const FETCH_UNIT_M = 10;
export const DEPTH_UNIT_M = 0.25;
/** The mean depth that code 0 stands for, on the highest drying bank. */
export const MIN_MEAN_DEPTH_M = -3;
/** Water that sees no more of the ocean than this is sheltered. */
const SHELTERED_ARC_DEG = 2;

export interface FetchTable extends NodeGrid {
  /** At `node * FETCH_DIRECTION_COUNT + direction`, in `FETCH_UNIT_M`. */
  fetchCodes: Uint16Array;
  /** Mean depth along the fetch, in `DEPTH_UNIT_M` from `MIN_MEAN_DEPTH_M`. Indexed likewise. */
  meanDepthCodes: Uint8Array;
  /** For each node, the arc of bearings that is open to the ocean. */
  seaArcCentresDeg: Uint16Array;
  seaArcWidthsDeg: Uint8Array;
}

export interface SeaArc {
  centreDeg: number;
  widthDeg: number;
}

/** What a position's waves depend on, whatever the weather. */
export interface WaveExposure {
  table: FetchTable;
  weights: NodeWeights;
  /** Null in sheltered water. */
  seaArc: SeaArc | null;
}

export interface Fetch {
  lengthM: number;
  /** Below chart datum. */
  meanDepthM: number;
}

/** The table keeps views on `bytes`. Throws if `bytes` is not a complete fetch table file. */
export function decodeFetchTable(bytes: Uint8Array): FetchTable {
  return decodeContainer<FetchTable>(bytes, FETCH_TABLE_FORMAT);
}

function interpolateSeaArc(table: FetchTable, found: NodeWeights): SeaArc | null {
  const widthDeg = interpolateNodeValues(table.seaArcWidthsDeg, found);
  if (widthDeg <= SHELTERED_ARC_DEG) return null;
  // The ocean lies to the south, so the centres never straddle 0°.
  let moment = 0;
  found.nodes.forEach((node, index) => {
    moment += found.weights[index] * table.seaArcWidthsDeg[node] * table.seaArcCentresDeg[node];
  });
  return { centreDeg: moment / widthDeg, widthDeg: widthDeg - SHELTERED_ARC_DEG };
}

export function findWaveExposure(
  table: FetchTable,
  mask: WaterMask,
  position: Position,
): WaveExposure {
  const weights = findCoarseGridWeights(table, mask, position);
  return { table, weights, seaArc: interpolateSeaArc(table, weights) };
}

/** Interpolates between the position's nodes and the two nearest directions. */
export function getFetch({ table, weights: found }: WaveExposure, windFromDeg: number): Fetch {
  const direction = (wrapDegrees(windFromDeg) / 360) * FETCH_DIRECTION_COUNT;
  const lower = Math.floor(direction);
  const upper = (lower + 1) % FETCH_DIRECTION_COUNT;
  const { fetchCodes, meanDepthCodes } = table;
  let fetchCode = 0;
  let depthCode = 0;
  for (let index = 0; index < found.nodes.length; index++) {
    const offset = found.nodes[index] * FETCH_DIRECTION_COUNT;
    const upperWeight = found.weights[index] * (direction - lower);
    const lowerWeight = found.weights[index] - upperWeight;
    fetchCode += lowerWeight * fetchCodes[offset + lower];
    fetchCode += upperWeight * fetchCodes[offset + upper];
    depthCode += lowerWeight * meanDepthCodes[offset + lower];
    depthCode += upperWeight * meanDepthCodes[offset + upper];
  }
  return {
    lengthM: fetchCode * FETCH_UNIT_M,
    meanDepthM: MIN_MEAN_DEPTH_M + depthCode * DEPTH_UNIT_M,
  };
}
