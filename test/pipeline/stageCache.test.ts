import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runCachedStage } from '../../pipeline/stageCache';

let directory;
let computeCount;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'stage-cache-'));
  computeCount = 0;
  mkdirSync(join(directory, 'inputs'));
  writeFileSync(join(directory, 'inputs/depths.txt'), 'first');
  writeFileSync(join(directory, 'stage.ts'), "export { scale } from './scale';");
  writeFileSync(join(directory, 'scale.ts'), 'export const scale = 1;');
});

afterEach(() => rmSync(directory, { recursive: true }));

function runStage(inputValues = Float64Array.of(1)) {
  const modulePath = join(directory, 'stage.ts');
  const inputPaths = [join(directory, 'inputs')];
  return runCachedStage(
    { name: 'count', modulePath, inputPaths, inputValues, compute: () => ++computeCount },
    join(directory, 'cache'),
  );
}

test('reuses the result while the inputs are unchanged', async () => {
  await runStage();

  expect(await runStage()).toBe(1);
});

test('recomputes when an input file changes', async () => {
  await runStage();
  writeFileSync(join(directory, 'inputs/depths.txt'), 'second');

  expect(await runStage()).toBe(2);
});

test('recomputes when an input file is renamed', async () => {
  await runStage();
  renameSync(join(directory, 'inputs/depths.txt'), join(directory, 'inputs/habitat.txt'));

  expect(await runStage()).toBe(2);
});

test('recomputes when an imported module changes', async () => {
  await runStage();
  writeFileSync(join(directory, 'scale.ts'), 'export const scale = 2;');

  expect(await runStage()).toBe(2);
});

test('reuses the result when only a comment changes', async () => {
  await runStage();
  writeFileSync(join(directory, 'scale.ts'), '/** Unitless. */ export const scale = 1;');

  expect(await runStage()).toBe(1);
});

test('recomputes when an input value changes', async () => {
  await runStage();

  expect(await runStage(Float64Array.of(2))).toBe(2);
});
