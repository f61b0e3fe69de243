import { findNearestGridIndex, getGridPosition } from '@/prediction/gridSearch';

import type { BayConfiguration } from '../bays/bayConfiguration';
import { logProgress } from '../commandLine';
import type { DepthModel } from '../depth/depthModel';
import type { TideStations } from '../references/tideStations';
import { createBayGrid, type GridVariation } from '../solver/bayGrid';
import { type BayRun, loadRun } from '../solver/loadRun';
import { readSeries } from '../solver/runSolver';
import { SHORT_SCHEDULE } from '../solver/schedules';
import { type FlowSamples, MAX_SHIFT_MIN, measureSlackShiftMin } from './slackShift';
import { writeSlackSpread } from './slackSpreadFile';

/** The variations of each independent source of error. */
const VARIATION_GROUPS: GridVariation[][] = [
  [{ frictionFactor: 0.75 }, { frictionFactor: 1.25 }],
  [{ cellSizeFactor: 1.4 }],
  [{ estimatedDepthFactor: 0.7 }, { estimatedDepthFactor: 1.3 }],
];

function readFlow({ record }: BayRun, index: number): FlowSamples {
  return { east: readSeries(record, 'east', index), north: readSeries(record, 'north', index) };
}

function measureShiftMin(baseline: BayRun, index: number, variant: BayRun): number {
  const variantIndex = findNearestGridIndex(
    variant.grid,
    getGridPosition(baseline.grid, index),
    1,
    (candidate) => variant.record.offsets[candidate] >= 0,
  );
  if (variantIndex < 0) return MAX_SHIFT_MIN;
  return measureSlackShiftMin(
    readFlow(baseline, index),
    readFlow(variant, variantIndex),
    SHORT_SCHEDULE.sampleIntervalMs,
  );
}

/**
 * Reruns one average day with each variation, and writes how far each cell's slacks move: the
 * largest shift within each group of variations, added in quadrature over the groups.
 */
export async function measureSlackSpread(
  bay: BayConfiguration,
  depthModel: DepthModel,
  stations: TideStations,
): Promise<void> {
  const runVariation = (variation: GridVariation): Promise<BayRun> => {
    logProgress(`${bay.name}: variation ${JSON.stringify(variation)}`);
    const grid = createBayGrid(bay, depthModel, variation);
    return loadRun(`${bay.id}-short-run`, bay, grid, stations, SHORT_SCHEDULE);
  };
  const baseline = await runVariation({});
  const runGroups: BayRun[][] = [];
  for (const variations of VARIATION_GROUPS) {
    const runs: BayRun[] = [];
    for (const variation of variations) runs.push(await runVariation(variation));
    runGroups.push(runs);
  }

  const spreadsMin = Array.from(baseline.record.offsets, (offset, index) => {
    if (offset < 0) return NaN;
    const shiftsMin = runGroups.map((runs) =>
      Math.max(...runs.map((variant) => measureShiftMin(baseline, index, variant))),
    );
    return Math.hypot(...shiftsMin);
  });
  writeSlackSpread(bay.id, baseline.grid, spreadsMin);
}
