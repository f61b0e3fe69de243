import { createGrid, getCellSizeM } from '../../../pipeline/depth/grid';
import { measureDryingAreaKm2 } from '../../../pipeline/validation/dryingArea';

const grid = createGrid([145, -38.01, 145.04, -38], 0.01, 0.01);
const CELL_AREA_KM2 = (getCellSizeM(grid) / 1000) ** 2;

function measureCellCount(depthsM: number[], east: number) {
  const model = { grid, depthM: Float32Array.from(depthsM), quality: new Uint8Array(4) };
  return measureDryingAreaKm2(model, { west: 145, south: -39, east, north: -38 }) / CELL_AREA_KM2;
}

test('counts cells above chart datum, and neither land nor deeper water', () => {
  expect(measureCellCount([NaN, -0.5, 0, 3], 146)).toBeCloseTo(1);
});

test('excludes cells outside the bounds', () => {
  expect(measureCellCount([-1, -1, -1, -1], 145.02)).toBeCloseTo(2);
});
