import type { TimeSpan } from '@/prediction/timeSpan';
import { HOUR_MS } from '@/time/durations';
import { convertKnotsToMps } from '@/units/speed';

/** An idealised stream, from peak ebb through one turn to peak flood. Time 0 is the turn. */
export const EXAMPLE_PEAK_MPS = convertKnotsToMps(2.5);

const QUARTER_PERIOD_MS = (12.42 * HOUR_MS) / 4;
const INTERVAL_COUNT = 48;

export const EXAMPLE_SPAN: TimeSpan = {
  startTimeMs: -QUARTER_PERIOD_MS,
  endTimeMs: QUARTER_PERIOD_MS,
};

export const EXAMPLE_SPEEDS_MPS = Array.from(
  { length: INTERVAL_COUNT + 1 },
  (_, index) => -EXAMPLE_PEAK_MPS * Math.cos((Math.PI * index) / INTERVAL_COUNT),
);

export function getExampleWindow(limitMps: number): TimeSpan {
  const halfWidthMs = (Math.asin(limitMps / EXAMPLE_PEAK_MPS) / (Math.PI / 2)) * QUARTER_PERIOD_MS;
  return { startTimeMs: -halfWidthMs, endTimeMs: halfWidthMs };
}
