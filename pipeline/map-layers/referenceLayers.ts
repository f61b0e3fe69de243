import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import type {
  Feature,
  LineString,
  MultiLineString,
  MultiPolygon,
  Polygon,
  Position,
} from 'geojson';

import type { DepthModel } from '../depth/depthModel';
import { getCellIndex } from '../depth/grid';
import { readGeoJson, readTracedShapes } from '../depth/inputs';
import { createFeature } from './features';
import { getLengthDeg, roundPosition } from './outlines';

type StructureGeometry = LineString | MultiLineString | Polygon | MultiPolygon;

/** About 50 m; shorter lines are marina pontoons and boat ramps. */
const MIN_STRUCTURE_EXTENT_DEG = 0.0005;

/** Piers and the bridge. Those on rivers and canals, which the model holds as land, are omitted. */
export function readStructures(dataDirectory: string, { grid, depthM }: DepthModel): Feature[] {
  const isOverWater = ([lon, lat]: Position): boolean =>
    Number.isFinite(depthM[getCellIndex(grid, lon, lat)]);
  return readGeoJson<StructureGeometry>(dataDirectory, 'osm-piers-ferries-bridge.geojson')
    .features.filter(({ properties }) => properties.class !== 'ferry')
    .flatMap(({ geometry, properties }) =>
      getLines(geometry)
        .filter((line) => getExtentDeg(line) >= MIN_STRUCTURE_EXTENT_DEG && line.some(isOverWater))
        .map((line) =>
          createFeature(
            { type: 'LineString', coordinates: line.map(roundPosition) },
            { kind: properties.class },
          ),
        ),
    );
}

function getLines(geometry: StructureGeometry): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : geometry.coordinates;
}

function getExtentDeg(line: Position[]): number {
  return Math.max(...line.map((position) => getLengthDeg(line[0], position)));
}

/** A place appears from the whole-map view at rank 1, and only when zoomed in at rank 4. */
const RANKS_BY_KIND: Record<string, number> = {
  sea: 1,
  island: 2,
  town: 3,
  bay: 3,
  channel: 3,
  point: 4,
  landmark: 4,
};
const NAMES_BY_RANK = [
  ['Melbourne', 'Geelong', 'Frankston', 'French Island', 'Phillip Island'],
  [
    'Queenscliff',
    'Sorrento',
    'Rosebud',
    'Mornington',
    'Portarlington',
    'Williamstown',
    'Mordialloc',
    'Werribee South',
    'Ocean Grove',
    'Flinders',
    'Hastings',
    'Cowes',
    'San Remo',
    'Tooradin',
    'Corinella',
    'Cape Schanck',
  ],
  ['Point Nepean', 'Cape Woolamai', 'Point Grant', 'Stony Point', 'Mud Islands'],
];

function createPlace(name: string, kind: string, position: number[]): Feature {
  const listedRank = NAMES_BY_RANK.findIndex((names) => names.includes(name)) + 1;
  return createFeature(
    { type: 'Point', coordinates: position },
    { name, kind, rank: listedRank || RANKS_BY_KIND[kind] },
  );
}

export function readPlaces(dataDirectory: string): Feature[] {
  const text = readFileSync(join(dataDirectory, 'geo', 'map-labels.csv'), 'utf8');
  const records = parse<Record<string, string>>(text, { columns: true });
  const readLabels = (fileName: string, kind: string): Feature[] =>
    [...readTracedShapes(fileName)].map(([name, [position]]) => createPlace(name, kind, position));
  return [
    ...readLabels('sea-labels.csv', 'sea'),
    ...records.map(({ name, kind, longitude, latitude }) =>
      createPlace(name, kind, [Number(longitude), Number(latitude)]),
    ),
    ...readLabels('water-labels.csv', 'channel'),
  ];
}
