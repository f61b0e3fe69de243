import {
  type Direction,
  findExtremum,
  type IndexedSeries,
  collectExtrema,
  SEARCH_REACH_MIN,
} from '@/prediction/extrema';
import type { TimeSpan } from '@/prediction/timeSpan';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';

/**
 * Time at which a series that is monotonic between two whole minutes crosses `threshold`. It is at
 * or below the threshold at `insideMinute` and above it at `outsideMinute`. The result is rounded to
 * a second towards the inside, so that a span never includes a minute that is above the threshold.
 */
function findCrossingTimeMs(
  { getValue, toMagnitude }: IndexedSeries,
  threshold: number,
  insideMinute: number,
  outsideMinute: number,
): number {
  let inside = insideMinute;
  let outside = outsideMinute;
  while (Math.abs(outside - inside) > 1) {
    const middle = Math.floor((inside + outside) / 2);
    if (getValue(middle) <= threshold) inside = middle;
    else outside = middle;
  }
  const insideMagnitude = toMagnitude(getValue(inside));
  const fraction =
    (toMagnitude(threshold) - insideMagnitude) / (toMagnitude(getValue(outside)) - insideMagnitude);
  const timeMs = (inside + (outside - inside) * fraction) * MINUTE_MS;
  const roundInwards = outside > inside ? Math.floor : Math.ceil;
  return roundInwards(timeMs / SECOND_MS) * SECOND_MS;
}

/**
 * Time at which a series that is at or below `threshold` at `originMinute` first exceeds it in
 * `direction`, or null if it does not within 12 hours.
 */
export function findExitTimeMs(
  series: IndexedSeries,
  threshold: number,
  originMinute: number,
  direction: Direction,
): number | null {
  const reachMinute = originMinute + direction * SEARCH_REACH_MIN;
  const above = findExtremum(series, originMinute, reachMinute, ({ value }) => value > threshold);
  if (!above && series.getValue(reachMinute) <= threshold) return null;
  // Every extremum before the bracket's end is under the threshold, so it holds one crossing.
  return findCrossingTimeMs(series, threshold, originMinute, above?.minute ?? reachMinute);
}

/** The spans in which the series is at or below `threshold`, clipped to the range. */
export function findSpansAtOrBelow(
  series: IndexedSeries,
  threshold: number,
  startTimeMs: number,
  endTimeMs: number,
): TimeSpan[] {
  const { getValue } = series;
  const firstMinute = Math.floor(startTimeMs / MINUTE_MS);
  const lastMinute = Math.ceil(endTimeMs / MINUTE_MS);
  let previousMinute = firstMinute;
  let openedTimeMs = getValue(firstMinute) <= threshold ? startTimeMs : null;

  /** Steps to the end of a monotonic stretch, and returns the span that closes in it, if any. */
  function advanceTo({ minute, value }: { minute: number; value: number }): TimeSpan | null {
    let closedSpan: TimeSpan | null = null;
    if (openedTimeMs === null && value <= threshold) {
      const crossingTimeMs = findCrossingTimeMs(series, threshold, minute, previousMinute);
      openedTimeMs = Math.max(startTimeMs, crossingTimeMs);
    } else if (openedTimeMs !== null && value > threshold) {
      const crossingTimeMs = findCrossingTimeMs(series, threshold, previousMinute, minute);
      closedSpan = { startTimeMs: openedTimeMs, endTimeMs: Math.min(endTimeMs, crossingTimeMs) };
      openedTimeMs = null;
    }
    previousMinute = minute;
    return closedSpan;
  }

  const spans = collectExtrema(series, firstMinute + 1, lastMinute, advanceTo);
  const lastSpan = advanceTo({ minute: lastMinute, value: getValue(lastMinute) });
  if (lastSpan) spans.push(lastSpan);
  if (openedTimeMs !== null) spans.push({ startTimeMs: openedTimeMs, endTimeMs });
  return spans.filter((span) => span.endTimeMs > span.startTimeMs);
}
