import { createHarmonicBasis } from '@/prediction/astronomy';
import { HOUR_MS, SECOND_MS } from '@/time/durations';

import { FORCING_CONSTITUENTS } from '../harmonics/constituents';
import { evaluateTerms } from '../harmonics/terms';
import type { ForcingComponent } from './boundaryForcing';
import {
  advanceStep,
  createShallowWaterState,
  getEastVelocityMps,
  getNorthVelocityMps,
} from './shallowWater';
import { getWetIndexes, type SolverGrid } from './solverGrid';

const RAMP_MS = 4 * HOUR_MS;

/** Samples are stored in millimetres and millimetres per second. */
const QUANTISATION_FACTOR = 1000;

/** A faster flow means that the run has become unstable. */
const MAX_SPEED_MPS = 10;

export interface RunSchedule {
  /** Time of the first sample. The run starts from rest `spinUpMs` earlier. */
  startTimeMs: number;
  spinUpMs: number;
  sampleIntervalMs: number;
  sampleCount: number;
}

export type RunQuantity = 'level' | 'east' | 'north';

/** The time series of every wet cell. Read it with `readSeries`. */
export interface RunRecord {
  timesMs: number[];
  /** For each cell, the start of its series in `samples`; -1 on land. */
  offsets: Int32Array;
  samples: Record<RunQuantity, Int16Array>;
}

/** Returns one cell's level above the mean in metres, or its velocity in m/s. */
export function readSeries(record: RunRecord, quantity: RunQuantity, index: number): Float64Array {
  const offset = record.offsets[index];
  if (offset < 0) throw new Error(`Cell ${index} is land and has no series.`);
  const samples = record.samples[quantity].subarray(offset, offset + record.timesMs.length);
  return new Float64Array(samples).map((sample) => sample / QUANTISATION_FACTOR);
}

function createRecord(cellCount: number, wetIndexes: Int32Array, schedule: RunSchedule): RunRecord {
  const { startTimeMs, sampleIntervalMs, sampleCount } = schedule;
  const offsets = new Int32Array(cellCount).fill(-1);
  wetIndexes.forEach((index, wetIndex) => (offsets[index] = wetIndex * sampleCount));
  const createSamples = (): Int16Array => new Int16Array(wetIndexes.length * sampleCount);
  return {
    timesMs: Array.from(
      { length: sampleCount },
      (_, sample) => startTimeMs + sample * sampleIntervalMs,
    ),
    offsets,
    samples: { level: createSamples(), east: createSamples(), north: createSamples() },
  };
}

/** Runs the tide from rest. Calls `onProgress` with the completed fraction after each sample. */
export function runSolver(
  grid: SolverGrid,
  forcing: readonly ForcingComponent[],
  schedule: RunSchedule,
  onProgress?: (fraction: number) => void,
): RunRecord {
  const stepMs = grid.stepS * SECOND_MS;
  const state = createShallowWaterState(grid);
  const wetIndexes = getWetIndexes(grid.depthsM);
  const record = createRecord(grid.depthsM.length, wetIndexes, schedule);
  const getBasis = createHarmonicBasis(FORCING_CONSTITUENTS);
  const boundaryLevelsM = new Float64Array(grid.boundaryIndexes.length);
  const restTimeMs = schedule.startTimeMs - schedule.spinUpMs;
  let timeMs = restTimeMs;

  function advanceTide(): void {
    timeMs += stepMs;
    const ramp = (1 - Math.cos(Math.PI * Math.min(1, (timeMs - restTimeMs) / RAMP_MS))) / 2;
    const basis = getBasis(timeMs - stepMs / 2);
    boundaryLevelsM.fill(0);
    for (const { terms, weights } of forcing) {
      const levelM = ramp * evaluateTerms(terms, basis);
      weights.forEach((weight, cell) => (boundaryLevelsM[cell] += weight * levelM));
    }
    advanceStep(state, boundaryLevelsM);
  }

  record.timesMs.forEach((sampleTimeMs, sample) => {
    while (timeMs < sampleTimeMs) advanceTide();
    for (const index of wetIndexes) {
      const eastMps = getEastVelocityMps(state, index);
      const northMps = getNorthVelocityMps(state, index);
      const isTooFast = Math.abs(eastMps) > MAX_SPEED_MPS || Math.abs(northMps) > MAX_SPEED_MPS;
      if (isTooFast || !Number.isFinite(state.levelsM[index])) {
        throw new Error(`Unstable at cell ${index}, sample ${sample}; reduce stepS.`);
      }
      const offset = record.offsets[index] + sample;
      record.samples.level[offset] = Math.round(state.levelsM[index] * QUANTISATION_FACTOR);
      record.samples.east[offset] = Math.round(eastMps * QUANTISATION_FACTOR);
      record.samples.north[offset] = Math.round(northMps * QUANTISATION_FACTOR);
    }
    onProgress?.((sample + 1) / schedule.sampleCount);
  });
  return record;
}
