import path from 'node:path';

/** Runs a command. A failure prints its message on stderr and sets exit code 1. */
export function runScript(command: () => Promise<void> | void): void {
  Promise.resolve()
    .then(command)
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    });
}

/** npm runs a script in the project's root, and records the caller's directory in INIT_CWD. */
export function resolveArgumentPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
