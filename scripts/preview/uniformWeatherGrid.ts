import { BOTH_BAYS_BOUNDS } from '@/prediction/geometry';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import type { Wind } from '@/prediction/weather/weatherSample';
import { HOUR_MS } from '@/time/durations';
import { getWindComponents } from '@/weather/windComponents';

/** 48 hours of one wind and one swell over both bays. A null `wind` makes the wind unknown. */
export function createUniformWeatherGrid(runTimeMs: number, wind: Wind | null): WeatherGrid {
  const { west, south, east, north } = BOTH_BAYS_BOUNDS;
  const values = {
    ...getWindComponents(wind && wind.speedMps, wind && wind.fromDeg),
    gustMps: wind && 1.4 * wind.speedMps,
    capeJPerKg: 800,
    swellHeightM: 1.8,
    swellPeriodS: 12,
    swellFromDeg: 220,
  };
  const cells = [south, north].flatMap((lat) =>
    [west, east].map((lon) => ({ lat, lon, ...values })),
  );
  const hours = Array.from({ length: 49 }, (_, hour) => ({
    validTimeMs: runTimeMs + hour * HOUR_MS,
    cells,
  }));
  return { runTimeMs, fetchedAtMs: runTimeMs, hours };
}
