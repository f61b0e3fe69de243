import { proxy, subscribe } from 'valtio';
import { z } from 'zod';

import { BOTH_BAYS_BOUNDS } from '@/prediction/geometry';
import { memoiseByObject } from '@/prediction/memoise';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import { clockStore } from '@/services/clockStore';
import type { Services } from '@/services/services';
import { ForecastError, type ForecastFailure } from '@/services/weatherSource';
import { createStoredRecord } from '@/storage/storedRecord';

import { hasUpcomingWind, isForecastExpired } from './forecastAge';
import {
  type PackedForecast,
  packedForecastSchema,
  packForecast,
  unpackForecast,
} from './packedForecast';

export const forecastRecord = createStoredRecord<{ forecast: PackedForecast | null }>({
  key: 'forecast',
  version: 1,
  schema: z.object({ forecast: packedForecastSchema.nullable() }),
  defaultValue: { forecast: null },
  label: 'downloaded forecast',
});

export const refreshStore = proxy({
  isRefreshing: false,
  /** Why the latest refresh failed. Null after a success. */
  failure: null as ForecastFailure | null,
  lastAttemptMs: 0,
});

const getUnpackedForecast = memoiseByObject(unpackForecast);
let activeRefresh: Promise<void> | null = null;

export function loadForecast(): Promise<void> {
  activeRefresh = null;
  Object.assign(refreshStore, { isRefreshing: false, failure: null, lastAttemptMs: 0 });
  return forecastRecord.load();
}

/** Null when no forecast is stored or its run is more than 48 hours old. */
export function getForecastGrid(): WeatherGrid | null {
  const { forecast } = forecastRecord.state.value;
  const grid = forecast && getUnpackedForecast(forecast);
  return grid && !isForecastExpired(grid, clockStore.nowMs) ? grid : null;
}

/** Calls `listener` when the result of `getForecastGrid` changes. Returns a stop function. */
export function addForecastListener(listener: () => void): () => void {
  let lastGrid = getForecastGrid();
  function checkGrid(): void {
    if (getForecastGrid() === lastGrid) return;
    lastGrid = getForecastGrid();
    listener();
  }
  const stopFunctions = [
    subscribe(forecastRecord.state, checkGrid),
    subscribe(clockStore, checkGrid),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

async function fetchAndStoreForecast({ weatherSource, clock }: Services): Promise<void> {
  Object.assign(refreshStore, { isRefreshing: true, lastAttemptMs: clock.getTimeMs() });
  try {
    const grid = await weatherSource.fetchGrid(BOTH_BAYS_BOUNDS);
    if (!hasUpcomingWind(grid, clock.getTimeMs())) {
      throw new ForecastError('invalid', `Run ${grid.runTimeMs} has no wind for a future hour`);
    }
    const forecast = packForecast(grid);
    await forecastRecord.apply(() => ({ forecast }));
    refreshStore.failure = null;
  } catch (error) {
    refreshStore.failure = error instanceof ForecastError ? error.failure : 'unreachable';
  }
  refreshStore.isRefreshing = false;
}

/** Never rejects: a failure keeps the stored forecast. Concurrent calls share one request. */
export function refreshForecast(services: Services): Promise<void> {
  activeRefresh ??= fetchAndStoreForecast(services).finally(() => {
    activeRefresh = null;
  });
  return activeRefresh;
}
