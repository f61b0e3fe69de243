import { getTier } from '@/billing/entitlementStore';
import type { AlertScheduler } from '@/services/alertScheduler';
import type { Services } from '@/services/services';
import { getTidalModel } from '@/services/tidalModelStore';
import { settingsRecord } from '@/settings/settingsStore';
import { getTargets } from '@/spots/targets';
import { isSunUp } from '@/time/daylight';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';
import { getForecastGrid } from '@/weather/forecastStore';

import { getAlertId, isAlertOverdue } from './alertId';
import type { AlertPlan, PlannedAlert } from './alertPlan';
import { alertStore, publishAlertPlan, rereadAlertPermission } from './alertStore';
import { toScheduledAlert } from './alertText';
import { announcedEpisodesRecord, recordAnnouncedEpisodes } from './announcedEpisodeStore';
import { planAlerts } from './planAlerts';
import { remindersRecord, storeMovedReminders, updateReminders } from './reminderStore';
import { runSteps } from './runSteps';

const EMPTY_PLAN: AlertPlan = { alerts: [], lastRecurringAlert: null };
/** A pending alert this close to its time is left alone, or it could be shown twice. */
const DELIVERY_MARGIN_MS = 5 * SECOND_MS;

function createPlan(nowMs: number): Promise<AlertPlan> {
  return runSteps(
    planAlerts({
      model: getTidalModel(),
      targets: getTargets(),
      settings: settingsRecord.state.value,
      tier: getTier(),
      grid: getForecastGrid(),
      reminders: remindersRecord.state.value,
      announcedEpisodes: announcedEpisodesRecord.state.value,
      nowMs,
      isSunUp,
    }),
  );
}

async function cancelOtherAlerts(
  scheduler: AlertScheduler,
  pendingIds: string[],
  plan: AlertPlan,
  nowMs: number,
): Promise<void> {
  const plannedIds = new Set(plan.alerts.map(getAlertId));
  const obsoleteIds = pendingIds.filter((id) => !plannedIds.has(id) && !isAlertOverdue(id, nowMs));
  if (obsoleteIds.length === 0) return;
  if (obsoleteIds.length === pendingIds.length) await scheduler.cancelAllAlerts();
  else await Promise.all(obsoleteIds.map((id) => scheduler.cancelAlert(id)));
}

/**
 * Makes the system's pending alerts equal the plan. Unchanged alerts are scheduled again under the
 * same id, because Android drops its alarms on a force stop and fixes their exactness when set.
 */
async function applyPlan(services: Services, plan: AlertPlan, nowMs: number): Promise<void> {
  const { alertScheduler, clock } = services;
  const pendingIds = await alertScheduler.getPendingAlertIds();
  const knownIds = new Set([...pendingIds, ...(alertStore.plan?.alerts ?? []).map(getAlertId)]);
  await cancelOtherAlerts(alertScheduler, pendingIds, plan, nowMs);

  const scheduledAlerts: PlannedAlert[] = [];
  try {
    for (const alert of plan.alerts) {
      const notification = toScheduledAlert(alert, plan, settingsRecord.state.value.speedUnit);
      const isBeingDelivered =
        knownIds.has(notification.id) && alert.fireAtMs < clock.getTimeMs() + DELIVERY_MARGIN_MS;
      if (!isBeingDelivered) await alertScheduler.scheduleAlert(notification);
      scheduledAlerts.push(alert);
    }
  } finally {
    await recordAnnouncedEpisodes(scheduledAlerts, nowMs);
  }
}

/** Never rejects: a failure is shown on the screens. Calls must not overlap. */
export async function rescheduleAlerts(services: Services): Promise<void> {
  try {
    await rereadAlertPermission(services);
    const nowMs = services.clock.getTimeMs();
    await updateReminders(settingsRecord.state.value.slackLeadMin, nowMs);
    const plan = alertStore.permission === 'granted' ? await createPlan(nowMs) : EMPTY_PLAN;
    // The system can suspend the app between time slices, and the plan is then out of date.
    if (services.clock.getTimeMs() - nowMs > MINUTE_MS) return await rescheduleAlerts(services);
    await applyPlan(services, plan, nowMs);
    publishAlertPlan(plan);
    await storeMovedReminders(plan);
    alertStore.hasFailed = false;
  } catch {
    alertStore.hasFailed = true;
  }
}
