import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import type { BayConfiguration } from './bays/bayConfiguration';
import { BAY_CONFIGURATIONS } from './bays/bayConfigurations';

export interface PipelineOptions {
  dataDirectory: string;
  /** The bay that `--bay` names, if any. */
  bay?: BayConfiguration;
}

function parseOptions(): PipelineOptions {
  const { values } = parseArgs({
    options: { 'data-directory': { type: 'string' }, bay: { type: 'string' } },
  });
  const dataDirectory = values['data-directory'];
  if (!dataDirectory) throw new Error('--data-directory DIR is required.');
  if (!existsSync(dataDirectory)) {
    throw new Error(`--data-directory "${dataDirectory}" does not exist.`);
  }
  const bay = BAY_CONFIGURATIONS.find(({ id }) => id === values.bay);
  if (values.bay && !bay) throw new Error(`--bay must be PP or WP, not "${values.bay}".`);
  return { dataDirectory, bay };
}

/** Runs a pipeline command. A failure is printed on stderr and sets exit code 1. */
export function runPipelineCommand(
  command: (options: PipelineOptions) => Promise<void> | void,
): void {
  Promise.resolve()
    .then(() => command(parseOptions()))
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    });
}

/** Prints `message` with the seconds since the process started. */
export function logProgress(message: string): void {
  console.log(`[${process.uptime().toFixed(0).padStart(4)} s] ${message}`);
}
