/** Evaluates a harmonic sum at evenly spaced times, the knots, in blocks fixed to the epoch. */
import { createHarmonicBasis, getConstituentSpeedDegPerHour } from '@/prediction/astronomy';
import { RADIANS_PER_DEGREE } from '@/prediction/geometry';
import { memoiseByObject, memoiseRecent } from '@/prediction/memoise';
import { MINUTE_MS } from '@/time/durations';

export const KNOT_INTERVAL_MIN = 30;
export const KNOTS_PER_BLOCK = 16;
const HALF_BLOCK = KNOTS_PER_BLOCK / 2;
/** 32 days. */
const CACHED_BLOCK_COUNT = 96;

/** What all positions share, so that evaluating a knot needs no trigonometry. */
export interface TimeBasis {
  getCentreBasis: (block: number) => Float64Array;
  /** cos ωτ and sin ωτ of each constituent, for each distance τ of a knot from a block's centre. */
  offsets: { cosines: number[]; sines: number[] }[];
}

export const getTimeBasis = memoiseByObject((constituentNames: readonly string[]): TimeBasis => {
  const getBasis = createHarmonicBasis(constituentNames);
  const speedsRadPerKnot = constituentNames.map(
    (name) => (getConstituentSpeedDegPerHour(name) * RADIANS_PER_DEGREE * KNOT_INTERVAL_MIN) / 60,
  );
  return {
    getCentreBasis: memoiseRecent(CACHED_BLOCK_COUNT, (block: number) =>
      getBasis((block * KNOTS_PER_BLOCK + HALF_BLOCK - 0.5) * KNOT_INTERVAL_MIN * MINUTE_MS),
    ),
    offsets: Array.from({ length: HALF_BLOCK }, (_, index) => ({
      cosines: speedsRadPerKnot.map((speed) => Math.cos(speed * (index + 0.5))),
      sines: speedsRadPerKnot.map((speed) => Math.sin(speed * (index + 0.5))),
    })),
  };
});

/**
 * Writes a block's knots into `output` from `outputOffset`. The sum is split into its even and odd
 * parts about the block's centre, so one pass over the constituents gives two knots.
 */
export function evaluateKnotBlock(
  { getCentreBasis, offsets }: TimeBasis,
  terms: readonly number[],
  block: number,
  output: number[],
  outputOffset: number,
): void {
  const basis = getCentreBasis(block);
  const constituentCount = (terms.length - 1) / 2;
  const evenTerms = new Array<number>(constituentCount);
  const oddTerms = new Array<number>(constituentCount);
  for (let index = 0; index < constituentCount; index++) {
    const term = 2 * index + 1;
    const cosineTerm = terms[term];
    const sineTerm = terms[term + 1];
    const cosine = basis[term];
    const sine = basis[term + 1];
    evenTerms[index] = cosineTerm * cosine + sineTerm * sine;
    oddTerms[index] = sineTerm * cosine - cosineTerm * sine;
  }

  // Two offsets at a time, because reading an array is the main cost on Hermes.
  for (let offset = 0; offset < HALF_BLOCK; offset += 2) {
    const { cosines: nearCosines, sines: nearSines } = offsets[offset];
    const { cosines: farCosines, sines: farSines } = offsets[offset + 1];
    let nearEven = terms[0];
    let farEven = terms[0];
    let nearOdd = 0;
    let farOdd = 0;
    for (let index = 0; index < constituentCount; index++) {
      const evenTerm = evenTerms[index];
      const oddTerm = oddTerms[index];
      nearEven += evenTerm * nearCosines[index];
      farEven += evenTerm * farCosines[index];
      nearOdd += oddTerm * nearSines[index];
      farOdd += oddTerm * farSines[index];
    }
    const centre = outputOffset + HALF_BLOCK;
    output[centre + offset] = nearEven + nearOdd;
    output[centre + offset + 1] = farEven + farOdd;
    output[centre - 1 - offset] = nearEven - nearOdd;
    output[centre - 2 - offset] = farEven - farOdd;
  }
}
