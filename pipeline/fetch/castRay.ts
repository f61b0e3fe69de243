import {
  METRES_PER_DEGREE_LAT,
  METRES_PER_DEGREE_LON,
  type Position,
  RADIANS_PER_DEGREE,
} from '@/prediction/geometry';

import type { DepthModel } from '../depth/depthModel';
import { getCellIndex } from '../depth/grid';

const STEP_M = 50;
/** The fetch of a ray that leaves the depth model over water, into Bass Strait. */
export const OCEAN_FETCH_M = 100_000;
/** Swell breaks on a bank shallower than this below chart datum. */
const MIN_SWELL_DEPTH_M = 2;
/** Shallows this close to the origin are the origin's own, and limit the height by breaking. */
const NEARSHORE_DISTANCE_M = 1000;

export interface Ray {
  lengthM: number;
  meanDepthM: number;
  /** Reaches the ocean without crossing a bank. */
  admitsSwell: boolean;
}

/** Follows `bearingDeg` from a position on water to the high-water line. */
export function castRay({ grid, depthM }: DepthModel, origin: Position, bearingDeg: number): Ray {
  const lonStep = (Math.sin(bearingDeg * RADIANS_PER_DEGREE) * STEP_M) / METRES_PER_DEGREE_LON;
  const latStep = (Math.cos(bearingDeg * RADIANS_PER_DEGREE) * STEP_M) / METRES_PER_DEGREE_LAT;
  let depthSumM = 0;
  let hasCrossedBank = false;
  for (let step = 0; ; step++) {
    const index = getCellIndex(grid, origin.lon + step * lonStep, origin.lat + step * latStep);
    if (index < 0) {
      return { lengthM: OCEAN_FETCH_M, meanDepthM: depthSumM / step, admitsSwell: !hasCrossedBank };
    }
    if (Number.isNaN(depthM[index])) {
      return { lengthM: (step - 0.5) * STEP_M, meanDepthM: depthSumM / step, admitsSwell: false };
    }
    depthSumM += depthM[index];
    hasCrossedBank ||= depthM[index] < MIN_SWELL_DEPTH_M && step * STEP_M > NEARSHORE_DISTANCE_M;
  }
}
