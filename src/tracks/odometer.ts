import type { Position } from '@/prediction/geometry';
import type { LocationFix } from '@/services/locationSource';

import { getGreatCircleDistanceM } from './sampling';

/**
 * Measures one segment. Summing every step would count GPS noise as travel, and discarding short
 * steps would erase a slow drift. The odometer therefore smooths the points, and completes a leg
 * when the smoothed position leaves a dead band around its own mean, however long that takes.
 */
export interface Odometer {
  readonly distanceM: number;
  readonly completedLegsM: number;
  readonly smoothedPosition: Position;
  readonly smoothedAccuracyM: number;
  readonly leg: Leg;
}

interface Leg {
  readonly start: Position;
  readonly mean: Position;
  readonly pointCount: number;
}

/** The weight of the newest point in the exponential moving averages. */
const SMOOTHING_FACTOR = 0.3;
const MIN_DEAD_BAND_M = 15;
const DEAD_BAND_PER_ACCURACY = 3;

function createLeg(start: Position): Leg {
  return { start, mean: start, pointCount: 1 };
}

function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return {
    lat: from.lat + fraction * (to.lat - from.lat),
    lon: from.lon + fraction * (to.lon - from.lon),
  };
}

export function createOdometer(firstPoint: LocationFix): Odometer {
  return {
    distanceM: 0,
    completedLegsM: 0,
    smoothedPosition: firstPoint,
    smoothedAccuracyM: firstPoint.accuracyM,
    leg: createLeg(firstPoint),
  };
}

export function advanceOdometer(odometer: Odometer, point: LocationFix): Odometer {
  let { completedLegsM, smoothedPosition, smoothedAccuracyM, leg } = odometer;

  // A point that is less accurate than its predecessors gets less weight, by inverse variance.
  const weight =
    point.accuracyM > smoothedAccuracyM ? (smoothedAccuracyM / point.accuracyM) ** 2 : 1;
  smoothedPosition = interpolatePosition(smoothedPosition, point, SMOOTHING_FACTOR * weight);
  smoothedAccuracyM += SMOOTHING_FACTOR * (point.accuracyM - smoothedAccuracyM);

  const deadBandM = Math.max(MIN_DEAD_BAND_M, DEAD_BAND_PER_ACCURACY * smoothedAccuracyM);
  if (getGreatCircleDistanceM(leg.mean, smoothedPosition) > deadBandM) {
    completedLegsM += getGreatCircleDistanceM(leg.start, smoothedPosition);
    leg = createLeg(smoothedPosition);
  } else {
    const pointCount = leg.pointCount + 1;
    const mean = interpolatePosition(leg.mean, smoothedPosition, 1 / pointCount);
    leg = { start: leg.start, mean, pointCount };
  }

  // The smoothed position lags the boat, so once it has moved the open leg ends at the raw point.
  const openLegM = completedLegsM > 0 ? getGreatCircleDistanceM(leg.start, point) : 0;
  const distanceM = Math.max(odometer.distanceM, completedLegsM + openLegM);
  return { distanceM, completedLegsM, smoothedPosition, smoothedAccuracyM, leg };
}
