import { getCurrent, type Stream } from '@/prediction/current';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import type { TimeSpan } from '@/prediction/timeSpan';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import { sampleWeather, type Wind } from '@/prediction/weather/weatherSample';
import { HOUR_MS } from '@/time/durations';

/** A run of forecast hours with wind against current. */
export interface WindEpisode extends TimeSpan {
  /** Null when the wind turns with the tide and opposes both streams. */
  stream: Stream | null;
  strongestWind: Wind;
}

/** `span` is a result of `findWindAgainstCurrentSpans` for the same `point` and `grid`. */
export function describeWindEpisode(
  point: PredictionPoint,
  grid: WeatherGrid,
  span: TimeSpan,
): WindEpisode {
  let strongestWind: Wind = { speedMps: 0, fromDeg: 0 };
  const streams = new Set<Stream>();
  for (let timeMs = span.startTimeMs; timeMs < span.endTimeMs; timeMs += HOUR_MS) {
    streams.add(getCurrent(point, timeMs).stream);
    const wind = sampleWeather(grid, point.position, timeMs)?.wind;
    if (wind && wind.speedMps > strongestWind.speedMps) strongestWind = wind;
  }
  return { ...span, stream: streams.size === 1 ? [...streams][0] : null, strongestWind };
}
