import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { writeArrayBuffer } from 'geotiff';

import { createGrid, type Bounds, type LonLat } from '../../pipeline/depth/grid';

/** 70 m cells over 7 km of the East Arm of Western Port, with land along the northern edge. */
export const SMALL_GRID = createGrid([145.28, -38.475, 145.36, -38.4125], 0.0008, 0.000625);

export function createRectangle([west, south, east, north]: Bounds): LonLat[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** Writes a 10 by 10 pixel signed 8-bit GeoTIFF. `bounds` is in the units of `geoKeys`. */
export function writeGeoTiff(
  path: string,
  [west, south, east, north]: Bounds,
  getValue: (column: number, row: number) => number,
  { bandCount = 1, geoKeys = { GeographicTypeGeoKey: 4326 } as object } = {},
) {
  const size = 10;
  const values = Array.from({ length: size * size * bandCount }, (_, index) => {
    const pixel = Math.floor(index / bandCount);
    return getValue(pixel % size, Math.floor(pixel / size));
  });
  const metadata = {
    width: size,
    height: size,
    SampleFormat: Array(bandCount).fill(2),
    ModelPixelScale: [(east - west) / size, (north - south) / size, 0],
    ModelTiepoint: [0, 0, 0, west, north, 0],
    GTRasterTypeGeoKey: 1,
    GDAL_NODATA: '127\0',
    ...geoKeys,
  };
  writeFileSync(path, Buffer.from(writeArrayBuffer(values, metadata) as unknown as ArrayBuffer));
}

/** Creates a temporary data directory with a minimal version of each source file. */
export function createDataDirectory() {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'bayturn-data-'));
  const getPath = (fileName: string) => join(dataDirectory, 'geo', fileName);
  const writeFeatures = (fileName: string, features: object[]) =>
    writeFileSync(getPath(fileName), JSON.stringify({ type: 'FeatureCollection', features }));
  const createLine = (kind: string, ...coordinates: LonLat[]) => ({
    properties: { class: kind },
    geometry: { type: 'LineString', coordinates },
  });

  mkdirSync(getPath(''));
  const coordinates = [createRectangle([145.2, -38.42, 145.4, -38.3])];
  writeFeatures('land-vicmap.geojson', [{ geometry: { type: 'Polygon', coordinates } }]);
  writeFeatures('osm-tidal-flats.geojson', []);
  writeFeatures('osm-piers-ferries-bridge.geojson', [
    createLine('pier', [145.3, -38.419], [145.3, -38.423]),
    createLine('pier', [145.32, -38.414], [145.32, -38.417]),
    createLine('ferry', [145.3, -38.423], [145.3, -38.46]),
  ]);
  writeFileSync(
    getPath('map-labels.csv'),
    'name,kind,latitude,longitude\nCowes,town,-38.45,145.24\n',
  );
  const region: Bounds = [145, -39, 146, -38];
  writeGeoTiff(getPath('depth-regional-620m.tif'), region, () => 70);
  writeGeoTiff(getPath('habitat-regional-620m.tif'), region, () => 3);
  writeGeoTiff(getPath('habitat-south-port-phillip-34m.tif'), region, () => 127);
  return {
    dataDirectory,
    getPath,
    removeDirectory: () => rmSync(dataDirectory, { recursive: true }),
  };
}
