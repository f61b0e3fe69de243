import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

const CACHE_DIRECTORY = 'build/cache';

export interface Stage<Result> {
  name: string;
  /** Files and directories whose content the result depends on. */
  inputPaths: readonly string[];
  /** Plain data and typed arrays that the result depends on. */
  inputValues?: unknown;
  compute: () => Result | Promise<Result>;
}

function listFiles(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => listFiles(join(path, name)));
}

function hashInputs({ inputPaths, inputValues }: Stage<unknown>): string {
  const hash = createHash('sha256');
  for (const path of inputPaths.flatMap(listFiles)) hash.update(readFileSync(path));
  hash.update(
    JSON.stringify([inputValues], (_key, value: unknown) =>
      ArrayBuffer.isView(value) ? Array.from(value as Float64Array) : value,
    ),
  );
  return hash.digest('hex').slice(0, 16);
}

/** Returns the stage's stored result if its inputs are unchanged; otherwise computes and stores it. */
export async function runCachedStage<Result>(
  stage: Stage<Result>,
  cacheDirectory = CACHE_DIRECTORY,
): Promise<Result> {
  const path = join(cacheDirectory, `${stage.name}-${hashInputs(stage)}.bin`);
  if (existsSync(path)) return deserialize(readFileSync(path)) as Result;

  const result = await stage.compute();
  // The rename is atomic, so an interrupted or concurrent build never reads a partial file.
  const temporaryPath = `${path}.${process.pid}`;
  mkdirSync(cacheDirectory, { recursive: true });
  writeFileSync(temporaryPath, serialize(result));
  renameSync(temporaryPath, path);
  return result;
}
