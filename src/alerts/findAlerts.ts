/** Finds one target's alerts. Ranges are of fire times, from inclusive and until exclusive. */
import { getPredictionPoint, type PredictionPoint } from '@/prediction/predictionPoint';
import { findSlacks, type Slack } from '@/prediction/slacks';
import type { TimeSpan } from '@/prediction/timeSpan';
import { findWindAgainstCurrentSpans } from '@/prediction/weather/windAgainstCurrent';
import { MINUTE_MS } from '@/time/durations';
import { convertKnotsToMps } from '@/units/speed';

import type {
  AlertPlanInput,
  AlertTarget,
  PlannedSlackAlert,
  PlannedWindAlert,
  Reminder,
} from './alertPlan';

/** A reminder follows its slack this far when the spot is moved or the model is updated. */
const REMINDER_TOLERANCE_MS = 60 * MINUTE_MS;

export interface AlertSource {
  target: AlertTarget;
  point: PredictionPoint;
}

/** A lull in water that is under the limit all day changes nothing for the user. */
function isWorthAlerting({ type, window }: Slack): boolean {
  return type !== 'lull' || window?.startTimeMs !== null || window.endTimeMs !== null;
}

export function findSlackAlerts(
  { settings, isSunUp }: AlertPlanInput,
  { target, point }: AlertSource,
  fromMs: number,
  untilMs: number,
): PlannedSlackAlert[] {
  const leadMs = settings.slackLeadMin * MINUTE_MS;
  return findSlacks(point, fromMs + leadMs, untilMs + leadMs, convertKnotsToMps(settings.limitKn))
    .filter(isWorthAlerting)
    .filter(({ timeMs }) => !settings.areSlackAlertsDaylightOnly || isSunUp(timeMs, target))
    .map((slack) => ({
      kind: 'slack',
      target,
      point,
      slack,
      reminder: null,
      eventTimeMs: slack.timeMs,
      fireAtMs: slack.timeMs - leadMs,
    }));
}

/** Null once the reminder is due, and if its target or slack no longer exists. */
export function findReminderAlert(
  { model, targets, settings, nowMs }: AlertPlanInput,
  reminder: Reminder,
): PlannedSlackAlert | null {
  const { targetId, slackTimeMs, fireAtMs } = reminder;
  const target = targets.find(({ id }) => id === targetId);
  const point = target && getPredictionPoint(model, target);
  if (!point || fireAtMs <= nowMs) return null;

  const getOffsetMs = ({ timeMs }: Slack): number => Math.abs(timeMs - slackTimeMs);
  const [slack] = findSlacks(
    point,
    slackTimeMs - REMINDER_TOLERANCE_MS,
    slackTimeMs + REMINDER_TOLERANCE_MS,
    convertKnotsToMps(settings.limitKn),
  ).sort((first, second) => getOffsetMs(first) - getOffsetMs(second));
  if (!slack) return null;
  const eventTimeMs = slack.timeMs;
  const shiftedFireAtMs = fireAtMs + eventTimeMs - slackTimeMs;
  if (shiftedFireAtMs <= nowMs) return null;
  return {
    kind: 'slack',
    target,
    point,
    slack,
    reminder,
    eventTimeMs,
    fireAtMs: shiftedFireAtMs,
  };
}

/** A newer forecast moves an episode's edges, so any overlap or contact identifies it. */
function wasShown(input: AlertPlanInput, targetId: string, span: TimeSpan): boolean {
  return input.announcedEpisodes.some(
    (episode) =>
      episode.targetId === targetId &&
      episode.fireAtMs <= input.nowMs &&
      episode.startTimeMs <= span.endTimeMs &&
      episode.endTimeMs >= span.startTimeMs,
  );
}

/** An episode that is inside the lead time, or under way, fires at `nowMs`. */
export function findWindAlerts(
  input: AlertPlanInput,
  { target, point }: AlertSource,
  fromMs: number,
  untilMs: number,
): PlannedWindAlert[] {
  const { grid, settings, nowMs } = input;
  if (!grid) return [];
  const leadMs = settings.windLeadMin * MINUTE_MS;
  const searchStartMs = fromMs <= nowMs ? nowMs : fromMs + leadMs;
  return findWindAgainstCurrentSpans(point, grid, searchStartMs, untilMs + leadMs)
    .map((span): PlannedWindAlert => ({
      kind: 'windAgainst',
      target,
      point,
      grid,
      span,
      mergedAlerts: [],
      eventTimeMs: span.startTimeMs,
      fireAtMs: Math.max(nowMs, span.startTimeMs - leadMs),
    }))
    .filter(({ fireAtMs, span }) => fireAtMs >= fromMs && !wasShown(input, target.id, span));
}
