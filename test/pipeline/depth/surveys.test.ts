import { DepthQuality } from '../../../pipeline/depth/depthModel';
import { createGrid, createMask } from '../../../pipeline/depth/grid';
import { applySurvey } from '../../../pipeline/depth/surveys';

/** One row of 100 cells of 35 m. */
const GRID = createGrid([145, -38.0003125, 145.04, -38], 0.0004, 0.0003125);

function createModel(depthM: number, quality: number) {
  return {
    grid: GRID,
    depthM: new Float32Array(100).fill(depthM),
    quality: new Uint8Array(100).fill(quality),
  };
}

function createSurvey(getDepthM: (column: number) => number) {
  const depthM = Float32Array.from({ length: 100 }, (_, column) => getDepthM(column));
  return {
    depthM,
    isSaturated: createMask(GRID, (index) => depthM[index] === 41),
    resolutionM: 35,
  };
}

const CANYON_SURVEY = createSurvey((column) => (column >= 45 && column <= 55 ? 41 : 20));

test("a 10 m disagreement at a survey's edge leaves no step", () => {
  const model = createModel(5, DepthQuality.Estimated);
  applySurvey(
    model,
    createSurvey((column) => (column < 30 ? 15 : NaN)),
  );
  const stepsM = model.depthM
    .slice(1)
    .map((depthM, index) => Math.abs(depthM - model.depthM[index]));
  expect(Math.max(...stepsM)).toBeLessThan(0.5);
  expect([model.depthM[29], model.depthM[99]]).toEqual([15, 5]);
});

test('blending with a shallower survey creates no drying bank', () => {
  const model = createModel(1, DepthQuality.Estimated);
  model.depthM.fill(10, 0, 30);
  applySurvey(
    model,
    createSurvey((column) => (column < 30 ? 2 : NaN)),
  );
  expect(Math.min(...model.depthM)).toBe(0);
});

test('saturated cells are flagged and never read as the ceiling depth', () => {
  const model = createModel(10, DepthQuality.Estimated);
  applySurvey(model, CANYON_SURVEY);
  expect(new Set(model.quality.slice(45, 56))).toEqual(new Set([DepthQuality.BeyondCeiling]));
  expect(Math.min(...model.depthM.slice(45, 56))).toBeGreaterThan(50);
  expect(model.depthM[50]).toBe(100);
});

test('saturated cells keep the depth that another survey measured', () => {
  const model = createModel(20, DepthQuality.Surveyed);
  model.depthM.fill(72, 45, 56);
  applySurvey(model, CANYON_SURVEY);
  expect([model.depthM[50], model.quality[50]]).toEqual([72, DepthQuality.Surveyed]);
});

test('a later survey of the canyon clears its flag', () => {
  const model = createModel(10, DepthQuality.Estimated);
  applySurvey(model, CANYON_SURVEY);
  applySurvey(
    model,
    createSurvey(() => 83),
  );
  expect([model.depthM[50], model.quality[50]]).toEqual([83, DepthQuality.Surveyed]);
});
