import { getDistance } from 'geolib';

import type { Position } from '@/prediction/geometry';
import type { LocationFix } from '@/services/locationSource';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';

const MAX_ACCURACY_M = 50;
const SAMPLE_INTERVAL_MS = 5 * SECOND_MS;
const SAMPLE_DISTANCE_M = 10;
const MAX_GAP_MS = MINUTE_MS;
/** About 115 kn. A faster step is a receiver error, not travel. */
const MAX_SPEED_MPS = 60;

/** Great-circle distance, since a track may leave the bays and their local plane. */
export function getGreatCircleDistanceM(from: Position, to: Position): number {
  return getDistance(from, to, 0);
}

/** False also when a field is NaN. */
export function isUsableFix({ lat, lon, accuracyM, timeMs }: LocationFix): boolean {
  return (
    accuracyM <= MAX_ACCURACY_M &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    Number.isFinite(timeMs)
  );
}

/** True after a gap, a clock change in either direction, or an impossible step. */
export function isSegmentStart(previous: LocationFix | undefined, point: LocationFix): boolean {
  if (!previous) return true;
  const intervalMs = Math.abs(point.timeMs - previous.timeMs);
  const maxStepM = (MAX_SPEED_MPS * intervalMs) / SECOND_MS + previous.accuracyM + point.accuracyM;
  return intervalMs > MAX_GAP_MS || getGreatCircleDistanceM(previous, point) > maxStepM;
}

/** A point every 5 s or 10 m. A repeated or late fix is not recorded. */
export function shouldRecordFix(previous: LocationFix | undefined, fix: LocationFix): boolean {
  if (!previous) return true;
  const intervalMs = fix.timeMs - previous.timeMs;
  if (intervalMs <= 0) return intervalMs < -MAX_GAP_MS;
  return (
    intervalMs >= SAMPLE_INTERVAL_MS || getGreatCircleDistanceM(previous, fix) >= SAMPLE_DISTANCE_M
  );
}
