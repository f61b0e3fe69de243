import { isFeatureAllowed } from '@/billing/tierRules';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';

import {
  type AlertPlan,
  type AlertPlanInput,
  MAX_PENDING_ALERT_COUNT,
  type PlannedAlert,
  type PlannedWindAlert,
} from './alertPlan';
import { type AlertSource, findReminderAlert, findSlackAlerts, findWindAlerts } from './findAlerts';

const SLACK_HORIZON_MS = 7 * DAY_MS;
const SEARCH_STEP_MS = 3 * HOUR_MS;
/** More than the 14 sites. One front over hundreds of spots must not fill the lock screen. */
const MAX_IMMEDIATE_ALERT_COUNT = 20;

/** A computation that yields after each short unit of work. */
export type Steps<Result> = Generator<void, Result, void>;

function compareAlerts(first: PlannedAlert, second: PlannedAlert): number {
  return first.fireAtMs - second.fireAtMs || first.eventTimeMs - second.eventTimeMs;
}

function* planReminders(input: AlertPlanInput): Steps<PlannedAlert[]> {
  const alerts: PlannedAlert[] = [];
  for (const reminder of input.reminders) {
    const alert = findReminderAlert(input, reminder);
    if (alert) alerts.push(alert);
    yield;
  }
  return alerts.sort(compareAlerts).slice(0, MAX_PENDING_ALERT_COUNT);
}

function* resolveSources({ model, targets }: AlertPlanInput): Steps<AlertSource[]> {
  const sources: AlertSource[] = [];
  for (const target of targets) {
    if (!target.isAlertEnabled) continue;
    const point = getPredictionPoint(model, target);
    if (point) sources.push({ target, point });
    yield;
  }
  return sources;
}

function* planImmediateAlerts(
  input: AlertPlanInput,
  sources: AlertSource[],
  maxCount: number,
): Steps<PlannedAlert[]> {
  const alerts: PlannedWindAlert[] = [];
  for (const source of sources) {
    alerts.push(...findWindAlerts(input, source, input.nowMs, input.nowMs + 1));
    yield;
  }
  const mergedAlerts = alerts.splice(maxCount);
  return alerts.map((alert, index) =>
    index === maxCount - 1 ? { ...alert, mergedAlerts } : alert,
  );
}

/** Searches forwards in steps, and no further than the last of the nearest `maxCount` alerts. */
function* planFutureAlerts(
  input: AlertPlanInput,
  sources: AlertSource[],
  reminderAlerts: PlannedAlert[],
  maxCount: number,
): Steps<PlannedAlert[]> {
  const hasReminder = ({ target, eventTimeMs }: PlannedAlert): boolean =>
    reminderAlerts.some((other) => other.target === target && other.eventTimeMs === eventTimeMs);
  let alerts: PlannedAlert[] = [];
  let searchEndMs = input.nowMs + SLACK_HORIZON_MS - input.settings.slackLeadMin * MINUTE_MS;
  if (maxCount === 0) return alerts;

  for (let fromMs = input.nowMs + 1; fromMs < searchEndMs; fromMs += SEARCH_STEP_MS) {
    for (const source of sources) {
      const untilMs = Math.min(fromMs + SEARCH_STEP_MS, searchEndMs);
      const foundAlerts = [
        ...findSlackAlerts(input, source, fromMs, untilMs).filter((alert) => !hasReminder(alert)),
        ...findWindAlerts(input, source, fromMs, untilMs),
      ];
      if (foundAlerts.length > 0) {
        alerts = [...alerts, ...foundAlerts].sort(compareAlerts).slice(0, maxCount);
        if (alerts.length === maxCount) searchEndMs = alerts[maxCount - 1].fireAtMs;
      }
      yield;
    }
  }
  return alerts;
}

/**
 * The alerts that should be pending at `nowMs`: every reminder, then the nearest recurring slack
 * and wind alerts, 50 in all. Pure; run it with `runSteps` to keep the screen responsive.
 */
export function* planAlerts(givenInput: AlertPlanInput): Steps<AlertPlan> {
  const { tier, settings } = givenInput;
  if (!isFeatureAllowed(tier, 'slackAlerts')) return { alerts: [], lastRecurringAlert: null };
  const hasWindAlerts = settings.areWindAlertsEnabled && isFeatureAllowed(tier, 'windAlerts');
  const input = hasWindAlerts ? givenInput : { ...givenInput, grid: null };

  const reminderAlerts = yield* planReminders(input);
  const sources = yield* resolveSources(input);
  const freeCount = MAX_PENDING_ALERT_COUNT - reminderAlerts.length;
  const immediateCount = Math.min(freeCount, MAX_IMMEDIATE_ALERT_COUNT);
  const immediateAlerts = yield* planImmediateAlerts(input, sources, immediateCount);
  const futureCount = freeCount - immediateAlerts.length;
  const futureAlerts = yield* planFutureAlerts(input, sources, reminderAlerts, futureCount);

  const recurringAlerts = [...immediateAlerts, ...futureAlerts];
  return {
    alerts: [...reminderAlerts, ...recurringAlerts].sort(compareAlerts),
    lastRecurringAlert: recurringAlerts[recurringAlerts.length - 1] ?? null,
  };
}
