/** Runs a command. A failure prints its message on stderr and sets exit code 1. */
export function runScript(command: () => Promise<void> | void): void {
  Promise.resolve()
    .then(command)
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    });
}

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
