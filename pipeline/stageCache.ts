import { type BinaryLike, createHash } from 'node:crypto';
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
import { types } from 'node:util';
import { deserialize, serialize } from 'node:v8';

import { buildSync } from 'esbuild';

const CACHE_DIRECTORY = 'build/cache';

export interface Stage<Result> {
  name: string;
  /** The module that computes the result. Its code, with everything it imports, is an input. */
  modulePath: string;
  /** Data files and directories that the result depends on. */
  inputPaths?: readonly string[];
  /** Plain data and typed arrays that the result depends on. */
  inputValues?: unknown;
  compute: () => Result | Promise<Result>;
}

function hashContent(content: BinaryLike): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Bundles and minifies the module, so that a comment or an unused export changes no key. */
function hashModule(modulePath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [modulePath],
    bundle: true,
    minify: true,
    platform: 'node',
    format: 'esm',
    write: false,
  });
  return hashContent(outputFiles[0].contents);
}

/** A directory's hash includes its entries' names, because a file's name can select its role. */
function hashPath(path: string): string {
  if (!statSync(path).isDirectory()) return hashContent(readFileSync(path));
  const entries = readdirSync(path)
    .sort()
    .map((name) => [name, hashPath(join(path, name))]);
  return hashContent(JSON.stringify(entries));
}

function hashInputs({ modulePath, inputPaths = [], inputValues }: Stage<unknown>): string {
  const inputs = [hashModule(modulePath), inputPaths.map(hashPath), inputValues];
  const text = JSON.stringify(inputs, (_key, value: unknown) =>
    types.isTypedArray(value) ? hashContent(value) : value,
  );
  return hashContent(text).slice(0, 16);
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
