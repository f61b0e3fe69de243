import type { ReactElement } from 'react';

import { useNowMs } from '@/services/clockStore';
import { useStoredValue } from '@/storage/useStoredValue';
import { formatDate } from '@/time/formatTime';
import { getCalendarDate } from '@/time/melbourneTime';
import { Callout } from '@/ui/Callout';

import { entitlementRecord, useTier } from '../entitlementStore';
import { TIER_NAMES } from '../tierRules';

/** States the stored subscription: active, ended, or waiting to be verified. */
export function SubscriptionStatus(): ReactElement | null {
  const { tier: storedTier, expiresAtMs } = useStoredValue(entitlementRecord);
  const tier = useTier();
  const nowMs = useNowMs();
  if (storedTier === 'free') return null;

  const tierName = TIER_NAMES[storedTier];
  const expiryText =
    expiresAtMs && formatDate(getCalendarDate(expiresAtMs), getCalendarDate(nowMs));
  if (tier !== 'free') {
    return (
      <Callout
        tone="success"
        message={`You have ${tierName}${expiryText ? ` until ${expiryText}` : ''}.`}
      />
    );
  }
  const message =
    expiresAtMs !== null && expiresAtMs <= nowMs
      ? `Your ${tierName} subscription ended on ${expiryText}.`
      : `${tierName} has not been checked with the store for 7 days. Find reception, then restore it.`;
  return <Callout tone="warning" message={message} />;
}
