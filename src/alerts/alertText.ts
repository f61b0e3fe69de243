import { containsTime } from '@/prediction/slackWindows';
import type { ScheduledAlert } from '@/services/alertScheduler';
import { formatSlackType, formatSlackWindow, formatUncertainty } from '@/slack/slackText';
import { formatDateTime, formatTimeWithDay } from '@/time/formatTime';
import type { SpeedUnit } from '@/units/speed';
import { formatOpposingWind, formatWind } from '@/weather/conditionsText';
import { describeWindEpisode } from '@/weather/windEpisodes';

import { getAlertId } from './alertId';
import type { AlertPlan, PlannedAlert, PlannedSlackAlert, PlannedWindAlert } from './alertPlan';

const RENEWAL_SENTENCE = 'Open Bayturn to schedule more alerts.';

/** "Slack at 6:12 pm" or "Wind against the ebb from about 7 pm". Another day than `nowMs` is named. */
export function formatAlertEvent(alert: PlannedAlert, nowMs: number): string {
  const timeText = formatTimeWithDay(alert.eventTimeMs, nowMs);
  if (alert.kind === 'slack') {
    return `${alert.slack.type === 'lull' ? 'Lull' : 'Slack'} at ${timeText}`;
  }
  const { stream } = describeWindEpisode(alert.point, alert.grid, alert.span);
  return `${formatOpposingWind(stream)} ${alert.eventTimeMs < nowMs ? 'since' : 'from'} about ${timeText.replace(':00', '')}`;
}

function listSlackSentences({ slack, point, fireAtMs }: PlannedSlackAlert): string[] {
  const { window, timeMs, type } = slack;
  const isAlreadyOpen = window && window.startTimeMs !== null && containsTime(window, fireAtMs);
  return [
    `${formatSlackWindow(slack)}${isAlreadyOpen ? ', already open' : ''}.`,
    `${formatSlackType(type)}.`,
    `${formatDateTime(timeMs)} Melbourne time, ${formatUncertainty(point.confidence)}.`,
  ];
}

function listWindSentences(alert: PlannedWindAlert, speedUnit: SpeedUnit): string[] {
  const { point, grid, span, mergedAlerts } = alert;
  const { startTimeMs, endTimeMs, strongestWind } = describeWindEpisode(point, grid, span);
  const rangeText = `${formatDateTime(startTimeMs)} to about ${formatTimeWithDay(endTimeMs, startTimeMs)}`;
  return [
    `${formatWind(strongestWind, speedUnit)} forecast, so expect steeper seas.`,
    `${rangeText} Melbourne time.`,
    ...(mergedAlerts.length > 0 ? [`Also at ${mergedAlerts.length} more of your spots.`] : []),
  ];
}

/**
 * The notification for one alert of `plan`. It gives absolute times, because the system may show it
 * late and the user may read it later still.
 */
export function toScheduledAlert(
  alert: PlannedAlert,
  { alerts, lastRecurringAlert }: AlertPlan,
  speedUnit: SpeedUnit,
): ScheduledAlert {
  const { kind, target, fireAtMs, eventTimeMs } = alert;
  const sentences =
    alert.kind === 'slack' ? listSlackSentences(alert) : listWindSentences(alert, speedUnit);
  const isLast = alert === lastRecurringAlert || alert === alerts[alerts.length - 1];
  if (isLast && lastRecurringAlert) sentences.push(RENEWAL_SENTENCE);
  return {
    id: getAlertId(alert),
    targetId: target.id,
    kind,
    fireAtMs,
    eventTimeMs,
    title: `${target.name} · ${formatAlertEvent(alert, fireAtMs)}`,
    body: sentences.join(' '),
  };
}
