import type { ReactElement } from 'react';

import { LockedFeatureCard } from '@/billing/components/LockedFeatureCard';

export function LockedWindAlertsCard(): ReactElement {
  return (
    <LockedFeatureCard
      feature="windAlerts"
      title="Wind against current"
      description="An alert before the forecast wind stands against the current."
    />
  );
}
