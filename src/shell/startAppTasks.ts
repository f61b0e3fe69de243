import { verifyEntitlement } from '@/billing/entitlementStore';
import { addResumeListener } from '@/services/appLifecycle';
import type { Services } from '@/services/services';

/**
 * Starts the work that runs beside the screens, once the disclaimer is accepted and the navigator
 * is mounted. Returns a stop function.
 */
export function startAppTasks(services: Services): () => void {
  void verifyEntitlement(services);
  const stopFunctions = [addResumeListener(() => void verifyEntitlement(services))];
  return () => stopFunctions.forEach((stop) => stop());
}
