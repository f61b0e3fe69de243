import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsAllowed } from '@/billing/entitlementStore';
import { openPaywall } from '@/billing/openPaywall';
import type { Slack } from '@/prediction/slacks';
import { useNowMs } from '@/services/clockStore';
import { useServices } from '@/services/services';
import { useSettings } from '@/settings/settingsStore';
import { roundWindow } from '@/slack/roundWindow';
import { type Target, useTargets } from '@/spots/targets';
import { useStoredValue } from '@/storage/useStoredValue';
import { formatDuration, formatTimeWithDay } from '@/time/formatTime';
import { ActionButton } from '@/ui/ActionButton';
import { AppText } from '@/ui/AppText';
import { playSuccessHaptic } from '@/ui/haptics';

import { MAX_PENDING_ALERT_COUNT } from '../alertPlan';
import { requestAlertPermission } from '../alertStore';
import {
  addReminder,
  getReminderFireAtMs,
  remindersRecord,
  removeReminder,
  useReminder,
} from '../reminderStore';
import { NotificationNotice } from './NotificationNotice';

interface ReminderButtonProps {
  target: Target;
  slack: Slack;
}

function formatTiming({ timeMs, window }: Slack, fireAtMs: number, nowMs: number): string {
  const timing = `${formatTimeWithDay(fireAtMs, nowMs)}, ${formatDuration(timeMs - fireAtMs)} before slack.`;
  const openingMs = window && roundWindow(window).startTimeMs;
  if (openingMs === null || openingMs >= fireAtMs || openingMs <= nowMs) return timing;
  return `${timing} The window opens earlier, at ${formatTimeWithDay(openingMs, fireAtMs)}.`;
}

/** Sets or cancels the reminder for one slack, and says when it fires or why it cannot. */
export function ReminderButton({ target, slack }: ReminderButtonProps): ReactElement {
  const services = useServices();
  const nowMs = useNowMs();
  const isAllowed = useIsAllowed('slackAlerts');
  const { slackLeadMin } = useSettings();
  const reminder = useReminder(target.id, slack.timeMs);
  const targetIds = new Set(useTargets().map(({ id }) => id));
  const reminders = useStoredValue(remindersRecord).filter(({ targetId }) =>
    targetIds.has(targetId),
  );
  const fireAtMs = getReminderFireAtMs(slack.timeMs, slackLeadMin, nowMs);
  const isFull = reminders.length >= MAX_PENDING_ALERT_COUNT;

  async function handleRemind(): Promise<void> {
    if (fireAtMs === null) return;
    await requestAlertPermission(services);
    const isSaved = await addReminder({ targetId: target.id, slackTimeMs: slack.timeMs, fireAtMs });
    if (isSaved) playSuccessHaptic();
  }

  function getCaption(): string {
    if (reminder) return `Reminder set for ${formatTiming(slack, reminder.fireAtMs, nowMs)}`;
    if (fireAtMs === null) {
      return slack.timeMs < nowMs
        ? 'This slack has passed.'
        : 'This slack is too soon for a reminder.';
    }
    if (isFull) return `You have ${MAX_PENDING_ALERT_COUNT} reminders. Cancel one in Alerts first.`;
    return `Alerts you at ${formatTiming(slack, fireAtMs, nowMs)}`;
  }

  if (!isAllowed) {
    return (
      <ActionButton
        icon="lock-closed"
        label="Remind me"
        onPress={() => openPaywall('slackAlerts')}
      />
    );
  }
  return (
    <View style={styles.container}>
      {reminder ? (
        <ActionButton
          kind="secondary"
          icon="notifications-off"
          label="Cancel reminder"
          onPress={() => void removeReminder(target.id, slack.timeMs)}
        />
      ) : (
        <ActionButton
          icon="notifications"
          label="Remind me"
          isDisabled={fireAtMs === null || isFull}
          onPress={() => void handleRemind()}
        />
      )}
      <AppText variant="caption" color="secondaryText" aria-live="polite" style={styles.caption}>
        {getCaption()}
      </AppText>
      <NotificationNotice isAlertExpected={reminder !== undefined} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 8 }, caption: { textAlign: 'center' } });
