import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsAllowed, useTier } from '@/billing/entitlementStore';
import { TIER_NAMES } from '@/billing/tierRules';
import { Badge } from '@/ui/Badge';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';

const LOCK_BADGE = <Badge icon="lock-closed" label={TIER_NAMES.currents} color="accent" />;

/** The chosen sheet replaces the menu, so that the map shows behind it and one close returns. */
function openSheet(path: string): () => void {
  return () => router.replace(path);
}

export function MenuScreen(): ReactElement {
  const tier = useTier();
  const isPlannerAllowed = useIsAllowed('planner');
  const areAlertsAllowed = useIsAllowed('slackAlerts');
  return (
    <Sheet title="Bayturn" subtitle="Port Phillip and Western Port">
      <RowGroup>
        <ListRow icon="time" iconColor="slack" title="Slack water" onPress={openSheet('/slack')} />
        <ListRow
          icon="calendar"
          title="Planner"
          trailing={isPlannerAllowed ? undefined : LOCK_BADGE}
          onPress={openSheet('/planner')}
        />
        <ListRow icon="location" iconColor="ebb" title="Spots" onPress={openSheet('/spots')} />
        <ListRow icon="boat" iconColor="track" title="Tracks" onPress={openSheet('/tracks')} />
        <ListRow
          icon="notifications"
          title="Alerts"
          trailing={areAlertsAllowed ? undefined : LOCK_BADGE}
          onPress={openSheet('/alerts')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="settings"
          iconColor="secondaryText"
          title="Settings"
          onPress={openSheet('/settings')}
        />
        <ListRow
          icon="sparkles"
          title="Subscription"
          subtitle={`${TIER_NAMES[tier]} plan`}
          onPress={openSheet('/paywall')}
        />
      </RowGroup>
    </Sheet>
  );
}
