export interface ScheduledAlert {
  id: string;
  targetId: string;
  kind: 'slack' | 'windAgainst';
  fireAtMs: number;
  /** The slack, or the onset of the wind episode. */
  eventTimeMs: number;
  title: string;
  body: string;
}

export type AlertTap = Pick<ScheduledAlert, 'targetId' | 'eventTimeMs'>;

/** `undetermined` means that the system will show its prompt if asked. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface AlertScheduler {
  /** Replaces a pending alert that has the same id. An alert that is already due is shown now. */
  scheduleAlert(alert: ScheduledAlert): Promise<void>;
  cancelAlert(id: string): Promise<void>;
  cancelAllAlerts(): Promise<void>;
  getPendingAlertIds(): Promise<string[]>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Reports each tap once, including the one that launched the app. Returns a stop function. */
  addTapListener(listener: (tap: AlertTap) => void): () => void;
  /** Null on a system that has no setting for exact alarms. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
