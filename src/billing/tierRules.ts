import type { Entitlement, PaidTier, Tier } from '@/services/billing';
import { DAY_MS } from '@/time/durations';

export const REQUIRED_TIERS = {
  anyDate: 'currents',
  dayCurve: 'currents',
  mapTime: 'currents',
  planner: 'currents',
  slackAlerts: 'currents',
  weather: 'complete',
  windAlerts: 'complete',
} as const satisfies Record<string, PaidTier>;

export type PaidFeature = keyof typeof REQUIRED_TIERS;

export const TIER_NAMES: Record<Tier, string> = {
  free: 'Free',
  currents: 'Currents',
  complete: 'Complete',
};

export interface VerifiedEntitlement extends Entitlement {
  lastVerifiedMs: number;
}

const TIER_RANKS: Record<Tier, number> = { free: 0, currents: 1, complete: 2 };
const OFFLINE_GRACE_MS = 7 * DAY_MS;

export function includesTier(tier: Tier, otherTier: Tier): boolean {
  return TIER_RANKS[tier] >= TIER_RANKS[otherTier];
}

export function isFeatureAllowed(tier: Tier, feature: PaidFeature): boolean {
  return includesTier(tier, REQUIRED_TIERS[feature]);
}

/** The stored tier until it expires or has gone seven days without verification. */
export function getEffectiveTier(entitlement: VerifiedEntitlement, nowMs: number): Tier {
  const isLapsed = entitlement.expiresAtMs !== null && nowMs >= entitlement.expiresAtMs;
  const isUnverified = Math.abs(nowMs - entitlement.lastVerifiedMs) > OFFLINE_GRACE_MS;
  return isLapsed || isUnverified ? 'free' : entitlement.tier;
}
