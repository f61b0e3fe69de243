import type { AlertTap, NotificationPermission, ScheduledAlert } from '@/services/alertScheduler';

const MAX_PENDING_COUNT = 50;

/** Records every call, and delivers each alert once `clock` reaches its time. */
export function createRecordingAlertScheduler(clock: { getTimeMs(): number }) {
  const pending = new Map<string, ScheduledAlert>();
  const delivered: ScheduledAlert[] = [];
  let tapListener: ((tap: AlertTap) => void) | null = null;
  let launchTap: AlertTap | null = null;

  function getPending() {
    const alerts = [...pending.values()].sort((first, second) => first.fireAtMs - second.fireAtMs);
    for (const alert of alerts.filter(({ fireAtMs }) => fireAtMs <= clock.getTimeMs())) {
      pending.delete(alert.id);
      delivered.push(alert);
    }
    return alerts.filter(({ id }) => pending.has(id));
  }

  const scheduler = {
    permission: 'granted' as NotificationPermission,
    /** The user's answer to the system's prompt. */
    promptAnswer: 'granted' as 'granted' | 'denied',
    getPending,
    getDelivered() {
      getPending();
      return [...delivered];
    },
    /** Taps a notification. Before launch, it is the tap that launches the app. */
    tapAlert(tap: AlertTap) {
      if (tapListener) tapListener(tap);
      else launchTap = tap;
    },

    scheduleAlert: jest.fn(async (alert: ScheduledAlert) => {
      getPending();
      pending.set(alert.id, alert);
      if (getPending().length > MAX_PENDING_COUNT) {
        pending.delete(alert.id);
        throw new Error(`Alert ${alert.id} exceeds ${MAX_PENDING_COUNT} pending alerts`);
      }
    }),
    cancelAlert: jest.fn(async (id: string) => {
      getPending();
      pending.delete(id);
    }),
    cancelAllAlerts: jest.fn(async () => {
      getPending();
      pending.clear();
    }),
    getPendingAlertIds: jest.fn(async () => getPending().map(({ id }) => id)),
    getPermission: jest.fn(async (): Promise<NotificationPermission> => scheduler.permission),
    requestPermission: jest.fn(async (): Promise<'granted' | 'denied'> => {
      if (scheduler.permission === 'undetermined') scheduler.permission = scheduler.promptAnswer;
      return scheduler.permission;
    }),
    addTapListener(listener: (tap: AlertTap) => void) {
      tapListener = listener;
      if (launchTap) listener(launchTap);
      launchTap = null;
      return () => {
        tapListener = null;
      };
    },
    openExactAlarmSettings: null as (() => Promise<void>) | null,
  };
  return scheduler;
}
