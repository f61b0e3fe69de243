import type { PredictionPoint } from '@/prediction/predictionPoint';
import type { Slack } from '@/prediction/slacks';
import type { TidalModel } from '@/prediction/tidalModel';
import type { TimeSpan } from '@/prediction/timeSpan';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import type { Tier } from '@/services/billing';
import type { Settings } from '@/settings/settingsStore';
import type { Target } from '@/spots/targets';

/** Within the 64 pending notifications that iOS keeps. */
export const MAX_PENDING_ALERT_COUNT = 50;

export type AlertTarget = Pick<Target, 'id' | 'name' | 'lat' | 'lon' | 'isAlertEnabled'>;

export interface Reminder {
  targetId: string;
  slackTimeMs: number;
  fireAtMs: number;
}

/** A wind episode whose alert was handed to the system. It counts as shown from `fireAtMs`. */
export interface AnnouncedEpisode extends TimeSpan {
  targetId: string;
  fireAtMs: number;
}

export interface AlertPlanInput {
  model: TidalModel;
  targets: readonly AlertTarget[];
  settings: Pick<
    Settings,
    | 'limitKn'
    | 'slackLeadMin'
    | 'windLeadMin'
    | 'areWindAlertsEnabled'
    | 'areSlackAlertsDaylightOnly'
  >;
  tier: Tier;
  grid: WeatherGrid | null;
  reminders: readonly Reminder[];
  announcedEpisodes: readonly AnnouncedEpisode[];
  nowMs: number;
  /** A parameter because the app's implementation needs Intl, and planning must not. */
  isSunUp(timeMs: number, target: AlertTarget): boolean;
}

interface PlannedAlertBase {
  target: AlertTarget;
  point: PredictionPoint;
  fireAtMs: number;
  eventTimeMs: number;
}

export interface PlannedSlackAlert extends PlannedAlertBase {
  kind: 'slack';
  slack: Slack;
  /** Null for a recurring alert. */
  reminder: Reminder | null;
}

export interface PlannedWindAlert extends PlannedAlertBase {
  kind: 'windAgainst';
  grid: WeatherGrid;
  span: TimeSpan;
  /** Other targets' immediate alerts that this one stands for. */
  mergedAlerts: PlannedWindAlert[];
}

export type PlannedAlert = PlannedSlackAlert | PlannedWindAlert;

export interface AlertPlan {
  /** Ascending by `fireAtMs`. */
  alerts: PlannedAlert[];
  /** The last alert that is not a reminder. Recurring alerts stop there until the next plan. */
  lastRecurringAlert: PlannedAlert | null;
}

export function isReminderAlert(alert: PlannedAlert): boolean {
  return alert.kind === 'slack' && alert.reminder !== null;
}
