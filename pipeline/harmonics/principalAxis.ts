import { getVectorDirectionDeg, RADIANS_PER_DEGREE } from '@/prediction/geometry';

import type { Phasor } from './phasor';
import { combineTerms, type VectorTerms } from './terms';

function correlatePhasors(first: Phasor, second: Phasor): number {
  return first.real * second.real + first.imaginary * second.imaginary;
}

/** Returns a phasor in phase with the rate of rise of `level`: a quarter of a cycle earlier. */
export function getRisePhasor(level: Phasor): Phasor {
  return { real: level.imaginary, imaginary: -level.real };
}

/** Returns the component of a current constituent towards `directionDeg`. */
export function projectPhasors(east: Phasor, north: Phasor, directionDeg: number): Phasor {
  const eastWeight = Math.sin(directionDeg * RADIANS_PER_DEGREE);
  const northWeight = Math.cos(directionDeg * RADIANS_PER_DEGREE);
  return {
    real: eastWeight * east.real + northWeight * north.real,
    imaginary: eastWeight * east.imaginary + northWeight * north.imaginary,
  };
}

/**
 * Returns the major axis of a current ellipse, in the sense towards which the water runs while
 * `bayLevel`, the same constituent of the level inside the bay, is rising.
 */
export function findFloodDirectionDeg(east: Phasor, north: Phasor, bayLevel: Phasor): number {
  const axisRad =
    Math.atan2(
      2 * correlatePhasors(east, north),
      correlatePhasors(north, north) - correlatePhasors(east, east),
    ) / 2;
  const along = projectPhasors(east, north, axisRad / RADIANS_PER_DEGREE);
  const sign = correlatePhasors(along, getRisePhasor(bayLevel)) < 0 ? -1 : 1;
  return getVectorDirectionDeg(sign * Math.sin(axisRad), sign * Math.cos(axisRad));
}

/** Returns the terms of the current's component towards `directionDeg`. */
export function projectTerms({ east, north }: VectorTerms, directionDeg: number): Float64Array {
  const directionRad = directionDeg * RADIANS_PER_DEGREE;
  return combineTerms(east, Math.sin(directionRad), north, Math.cos(directionRad));
}
