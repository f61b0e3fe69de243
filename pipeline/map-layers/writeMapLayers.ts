import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import type { DepthModel } from '../depth/depthModel';
import { createGrid, getGridBounds } from '../depth/grid';
import { readLand } from '../depth/inputs';
import { rasterisePolygons } from '../depth/rasterise';
import { buildDepthLayers } from './depthLayers';
import { createCollection, createPolygonFeatures } from './features';
import { roundCorners, roundPosition } from './outlines';
import { readPlaces, readStructures } from './referenceLayers';
import { buildSeabedLayer, readHabitat } from './seabedLayer';

/** Land and open sea extend beyond the model, so that both bays fit an upright phone screen. */
const MAP_NORTH_LAT = -37.2;
const MAP_SOUTH_LAT = -39.4;

/** Writes the map's static layers as one JSON object of `bounds` and GeoJSON collections. */
export async function writeMapLayers(
  model: DepthModel,
  dataDirectory: string,
  outputPath: string,
): Promise<void> {
  const modelBounds = getGridBounds(model.grid);
  const [west, , east] = modelBounds;
  const land = readLand(dataDirectory, MAP_NORTH_LAT);
  const seabedGrid = createGrid(modelBounds, 2 * model.grid.lonStepDeg, 2 * model.grid.latStepDeg);
  const habitat = await readHabitat(dataDirectory, seabedGrid);

  const layers = {
    land: createPolygonFeatures(land.map((rings) => rings.map(roundCorners))),
    ...buildDepthLayers(model, MAP_SOUTH_LAT),
    seabed: buildSeabedLayer(seabedGrid, habitat, rasterisePolygons(seabedGrid, land)),
    structures: readStructures(dataDirectory, model),
    places: readPlaces(dataDirectory),
  };
  const bounds = [...roundPosition([west, MAP_SOUTH_LAT]), ...roundPosition([east, MAP_NORTH_LAT])];
  const collections = Object.entries(layers).map(([name, features]) => [
    name,
    createCollection(features),
  ]);
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, JSON.stringify({ bounds, ...Object.fromEntries(collections) }));
}
