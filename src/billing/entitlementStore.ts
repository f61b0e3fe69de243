import { useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';
import { z } from 'zod';

import type { Entitlement, Tier } from '@/services/billing';
import { clockStore } from '@/services/clockStore';
import type { Services } from '@/services/services';
import { createStoredRecord } from '@/storage/storedRecord';

import {
  getEffectiveTier,
  isFeatureAllowed,
  type PaidFeature,
  type VerifiedEntitlement,
} from './tierRules';

export const entitlementRecord = createStoredRecord<VerifiedEntitlement>({
  key: 'entitlement',
  version: 1,
  schema: z.object({
    tier: z.enum(['free', 'currents', 'complete']),
    expiresAtMs: z.number().nullable(),
    lastVerifiedMs: z.number(),
  }),
  defaultValue: { tier: 'free', expiresAtMs: null, lastVerifiedMs: 0 },
  label: 'subscription details',
});

export function storeEntitlement({ tier, expiresAtMs }: Entitlement): void {
  void entitlementRecord.apply(() => ({ tier, expiresAtMs, lastVerifiedMs: clockStore.nowMs }));
}

export async function verifyEntitlement({ billing }: Services): Promise<void> {
  // Offline, the stored entitlement stands until its grace period ends.
  const entitlement = await billing.getEntitlement().catch(() => null);
  if (entitlement) storeEntitlement(entitlement);
}

export function getTier(): Tier {
  return getEffectiveTier(entitlementRecord.state.value, clockStore.nowMs);
}

/** Calls `listener` when the effective tier changes, also by a lapse. Returns a stop function. */
export function addTierListener(listener: () => void): () => void {
  let lastTier = getTier();
  function checkTier(): void {
    if (getTier() === lastTier) return;
    lastTier = getTier();
    listener();
  }
  const stopFunctions = [
    subscribe(entitlementRecord.state, checkTier),
    subscribe(clockStore, checkTier),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

export function useTier(): Tier {
  return useSyncExternalStore(addTierListener, getTier);
}

export function useIsAllowed(feature: PaidFeature): boolean {
  return isFeatureAllowed(useTier(), feature);
}
