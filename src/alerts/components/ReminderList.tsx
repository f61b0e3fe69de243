import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { getPredictionPoint } from '@/prediction/predictionPoint';
import { useNowMs } from '@/services/clockStore';
import { getTidalModel } from '@/services/tidalModelStore';
import { formatUncertainty } from '@/slack/slackText';
import { useTargets } from '@/spots/targets';
import { useStoredValue } from '@/storage/useStoredValue';
import { formatDateTime } from '@/time/formatTime';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { alertStore, useAlertPlan } from '../alertStore';
import { remindersRecord, removeReminder } from '../reminderStore';

export function ReminderList(): ReactElement | null {
  const nowMs = useNowMs();
  const targets = useTargets();
  const plan = useAlertPlan();
  const { permission } = useSnapshot(alertStore);
  const rows = useStoredValue(remindersRecord)
    .flatMap(({ targetId, slackTimeMs }) => {
      const target = targets.find(({ id }) => id === targetId);
      return target ? [{ target, slackTimeMs }] : [];
    })
    .sort((first, second) => first.slackTimeMs - second.slackTimeMs);
  if (rows.length === 0) return null;

  return (
    <RowGroup title="Reminders">
      {rows.map(({ target, slackTimeMs }) => {
        const timeText = formatDateTime(slackTimeMs, nowMs);
        const point = getPredictionPoint(getTidalModel(), target);
        const uncertaintyText = point ? ` ${formatUncertainty(point.confidence)}` : '';
        const isUnscheduled =
          permission === 'granted' &&
          plan?.alerts.every(
            (alert) => alert.target.id !== target.id || alert.eventTimeMs !== slackTimeMs,
          );
        return (
          <ListRow
            key={`${target.id} ${slackTimeMs}`}
            title={target.name}
            subtitle={
              isUnscheduled
                ? `Not scheduled: no slack near ${timeText}`
                : `Slack ${timeText}${uncertaintyText}`
            }
            trailing={
              <IconButton
                icon="close"
                label={`Cancel reminder for ${target.name}, ${timeText}`}
                background="fill"
                onPress={() => void removeReminder(target.id, slackTimeMs)}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
