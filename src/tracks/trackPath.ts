import type { Bounds, Position } from '@/prediction/geometry';
import type { LocationFix } from '@/services/locationSource';

import { advanceOdometer, createOdometer, type Odometer } from './odometer';
import { isSegmentStart } from './sampling';

/** A track's points with running totals. Extending it takes constant time. */
export interface TrackPath {
  /** No segment is empty. */
  readonly segments: LocationFix[][];
  pointCount: number;
  durationMs: number;
  distanceM: number;
  /** Measures the last segment. */
  odometer?: Odometer;
}

export function createTrackPath(): TrackPath {
  return { segments: [], pointCount: 0, durationMs: 0, distanceM: 0 };
}

export function getLastPoint({ segments }: TrackPath): LocationFix | undefined {
  const segment: LocationFix[] | undefined = segments[segments.length - 1];
  return segment?.[segment.length - 1];
}

/** Appends `point` to `path` in place. Returns true if it starts a segment. */
export function extendTrackPath(path: TrackPath, point: LocationFix): boolean {
  const previous = getLastPoint(path);
  path.pointCount += 1;
  if (previous) path.durationMs += Math.max(0, point.timeMs - previous.timeMs);

  if (!path.odometer || isSegmentStart(previous, point)) {
    path.segments.push([point]);
    path.odometer = createOdometer(point);
    return true;
  }
  path.segments[path.segments.length - 1].push(point);
  const odometer = advanceOdometer(path.odometer, point);
  path.distanceM += odometer.distanceM - path.odometer.distanceM;
  path.odometer = odometer;
  return false;
}

/**
 * The segments to draw, thinned evenly to about `maxPointCount` points. A lone point is omitted
 * when the track has a line, since it is usually a stale fix from before the start.
 */
export function getDrawnSegments(path: TrackPath, maxPointCount: number): LocationFix[][] {
  const lines = path.segments.filter((segment) => segment.length > 1);
  const stride = Math.ceil(path.pointCount / maxPointCount);
  return (lines.length > 0 ? lines : path.segments).map((segment) => {
    const points: LocationFix[] = [];
    for (let index = 0; index < segment.length - 1; index += stride) points.push(segment[index]);
    points.push(segment[segment.length - 1]);
    return points;
  });
}

/** The box around `points`, which must not be empty, widened by `marginDeg` on each side. */
export function getPointBounds(points: Position[], marginDeg = 0): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lon } of points) {
    bounds.west = Math.min(bounds.west, lon - marginDeg);
    bounds.east = Math.max(bounds.east, lon + marginDeg);
    bounds.south = Math.min(bounds.south, lat - marginDeg);
    bounds.north = Math.max(bounds.north, lat + marginDeg);
  }
  return bounds;
}
