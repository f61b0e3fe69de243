import { useSyncExternalStore } from 'react';
import { subscribe, useSnapshot } from 'valtio';

import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import { clockStore } from '@/services/clockStore';

import { isForecastStale } from './forecastAge';
import { addForecastListener, getForecastGrid, refreshStore } from './forecastStore';

export interface Forecast {
  /** Null when no forecast is stored or its run is more than 48 hours old. */
  grid: WeatherGrid | null;
  isStale: boolean;
  isRefreshing: boolean;
}

function addClockListener(listener: () => void): () => void {
  return subscribe(clockStore, listener);
}

export function useForecast(): Forecast {
  const grid = useSyncExternalStore(addForecastListener, getForecastGrid);
  // Subscribing to the result, not the time, avoids a render on every minute.
  const isStale = useSyncExternalStore(
    addClockListener,
    () => grid !== null && isForecastStale(grid, clockStore.nowMs),
  );
  return { grid, isStale, isRefreshing: useSnapshot(refreshStore).isRefreshing };
}
