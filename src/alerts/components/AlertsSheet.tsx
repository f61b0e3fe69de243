import type { ReactElement } from 'react';

import { LockedFeatureCard } from '@/billing/components/LockedFeatureCard';
import { useIsAllowed } from '@/billing/entitlementStore';
import { useServices } from '@/services/services';
import { useTargets } from '@/spots/targets';
import { useStoredValue } from '@/storage/useStoredValue';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';

import { remindersRecord } from '../reminderStore';
import { AlertSettings } from './AlertSettings';
import { AlertTargetList } from './AlertTargetList';
import { LockedWindAlertsCard } from './LockedWindAlertsCard';
import { NextAlertList } from './NextAlertList';
import { NotificationNotice } from './NotificationNotice';
import { ReminderList } from './ReminderList';

export function AlertsSheet(): ReactElement {
  const { openExactAlarmSettings } = useServices().alertScheduler;
  const isAllowed = useIsAllowed('slackAlerts');
  const hasEnabledTarget = useTargets().some(({ isAlertEnabled }) => isAlertEnabled);
  const hasReminder = useStoredValue(remindersRecord).length > 0;
  const isAlertExpected = hasEnabledTarget || hasReminder;

  if (!isAllowed) {
    return (
      <Sheet title="Alerts">
        <EmptyState
          icon="notifications"
          title={isAlertExpected ? 'Your alerts are paused' : 'Know before the water turns'}
          message={
            isAlertExpected
              ? 'They start again, at the same sites and spots, when you subscribe.'
              : 'Alerts are worked out on your phone, so they arrive without reception.'
          }
        />
        <LockedFeatureCard
          feature="slackAlerts"
          title="Slack alerts"
          description="An alert before each slack at the sites and spots you choose, or a reminder for one window."
        />
        <LockedWindAlertsCard />
      </Sheet>
    );
  }
  return (
    <Sheet title="Alerts">
      <NotificationNotice isAlertExpected={isAlertExpected} />
      {/* The sections below change height when a switch changes. */}
      <AlertTargetList />
      {isAlertExpected && <NextAlertList />}
      <ReminderList />
      <AlertSettings />
      {openExactAlarmSettings && (
        <RowGroup footnote="Without this permission, Android can deliver an alert up to an hour late.">
          <ListRow
            icon="alarm"
            title="Allow exact alarms"
            subtitle="Opens Alarms & reminders in system settings"
            onPress={() => void openExactAlarmSettings()}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
