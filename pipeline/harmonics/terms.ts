/** The harmonic terms of a current, in m/s. */
export interface VectorTerms {
  east: Float64Array;
  north: Float64Array;
}

/** Returns the value of harmonic `terms` on the `basis` of one instant. */
export function evaluateTerms(terms: ArrayLike<number>, basis: ArrayLike<number>): number {
  let value = 0;
  for (let term = 0; term < basis.length; term++) value += terms[term] * basis[term];
  return value;
}

/** Returns `firstWeight * first + secondWeight * second`. */
export function combineTerms(
  first: Float64Array,
  firstWeight: number,
  second: Float64Array,
  secondWeight: number,
): Float64Array {
  return first.map((value, term) => firstWeight * value + secondWeight * second[term]);
}
