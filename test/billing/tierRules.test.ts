import { getEffectiveTier, isFeatureAllowed } from '@/billing/tierRules';
import { DAY_MS } from '@/time/durations';

const VERIFIED_MS = Date.parse('2027-01-09T00:00Z');
const ENTITLEMENT = { tier: 'complete', expiresAtMs: null, lastVerifiedMs: VERIFIED_MS } as const;

test.each([
  ['free', 'anyDate', false],
  ['currents', 'anyDate', true],
  ['currents', 'weather', false],
  ['complete', 'weather', true],
  ['complete', 'slackAlerts', true],
])('on %s, %s is allowed: %s', (tier, feature, expected) => {
  expect(isFeatureAllowed(tier, feature)).toBe(expected);
});

test('a tier lasts exactly seven days from its verification', () => {
  expect(getEffectiveTier(ENTITLEMENT, VERIFIED_MS + 7 * DAY_MS)).toBe('complete');
  expect(getEffectiveTier(ENTITLEMENT, VERIFIED_MS + 7 * DAY_MS + 1)).toBe('free');
});

test('a tier ends at its expiry', () => {
  const entitlement = { ...ENTITLEMENT, expiresAtMs: VERIFIED_MS + DAY_MS };
  expect(getEffectiveTier(entitlement, entitlement.expiresAtMs - 1)).toBe('complete');
  expect(getEffectiveTier(entitlement, entitlement.expiresAtMs)).toBe('free');
});

test('setting the clock far back does not extend the grace period', () => {
  expect(getEffectiveTier(ENTITLEMENT, VERIFIED_MS - 30 * DAY_MS)).toBe('free');
});
