import { router } from 'expo-router';
import { subscribe } from 'valtio';
import { subscribeKey } from 'valtio/utils';

import { addTierListener } from '@/billing/entitlementStore';
import type { AlertTap } from '@/services/alertScheduler';
import { addResumeListener } from '@/services/appLifecycle';
import { clockStore } from '@/services/clockStore';
import type { Services } from '@/services/services';
import { settingsRecord } from '@/settings/settingsStore';
import { addTargetListener } from '@/spots/targets';
import { addForecastListener } from '@/weather/forecastStore';

import { alertStore } from './alertStore';
import { remindersRecord } from './reminderStore';
import { rescheduleAlerts } from './rescheduleAlerts';

export function openAlertTarget({ targetId, eventTimeMs }: AlertTap): void {
  router.push({ pathname: '/site/[id]', params: { id: targetId, timeMs: eventTimeMs } });
}

/** Keeps the pending alerts in step with their inputs, and opens taps. Returns a stop function. */
export function startAlerts(services: Services): () => void {
  let isRunning = false;
  let isOutdated = false;

  /** Runs one reschedule at a time. Requests that arrive meanwhile share the next one. */
  async function requestReschedule(): Promise<void> {
    isOutdated = true;
    if (isRunning) return;
    isRunning = true;
    while (isOutdated) {
      isOutdated = false;
      await rescheduleAlerts(services);
    }
    isRunning = false;
  }

  function handleMinute(): void {
    const hasAlertFired = (alertStore.plan?.alerts[0]?.fireAtMs ?? Infinity) <= clockStore.nowMs;
    if (hasAlertFired || alertStore.hasFailed) void requestReschedule();
  }

  void requestReschedule();
  const stopFunctions = [
    addResumeListener(requestReschedule),
    addTierListener(requestReschedule),
    addTargetListener(requestReschedule),
    addForecastListener(requestReschedule),
    subscribe(settingsRecord.state, requestReschedule),
    subscribe(remindersRecord.state, requestReschedule),
    subscribeKey(alertStore, 'permission', requestReschedule),
    subscribe(clockStore, handleMinute),
    services.alertScheduler.addTapListener(openAlertTarget),
  ];
  return () => {
    isOutdated = false;
    stopFunctions.forEach((stop) => stop());
  };
}
