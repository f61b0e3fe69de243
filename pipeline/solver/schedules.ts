import { HOUR_MS, MINUTE_MS } from '@/time/durations';

import type { RunSchedule } from './runSolver';

/** One lunar day of average semidiurnal and diurnal range, for calibration and sensitivity. */
export const SHORT_SCHEDULE: RunSchedule = {
  startTimeMs: Date.UTC(2026, 0, 21),
  spinUpMs: 16 * HOUR_MS,
  sampleIntervalMs: 10 * MINUTE_MS,
  sampleCount: 149,
};

/** 32 days in which the nodal factors are close to 1, so that friction acts at its mean strength. */
export const LONG_SCHEDULE: RunSchedule = {
  startTimeMs: Date.UTC(2029, 9, 20),
  spinUpMs: 24 * HOUR_MS,
  sampleIntervalMs: HOUR_MS,
  sampleCount: 32 * 24,
};
