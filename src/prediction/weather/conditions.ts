import { type Current, getCurrent } from '@/prediction/current';
import { memoiseByObject } from '@/prediction/memoise';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import { getTideLevel } from '@/prediction/tides';
import { type FetchTable, findWaveExposure } from '@/prediction/waves/fetchTable';
import { getSeaState, type SeaState } from '@/prediction/waves/seaState';
import { getStormRisk, isWindAgainstCurrent, type StormRisk } from '@/prediction/weather/hazards';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import { sampleWeather, type WeatherSample, type Wind } from '@/prediction/weather/weatherSample';

/** `null` means unknown. */
export interface Conditions {
  timeMs: number;
  wind: Wind | null;
  gustMps: number | null;
  stormRisk: StormRisk | null;
  waves: SeaState | null;
  current: Current;
  isWindAgainstCurrent: boolean;
}

const getExposureCache = memoiseByObject((table: FetchTable) =>
  memoiseByObject((point: PredictionPoint) =>
    findWaveExposure(table, point.model.waterMask, point.position),
  ),
);

/** Combines given weather with the tide and the current at `timeMs`. */
export function deriveConditions(
  point: PredictionPoint,
  fetchTable: FetchTable,
  { wind, gustMps, capeJPerKg, swell }: WeatherSample,
  timeMs: number,
): Conditions {
  const current = getCurrent(point, timeMs);
  const waves = getSeaState(getExposureCache(fetchTable)(point), {
    wind,
    swell,
    current,
    depthM: point.depthM,
    tideHeightM: getTideLevel(point, timeMs).heightM,
  });
  return {
    timeMs,
    wind,
    gustMps,
    stormRisk: capeJPerKg === null ? null : getStormRisk(capeJPerKg),
    waves,
    current,
    isWindAgainstCurrent: wind !== null && isWindAgainstCurrent(wind, current),
  };
}

/** Null outside the forecast's hours and past its horizon. */
export function getConditions(
  point: PredictionPoint,
  fetchTable: FetchTable,
  grid: WeatherGrid,
  timeMs: number,
): Conditions | null {
  const weather = sampleWeather(grid, point.position, timeMs);
  return weather && deriveConditions(point, fetchTable, weather, timeMs);
}

/** One entry for each forecast hour with `startTimeMs <= timeMs < endTimeMs`, up to the horizon. */
export function getHourlyConditions(
  point: PredictionPoint,
  fetchTable: FetchTable,
  grid: WeatherGrid,
  startTimeMs: number,
  endTimeMs: number,
): Conditions[] {
  return grid.hours
    .filter(({ validTimeMs }) => validTimeMs >= startTimeMs && validTimeMs < endTimeMs)
    .map(({ validTimeMs }) => getConditions(point, fetchTable, grid, validTimeMs))
    .filter((conditions) => conditions !== null);
}
