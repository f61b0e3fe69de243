import { proxy, ref, useSnapshot } from 'valtio';

import type { NotificationPermission } from '@/services/alertScheduler';
import type { Services } from '@/services/services';

import type { AlertPlan } from './alertPlan';
import { announcedEpisodesRecord } from './announcedEpisodeStore';
import { remindersRecord } from './reminderStore';

interface AlertState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  /** What the system holds. Null until the first plan is applied. */
  plan: AlertPlan | null;
  hasFailed: boolean;
}

const INITIAL_STATE: AlertState = { permission: null, plan: null, hasFailed: false };

export const alertStore = proxy<AlertState>({ ...INITIAL_STATE });

export async function loadAlertState(): Promise<void> {
  Object.assign(alertStore, INITIAL_STATE);
  await Promise.all([remindersRecord.load(), announcedEpisodesRecord.load()]);
}

export function publishAlertPlan(plan: AlertPlan): void {
  alertStore.plan = ref(plan);
}

export function useAlertPlan(): AlertPlan | null {
  // The plan is held by `ref`, so the snapshot contains the original object, not a frozen copy.
  return useSnapshot(alertStore).plan as AlertPlan | null;
}

export async function rereadAlertPermission({ alertScheduler }: Services): Promise<void> {
  alertStore.permission = await alertScheduler.getPermission();
}

/** Shows the system's prompt unless permission is already granted or cannot be asked for. */
export async function requestAlertPermission({ alertScheduler }: Services): Promise<void> {
  if (alertStore.permission === 'granted') return;
  alertStore.permission = await alertScheduler.requestPermission().catch(() => 'denied' as const);
}
