import { isDryAt } from '@/prediction/drying';
import {
  type Extremum,
  findExtremum,
  collectExtrema,
  SEARCH_REACH_MIN,
} from '@/prediction/extrema';
import { getFlowSeries, type PredictionPoint } from '@/prediction/predictionPoint';
import { containsTime, findWindowAt, type SlackWindow } from '@/prediction/slackWindows';
import { classifyMinimum, type SlackType } from '@/prediction/speedExtrema';
import { MINUTE_MS } from '@/time/durations';

export type { SlackType };

const OUTLOOK_HORIZON_MIN = 48 * 60;
/** A slack that has passed stays the one shown for this long, if its window is still open. */
const PASSED_SLACK_RETENTION_MIN = 30;

export interface Slack {
  /** A whole minute. */
  timeMs: number;
  type: SlackType;
  /** The minimum speed, which is above zero in a rotary current. */
  speedMps: number;
  /** Null for a turn whose minimum is over the limit. */
  window: SlackWindow | null;
}

export interface SlackOutlook {
  /** Null if the water neither turns nor eases to the limit within 48 hours. */
  slack: Slack | null;
  /** The window that holds the present instant. */
  openWindow: SlackWindow | null;
}

/** Whether the lull's window also holds a turn or a slower lull, which represents it. */
function isRedundantLull(point: PredictionPoint, lull: Extremum, window: SlackWindow): boolean {
  const toMinute = (timeMs: number | null, reachMin: number): number =>
    timeMs === null ? lull.minute + reachMin : timeMs / MINUTE_MS;
  const preferred = findExtremum(
    getFlowSeries(point).squaredSpeed,
    toMinute(window.startTimeMs, -SEARCH_REACH_MIN),
    toMinute(window.endTimeMs, SEARCH_REACH_MIN),
    (other) => {
      const type = classifyMinimum(point, other);
      return type === 'lull' ? other.value < lull.value : type !== null;
    },
  );
  return preferred !== null;
}

function toSlack(point: PredictionPoint, extremum: Extremum, limitMps: number): Slack | null {
  const timeMs = extremum.minute * MINUTE_MS;
  const type = classifyMinimum(point, extremum);
  if (!type || isDryAt(point, timeMs)) return null;
  const window = findWindowAt(point, extremum.minute, limitMps);
  if (type === 'lull' && (!window || isRedundantLull(point, extremum, window))) return null;
  return { timeMs, type, speedMps: Math.sqrt(extremum.value), window };
}

/**
 * Every turn with `startTimeMs <= timeMs < endTimeMs`, and one lull for each window that holds no
 * turn. Windows are not clipped to the range.
 */
export function findSlacks(
  point: PredictionPoint,
  startTimeMs: number,
  endTimeMs: number,
  limitMps: number,
): Slack[] {
  const { squaredSpeed } = getFlowSeries(point);
  return collectExtrema(squaredSpeed, startTimeMs / MINUTE_MS, endTimeMs / MINUTE_MS, (extremum) =>
    toSlack(point, extremum, limitMps),
  );
}

/** The slack to show at `nowMs`: the next one, or one just passed whose window is still open. */
export function getSlackOutlook(
  point: PredictionPoint,
  nowMs: number,
  limitMps: number,
): SlackOutlook {
  const nowMinute = Math.floor(nowMs / MINUTE_MS);
  let slack: Slack | null = null;
  findExtremum(
    getFlowSeries(point).squaredSpeed,
    nowMinute - PASSED_SLACK_RETENTION_MIN,
    nowMinute + OUTLOOK_HORIZON_MIN,
    (extremum) => {
      const candidate = toSlack(point, extremum, limitMps);
      const isWindowOpen = candidate?.window ? containsTime(candidate.window, nowMs) : false;
      if (extremum.minute >= nowMinute || isWindowOpen) slack = candidate;
      return slack !== null;
    },
  );

  // A window's edges fall between minutes, so either neighbouring minute may be the one inside.
  const window =
    findWindowAt(point, nowMinute, limitMps) ?? findWindowAt(point, nowMinute + 1, limitMps);
  return { slack, openWindow: window && containsTime(window, nowMs) ? window : null };
}
