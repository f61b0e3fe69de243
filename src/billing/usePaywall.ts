import { useCallback, useEffect, useState } from 'react';

import type { PaidTier, Product } from '@/services/billing';
import { useServices } from '@/services/services';
import type { CalloutTone } from '@/ui/Callout';
import { playSuccessHaptic } from '@/ui/haptics';

import { getTier, storeEntitlement } from './entitlementStore';
import { TIER_NAMES } from './tierRules';

interface Outcome {
  tone: CalloutTone;
  message: string;
}

interface Paywall {
  products: Product[] | 'loading' | 'offline';
  pendingAction: 'purchase' | 'restore' | null;
  /** The result of the last purchase or restore. */
  outcome: Outcome | null;
  reloadProducts(): void;
  purchaseTier(tier: PaidTier): void;
  restorePurchases(): void;
}

const STORE_FAILURE: Outcome = {
  tone: 'error',
  message: 'The store could not be reached. Try again when you have reception.',
};

export function usePaywall(): Paywall {
  const { billing } = useServices();
  const [products, setProducts] = useState<Paywall['products']>('loading');
  const [pendingAction, setPendingAction] = useState<Paywall['pendingAction']>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const loadProducts = useCallback(() => {
    billing.getProducts().then(setProducts, () => setProducts('offline'));
  }, [billing]);

  useEffect(loadProducts, [loadProducts]);

  async function runAction(
    name: 'purchase' | 'restore',
    action: () => Promise<Outcome>,
  ): Promise<void> {
    setOutcome(null);
    setPendingAction(name);
    const result = await action().catch(() => STORE_FAILURE);
    if (result.tone === 'success') playSuccessHaptic();
    setOutcome(result);
    setPendingAction(null);
  }

  async function requestPurchase(tier: PaidTier): Promise<Outcome> {
    const result = await billing.purchaseTier(tier);
    if (result === 'cancelled') return { tone: 'info', message: 'Purchase cancelled.' };
    storeEntitlement(result);
    return { tone: 'success', message: `Thank you. ${TIER_NAMES[result.tier]} is unlocked.` };
  }

  async function requestRestore(): Promise<Outcome> {
    storeEntitlement(await billing.restorePurchases());
    return getTier() === 'free'
      ? { tone: 'info', message: 'No active subscription to restore on this store account.' }
      : { tone: 'success', message: `${TIER_NAMES[getTier()]} is restored.` };
  }

  return {
    products,
    pendingAction,
    outcome,
    reloadProducts() {
      setProducts('loading');
      loadProducts();
    },
    purchaseTier: (tier) => void runAction('purchase', () => requestPurchase(tier)),
    restorePurchases: () => void runAction('restore', requestRestore),
  };
}
