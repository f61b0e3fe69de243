import type { Billing, Entitlement } from '@/services/billing';

const FREE_ENTITLEMENT: Entitlement = { tier: 'free', expiresAtMs: null };

/** Billing for a build with no store adapter: no products, and the free tier. */
export const freeBilling: Billing = {
  getProducts: async () => [],
  purchaseTier: async (tier) => {
    throw new Error(`No product exists for tier "${tier}"`);
  },
  restorePurchases: async () => FREE_ENTITLEMENT,
  getEntitlement: async () => FREE_ENTITLEMENT,
};
