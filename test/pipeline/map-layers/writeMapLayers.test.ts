import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FeatureCollection } from 'geojson';

import { buildDepthModel } from '../../../pipeline/depth/buildDepthModel';
import { writeMapLayers } from '../../../pipeline/map-layers/writeMapLayers';
import { createDataDirectory, SMALL_GRID } from '../../support/sourceData';

let layers: Record<string, FeatureCollection>;

beforeAll(async () => {
  const { dataDirectory, removeDirectory } = createDataDirectory();
  const outputPath = join(dataDirectory, 'output', 'layers.json');
  await writeMapLayers(await buildDepthModel(dataDirectory, SMALL_GRID), dataDirectory, outputPath);
  layers = JSON.parse(readFileSync(outputPath, 'utf8'));
  removeDirectory();
});

const getProperties = (name: string) => layers[name].features.map(({ properties }) => properties);

test('the bundled file has the layers that the stage writes', () => {
  const bundled = JSON.parse(readFileSync('assets/data/map-layers.json', 'utf8'));
  expect(Object.keys(bundled)).toEqual(Object.keys(layers));
});

test('ferry routes and inland piers are omitted', () => {
  expect(getProperties('structures')).toEqual([{ kind: 'pier' }]);
});

test('places are ranked by name, or else by kind', () => {
  expect(getProperties('places')).toEqual(
    expect.arrayContaining([
      { name: 'Cowes', kind: 'town', rank: 2 },
      { name: 'Bass Strait', kind: 'sea', rank: 1 },
    ]),
  );
});

test('the regional habitat is used where the detailed one has no data', () => {
  expect(getProperties('seabed')).toEqual([{ kind: 'mixed' }, { kind: 'sand' }]);
});
