import { BOTH_BAYS_BOUNDS } from '@/prediction/geometry';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import { HOUR_MS } from '@/time/durations';
import { convertKnotsToMps } from '@/units/speed';
import { listForecastPositions } from '@/weather/forecastGridLayout';
import { getWindComponents } from '@/weather/windComponents';

type TimeSeries = number | null | ((timeMs: number) => number | null);

/** The same weather everywhere, fetched at `nowMs`, for 48 hours from `runTimeMs`. */
export function createWeatherGrid({
  nowMs = 0,
  runTimeMs = Math.floor(nowMs / HOUR_MS - 6) * HOUR_MS,
  windKn = 15 as TimeSeries,
  windFromDeg = 225,
  capeJPerKg = 100 as TimeSeries,
  swellHeightM = 1.5 as TimeSeries,
}): WeatherGrid {
  const hours = Array.from({ length: 49 }, (_, hour) => {
    const validTimeMs = runTimeMs + hour * HOUR_MS;
    const getValue = (series: TimeSeries) =>
      typeof series === 'function' ? series(validTimeMs) : series;
    const speedKn = getValue(windKn);
    const speedMps = speedKn === null ? null : convertKnotsToMps(speedKn);
    const values = {
      ...getWindComponents(speedMps, windFromDeg),
      gustMps: speedMps === null ? null : speedMps * 1.4,
      capeJPerKg: getValue(capeJPerKg),
      swellHeightM: getValue(swellHeightM),
      swellPeriodS: 12,
      swellFromDeg: 215,
    };
    const positions = listForecastPositions(BOTH_BAYS_BOUNDS);
    return { validTimeMs, cells: positions.map((position) => ({ ...position, ...values })) };
  });
  return { runTimeMs, fetchedAtMs: nowMs, hours };
}
