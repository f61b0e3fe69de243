import type { Position } from '@/prediction/geometry';
import { focusMap } from '@/ui/mapFocusStore';

import { getDrawnSegments, getPointBounds, type TrackPath } from './trackPath';

type MapTrackChange =
  { type: 'replace' } | { type: 'append'; position: Position; isSegmentStart: boolean };

/** Bounds the size of one message to the map page. Export always has every point. */
const MAX_DRAWN_POINT_COUNT = 5000;
/** About 200 m, so that the map does not zoom to its limit on a track that hardly moves. */
const FOCUS_MARGIN_DEG = 0.002;

const listeners = new Set<(change: MapTrackChange) => void>();
let recordedPath: TrackPath | null = null;
let viewedPath: TrackPath | null = null;

function notifyListeners(change: MapTrackChange): void {
  listeners.forEach((listener) => listener(change));
}

/** The track being viewed, otherwise the one being recorded. */
export function getMapTrackSegments(): Position[][] {
  const path = viewedPath ?? recordedPath;
  if (!path) return [];
  return getDrawnSegments(path, MAX_DRAWN_POINT_COUNT).map((segment) =>
    segment.map(({ lat, lon }) => ({ lat, lon })),
  );
}

/** Returns a stop function. */
export function addMapTrackListener(listener: (change: MapTrackChange) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function setRecordedMapTrack(path: TrackPath | null): void {
  recordedPath = path;
  if (!viewedPath) notifyListeners({ type: 'replace' });
}

/** Announces a point that has been added to the recorded path. */
export function announceRecordedPoint({ lat, lon }: Position, isSegmentStart: boolean): void {
  if (!viewedPath) notifyListeners({ type: 'append', position: { lat, lon }, isSegmentStart });
}

export function setViewedMapTrack(path: TrackPath | null): void {
  viewedPath = path;
  notifyListeners({ type: 'replace' });
}

/** Fits the map to the drawn track, if it has a point. */
export function focusMapOnTrack(): void {
  const positions = getMapTrackSegments().flat();
  if (positions.length > 0) focusMap({ bounds: getPointBounds(positions, FOCUS_MARGIN_DEG) });
}
