import { MINUTE_MS } from '@/time/durations';

/** The shift given to a slack that one run has and the other lacks. */
export const MAX_SHIFT_MIN = 120;

/** A current sampled at even intervals. */
export interface FlowSamples {
  east: Float64Array;
  north: Float64Array;
}

/** A slack is the slowest water within this time on either side. */
const SLACK_ISOLATION_MS = 120 * MINUTE_MS;

/** Returns the times of the minima of speed, in sample intervals, refined by a parabola. */
function findMinima({ east, north }: FlowSamples, isolationSampleCount: number): number[] {
  const squaredSpeeds = east.map((value, sample) => value ** 2 + north[sample] ** 2);
  const minima: number[] = [];
  for (let sample = 1; sample < squaredSpeeds.length - 1; sample++) {
    const [before, value, after] = squaredSpeeds.subarray(sample - 1, sample + 2);
    if (value >= before || value > after) continue;
    const start = Math.max(0, sample - isolationSampleCount);
    if (value > Math.min(...squaredSpeeds.subarray(start, sample + isolationSampleCount + 1))) {
      continue;
    }
    minima.push(sample + (before - after) / (2 * (before - 2 * value + after)));
  }
  return minima;
}

/**
 * Returns the root mean square of the time from each slack of `baseline` to the nearest slack of
 * `variant`, in minutes. Slacks near the ends of the record are not scored.
 */
export function measureSlackShiftMin(
  baseline: FlowSamples,
  variant: FlowSamples,
  sampleIntervalMs: number,
): number {
  const isolationSampleCount = SLACK_ISOLATION_MS / sampleIntervalMs;
  const variantMinima = findMinima(variant, isolationSampleCount);
  const shiftsMin = findMinima(baseline, isolationSampleCount)
    .filter((time) => Math.min(time, baseline.east.length - 1 - time) >= isolationSampleCount / 2)
    .map((time) =>
      Math.min(
        MAX_SHIFT_MIN,
        ...variantMinima.map((other) => (Math.abs(other - time) * sampleIntervalMs) / MINUTE_MS),
      ),
    );
  return shiftsMin.length === 0
    ? MAX_SHIFT_MIN
    : Math.hypot(...shiftsMin) / Math.sqrt(shiftsMin.length);
}
