import { getCurrent } from '@/prediction/current';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import type { TimeSpan } from '@/prediction/timeSpan';
import { canWindOpposeCurrent, isWindAgainstCurrent } from '@/prediction/weather/hazards';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import { sampleWeather } from '@/prediction/weather/weatherSample';
import { HOUR_MS } from '@/time/durations';

/**
 * The runs of consecutive forecast hours with wind against current that overlap the range. A run
 * is not clipped: it starts at its first flagged hour and ends an hour after its last.
 */
export function findWindAgainstCurrentSpans(
  point: PredictionPoint,
  grid: WeatherGrid,
  startTimeMs: number,
  endTimeMs: number,
): TimeSpan[] {
  const { hours } = grid;
  const isFlagged = (index: number): boolean => {
    const timeMs = hours[index].validTimeMs;
    const wind = sampleWeather(grid, point.position, timeMs)?.wind;
    // The wind is tested first because the current is the costlier of the two.
    if (!wind || !canWindOpposeCurrent(wind)) return false;
    return isWindAgainstCurrent(wind, getCurrent(point, timeMs));
  };

  const spans: TimeSpan[] = [];
  for (let index = 0; index < hours.length && hours[index].validTimeMs < endTimeMs; index++) {
    if (hours[index].validTimeMs + HOUR_MS <= startTimeMs || !isFlagged(index)) continue;
    let first = index;
    while (first > 0 && isFlagged(first - 1)) first--;
    while (index + 1 < hours.length && isFlagged(index + 1)) index++;
    spans.push({
      startTimeMs: hours[first].validTimeMs,
      endTimeMs: hours[index].validTimeMs + HOUR_MS,
    });
  }
  return spans;
}
