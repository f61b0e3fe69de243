import { BOTH_BAYS_BOUNDS, RADIANS_PER_DEGREE } from '@/prediction/geometry';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import type { Wind } from '@/prediction/weather/weatherSample';
import { HOUR_MS } from '@/time/durations';

/** 48 hours of one wind and one swell over both bays. A null `wind` makes the wind unknown. */
export function createUniformWeatherGrid(runTimeMs: number, wind: Wind | null): WeatherGrid {
  const { west, south, east, north } = BOTH_BAYS_BOUNDS;
  const values = {
    u10Mps: wind && -wind.speedMps * Math.sin(wind.fromDeg * RADIANS_PER_DEGREE),
    v10Mps: wind && -wind.speedMps * Math.cos(wind.fromDeg * RADIANS_PER_DEGREE),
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
