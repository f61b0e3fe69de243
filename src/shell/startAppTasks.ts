import { startAlerts } from '@/alerts/startAlerts';
import { startEntitlementChecks } from '@/billing/startEntitlementChecks';
import type { Services } from '@/services/services';
import { startIncomingFileHandling } from '@/spots/incomingFiles';
import { startRecorderTasks } from '@/tracks/recorder';
import { startForecastUpdates } from '@/weather/startForecastUpdates';

import { startIncomingLinkHandling } from './incomingLinks';

/**
 * Starts the work that runs beside the screens, once the disclaimer is accepted and the navigator
 * is mounted. Returns a stop function.
 */
export function startAppTasks(services: Services): () => void {
  const stopFunctions = [
    startEntitlementChecks(services),
    startIncomingLinkHandling(),
    startIncomingFileHandling(services),
    startForecastUpdates(services),
    startAlerts(services),
    startRecorderTasks(services),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
