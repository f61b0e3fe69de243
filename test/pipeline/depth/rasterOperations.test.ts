import * as fc from 'fast-check';

import { computeDistancesM } from '../../../pipeline/depth/distanceField';
import {
  createGrid,
  createMask,
  getCellCentre,
  getCellIndex,
  getCellSizeM,
} from '../../../pipeline/depth/grid';
import { rasterisePolygons, sampleSpline } from '../../../pipeline/depth/rasterise';
import { blurRaster, fillGaps } from '../../../pipeline/depth/smoothing';
import { createRectangle } from '../../support/sourceData';

const GRID = createGrid([0, 0, 20, 10], 1, 1);
const CELL_INDEX = fc.integer({ min: 0, max: 199 });
const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

const sumValues = (values: ArrayLike<number>) =>
  Array.from(values).reduce((sum, value) => sum + value);

test("a cell's centre maps back to its index", () => {
  fc.assert(
    fc.property(CELL_INDEX, (index) => getCellIndex(GRID, ...getCellCentre(GRID, index)) === index),
    PROPERTY_OPTIONS,
  );
});

test('a position east of the grid has no index', () => {
  expect(getCellIndex(GRID, 20.1, 5)).toBe(-1);
});

test('the distance field equals a brute-force search', () => {
  fc.assert(
    fc.property(fc.array(CELL_INDEX, { minLength: 1 }), (setIndices) => {
      const distancesM = computeDistancesM(
        GRID,
        createMask(GRID, (index) => setIndices.includes(index)),
      );
      const centres = setIndices.map((index) => getCellCentre(GRID, index));
      return distancesM.every((distanceM, index) => {
        const [lon, lat] = getCellCentre(GRID, index);
        const expected = Math.min(...centres.map(([x, y]) => Math.hypot(x - lon, y - lat)));
        return Math.abs(distanceM / getCellSizeM(GRID) - expected) < 1e-4;
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a polygon is rasterised without its hole and clipped to the grid', () => {
  const rings = [createRectangle([-5, 2, 8, 8]), createRectangle([3, 4, 5, 6])];
  expect(sumValues(rasterisePolygons(GRID, [rings]))).toBe(8 * 6 - 2 * 2);
});

test('a spline passes through its vertices and their attributes', () => {
  const vertices = [
    [1, 1, 10],
    [9, 6, 20],
    [18, 2, 5],
  ];
  expect(sampleSpline(GRID, vertices)).toEqual(expect.arrayContaining(vertices));
});

test('a gap between two constant columns is filled linearly', () => {
  const values = Float32Array.from({ length: 200 }, (_, index) =>
    (index % 20) % 19 === 0 ? index % 20 : NaN,
  );
  fillGaps(GRID, values);
  values.forEach((value, index) => expect(value).toBeCloseTo(index % 20, 1));
});

test('a raster without any value cannot be filled', () => {
  expect(() => fillGaps(GRID, new Float32Array(200).fill(NaN))).toThrow('only NaN');
});

test('a blur spreads an impulse and conserves its sum', () => {
  const index = getCellIndex(GRID, 10.5, 5.5);
  const blurred = blurRaster(
    GRID,
    createMask(GRID, (cell) => cell === index),
    getCellSizeM(GRID),
  );
  expect(blurred[index]).toBeCloseTo((7 / 27) ** 2);
  expect(sumValues(blurred)).toBeCloseTo(1);
});
