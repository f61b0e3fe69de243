import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';

import type { PolygonRings } from '../depth/rasterise';

export function createFeature(geometry: Geometry, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', properties, geometry };
}

export function createPolygonFeatures(
  polygons: PolygonRings[],
  properties: GeoJsonProperties = {},
): Feature[] {
  return polygons.map((coordinates) => createFeature({ type: 'Polygon', coordinates }, properties));
}

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
