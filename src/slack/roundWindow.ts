import type { SlackWindow } from '@/prediction/slackWindows';
import { MINUTE_MS } from '@/time/durations';
import { floorToMinute } from '@/time/melbourneTime';

const SLOW_PERIOD_THRESHOLD_MS = 30 * MINUTE_MS;

/**
 * Rounds both edges inwards to whole minutes, so that every displayed minute is under the limit.
 * A window that holds no whole minute collapses to its start.
 */
export function roundWindow(window: SlackWindow): SlackWindow {
  const startTimeMs =
    window.startTimeMs === null ? null : Math.ceil(window.startTimeMs / MINUTE_MS) * MINUTE_MS;
  const endTimeMs =
    window.endTimeMs === null
      ? null
      : Math.max(floorToMinute(window.endTimeMs), startTimeMs ?? -Infinity);
  return { startTimeMs, endTimeMs };
}

/** The length between the rounded edges. Infinity if an edge is open. */
export function getWindowDurationMs(window: SlackWindow): number {
  const { startTimeMs, endTimeMs } = roundWindow(window);
  return (endTimeMs ?? Infinity) - (startTimeMs ?? -Infinity);
}

/** Over 30 minutes between the rounded edges, so that the label agrees with the times beside it. */
export function isSlowPeriod(window: SlackWindow): boolean {
  return getWindowDurationMs(window) > SLOW_PERIOD_THRESHOLD_MS;
}
