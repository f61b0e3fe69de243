import { startAlerts } from '@/alerts/startAlerts';
import { verifyEntitlement } from '@/billing/entitlementStore';
import { addResumeListener } from '@/services/appLifecycle';
import type { Services } from '@/services/services';
import { startIncomingFileHandling } from '@/spots/incomingFiles';
import { startRecorderTasks } from '@/tracks/recorder';
import { startForecastUpdates } from '@/weather/startForecastUpdates';

/**
 * Starts the work that runs beside the screens, once the disclaimer is accepted and the navigator
 * is mounted. Returns a stop function.
 */
export function startAppTasks(services: Services): () => void {
  void verifyEntitlement(services);
  const stopFunctions = [
    startIncomingFileHandling(services),
    startForecastUpdates(services),
    startAlerts(services),
    startRecorderTasks(services),
    addResumeListener(() => void verifyEntitlement(services)),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
