/** WGS84 coordinates in degrees. */
export interface Position {
  lat: number;
  lon: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** `PP` is Port Phillip and `WP` is Western Port. */
export type BayId = 'PP' | 'WP';

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE_LAT = 111_000;
/** At 38.25° S; within 0.6% across both bays. */
export const METRES_PER_DEGREE_LON = 87_540;

/** Each bay with its approaches. */
export const BAY_BOUNDS: Record<BayId, Bounds> = {
  PP: { west: 144.34, south: -38.42, east: 145.14, north: -37.82 },
  WP: { west: 145.0, south: -38.58, east: 145.58, north: -38.2 },
};

export const BOTH_BAYS_BOUNDS: Bounds = {
  west: BAY_BOUNDS.PP.west,
  south: BAY_BOUNDS.WP.south,
  east: BAY_BOUNDS.WP.east,
  north: BAY_BOUNDS.PP.north,
};

export function containsPosition(bounds: Bounds, { lat, lon }: Position): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

/** Tests the bays' bounding boxes only; the position may still be on land. */
export function isInsideBays(position: Position): boolean {
  return containsPosition(BAY_BOUNDS.PP, position) || containsPosition(BAY_BOUNDS.WP, position);
}

/** Distance on the local plane of the bays. */
export function getPlanarDistanceM(from: Position, to: Position): number {
  const eastM = (to.lon - from.lon) * METRES_PER_DEGREE_LON;
  const northM = (to.lat - from.lat) * METRES_PER_DEGREE_LAT;
  return Math.sqrt(eastM * eastM + northM * northM);
}

/** Maps any angle to [0, 360). */
export function wrapDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Direction towards which a vector points, clockwise from true north. */
export function getVectorDirectionDeg(east: number, north: number): number {
  return wrapDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Smaller angle between two directions, in [0, 180]. */
export function getAngleBetweenDeg(firstDeg: number, secondDeg: number): number {
  return Math.abs(wrapDegrees(firstDeg - secondDeg + 180) - 180);
}
