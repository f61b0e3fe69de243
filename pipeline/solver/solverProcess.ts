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
  const { user, system } = process.cpuUsage();
  logProgress(`${name}: finished in ${((user + system) / 1e6).toFixed(0)} s of CPU time`);
  process.send?.(record, () => process.disconnect());
});
