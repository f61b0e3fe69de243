import { computeDestinationPoint } from 'geolib';

import { shouldRecordFix } from '@/tracks/sampling';
import { createTrackPath, extendTrackPath, getLastPoint } from '@/tracks/trackPath';

import { TEST_POSITION } from '../support/fakes/fakeLocationSource';

export const START_TIME_MS = Date.parse('2027-01-09T04:35:00Z');

/** A fix at an offset in metres from `TEST_POSITION`. */
export function createFix(second, eastM = 0, northM = 0, accuracyM = 5) {
  const bearingDeg = (Math.atan2(eastM, northM) * 180) / Math.PI;
  const destination = computeDestinationPoint(TEST_POSITION, Math.hypot(eastM, northM), bearingDeg);
  return {
    lat: destination.latitude,
    lon: destination.longitude,
    accuracyM,
    timeMs: START_TIME_MS + second * 1000,
  };
}

/** One exact fix a second, heading east at 6 m/s, from `firstSecond` to `lastSecond` inclusive. */
export function createBoatFixes(firstSecond, lastSecond) {
  return Array.from({ length: lastSecond - firstSecond + 1 }, (_, index) =>
    createFix(firstSecond + index, (firstSecond + index) * 6),
  );
}

/** Standard normal values from a Park-Miller generator and the Box-Muller transform. */
function createNormalGenerator(seed) {
  let state = seed;
  const getUniform = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return () => Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
}

/**
 * One fix a second along `getOffsetM(second)`, with first-order Gauss-Markov noise of `sigmaM` on
 * each axis. The reported accuracy is the 68% radius, as Android defines it.
 */
export function simulateFixes({ durationS, getOffsetM, sigmaM, correlationTimeS, seed }) {
  const getNormal = createNormalGenerator(seed);
  const persistence = Math.exp(-1 / correlationTimeS);
  let errorsM = [sigmaM * getNormal(), sigmaM * getNormal()];
  return Array.from({ length: durationS + 1 }, (_, second) => {
    errorsM = errorsM.map(
      (errorM) => persistence * errorM + sigmaM * Math.sqrt(1 - persistence ** 2) * getNormal(),
    );
    const [eastM, northM] = getOffsetM(second);
    return createFix(second, eastM + errorsM[0], northM + errorsM[1], 1.51 * sigmaM);
  });
}

export function recordPath(fixes) {
  const path = createTrackPath();
  for (const fix of fixes) {
    if (shouldRecordFix(getLastPoint(path), fix)) extendTrackPath(path, fix);
  }
  return path;
}
