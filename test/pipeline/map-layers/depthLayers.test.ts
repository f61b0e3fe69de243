import type { LineString, Polygon } from 'geojson';

import { DepthQuality } from '../../../pipeline/depth/depthModel';
import { getCellCentre, getCellCount } from '../../../pipeline/depth/grid';
import { buildDepthLayers } from '../../../pipeline/map-layers/depthLayers';
import { SMALL_GRID } from '../../support/sourceData';

const SOUTH_LAT = -39;

/** Depth increases southward by 1 m per 0.004°, from 0 m at -38.42; the east half is estimated. */
function createSlopeModel() {
  const centres = Array.from({ length: getCellCount(SMALL_GRID) }, (_, index) =>
    getCellCentre(SMALL_GRID, index),
  );
  return {
    grid: SMALL_GRID,
    depthM: Float32Array.from(centres, ([, lat]) => (-38.42 - lat) / 0.004),
    quality: Uint8Array.from(centres, ([lon]) =>
      lon < 145.32 ? DepthQuality.Surveyed : DepthQuality.Estimated,
    ),
  };
}

const layers = buildDepthLayers(createSlopeModel(), SOUTH_LAT);
const getOuterRing = ({ geometry }: { geometry: object }) => (geometry as Polygon).coordinates[0];

test('contours lie at their depth every 5 m, and never along the edge of the grid', () => {
  expect(new Set(layers.contours.map(({ properties }) => properties?.depthM))).toEqual(
    new Set([5, 10]),
  );
  for (const { geometry, properties } of layers.contours) {
    for (const [, lat] of (geometry as LineString).coordinates) {
      expect(lat).toBeCloseTo(-38.42 - 0.004 * properties?.depthM, 4);
    }
  }
});

test('a straight contour is split where the depths become estimated', () => {
  const contours = layers.contours.filter(({ properties }) => properties?.depthM === 5);
  const estimatedLons = contours
    .filter(({ properties }) => properties?.isEstimated)
    .flatMap(({ geometry }) => (geometry as LineString).coordinates.map(([lon]) => lon));
  expect(Math.min(...estimatedLons)).toBeCloseTo(145.32, 2);
  expect(Math.max(...estimatedLons)).toBeCloseTo(145.36, 2);
});

test('bands are in ascending order and extend to the southern bound', () => {
  expect(layers.depthBands.map(({ properties }) => properties?.minDepthM)).toEqual([
    1, 2, 3.5, 5, 7.5, 10, 12.5,
  ]);
  for (const band of layers.depthBands) {
    expect(Math.min(...getOuterRing(band).map(([, lat]) => lat))).toBe(SOUTH_LAT);
  }
});

test('the drying bank ends at chart datum', () => {
  expect(Math.min(...getOuterRing(layers.dryingBanks[0]).map(([, lat]) => lat))).toBeCloseTo(
    -38.42,
    3,
  );
});

test('the estimated area starts at the edge of the survey', () => {
  expect(Math.min(...getOuterRing(layers.estimatedAreas[0]).map(([lon]) => lon))).toBeCloseTo(
    145.32,
    3,
  );
});

test('a depth beyond the ceiling is an area, with no contour deeper than 40 m', () => {
  const model = createSlopeModel();
  const [start, end] = [40 * SMALL_GRID.columnCount, 60 * SMALL_GRID.columnCount];
  model.depthM.fill(90, start, end);
  model.quality.fill(DepthQuality.BeyondCeiling, start, end);
  const { contours, beyondCeilingAreas } = buildDepthLayers(model, SOUTH_LAT);
  expect(beyondCeilingAreas).toHaveLength(1);
  expect(Math.max(...contours.map(({ properties }) => properties?.depthM))).toBe(40);
});
