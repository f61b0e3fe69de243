import type { BBox, FeatureCollection, LineString, Point, Polygon } from 'geojson';

export type PlaceKind = 'town' | 'point' | 'bay' | 'island' | 'channel' | 'landmark' | 'sea';

/** The content of `assets/data/map-layers.json`, which `pipeline/map-layers/` writes. */
export interface BaseMapData {
  /** West, south, east, north. Every layer fills this extent. */
  bounds: BBox;
  land: FeatureCollection<Polygon>;
  /** Stacked areas that are at least `minDepthM` deep. */
  depthBands: FeatureCollection<Polygon, { minDepthM: number }>;
  contours: FeatureCollection<LineString, { depthM: number; isEstimated: boolean }>;
  estimatedAreas: FeatureCollection<Polygon>;
  dryingBanks: FeatureCollection<Polygon>;
  /** Stacked in file order. */
  seabed: FeatureCollection<Polygon, { kind: string }>;
  structures: FeatureCollection<LineString, { kind: 'pier' | 'bridge' }>;
  /** Rank 1 is the most prominent and rank 4 the least. */
  places: FeatureCollection<Point, { name: string; kind: PlaceKind; rank: number }>;
}
