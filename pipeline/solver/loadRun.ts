import { fork } from 'node:child_process';

import type { BayConfiguration } from '../bays/bayConfiguration';
import type { TideStations } from '../references/tideStations';
import { runCachedStage } from '../stageCache';
import type { BayGrid } from './bayGrid';
import { createBoundaryForcing, type ForcingComponent } from './boundaryForcing';
import type { RunRecord, RunSchedule } from './runSolver';
import type { SolverGrid } from './solverGrid';

export interface SolverJob {
  name: string;
  grid: SolverGrid;
  forcing: ForcingComponent[];
  schedule: RunSchedule;
}

/** A bay's grid with the solver's output on it. */
export interface BayRun {
  bay: BayConfiguration;
  grid: BayGrid;
  record: RunRecord;
}

function runInChildProcess(job: SolverJob): Promise<RunRecord> {
  return new Promise((resolve, reject) => {
    const child = fork('pipeline/solver/solverProcess.ts', { serialization: 'advanced' });
    child.once('message', resolve);
    child.once('error', reject);
    child.once('exit', (code, signal) => {
      if (code !== 0) reject(new Error(`Solver run "${job.name}" ended with ${code ?? signal}.`));
    });
    child.send(job);
  });
}

/** Runs the solver in its own process, or returns the cached result of an identical run. */
export async function loadRun(
  name: string,
  bay: BayConfiguration,
  grid: BayGrid,
  stations: TideStations,
  schedule: RunSchedule,
): Promise<BayRun> {
  const forcing = createBoundaryForcing(bay.forcingAnchors, grid, stations);
  const record = await runCachedStage({
    name,
    modulePath: 'pipeline/solver/runSolver.ts',
    inputValues: [grid, forcing, schedule],
    compute: () => runInChildProcess({ name, grid, forcing, schedule }),
  });
  return { bay, grid, record };
}
