import { buildDepthModel } from '../../../pipeline/depth/buildDepthModel';
import { getMeanSeaLevelM } from '../../../pipeline/depth/chartDatum';
import { DepthQuality } from '../../../pipeline/depth/depthModel';
import { getCellIndex, type Bounds } from '../../../pipeline/depth/grid';
import { createDataDirectory, SMALL_GRID, writeGeoTiff } from '../../support/sourceData';

const SURVEY_BOUNDS: Bounds = [145.3, -38.45, 145.32, -38.43];
const SURVEY_CENTRE = [145.31, -38.44] as const;

let source: ReturnType<typeof createDataDirectory>;
beforeEach(() => (source = createDataDirectory()));
afterEach(() => source.removeDirectory());

async function readCell(lon: number, lat: number) {
  const { depthM, quality } = await buildDepthModel(source.dataDirectory, SMALL_GRID);
  const index = getCellIndex(SMALL_GRID, lon, lat);
  return { depthM: depthM[index], quality: quality[index] };
}

test('land has no depth', async () => {
  expect(await readCell(145.31, -38.415)).toEqual({ depthM: NaN, quality: DepthQuality.Land });
});

test('without a survey, the East Arm is an estimated channel and ignores the regional grid', async () => {
  const { depthM, quality } = await readCell(...SURVEY_CENTRE);
  expect(quality).toBe(DepthQuality.Estimated);
  expect(depthM).toBeGreaterThan(10);
  expect(depthM).toBeLessThan(20);
});

test('a GeoTIFF added under any name overrides the estimates', async () => {
  writeGeoTiff(source.getPath('new survey.TIFF'), SURVEY_BOUNDS, () => 31);
  expect(await readCell(...SURVEY_CENTRE)).toEqual({
    depthM: expect.closeTo(31),
    quality: DepthQuality.Surveyed,
  });
});

test('negative values are elevations relative to mean sea level', async () => {
  writeGeoTiff(source.getPath('elevation.tif'), SURVEY_BOUNDS, () => -31);
  const { depthM } = await readCell(...SURVEY_CENTRE);
  expect(depthM).toBeCloseTo(31 - getMeanSeaLevelM(...SURVEY_CENTRE), 1);
});

test.each([
  [3857, [16_174_700, -4_643_200, 16_176_900, -4_640_400]],
  [7855, [351_500, 5_743_500, 353_500, 5_745_500]],
])('a survey in EPSG:%i is reprojected', async (code, bounds) => {
  const geoKeys = { ProjectedCSTypeGeoKey: code };
  writeGeoTiff(source.getPath('projected.tif'), bounds as Bounds, () => 31, { geoKeys });
  expect((await readCell(...SURVEY_CENTRE)).depthM).toBeCloseTo(31);
});

test('the finer of two surveys takes precedence', async () => {
  writeGeoTiff(source.getPath('a-fine.tif'), SURVEY_BOUNDS, () => 31);
  writeGeoTiff(source.getPath('b-coarse.tif'), [145.2, -38.5, 145.4, -38.4], () => 8);
  expect((await readCell(...SURVEY_CENTRE)).depthM).toBeCloseTo(31);
});

test("a survey's nodata pixels stay estimated", async () => {
  writeGeoTiff(source.getPath('partial.tif'), SURVEY_BOUNDS, (column) => (column < 2 ? 12 : 127));
  expect((await readCell(...SURVEY_CENTRE)).quality).toBe(DepthQuality.Estimated);
});

test.each([
  ['a colour image', SURVEY_BOUNDS, { bandCount: 3 }, /bad\.tif has 3 bands/],
  ['a file outside the grid', [10, 10, 11, 11], {}, /bad\.tif does not overlap/],
  [
    'an unknown projection',
    SURVEY_BOUNDS,
    { geoKeys: { ProjectedCSTypeGeoKey: 3111 } },
    /bad\.tif uses unsupported EPSG:3111/,
  ],
])('%s is rejected by name', async (_, bounds, options, message) => {
  writeGeoTiff(source.getPath('bad.tif'), bounds as Bounds, () => 5, options);
  await expect(readCell(...SURVEY_CENTRE)).rejects.toThrow(message);
});
