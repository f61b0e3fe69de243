import { subscribe } from 'valtio';

import { addTierListener, getTier } from '@/billing/entitlementStore';
import { isFeatureAllowed } from '@/billing/tierRules';
import { addResumeListener } from '@/services/appLifecycle';
import { clockStore } from '@/services/clockStore';
import type { Services } from '@/services/services';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';

import { getForecastGrid, refreshForecast, refreshStore } from './forecastStore';

/** Half the interval between model runs. */
const REFRESH_AGE_MS = 3 * HOUR_MS;
const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Refreshes the forecast now. While the tier shows weather, it also refreshes an old forecast on
 * resume, on a tier change and periodically. Returns a stop function.
 */
export function startForecastUpdates(services: Services): () => void {
  function refreshIfOld(): void {
    const grid = getForecastGrid();
    // An age is negative after the clock is set back.
    const isOld =
      !grid || Math.abs(services.clock.getTimeMs() - grid.fetchedAtMs) >= REFRESH_AGE_MS;
    if (isOld && isFeatureAllowed(getTier(), 'weather')) void refreshForecast(services);
  }

  void refreshForecast(services);
  const stopFunctions = [
    addResumeListener(refreshIfOld),
    addTierListener(refreshIfOld),
    subscribe(clockStore, () => {
      const elapsedMs = Math.abs(clockStore.nowMs - refreshStore.lastAttemptMs);
      if (elapsedMs >= RETRY_INTERVAL_MS) refreshIfOld();
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
