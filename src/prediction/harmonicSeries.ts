/**
 * A harmonic sum as a function of time, interpolated between knots 30 minutes apart. The tide is
 * band-limited, so this reproduces the direct sum at a small fraction of its cost.
 */
import {
  evaluateKnotBlock,
  getTimeBasis,
  KNOT_INTERVAL_MIN,
  KNOTS_PER_BLOCK,
} from '@/prediction/harmonicKnots';

/** Maps minutes since the Unix epoch, which may be fractional, to a value. */
export type Series = (minute: number) => number;

export interface VectorSeries {
  getVector: (minute: number) => { x: number; y: number };
  getSquaredLength: Series;
}

const STENCIL_SIZE = 8;
/** Stencil knots that precede the interval's own first knot. */
const LEADING_KNOT_COUNT = STENCIL_SIZE / 2 - 1;
/** The ring buffer holds 64 hours. Its sizes are powers of two, so a slot is an index's low bits. */
const RING_BLOCK_COUNT = 8;
const RING_SIZE = RING_BLOCK_COUNT * KNOTS_PER_BLOCK;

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

export function createVectorSeries(
  constituentNames: readonly string[],
  xTerms: readonly number[],
  yTerms: readonly number[],
): VectorSeries {
  const timeBasis = getTimeBasis(constituentNames);
  // The first slots are repeated after the last, so that a stencil never wraps.
  const xRing = new Array<number>(RING_SIZE + STENCIL_SIZE).fill(0);
  const yRing = new Array<number>(RING_SIZE + STENCIL_SIZE).fill(0);
  const storedBlocks = new Array<number>(RING_BLOCK_COUNT).fill(NaN);
  // Every stencil for a minute in this range is in the ring.
  let loadedStartMinute = NaN;
  let loadedEndMinute = NaN;

  function loadBlock(block: number): void {
    const blockSlot = block & (RING_BLOCK_COUNT - 1);
    if (storedBlocks[blockSlot] === block) return;
    evaluateKnotBlock(timeBasis, xTerms, block, xRing, blockSlot * KNOTS_PER_BLOCK);
    evaluateKnotBlock(timeBasis, yTerms, block, yRing, blockSlot * KNOTS_PER_BLOCK);
    if (blockSlot === 0) {
      xRing.copyWithin(RING_SIZE, 0, STENCIL_SIZE);
      yRing.copyWithin(RING_SIZE, 0, STENCIL_SIZE);
    }
    storedBlocks[blockSlot] = block;
  }

  function loadAround(minute: number): void {
    const firstKnot = Math.floor(minute / KNOT_INTERVAL_MIN) - LEADING_KNOT_COUNT;
    let firstBlock = Math.floor(firstKnot / KNOTS_PER_BLOCK);
    let lastBlock = Math.floor((firstKnot + STENCIL_SIZE - 1) / KNOTS_PER_BLOCK);
    loadBlock(firstBlock);
    loadBlock(lastBlock);
    while (storedBlocks[(firstBlock - 1) & (RING_BLOCK_COUNT - 1)] === firstBlock - 1) firstBlock--;
    while (storedBlocks[(lastBlock + 1) & (RING_BLOCK_COUNT - 1)] === lastBlock + 1) lastBlock++;
    const endKnot = (lastBlock + 1) * KNOTS_PER_BLOCK;
    loadedStartMinute = (firstBlock * KNOTS_PER_BLOCK + LEADING_KNOT_COUNT) * KNOT_INTERVAL_MIN;
    loadedEndMinute = (endKnot - STENCIL_SIZE / 2) * KNOT_INTERVAL_MIN;
  }

  let lastX = 0;
  let lastY = 0;

  /** The engine's innermost function. Hermes has no JIT, so it is unrolled and allocates nothing. */
  function getSquaredLength(minute: number): number {
    if (!(minute >= loadedStartMinute && minute < loadedEndMinute)) loadAround(minute);
    const knotCount = ((minute - loadedStartMinute) / KNOT_INTERVAL_MIN) | 0;
    const intervalStartMinute = loadedStartMinute + knotCount * KNOT_INTERVAL_MIN;
    const offsetMin = minute - intervalStartMinute;
    const weights = WHOLE_MINUTE_WEIGHTS[offsetMin] ?? computeLagrangeWeights(offsetMin);
    const slot = (intervalStartMinute / KNOT_INTERVAL_MIN - LEADING_KNOT_COUNT) & (RING_SIZE - 1);
    const { 0: w0, 1: w1, 2: w2, 3: w3, 4: w4, 5: w5, 6: w6, 7: w7 } = weights;
    const xs = xRing;
    const ys = yRing;
    let x = w0 * xs[slot] + w1 * xs[slot + 1] + w2 * xs[slot + 2] + w3 * xs[slot + 3];
    x += w4 * xs[slot + 4] + w5 * xs[slot + 5] + w6 * xs[slot + 6] + w7 * xs[slot + 7];
    let y = w0 * ys[slot] + w1 * ys[slot + 1] + w2 * ys[slot + 2] + w3 * ys[slot + 3];
    y += w4 * ys[slot + 4] + w5 * ys[slot + 5] + w6 * ys[slot + 6] + w7 * ys[slot + 7];
    lastX = x;
    lastY = y;
    return x * x + y * y;
  }

  return {
    getSquaredLength,
    getVector(minute) {
      getSquaredLength(minute);
      return { x: lastX, y: lastY };
    },
  };
}

export function createScalarSeries(
  constituentNames: readonly string[],
  terms: readonly number[],
): Series {
  const { getVector } = createVectorSeries(constituentNames, terms, [0]);
  return (minute) => getVector(minute).x;
}
