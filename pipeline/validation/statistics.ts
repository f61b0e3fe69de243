export interface ErrorSummary {
  median: number;
  percentile80: number;
  percentile95: number;
  worst: number;
}

/** Summarises the absolute values of `errors`, with nearest-rank percentiles. */
export function summariseErrors(errors: readonly number[]): ErrorSummary {
  if (errors.length === 0) throw new Error('errors is empty.');
  const sorted = errors.map(Math.abs).sort((first, second) => first - second);
  const getPercentile = (fraction: number): number =>
    sorted[Math.ceil(fraction * sorted.length) - 1];
  return {
    median: getPercentile(0.5),
    percentile80: getPercentile(0.8),
    percentile95: getPercentile(0.95),
    worst: getPercentile(1),
  };
}
