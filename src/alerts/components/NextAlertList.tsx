import { type ReactElement, useState } from 'react';
import { useSnapshot } from 'valtio';

import { useNowMs } from '@/services/clockStore';
import { formatUncertainty } from '@/slack/slackText';
import { formatDateTime, formatTimeWithDay } from '@/time/formatTime';
import { ActionButton } from '@/ui/ActionButton';
import type { IconName } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { LoadingState } from '@/ui/LoadingState';
import { RowGroup } from '@/ui/RowGroup';

import { getAlertId } from '../alertId';
import {
  type AlertPlan,
  isReminderAlert,
  MAX_PENDING_ALERT_COUNT,
  type PlannedAlert,
} from '../alertPlan';
import { alertStore, useAlertPlan } from '../alertStore';
import { formatAlertEvent } from '../alertText';
import { openAlertTarget } from '../startAlerts';

const COLLAPSED_ROW_COUNT = 3;

function formatCoverage({ alerts, lastRecurringAlert }: AlertPlan): string | undefined {
  const isFull = alerts.length === MAX_PENDING_ALERT_COUNT;
  const limitText = isFull ? ` Your phone holds ${MAX_PENDING_ALERT_COUNT} at a time.` : '';
  if (!lastRecurringAlert) return limitText.trim() || undefined;
  return `Alerts are scheduled until ${formatDateTime(lastRecurringAlert.fireAtMs)}. Open Bayturn before then to schedule more.${limitText}`;
}

function getIcon(alert: PlannedAlert): IconName {
  if (alert.kind === 'windAgainst') return 'warning';
  return isReminderAlert(alert) ? 'alarm' : 'notifications';
}

function NextAlertRow({ alert, nowMs }: { alert: PlannedAlert; nowMs: number }): ReactElement {
  const { target, point, kind, fireAtMs, eventTimeMs } = alert;
  const uncertaintyText = kind === 'slack' ? ` ${formatUncertainty(point.confidence)}` : '';
  const timingText = `${isReminderAlert(alert) ? 'Reminder' : 'Alert'} at ${formatTimeWithDay(fireAtMs, nowMs)}`;
  return (
    <ListRow
      icon={getIcon(alert)}
      iconColor={kind === 'slack' ? 'slack' : 'danger'}
      title={target.name}
      subtitle={`${formatAlertEvent(alert, nowMs)}${uncertaintyText}\n${timingText}`}
      onPress={() => openAlertTarget({ targetId: target.id, eventTimeMs })}
    />
  );
}

/** The alerts that the system holds, and until when they last. */
export function NextAlertList(): ReactElement | null {
  const nowMs = useNowMs();
  const plan = useAlertPlan();
  const { permission, hasFailed } = useSnapshot(alertStore);
  const [isExpanded, setIsExpanded] = useState(false);

  if (hasFailed || (permission !== null && permission !== 'granted')) return null;
  if (!plan) return <LoadingState message="Working out your alerts…" />;

  const { alerts } = plan;
  return (
    <RowGroup title="Next alerts" footnote={formatCoverage(plan)}>
      {alerts.length === 0 && <ListRow title="Nothing to alert you to in the next 7 days" />}
      {(isExpanded ? alerts : alerts.slice(0, COLLAPSED_ROW_COUNT)).map((alert) => (
        <NextAlertRow key={getAlertId(alert)} alert={alert} nowMs={nowMs} />
      ))}
      {alerts.length > COLLAPSED_ROW_COUNT && (
        <ActionButton
          kind="plain"
          label={isExpanded ? 'Show fewer alerts' : `Show all ${alerts.length} alerts`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}
