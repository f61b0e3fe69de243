import { estimateEstuaryDepths } from '../../../pipeline/depth/estimateEstuaryDepths';
import { getCellIndex } from '../../../pipeline/depth/grid';
import { createRectangle, SMALL_GRID } from '../../support/sourceData';

const depthsM = estimateEstuaryDepths(SMALL_GRID, {
  land: [[createRectangle([145.2, -38.415, 145.4, -38.3])]],
  flats: [[createRectangle([145.2, -38.435, 145.4, -38.3])]],
  channels: [
    [
      [145.3, -38.46, 12, 500],
      [145.3, -38.425, 12, 500],
    ],
  ],
  shoals: [
    [
      [145.32, -38.465, 1, 500],
      [145.33, -38.465, 1, 500],
    ],
  ],
  shelfDepths: [{ position: [145.3, -38.46], value: 6 }],
});

const getDepthM = (lon: number, lat: number) => depthsM[getCellIndex(SMALL_GRID, lon, lat)];

test('a flat dries, and rises towards the shore', () => {
  expect(getDepthM(145.34, -38.431)).toBeLessThan(0);
  expect(getDepthM(145.34, -38.417)).toBeLessThan(getDepthM(145.34, -38.431) - 0.5);
});

test('open water reaches the shelf depth', () => {
  expect(getDepthM(145.35, -38.465)).toBeCloseTo(6, 1);
});

test('a channel cuts through a flat at its own depth', () => {
  expect(getDepthM(145.3, -38.428)).toBeGreaterThan(11);
});

test('a shoal rises to its crest depth', () => {
  expect(getDepthM(145.325, -38.465)).toBeCloseTo(1, 0);
});
