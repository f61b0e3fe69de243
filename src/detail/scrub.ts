import type { Slack } from '@/prediction/slacks';
import { MINUTE_MS } from '@/time/durations';
import { floorToMinute } from '@/time/melbourneTime';

import type { DaySummary } from './daySummary';

/** One point of the plot spans about 4 minutes, so a finger needs help to select a slack. */
const SNAP_RADIUS_MS = 10 * MINUTE_MS;

/** The whole minute of `day` that a touch at `timeMs` selects. */
export function snapCursorTime(day: DaySummary, timeMs: number): number {
  const slack = day.slacks.find((other) => Math.abs(other.timeMs - timeMs) <= SNAP_RADIUS_MS);
  if (slack) return slack.timeMs;
  return floorToMinute(Math.min(Math.max(timeMs, day.startTimeMs), day.endTimeMs - MINUTE_MS));
}

/** Whether a move in either direction lands on a slack or passes one. Leaving one does not count. */
export function isSlackReached(slacks: Slack[], fromTimeMs: number, toTimeMs: number): boolean {
  return slacks.some(
    ({ timeMs }) => timeMs !== fromTimeMs && (timeMs - fromTimeMs) * (toTimeMs - timeMs) >= 0,
  );
}
