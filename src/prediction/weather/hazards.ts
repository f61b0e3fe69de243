import { getAngleBetweenDeg } from '@/prediction/geometry';
import type { Wind } from '@/prediction/weather/weatherSample';
import { convertKnotsToMps } from '@/units/speed';

const MIN_OPPOSING_WIND_MPS = convertKnotsToMps(10);
const MIN_OPPOSED_CURRENT_MPS = convertKnotsToMps(0.5);
const OPPOSING_ANGLE_DEG = 120;
const MODERATE_CAPE_J_PER_KG = 500;
const HIGH_CAPE_J_PER_KG = 1500;
/** Keeps a value that is exactly on a threshold there after conversion and interpolation. */
const ROUNDING_TOLERANCE = 1e-9;

export type StormRisk = 'low' | 'moderate' | 'high';

export interface Flow {
  speedMps: number;
  /** Towards. */
  directionDeg: number;
}

/** Low under 500 J/kg, high over 1500 J/kg, and moderate between, both ends included. */
export function getStormRisk(capeJPerKg: number): StormRisk {
  if (capeJPerKg > HIGH_CAPE_J_PER_KG + ROUNDING_TOLERANCE) return 'high';
  return capeJPerKg >= MODERATE_CAPE_J_PER_KG - ROUNDING_TOLERANCE ? 'moderate' : 'low';
}

export function canWindOpposeCurrent(wind: Wind): boolean {
  return wind.speedMps >= MIN_OPPOSING_WIND_MPS - ROUNDING_TOLERANCE;
}

/** At least 10 kn of wind blowing more than 120° from a current of at least 0.5 kn. */
export function isWindAgainstCurrent(wind: Wind, current: Flow): boolean {
  return (
    canWindOpposeCurrent(wind) &&
    current.speedMps >= MIN_OPPOSED_CURRENT_MPS - ROUNDING_TOLERANCE &&
    getAngleBetweenDeg(wind.fromDeg + 180, current.directionDeg) >
      OPPOSING_ANGLE_DEG + ROUNDING_TOLERANCE
  );
}
