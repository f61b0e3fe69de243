import { router } from 'expo-router';

import type { PaidFeature } from './tierRules';

/** Opens the Paywall with the tier that unlocks `feature` highlighted. */
export function openPaywall(feature?: PaidFeature): void {
  router.push({ pathname: '/paywall', params: feature ? { feature } : {} });
}
