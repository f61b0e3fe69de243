import { LEVEL_CONSTITUENTS } from '../harmonics/constituents';
import { addPhasor, type Phasor, readPhasor } from '../harmonics/phasor';

/** Keeps a station's weight finite at its own cell. */
const MIN_DISTANCE_M = 50;

/** A station's tide, the solver's tide at its cell, and the distance by water to every cell. */
export interface LevelObservation {
  phasors: Record<string, Phasor>;
  solverTerms: Float64Array;
  distancesM: ArrayLike<number>;
}

/**
 * Returns the terms of cell `index` plus the stations' residuals, weighted by inverse squared
 * distance. That also supplies the seasonal constituents, which the solver lacks.
 */
export function correctLevelTerms(
  terms: Float64Array,
  index: number,
  observations: readonly LevelObservation[],
): Float64Array {
  const corrected = terms.slice();
  LEVEL_CONSTITUENTS.forEach((name, constituentIndex) => {
    const sources = observations.filter(({ phasors }) => name in phasors);
    const weights = sources.map(({ distancesM }) => (distancesM[index] + MIN_DISTANCE_M) ** -2);
    const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
    sources.forEach(({ phasors, solverTerms }, source) => {
      const share = weights[source] / totalWeight;
      const modelled = readPhasor(solverTerms, constituentIndex);
      addPhasor(corrected, constituentIndex, {
        real: share * (phasors[name].real - modelled.real),
        imaginary: share * (phasors[name].imaginary - modelled.imaginary),
      });
    });
  });
  return corrected;
}
