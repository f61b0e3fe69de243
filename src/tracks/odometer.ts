import type { LocationFix } from '@/services/locationSource';

import { getGreatCircleDistanceM } from './sampling';

/**
 * Measures one segment. Summing every step would count GPS noise as travel, and discarding short
 * steps would erase a slow drift. The odometer therefore smooths the points and adds a leg each
 * time the smoothed position leaves a dead band around the previous leg's end, however long
 * that takes.
 */
export interface Odometer {
  readonly distanceM: number;
  readonly completedLegsM: number;
  readonly legStart: LocationFix;
  readonly smoothedFix: LocationFix;
}

/** The weight of the newest point in the exponential moving average. */
const SMOOTHING_FACTOR = 0.3;
const MIN_DEAD_BAND_M = 20;
const DEAD_BAND_PER_ACCURACY = 3;

export function createOdometer(firstPoint: LocationFix): Odometer {
  return { distanceM: 0, completedLegsM: 0, legStart: firstPoint, smoothedFix: firstPoint };
}

function smoothFix(smoothedFix: LocationFix, point: LocationFix): LocationFix {
  // A point that is less accurate than its predecessors gets less weight, by inverse variance.
  const varianceRatio = point.accuracyM > 0 ? (smoothedFix.accuracyM / point.accuracyM) ** 2 : 1;
  const weight = SMOOTHING_FACTOR * Math.min(1, varianceRatio);
  return {
    lat: smoothedFix.lat + weight * (point.lat - smoothedFix.lat),
    lon: smoothedFix.lon + weight * (point.lon - smoothedFix.lon),
    accuracyM: smoothedFix.accuracyM + SMOOTHING_FACTOR * (point.accuracyM - smoothedFix.accuracyM),
    timeMs: point.timeMs,
  };
}

export function advanceOdometer(odometer: Odometer, point: LocationFix): Odometer {
  const smoothedFix = smoothFix(odometer.smoothedFix, point);
  let { completedLegsM, legStart } = odometer;

  const legM = getGreatCircleDistanceM(legStart, smoothedFix);
  const deadBandM = Math.max(MIN_DEAD_BAND_M, DEAD_BAND_PER_ACCURACY * smoothedFix.accuracyM);
  if (legM > deadBandM) {
    completedLegsM += legM;
    legStart = smoothedFix;
  }

  // The smoothed position lags the boat, so once it has moved the open leg ends at the raw point.
  const openLegM = completedLegsM > 0 ? getGreatCircleDistanceM(legStart, point) : 0;
  const distanceM = Math.max(odometer.distanceM, completedLegsM + openLegM);
  return { distanceM, completedLegsM, legStart, smoothedFix };
}
