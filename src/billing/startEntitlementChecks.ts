import { subscribe } from 'valtio';

import { addResumeListener } from '@/services/appLifecycle';
import { clockStore } from '@/services/clockStore';
import type { Services } from '@/services/services';
import { HOUR_MS } from '@/time/durations';

import { addTierListener, entitlementRecord, getTier, verifyEntitlement } from './entitlementStore';

const CHECK_INTERVAL_MS = HOUR_MS;

/**
 * Verifies the entitlement now, on resume, hourly and when it lapses, since a subscription can
 * renew while the app stays open. Returns a stop function.
 */
export function startEntitlementChecks(services: Services): () => void {
  let lastCheckMs = 0;

  function checkEntitlement(): void {
    lastCheckMs = clockStore.nowMs;
    void verifyEntitlement(services);
  }

  checkEntitlement();
  const stopFunctions = [
    addResumeListener(checkEntitlement),
    addTierListener(() => {
      if (getTier() !== entitlementRecord.state.value.tier) checkEntitlement();
    }),
    subscribe(clockStore, () => {
      if (Math.abs(clockStore.nowMs - lastCheckMs) >= CHECK_INTERVAL_MS) checkEntitlement();
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
