import { CholeskyDecomposition, Matrix } from 'ml-matrix';

import { createHarmonicBasis } from '@/prediction/astronomy';
import { RADIANS_PER_DEGREE } from '@/prediction/geometry';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';

import { CURRENT_CONSTITUENTS } from '../harmonics/constituents';
import { getAmplitude, readPhasor } from '../harmonics/phasor';
import { combineTerms, evaluateTerms, type VectorTerms } from '../harmonics/terms';
import type { StreamEvent } from '../references/referenceTables';

/** The table's flood runs towards 038° and its ebb towards 200°: each 9° off one axis. */
export const RIP_AXIS_DEG = 29;
const STREAM_OFFSET_RAD = 9 * RADIANS_PER_DEGREE;

/** Standard errors of the table's events, which weight the fit towards the slacks. */
const SLACK_ERROR_MPS = 0.04;
const PEAK_ERROR_MPS = 0.09;
const PEAK_SLOPE_ERROR_MPS_PER_HOUR = 0.25;

/** Standard error of the solver's terms: a floor, plus a share of the constituent's amplitude. */
const PRIOR_ERROR_MPS = 0.015;
const PRIOR_RELATIVE_ERROR = 0.3;
const PRIOR_MEAN_ERROR_MPS = 0.2;

export interface RipFit {
  /** The table's speed over the solver's. */
  gain: number;
  /** The current along `RIP_AXIS_DEG`. */
  alongTerms: Float64Array;
  terms: VectorTerms;
}

/** One equation of the fit: the terms' dot product with `basis` should equal `valueMps`. */
interface Observation {
  basis: Float64Array;
  valueMps: number;
  error: number;
}

const getBasis = createHarmonicBasis(CURRENT_CONSTITUENTS);

function createObservations({ timeMs, type, signedSpeedMps }: StreamEvent): Observation[] {
  const basis = getBasis(timeMs);
  if (type !== 'peak') return [{ basis, valueMps: 0, error: SLACK_ERROR_MPS }];
  const perHour = HOUR_MS / MINUTE_MS;
  const slopeBasis = combineTerms(getBasis(timeMs + MINUTE_MS), perHour, basis, -perHour);
  return [
    { basis, valueMps: signedSpeedMps, error: PEAK_ERROR_MPS },
    { basis: slopeBasis, valueMps: 0, error: PEAK_SLOPE_ERROR_MPS_PER_HOUR },
  ];
}

function getPriorErrorMps(priorTerms: Float64Array, term: number): number {
  if (term === 0) return PRIOR_MEAN_ERROR_MPS;
  const amplitudeMps = getAmplitude(readPhasor(priorTerms, Math.floor((term - 1) / 2)));
  return PRIOR_ERROR_MPS + PRIOR_RELATIVE_ERROR * amplitudeMps;
}

/** Weighted least squares with an independent Gaussian prior on each term. */
function fitTerms(observations: Observation[], priorTerms: Float64Array): Float64Array {
  const columns = Array.from(priorTerms, (_, term) =>
    Float64Array.from(observations, ({ basis, error }) => basis[term] / error),
  );
  const residuals = Float64Array.from(
    observations,
    ({ basis, valueMps, error }) => (valueMps - evaluateTerms(priorTerms, basis)) / error,
  );
  const normal = new Matrix(
    columns.map((row) => columns.map((column) => evaluateTerms(row, column))),
  );
  normal.add(Matrix.diag(columns.map((_, term) => getPriorErrorMps(priorTerms, term) ** -2)));
  const corrections = new CholeskyDecomposition(normal).solve(
    Matrix.columnVector(columns.map((column) => evaluateTerms(column, residuals))),
  );
  return priorTerms.map((value, term) => value + corrections.get(term, 0));
}

function measureGain(events: readonly StreamEvent[], solverTerms: Float64Array): number {
  let tableSumMps = 0;
  let solverSumMps = 0;
  for (const { timeMs, signedSpeedMps } of events) {
    tableSumMps += Math.abs(signedSpeedMps);
    solverSumMps += Math.sign(signedSpeedMps) * evaluateTerms(solverTerms, getBasis(timeMs));
  }
  return tableSumMps / solverSumMps;
}

/**
 * Fits `CURRENT_CONSTITUENTS` and a mean to the table's `events`. The table samples only four
 * phases of each tide, so the fit starts from `solverTerms`, the solver's flow along the flood
 * axis, and keeps its waveform wherever the table does not determine it.
 */
export function fitRipTable(events: readonly StreamEvent[], solverTerms: Float64Array): RipFit {
  const gain = measureGain(events, solverTerms);
  const observations = events.flatMap(createObservations);
  const speedTerms = fitTerms(
    observations,
    solverTerms.map((value) => gain * value),
  );
  const acrossTerms = fitTerms(
    observations.map((observation) => ({
      ...observation,
      valueMps: Math.abs(observation.valueMps) * Math.sin(STREAM_OFFSET_RAD),
    })),
    new Float64Array(solverTerms.length),
  );
  const alongTerms = speedTerms.map((value) => value * Math.cos(STREAM_OFFSET_RAD));
  const axisEast = Math.sin(RIP_AXIS_DEG * RADIANS_PER_DEGREE);
  const axisNorth = Math.cos(RIP_AXIS_DEG * RADIANS_PER_DEGREE);
  return {
    gain,
    alongTerms,
    terms: {
      east: combineTerms(alongTerms, axisEast, acrossTerms, axisNorth),
      north: combineTerms(alongTerms, axisNorth, acrossTerms, -axisEast),
    },
  };
}
