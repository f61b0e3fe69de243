import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import { FORECAST_HORIZON_MS } from '@/prediction/weather/weatherSample';
import { HOUR_MS } from '@/time/durations';

const MAX_FETCH_AGE_MS = 12 * HOUR_MS;
/** A host that is up to date serves a run at most about 14 hours old. */
const MAX_RUN_AGE_MS = 24 * HOUR_MS;

/** Fetched more than 12 hours ago, or from a host that has fallen behind the model. */
export function isForecastStale({ fetchedAtMs, runTimeMs }: WeatherGrid, nowMs: number): boolean {
  return nowMs - fetchedAtMs > MAX_FETCH_AGE_MS || nowMs - runTimeMs > MAX_RUN_AGE_MS;
}

export function isForecastExpired({ runTimeMs }: WeatherGrid, nowMs: number): boolean {
  return nowMs > runTimeMs + FORECAST_HORIZON_MS;
}

/** The last instant for which `grid` is shown. */
export function getForecastEndMs({ runTimeMs, hours }: WeatherGrid): number {
  return Math.min(hours[hours.length - 1].validTimeMs, runTimeMs + FORECAST_HORIZON_MS);
}

/** Whether `grid` has a wind value for any hour from `nowMs` to its horizon. */
export function hasUpcomingWind({ runTimeMs, hours }: WeatherGrid, nowMs: number): boolean {
  return hours.some(
    ({ validTimeMs, cells }) =>
      validTimeMs >= nowMs &&
      validTimeMs <= runTimeMs + FORECAST_HORIZON_MS &&
      cells.some(({ u10Mps }) => u10Mps !== null),
  );
}
