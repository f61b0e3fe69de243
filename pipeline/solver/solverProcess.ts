import { logProgress } from '../commandLine';
import type { SolverJob } from './loadRun';
import { runSolver } from './runSolver';

/** Entry point of the child process that `loadRun` forks for one job. */
process.once('message', ({ name, grid, forcing, schedule }: SolverJob) => {
  let reportedTenths = 0;
  const record = runSolver(grid, forcing, schedule, (fraction) => {
    if (Math.floor(10 * fraction) === reportedTenths) return;
    reportedTenths = Math.floor(10 * fraction);
    logProgress(`${name}: ${10 * reportedTenths}%`);
  });
  process.send?.(record, () => process.disconnect());
});
