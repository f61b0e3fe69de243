import { findNearestGridIndex } from '@/prediction/gridSearch';

import { PORT_PHILLIP } from '../../../pipeline/bays/portPhillip';
import { getMeanSeaLevelM } from '../../../pipeline/depth/chartDatum';
import { DepthQuality } from '../../../pipeline/depth/depthModel';
import { createGrid, getCellCentre, getCellCount } from '../../../pipeline/depth/grid';
import { createBayGrid } from '../../../pipeline/solver/bayGrid';

const BAY_POSITION = { lon: 144.82, lat: -38.17 };
const LAKE_POSITION = { lon: 144.845, lat: -38.17 };

/** A bay 10 m deep that opens to the south, with a lake beside it. */
function createTestGrid(variation) {
  const grid = createGrid([144.78, -38.22, 144.88, -38.13], 0.0004, 0.0004);
  const isWater = Array.from({ length: getCellCount(grid) }, (_, index) => {
    const [lon, lat] = getCellCentre(grid, index);
    const isBay = lon > 144.81 && lon < 144.83 && lat < -38.16;
    return isBay || (lon > 144.84 && lon < 144.85 && Math.abs(lat + 38.17) < 0.005);
  });
  const depthModel = {
    grid,
    depthM: Float32Array.from(isWater, (value) => (value ? 10 : NaN)),
    quality: Uint8Array.from(isWater, (value) => (value ? DepthQuality.Estimated : 0)),
  };
  const configuration = {
    ...PORT_PHILLIP,
    seed: BAY_POSITION,
    lonSpacing: [144.8, 144.86].map((lon) => [lon, 200]),
    latSpacing: [-38.2, -38.15].map((lat) => [lat, 200]),
  };
  return createBayGrid(configuration, depthModel, variation);
}

const findIndex = (grid, position) => findNearestGridIndex(grid, position, 0, () => true);

test('the solver gets depths below mean sea level', () => {
  const grid = createTestGrid();

  const expected = 10 + getMeanSeaLevelM(BAY_POSITION.lon, BAY_POSITION.lat);
  expect(grid.depthsM[findIndex(grid, BAY_POSITION)]).toBeCloseTo(expected, 2);
});

test('water that is not connected to the seed is land', () => {
  const grid = createTestGrid();

  expect(grid.depthsM[findIndex(grid, LAKE_POSITION)]).toBeNaN();
});

test('the open boundary is where the bay meets the edge of the domain', () => {
  const grid = createTestGrid();

  const rows = [...grid.boundaryIndexes].map((index) => Math.floor(index / grid.lons.length));
  expect(new Set(rows)).toEqual(new Set([1]));
});

test('a variation scales the estimated depths', () => {
  const grid = createTestGrid({ estimatedDepthFactor: 0.7 });

  expect(grid.chartDepthsM[findIndex(grid, BAY_POSITION)]).toBeCloseTo(7);
});
