import { Matrix, solve } from 'ml-matrix';

import { createHarmonicBasis, getTermCount } from '@/prediction/astronomy';

import type { Phasor } from './phasor';
import { evaluateTerms } from './terms';

/** A constituent tied to a resolved neighbour by a fixed complex ratio. */
interface Inference {
  name: string;
  referenceName: string;
  ratio: Phasor;
}

export interface AnalysisPlan {
  /** The constituents of the result. Those neither resolved nor inferred are zero. */
  names: readonly string[];
  resolvedNames: readonly string[];
  inferences: readonly Inference[];
}

/** Returns the terms of a series, in the order of `createHarmonicBasis(plan.names)`. */
export type HarmonicAnalyser = (values: ArrayLike<number>) => Float64Array;

/** Maps the terms of the resolved constituents to the terms of all. */
function createExpansion({ names, resolvedNames, inferences }: AnalysisPlan): Matrix {
  const expansion = Matrix.zeros(getTermCount(names), getTermCount(resolvedNames));
  expansion.set(0, 0, 1);
  const identities = resolvedNames.map((name) => ({
    name,
    referenceName: name,
    ratio: { real: 1, imaginary: 0 },
  }));
  for (const { name, referenceName, ratio } of [...identities, ...inferences]) {
    if (!names.includes(name)) continue;
    const block = [
      [ratio.real, -ratio.imaginary],
      [ratio.imaginary, ratio.real],
    ];
    const column = 2 * resolvedNames.indexOf(referenceName) + 1;
    expansion.setSubMatrix(block, 2 * names.indexOf(name) + 1, column);
  }
  return expansion;
}

/** Prepares the least-squares fit once for any number of series sampled at `timesMs`. */
export function createHarmonicAnalyser(
  plan: AnalysisPlan,
  timesMs: readonly number[],
): HarmonicAnalyser {
  const getBasis = createHarmonicBasis(plan.names);
  const expansion = createExpansion(plan);
  const design = new Matrix(timesMs.map(getBasis)).mmul(expansion);
  const transposed = design.transpose();
  const toRows = (matrix: Matrix): Float64Array[] =>
    matrix.to2DArray().map((row) => Float64Array.from(row));
  const fitRows = toRows(solve(transposed.mmul(design), transposed));
  const expansionRows = toRows(expansion);
  return (values) => {
    const series = Float64Array.from(values);
    const resolvedTerms = Float64Array.from(fitRows, (row) => evaluateTerms(row, series));
    return Float64Array.from(expansionRows, (row) => evaluateTerms(row, resolvedTerms));
  };
}
