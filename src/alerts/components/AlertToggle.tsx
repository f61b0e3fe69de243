import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LockedFeatureCard } from '@/billing/components/LockedFeatureCard';
import { useIsAllowed } from '@/billing/entitlementStore';
import { useServices } from '@/services/services';
import { type Settings, useSettings } from '@/settings/settingsStore';
import type { Target } from '@/spots/targets';
import { MINUTE_MS } from '@/time/durations';
import { formatDuration } from '@/time/formatTime';
import { Card } from '@/ui/Card';
import { SwitchRow } from '@/ui/SwitchRow';

import { setAlertEnabled } from '../setAlertEnabled';
import { NotificationNotice } from './NotificationNotice';

function formatCoverage(settings: Settings, areWindAlertsAllowed: boolean): string {
  const leadText = formatDuration(settings.slackLeadMin * MINUTE_MS);
  const slackText = settings.areSlackAlertsDaylightOnly ? 'daylight slack' : 'slack';
  const hasWindAlerts = areWindAlertsAllowed && settings.areWindAlertsEnabled;
  return `${leadText} before each ${slackText}${hasWindAlerts ? ', and for wind against current' : ''}`;
}

/** The card that turns a site's or spot's recurring alerts on and off. */
export function AlertToggle({ target }: { target: Target }): ReactElement {
  const services = useServices();
  const settings = useSettings();
  const isAllowed = useIsAllowed('slackAlerts');
  const areWindAlertsAllowed = useIsAllowed('windAlerts');

  if (!isAllowed) {
    return (
      <LockedFeatureCard
        feature="slackAlerts"
        title="Alerts"
        description="An alert before each slack here."
      />
    );
  }
  return (
    <Card>
      <SwitchRow
        icon="notifications"
        title="Alerts"
        subtitle={formatCoverage(settings, areWindAlertsAllowed)}
        isOn={target.isAlertEnabled}
        onChange={(isOn) => void setAlertEnabled(services, target.id, isOn)}
      />
      <NotificationNotice isAlertExpected={target.isAlertEnabled} style={styles.notice} />
    </Card>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: 10, paddingBottom: 10 } });
