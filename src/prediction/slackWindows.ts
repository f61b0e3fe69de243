import { findExitTimeMs, findSpansAtOrBelow } from '@/prediction/crossings';
import { findDrySpans, isDryAt } from '@/prediction/drying';
import { SEARCH_REACH_MIN } from '@/prediction/extrema';
import { getFlowSeries, type PredictionPoint } from '@/prediction/predictionPoint';
import { subtractSpans, type TimeSpan } from '@/prediction/timeSpan';
import { MINUTE_MS } from '@/time/durations';

const SEARCH_REACH_MS = SEARCH_REACH_MIN * MINUTE_MS;

/** An edge is null if the water stays under the limit for more than 12 hours on that side. */
export interface SlackWindow {
  startTimeMs: number | null;
  endTimeMs: number | null;
}

/** The window that holds a whole minute. Null if the water then is over the limit, or dry. */
export function findWindowAt(
  point: PredictionPoint,
  minute: number,
  limitMps: number,
): SlackWindow | null {
  const { squaredSpeed } = getFlowSeries(point);
  const threshold = limitMps * limitMps;
  const timeMs = minute * MINUTE_MS;
  if (squaredSpeed.getValue(minute) > threshold || isDryAt(point, timeMs)) return null;

  const exitBeforeMs = findExitTimeMs(squaredSpeed, threshold, minute, -1);
  const exitAfterMs = findExitTimeMs(squaredSpeed, threshold, minute, 1);
  const dryBefore = findDrySpans(point, exitBeforeMs ?? timeMs - SEARCH_REACH_MS, timeMs);
  const dryAfter = findDrySpans(point, timeMs, exitAfterMs ?? timeMs + SEARCH_REACH_MS);
  return {
    startTimeMs: dryBefore[dryBefore.length - 1]?.endTimeMs ?? exitBeforeMs,
    endTimeMs: dryAfter[0]?.startTimeMs ?? exitAfterMs,
  };
}

export function containsTime(window: SlackWindow, timeMs: number): boolean {
  return timeMs >= (window.startTimeMs ?? -Infinity) && timeMs <= (window.endTimeMs ?? Infinity);
}

/** Every span in which the point is wet and at or under the limit, clipped to the range. */
export function findWindowSpans(
  point: PredictionPoint,
  startTimeMs: number,
  endTimeMs: number,
  limitMps: number,
): TimeSpan[] {
  const { squaredSpeed } = getFlowSeries(point);
  const drySpans = findDrySpans(point, startTimeMs, endTimeMs);
  return findSpansAtOrBelow(squaredSpeed, limitMps * limitMps, startTimeMs, endTimeMs).flatMap(
    (span) => subtractSpans(span, drySpans),
  );
}
