import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import type { FeatureCollection, Geometry, Polygon } from 'geojson';

import type { LonLat } from './grid';
import type { PolygonRings } from './rasterise';

const INPUT_DIRECTORY = join(__dirname, '../inputs');

/**
 * Reads a CSV file of pipeline/inputs with one vertex per record, grouped by its `name` column.
 * A vertex is `[lon, lat, ...remaining columns]`.
 */
export function readTracedShapes(fileName: string): Map<string, number[][]> {
  const text = readFileSync(join(INPUT_DIRECTORY, fileName), 'utf8');
  const [, ...records] = parse(text, { comment: '#' });
  const shapes = new Map<string, number[][]>();
  for (const [name, ...fields] of records) {
    shapes.set(name, [...(shapes.get(name) ?? []), fields.map(Number)]);
  }
  return shapes;
}

export function readTracedLine(fileName: string, name: string): LonLat[] {
  const vertices = readTracedShapes(fileName).get(name);
  if (!vertices) throw new Error(`pipeline/inputs/${fileName} has no shape named "${name}"`);
  return vertices.map(([lon, lat]) => [lon, lat]);
}

export function readGeoJson<G extends Geometry>(
  dataDirectory: string,
  fileName: string,
): FeatureCollection<G, Record<string, string>> {
  return JSON.parse(readFileSync(join(dataDirectory, 'geo', fileName), 'utf8'));
}

export function readTidalFlats(dataDirectory: string): PolygonRings[] {
  return readGeoJson<Polygon>(dataDirectory, 'osm-tidal-flats.geojson')
    .features.filter(({ properties }) => properties.class === 'wetland')
    .map(({ geometry }) => geometry.coordinates as PolygonRings);
}

/** The edges at which the Vicmap extract is clipped. */
const VICMAP_CLIP = { westLon: 144.3, eastLon: 145.65, northLat: -37.8, southLat: -38.65 };

function isOnClipEdge([lon, lat]: LonLat): boolean {
  const { westLon, eastLon, northLat, southLat } = VICMAP_CLIP;
  return lon === westLon || lon === eastLon || lat === northLat || lat === southLat;
}

/**
 * Reads the land polygons. The mainland's clipped corners, which run clockwise from the west
 * coast, are replaced by the traced outer coast and by corners at `northLat`.
 */
export function readLand(dataDirectory: string, northLat: number): PolygonRings[] {
  const westCoast = readTracedLine('outer-coast.csv', 'west');
  const eastCoast = readTracedLine('outer-coast.csv', 'east');
  const extension: LonLat[] = [
    ...westCoast,
    [westCoast[westCoast.length - 1][0], northLat],
    [eastCoast[0][0], northLat],
    ...eastCoast,
  ];
  return readGeoJson<Polygon>(dataDirectory, 'land-vicmap.geojson').features.map(({ geometry }) =>
    (geometry.coordinates as PolygonRings).map((ring) => {
      const firstClippedIndex = ring.findIndex(isOnClipEdge);
      return ring.flatMap((position, index) => {
        if (index === firstClippedIndex) return extension;
        return isOnClipEdge(position) ? [] : [position];
      });
    }),
  );
}
