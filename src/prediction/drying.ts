import { findSpansAtOrBelow } from '@/prediction/crossings';
import { getLevelSeries, type PredictionPoint } from '@/prediction/predictionPoint';
import type { TimeSpan } from '@/prediction/timeSpan';
import { MINUTE_MS } from '@/time/durations';

/** A bank under this much water or less counts as dry. */
export const DRY_DEPTH_M = 0.1;
/** The tide never falls this far below chart datum, so deeper points skip the level series. */
const ALWAYS_WET_DEPTH_M = 0.5;

function canDry(point: PredictionPoint): boolean {
  return point.depthM < ALWAYS_WET_DEPTH_M;
}

export function isDryAt(point: PredictionPoint, timeMs: number): boolean {
  if (!canDry(point)) return false;
  return getLevelSeries(point).height.getValue(timeMs / MINUTE_MS) <= DRY_DEPTH_M - point.depthM;
}

/** The spans in which the point is dry, clipped to the range. */
export function findDrySpans(
  point: PredictionPoint,
  startTimeMs: number,
  endTimeMs: number,
): TimeSpan[] {
  if (!canDry(point)) return [];
  const { height } = getLevelSeries(point);
  return findSpansAtOrBelow(height, DRY_DEPTH_M - point.depthM, startTimeMs, endTimeMs);
}
