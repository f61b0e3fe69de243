import type { NodeWeights } from '@/prediction/gridWeights';
import type { QuantisedTerms } from '@/prediction/tidalModel';

/** The weighted mean of the nodes' terms, which interpolates their complex amplitudes. */
export function interpolateTerms(quantised: QuantisedTerms, found: NodeWeights): number[] {
  const { majorTermCount, minorTermCount, majorValues, minorValues } = quantised;
  const terms = new Array<number>(majorTermCount + minorTermCount).fill(0);
  found.nodes.forEach((node, index) => {
    const majorScale = found.weights[index] * quantised.majorScales[node];
    const minorScale = found.weights[index] * quantised.minorScales[node];
    const majorOffset = node * majorTermCount;
    const minorOffset = node * minorTermCount;
    for (let term = 0; term < majorTermCount; term++) {
      terms[term] += majorScale * majorValues[majorOffset + term];
    }
    for (let term = 0; term < minorTermCount; term++) {
      terms[majorTermCount + term] += minorScale * minorValues[minorOffset + term];
    }
  });
  return terms;
}

/** Writes the value of every node for one instant's `basis` into `output`. */
export function evaluateAllNodes(
  quantised: QuantisedTerms,
  basis: ArrayLike<number>,
  output: Float32Array,
): void {
  const { majorTermCount, minorTermCount, majorValues, minorValues, majorScales, minorScales } =
    quantised;
  for (let node = 0; node < output.length; node++) {
    const majorOffset = node * majorTermCount;
    const minorOffset = node * minorTermCount;
    let majorSum = 0;
    let minorSum = 0;
    for (let term = 0; term < majorTermCount; term++) {
      majorSum += majorValues[majorOffset + term] * basis[term];
    }
    for (let term = 0; term < minorTermCount; term++) {
      minorSum += minorValues[minorOffset + term] * basis[majorTermCount + term];
    }
    output[node] = majorSum * majorScales[node] + minorSum * minorScales[node];
  }
}

/** Root mean square of the oscillation about the mean. */
export function getOscillationRms(terms: readonly number[]): number {
  let sumOfSquares = 0;
  for (let term = 1; term < terms.length; term++) sumOfSquares += terms[term] * terms[term];
  return Math.sqrt(sumOfSquares / 2);
}
