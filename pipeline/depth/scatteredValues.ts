import { METRES_PER_DEGREE_LAT, METRES_PER_DEGREE_LON } from '@/prediction/geometry';

import type { LonLat } from './grid';

export interface ScatteredValue {
  position: LonLat;
  value: number;
}

const LON_SCALE = METRES_PER_DEGREE_LON / METRES_PER_DEGREE_LAT;
/** About 100 m; keeps the weight finite at a sample's own position. */
const MIN_SQUARED_DISTANCE_DEG = 1e-6;

/** Inverse distance weighting, with weights of `distance ** -exponent`. */
export function interpolateScatteredValues(
  samples: ScatteredValue[],
  [lon, lat]: LonLat,
  exponent: number,
): number {
  let weightedSum = 0;
  let weightSum = 0;
  for (const { position, value } of samples) {
    const squaredDistance = ((position[0] - lon) * LON_SCALE) ** 2 + (position[1] - lat) ** 2;
    const weight = (squaredDistance + MIN_SQUARED_DISTANCE_DEG) ** (-exponent / 2);
    weightedSum += weight * value;
    weightSum += weight;
  }
  return weightedSum / weightSum;
}
