import { getConstituentSpeedDegPerHour } from '@/prediction/astronomy';

import { ASYMMETRY_CONSTITUENTS, CURRENT_CONSTITUENTS } from '../harmonics/constituents';
import {
  addPhasor,
  dividePhasors,
  getAmplitude,
  multiplyPhasors,
  readPhasor,
} from '../harmonics/phasor';
import { combineTerms, type VectorTerms } from '../harmonics/terms';
import type { RipFit } from './ripFit';

/** The local part of the correction falls to 1/e at this distance, half the width of the Heads. */
const LOCAL_SCALE_M = 1500;

const MAX_DIURNAL_SPEED_DEG_PER_HOUR = 20;
const M2_INDEX = CURRENT_CONSTITUENTS.indexOf('M2');
const K1_INDEX = CURRENT_CONSTITUENTS.indexOf('K1');

/** Returns a node's corrected terms, given its distance from the Rip's node. */
export type RipCorrection = (terms: VectorTerms, distanceM: number) => VectorTerms;

function getM2SpeedMps({ east, north }: VectorTerms): number {
  return Math.hypot(
    getAmplitude(readPhasor(east, M2_INDEX)),
    getAmplitude(readPhasor(north, M2_INDEX)),
  );
}

/**
 * Spreads the difference between `fit` and the solver over Port Phillip, in two parts.
 *
 * The oscillating flow through the Heads drives the whole bay, so its correction reaches every
 * node, scaled and delayed as that node's own M2 (or K1) is against the Rip's. The gauges fix the
 * volume of that flow, so this part excludes the overall gain.
 *
 * The gain, the mean and the flood-ebb asymmetry belong to the jet at the table's position, and
 * fade out within the entrance. At the Rip's node the result equals `fit.terms`.
 */
export function createRipCorrection(
  fit: RipFit,
  solverTerms: VectorTerms,
  solverAlongTerms: Float64Array,
): RipCorrection {
  const differences = combineTerms(fit.alongTerms, 1 / fit.gain, solverAlongTerms, -1);
  const throughFlowChanges = CURRENT_CONSTITUENTS.flatMap((name, index) => {
    if (ASYMMETRY_CONSTITUENTS.includes(name)) return [];
    const isDiurnal = getConstituentSpeedDegPerHour(name) < MAX_DIURNAL_SPEED_DEG_PER_HOUR;
    const patternIndex = isDiurnal ? K1_INDEX : M2_INDEX;
    const pattern = readPhasor(solverAlongTerms, patternIndex);
    return [{ index, patternIndex, ratio: dividePhasors(readPhasor(differences, index), pattern) }];
  });

  function correctThroughFlow(terms: Float64Array): Float64Array {
    const corrected = terms.slice();
    for (const { index, patternIndex, ratio } of throughFlowChanges) {
      addPhasor(corrected, index, multiplyPhasors(ratio, readPhasor(terms, patternIndex)));
    }
    return corrected;
  }

  const getRemainder = (component: keyof VectorTerms): Float64Array =>
    combineTerms(fit.terms[component], 1, correctThroughFlow(solverTerms[component]), -fit.gain);
  const remainders = { east: getRemainder('east'), north: getRemainder('north') };

  return (terms, distanceM) => {
    const localWeight = Math.exp(-((distanceM / LOCAL_SCALE_M) ** 2));
    const gain = 1 + (fit.gain - 1) * localWeight;
    // Slower water beside the jet takes a smaller share of it.
    const share = localWeight * Math.min(1, getM2SpeedMps(terms) / getM2SpeedMps(solverTerms));
    return {
      east: combineTerms(correctThroughFlow(terms.east), gain, remainders.east, share),
      north: combineTerms(correctThroughFlow(terms.north), gain, remainders.north, share),
    };
  };
}
