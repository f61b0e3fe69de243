import simplify from 'simplify-js';

import { RADIANS_PER_DEGREE } from '@/prediction/geometry';

import { getDrawnSegments, getPointBounds, type TrackPath } from './trackPath';

/** Thumbnail coordinates are integers from 0 to this value. */
export const THUMBNAIL_EXTENT = 99;

const SOURCE_POINT_COUNT = 1000;
/** Bounds a stored track to about 350 bytes, so that thousands fit in one AsyncStorage entry. */
const MAX_VERTEX_COUNT = 32;
/** About 200 m. A moored boat's GPS noise is then drawn as a dot, not enlarged to a scribble. */
const MIN_SPAN_DEG = 0.002;

/** A north-up outline of a non-empty path, centred and to scale, as [x, y, x, y, …]. */
export function createThumbnail(path: TrackPath): number[] {
  const points = getDrawnSegments(path, SOURCE_POINT_COUNT).flat();
  const { west, south, east, north } = getPointBounds(points);
  const lonScale = Math.cos(north * RADIANS_PER_DEGREE);
  const scale = THUMBNAIL_EXTENT / Math.max(MIN_SPAN_DEG, (east - west) * lonScale, north - south);
  let vertices = points.map(({ lat, lon }) => ({
    x: THUMBNAIL_EXTENT / 2 + (lon - (west + east) / 2) * lonScale * scale,
    y: THUMBNAIL_EXTENT / 2 - (lat - (south + north) / 2) * scale,
  }));
  let tolerance = 0.5;
  do {
    vertices = simplify(vertices, tolerance);
    tolerance *= 1.4;
  } while (vertices.length > MAX_VERTEX_COUNT);
  return vertices.flatMap(({ x, y }) => [Math.round(Math.max(0, x)), Math.round(Math.max(0, y))]);
}
