import type { GpxPoint } from '@/gpx/gpxReader';
import type { GpxWaypoint } from '@/gpx/gpxWriter';
import {
  getPlanarDistanceM,
  isInsideBays,
  METRES_PER_DEGREE_LAT,
  type Position,
} from '@/prediction/geometry';

type CandidateFlag =
  | { type: 'invalidPosition' | 'outsideBays' }
  | { type: 'alreadySaved' | 'repeatedInFile'; otherName: string };

export interface ImportCandidate extends GpxPoint {
  /** A flagged point starts unchecked. */
  flag: CandidateFlag | null;
}

/** Covers the rounding to 0.001′ (2 m) that a mark undergoes in a chartplotter. */
const DUPLICATE_RADIUS_M = 5;

/** Waypoints by band of latitude, each band `DUPLICATE_RADIUS_M` tall. */
type BandIndex = Map<number, GpxWaypoint[]>;

function getBand({ lat }: Position): number {
  return Math.floor((lat * METRES_PER_DEGREE_LAT) / DUPLICATE_RADIUS_M);
}

function addToIndex(index: BandIndex, waypoint: GpxWaypoint): void {
  const band = getBand(waypoint);
  const waypoints = index.get(band);
  if (waypoints) waypoints.push(waypoint);
  else index.set(band, [waypoint]);
}

function findDuplicate(index: BandIndex, position: Position): GpxWaypoint | undefined {
  const band = getBand(position);
  return [band, band - 1, band + 1]
    .flatMap((nearbyBand) => index.get(nearbyBand) ?? [])
    .find((waypoint) => getPlanarDistanceM(waypoint, position) <= DUPLICATE_RADIUS_M);
}

/** A point is a duplicate when a saved spot or an earlier point is at the same position. */
export function createImportCandidates(
  points: readonly GpxPoint[],
  savedSpots: readonly GpxWaypoint[],
): ImportCandidate[] {
  const savedIndex: BandIndex = new Map();
  const fileIndex: BandIndex = new Map();
  savedSpots.forEach((spot) => addToIndex(savedIndex, spot));

  function getFlag(position: Position | null): CandidateFlag | null {
    if (!position) return { type: 'invalidPosition' };
    const savedSpot = findDuplicate(savedIndex, position);
    if (savedSpot) return { type: 'alreadySaved', otherName: savedSpot.name };
    if (!isInsideBays(position)) return { type: 'outsideBays' };
    const earlierPoint = findDuplicate(fileIndex, position);
    return earlierPoint ? { type: 'repeatedInFile', otherName: earlierPoint.name } : null;
  }

  return points.map(({ name, position }) => {
    const flag = getFlag(position);
    if (position && !flag) addToIndex(fileIndex, { name, ...position });
    return { name, position, flag };
  });
}
