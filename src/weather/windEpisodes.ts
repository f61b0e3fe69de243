import { getCurrent, type Stream } from '@/prediction/current';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import type { TimeSpan } from '@/prediction/timeSpan';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import { sampleWeather, type Wind } from '@/prediction/weather/weatherSample';
import { HOUR_MS } from '@/time/durations';

/** A run of forecast hours with wind against current. */
export interface WindEpisode extends TimeSpan {
  /** The stream that runs at the onset. */
  stream: Stream;
  strongestWind: Wind;
}

/** `span` is a result of `findWindAgainstCurrentSpans` for the same `point` and `grid`. */
export function describeWindEpisode(
  point: PredictionPoint,
  grid: WeatherGrid,
  span: TimeSpan,
): WindEpisode {
  let strongestWind: Wind = { speedMps: 0, fromDeg: 0 };
  for (let timeMs = span.startTimeMs; timeMs < span.endTimeMs; timeMs += HOUR_MS) {
    const wind = sampleWeather(grid, point.position, timeMs)?.wind;
    if (wind && wind.speedMps > strongestWind.speedMps) strongestWind = wind;
  }
  return { ...span, stream: getCurrent(point, span.startTimeMs).stream, strongestWind };
}
