/**
 * A harmonic sum as a function of time. The sum is evaluated only every 30 minutes, on a basis
 * that all positions share, and interpolated between those knots. The tide is band-limited, so
 * the result is within 0.01 mm/s of the direct sum at a small fraction of its cost.
 */
import { createHarmonicBasis } from '@/prediction/astronomy';
import { memoiseByObject, memoiseRecent } from '@/prediction/memoise';
import { MINUTE_MS } from '@/time/durations';

/** Maps minutes since the Unix epoch, which may be fractional, to a value. */
export type Series = (minute: number) => number;

const KNOT_INTERVAL_MIN = 30;
const STENCIL_SIZE = 12;
/** Stencil knots that precede the interval's own first knot. */
const LEADING_KNOT_COUNT = STENCIL_SIZE / 2 - 1;
/** 16 days: a week's plan with its margins, twice over. */
const CACHED_BASIS_COUNT = 768;
/** 64 hours. A power of two, so that a knot's slot is its low bits. */
const RING_SIZE = 128;
const RING_MASK = RING_SIZE - 1;

function computeLagrangeWeights(offsetMin: number): number[] {
  const abscissa = LEADING_KNOT_COUNT + offsetMin / KNOT_INTERVAL_MIN;
  const weights: number[] = [];
  for (let knot = 0; knot < STENCIL_SIZE; knot++) {
    let weight = 1;
    for (let other = 0; other < STENCIL_SIZE; other++) {
      if (other !== knot) weight *= (abscissa - other) / (knot - other);
    }
    weights.push(weight);
  }
  return weights;
}

const WHOLE_MINUTE_WEIGHTS = Array.from({ length: KNOT_INTERVAL_MIN }, (_, offsetMin) =>
  computeLagrangeWeights(offsetMin),
);

const getKnotBasisFunction = memoiseByObject((constituentNames: readonly string[]) => {
  const getBasis = createHarmonicBasis(constituentNames);
  return memoiseRecent(CACHED_BASIS_COUNT, (knot: number) =>
    getBasis(knot * KNOT_INTERVAL_MIN * MINUTE_MS),
  );
});

export function createHarmonicSeries(
  constituentNames: readonly string[],
  terms: readonly number[],
): Series {
  const getKnotBasis = getKnotBasisFunction(constituentNames);
  // A ring buffer that holds the knots from `firstKnot` up to, but excluding, `endKnot`.
  const ring = new Array<number>(RING_SIZE).fill(0);
  let firstKnot = Infinity;
  let endKnot = -Infinity;

  function storeKnot(knot: number): void {
    ring[knot & RING_MASK] = getDotProduct(terms, getKnotBasis(knot));
  }

  function loadStencil(stencilStart: number): void {
    const stencilEnd = stencilStart + STENCIL_SIZE;
    if (stencilStart > endKnot + STENCIL_SIZE || stencilEnd < firstKnot - STENCIL_SIZE) {
      firstKnot = stencilStart;
      endKnot = stencilStart;
    }
    while (endKnot < stencilEnd) storeKnot(endKnot++);
    firstKnot = Math.max(firstKnot, endKnot - RING_SIZE);
    while (firstKnot > stencilStart) storeKnot(--firstKnot);
    endKnot = Math.min(endKnot, firstKnot + RING_SIZE);
  }

  const { floor } = Math;
  return (minute) => {
    const knot = floor(minute / KNOT_INTERVAL_MIN);
    const start = knot - LEADING_KNOT_COUNT;
    if (start < firstKnot || start + STENCIL_SIZE > endKnot) loadStencil(start);
    const offsetMin = minute - knot * KNOT_INTERVAL_MIN;
    const weights = WHOLE_MINUTE_WEIGHTS[offsetMin] ?? computeLagrangeWeights(offsetMin);
    const values = ring;
    let sum = 0;
    for (let index = 0; index < STENCIL_SIZE; index++) {
      sum += weights[index] * values[(start + index) & RING_MASK];
    }
    return sum;
  };
}

function getDotProduct(terms: readonly number[], basis: ArrayLike<number>): number {
  const termCount = terms.length;
  let sum = terms[0];
  for (let term = 1; term < termCount; term += 2) {
    sum += terms[term] * basis[term] + terms[term + 1] * basis[term + 1];
  }
  return sum;
}
