import type { Polygon } from 'geojson';

import {
  createGrid,
  getCellCentre,
  getCellCount,
  getCellIndex,
} from '../../../pipeline/depth/grid';
import { rasterisePolygons, type PolygonRings } from '../../../pipeline/depth/rasterise';
import { buildSeabedLayer } from '../../../pipeline/map-layers/seabedLayer';

const GRID = createGrid([144.8, -38.2, 145.1, -38.18], 0.0008, 0.000625);
const [MIXED, SILT, REEF] = [1, 2, 4];

/** The kind that is painted last at `lon`, for habitat classes that depend on longitude only. */
function getKind(lon: number, getClass: (lon: number) => number) {
  const cellCount = getCellCount(GRID);
  const detailed = Float32Array.from({ length: cellCount }, (_, index) =>
    getClass(getCellCentre(GRID, index)[0]),
  );
  const regional = new Float32Array(cellCount).fill(NaN);
  const features = buildSeabedLayer(GRID, { detailed, regional }, new Uint8Array(cellCount));
  return features.findLast(({ geometry }) => {
    const mask = rasterisePolygons(GRID, [(geometry as Polygon).coordinates as PolygonRings]);
    return mask[getCellIndex(GRID, lon, -38.19)];
  })?.properties?.kind;
}

const createStrip = (centreLon: number, inside: number, outside: number) => (lon: number) =>
  Math.abs(lon - centreLon) < 0.005 ? inside : outside;

test('a reef is painted over the mixed seabed', () => {
  expect(getKind(145, createStrip(145, REEF, MIXED))).toBe('reef');
});

test('the shipping lane through the mud basin is mud', () => {
  expect(getKind(144.92, createStrip(144.92, MIXED, SILT))).toBe('mud');
});

test('a mixed strip outside the shipping lane stays mixed', () => {
  expect(getKind(145.04, createStrip(145.04, MIXED, SILT))).toBe('mixed');
});

test('a wide unmapped area has no polygon', () => {
  expect(getKind(145.05, (lon) => (lon < 145 ? MIXED : NaN))).toBeUndefined();
});
