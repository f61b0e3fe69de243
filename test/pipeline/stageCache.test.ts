import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runCachedStage } from '../../pipeline/stageCache';

let directory;
let computeCount;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'stage-cache-'));
  computeCount = 0;
  writeFileSync(join(directory, 'input.txt'), 'first');
});

afterEach(() => rmSync(directory, { recursive: true }));

function runStage(inputValues = Float64Array.of(1)) {
  const inputPaths = [join(directory, 'input.txt')];
  return runCachedStage(
    { name: 'count', inputPaths, inputValues, compute: () => ++computeCount },
    join(directory, 'cache'),
  );
}

test('reuses the result while the inputs are unchanged', async () => {
  await runStage();

  expect(await runStage()).toBe(1);
});

test('recomputes when an input file changes', async () => {
  await runStage();
  writeFileSync(join(directory, 'input.txt'), 'second');

  expect(await runStage()).toBe(2);
});

test('recomputes when an input value changes', async () => {
  await runStage();

  expect(await runStage(Float64Array.of(2))).toBe(2);
});
