import type { Billing, Entitlement } from '@/services/billing';
import { DAY_MS } from '@/time/durations';

import { devOptions } from '../devOptions';
import { offsetClock } from './offsetClock';

const STORE_LATENCY_MS = 600;

function assertOnline(): void {
  if (devOptions.billing === 'offline') throw new Error('The simulated store is offline');
}

async function contactStore(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, STORE_LATENCY_MS));
  assertOnline();
}

function createEntitlement(): Entitlement {
  const nowMs = offsetClock.getTimeMs();
  if (devOptions.tier === 'free') return { tier: 'free', expiresAtMs: null };
  if (devOptions.tier === 'lapsed') return { tier: 'complete', expiresAtMs: nowMs - DAY_MS };
  return { tier: devOptions.tier, expiresAtMs: nowMs + 365 * DAY_MS };
}

export const simulatedBilling: Billing = {
  async getProducts() {
    await contactStore();
    if (devOptions.billing === 'unavailable') return [];
    return [
      { tier: 'currents', priceText: '$19.99' },
      { tier: 'complete', priceText: '$34.99' },
    ];
  },
  async purchaseTier(tier) {
    await contactStore();
    if (devOptions.billing === 'cancel') return 'cancelled';
    devOptions.tier = tier;
    return createEntitlement();
  },
  async restorePurchases() {
    await contactStore();
    return createEntitlement();
  },
  async getEntitlement() {
    assertOnline();
    return createEntitlement();
  },
};
