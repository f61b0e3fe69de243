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

/**
 * Writes the value of each of `nodes` for one instant's `basis` into `output`. Taking two nodes and two
 * terms at a time nearly halves the time in V8.
 */
export function evaluateNodes(
  quantised: QuantisedTerms,
  nodes: Int32Array,
  basis: Float64Array,
  output: Float32Array,
): void {
  const { majorTermCount, minorTermCount, majorValues, minorValues, majorScales, minorScales } =
    quantised;
  const minorBasis = basis.subarray(majorTermCount);
  for (let index = 0; index < nodes.length; index += 2) {
    const first = nodes[index];
    const second = nodes[Math.min(index + 1, nodes.length - 1)];
    let firstOffset = first * majorTermCount;
    let secondOffset = second * majorTermCount;
    let firstSum = 0;
    let secondSum = 0;
    for (let term = 0; term < majorTermCount; term++) {
      const factor = basis[term];
      firstSum += majorValues[firstOffset + term] * factor;
      secondSum += majorValues[secondOffset + term] * factor;
    }
    const firstMajor = firstSum * majorScales[first];
    const secondMajor = secondSum * majorScales[second];

    firstOffset = first * minorTermCount;
    secondOffset = second * minorTermCount;
    firstSum = 0;
    secondSum = 0;
    for (let term = 0; term < minorTermCount; term += 2) {
      const cosine = minorBasis[term];
      const sine = minorBasis[term + 1];
      firstSum +=
        minorValues[firstOffset + term] * cosine + minorValues[firstOffset + term + 1] * sine;
      secondSum +=
        minorValues[secondOffset + term] * cosine + minorValues[secondOffset + term + 1] * sine;
    }
    output[first] = firstMajor + firstSum * minorScales[first];
    output[second] = secondMajor + secondSum * minorScales[second];
  }
}

/** Root mean square of the oscillation about the mean. */
export function getOscillationRms(terms: readonly number[]): number {
  let sumOfSquares = 0;
  for (let term = 1; term < terms.length; term++) sumOfSquares += terms[term] * terms[term];
  return Math.sqrt(sumOfSquares / 2);
}
