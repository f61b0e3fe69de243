import type { BBox, FeatureCollection, LineString, Point, Polygon } from 'geojson';

export type PlaceKind = 'town' | 'point' | 'bay' | 'island' | 'channel' | 'landmark' | 'sea';

/** The part of `assets/data/map-layers.json` that labels and land tests need beside the tiles. */
export interface BaseMapData {
  /** West, south, east, north. Every layer fills this extent. */
  bounds: BBox;
  land: FeatureCollection<Polygon>;
  contours: FeatureCollection<LineString, { depthM: number; isEstimated: boolean }>;
  /** Rank 1 is the most prominent and rank 4 the least. */
  places: FeatureCollection<Point, { name: string; kind: PlaceKind; rank: number }>;
}
