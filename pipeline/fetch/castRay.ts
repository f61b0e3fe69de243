import {
  METRES_PER_DEGREE_LAT,
  METRES_PER_DEGREE_LON,
  type Position,
  RADIANS_PER_DEGREE,
} from '@/prediction/geometry';

import type { DepthModel } from '../depth/depthModel';
import { getCellIndex } from '../depth/grid';
import { findEntranceCrossing } from './entrances';

const STEP_M = 50;
/** The fetch of a ray that leaves the depth model over water, into Bass Strait. */
const OCEAN_FETCH_M = 100_000;
/** Swell breaks on a bank shallower than this below chart datum. */
const MIN_SWELL_DEPTH_M = 2;
/** Shallows this close to the origin are the origin's own, and limit the height by breaking. */
const NEARSHORE_DISTANCE_M = 1000;

export interface Ray {
  lengthM: number;
  meanDepthM: number;
  /** Share of ocean swell that arrives along the ray, from 0 to 1. */
  swellShare: number;
}

/** Follows `bearingDeg` from a position on water to the high-water line, or for `maxLengthM`. */
function traceRay(
  { grid, depthM }: DepthModel,
  origin: Position,
  bearingDeg: number,
  maxLengthM: number,
): Ray {
  const lonStep = (Math.sin(bearingDeg * RADIANS_PER_DEGREE) * STEP_M) / METRES_PER_DEGREE_LON;
  const latStep = (Math.cos(bearingDeg * RADIANS_PER_DEGREE) * STEP_M) / METRES_PER_DEGREE_LAT;
  let depthSumM = 0;
  let swellShare = 1;
  for (let step = 0; ; step++) {
    const index = getCellIndex(grid, origin.lon + step * lonStep, origin.lat + step * latStep);
    if (index < 0) return { lengthM: OCEAN_FETCH_M, meanDepthM: depthSumM / step, swellShare };
    if (Number.isNaN(depthM[index]) || step * STEP_M > maxLengthM) {
      return { lengthM: (step - 0.5) * STEP_M, meanDepthM: depthSumM / step, swellShare: 0 };
    }
    depthSumM += depthM[index];
    if (depthM[index] < MIN_SWELL_DEPTH_M && step * STEP_M > NEARSHORE_DISTANCE_M) swellShare = 0;
  }
}

/**
 * The upwind path from a position on water. Waves spread out behind an entrance, so what lies
 * beyond one counts only in proportion to its transmission.
 */
export function castRay(model: DepthModel, origin: Position, bearingDeg: number): Ray {
  const { distanceM, transmission } = findEntranceCrossing(origin, bearingDeg);
  const nearPart = traceRay(model, origin, bearingDeg, distanceM);
  if (distanceM === Infinity || transmission === 0) return nearPart;
  const whole = traceRay(model, origin, bearingDeg, Infinity);
  return {
    lengthM: nearPart.lengthM + transmission * (whole.lengthM - nearPart.lengthM),
    meanDepthM: nearPart.meanDepthM + transmission * (whole.meanDepthM - nearPart.meanDepthM),
    swellShare: transmission * whole.swellShare,
  };
}
