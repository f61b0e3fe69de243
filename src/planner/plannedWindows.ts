import type { Slack } from '@/prediction/slacks';
import type { SlackWindow } from '@/prediction/slackWindows';
import type { TimeSpan } from '@/prediction/timeSpan';
import { getWindowDurationMs } from '@/slack/roundWindow';
import type { Target } from '@/spots/targets';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';

import type { DaySpan } from './daySpans';
import type { WindowFilters } from './filterStore';
import { isInDaylight, type PlanDay } from './planDay';

/** Beyond this, the time of the turn no longer decides when to go. */
export const LONG_WINDOW_MS = 4 * HOUR_MS;

export interface TargetPlan {
  target: Target;
  /** Null where there is no current data. */
  spans: DaySpan[] | null;
}

export interface PlannedWindow {
  target: Target;
  /** The part of the window within the day. */
  span: TimeSpan;
  /** The whole window. */
  edges: SlackWindow;
  /** The slack that best fits the filters. Null for a window without one. */
  slack: Slack | null;
  /** The window's slacks that pass the turn filter. */
  turns: Slack[];
  /** The instant at which Site Detail opens. */
  timeMs: number;
  durationMs: number;
  isLong: boolean;
  isMatch: boolean;
}

/** The followed sites and visible followed spots, or every site when none is followed. */
export function selectPlannedTargets(targets: Target[]): Target[] {
  const followed = targets.filter(({ isFollowed, isHidden }) => isFollowed && !isHidden);
  return followed.length > 0 ? followed : targets.filter(({ kind }) => kind === 'site');
}

/**
 * A short window is in daylight if its turn is, as for alerts. A long window need only overlap the
 * daylight, by at least the minimum length.
 */
function planWindow(
  target: Target,
  span: DaySpan,
  day: PlanDay,
  { isDaylightOnly, minLengthMin, turn }: WindowFilters,
): PlannedWindow {
  const { edges, slacks } = span;
  const durationMs = getWindowDurationMs(edges);
  const isLong = durationMs > LONG_WINDOW_MS;
  const turns = slacks.filter(({ type }) => turn === 'any' || type === turn);
  const slack =
    turns.find(({ timeMs }) => isInDaylight(day, timeMs)) ?? turns[0] ?? slacks[0] ?? null;
  const timeMs = slack?.timeMs ?? Math.round((span.startTimeMs + span.endTimeMs) / 2);

  const minLengthMs = minLengthMin * MINUTE_MS;
  const daylightOverlapMs =
    Math.min(span.endTimeMs, day.sunsetTimeMs) - Math.max(span.startTimeMs, day.sunriseTimeMs);
  const hasDaylight = isLong
    ? daylightOverlapMs > 0 && daylightOverlapMs >= minLengthMs
    : isInDaylight(day, timeMs);
  const isMatch =
    durationMs >= minLengthMs &&
    (turn === 'any' || turns.length > 0) &&
    (!isDaylightOnly || hasDaylight);
  return { target, span, edges, slack, turns, timeMs, durationMs, isLong, isMatch };
}

/** Every window of one target on `day`, in time order, marked by whether it passes `filters`. */
export function planWindows(
  { target, spans }: TargetPlan,
  day: PlanDay,
  filters: WindowFilters,
): PlannedWindow[] {
  return (spans ?? []).map((span) => planWindow(target, span, day, filters));
}

/** Replaces a slack that has passed with the window's next one, for which a reminder can be set. */
export function advanceWindow(window: PlannedWindow, nowMs: number): PlannedWindow {
  const slack = window.timeMs < nowMs && window.turns.find(({ timeMs }) => timeMs >= nowMs);
  return slack ? { ...window, slack, timeMs: slack.timeMs } : window;
}

export function findMatchingWindows(
  plans: TargetPlan[],
  day: PlanDay,
  filters: WindowFilters,
): PlannedWindow[] {
  return plans.flatMap((plan) => planWindows(plan, day, filters)).filter(({ isMatch }) => isMatch);
}
