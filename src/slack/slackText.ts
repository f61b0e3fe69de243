import type { SlackConfidence } from '@/prediction/confidence';
import type { Current, Stream } from '@/prediction/current';
import type { Slack, SlackType } from '@/prediction/slacks';
import { containsTime, type SlackWindow } from '@/prediction/slackWindows';
import { MINUTE_MS } from '@/time/durations';
import { formatDuration, formatTimeRange, formatTimeWithDay } from '@/time/formatTime';
import { getCalendarDate } from '@/time/melbourneTime';
import { formatCompassName } from '@/units/direction';
import { convertKnotsToMps, formatSpeed, type SpeedUnit } from '@/units/speed';

import { getWindowDurationMs, isSlowPeriod, roundWindow } from './roundWindow';

export const NO_SLACK_MESSAGE = 'No slack in the next 48 h';

/** Slower water reads as 0.0 kn, and its direction means nothing. */
const STILL_SPEED_MPS = convertKnotsToMps(0.05);
const STREAM_VERBS: Record<Stream, string> = { flood: 'Flooding', ebb: 'Ebbing' };
const SLACK_TYPE_NAMES: Record<SlackType, string> = {
  floodToEbb: 'High → low · ebb begins',
  ebbToFlood: 'Low → high · flood begins',
  lull: 'Lull · eases, does not turn',
};

export function formatSlackType(type: SlackType): string {
  return SLACK_TYPE_NAMES[type];
}

/** "6:01 – 6:24 pm". An edge on another day than `referenceTimeMs` names its day. */
export function formatWindowRange(window: SlackWindow, referenceTimeMs: number): string {
  const { startTimeMs, endTimeMs } = roundWindow(window);
  const firstEdgeMs = startTimeMs ?? endTimeMs;
  if (firstEdgeMs === null) return 'Under your limit all day';

  const firstEdgeText = formatTimeWithDay(firstEdgeMs, referenceTimeMs);
  if (startTimeMs === null) return `Until ${firstEdgeText}`;
  if (endTimeMs === null) return `From ${firstEdgeText}`;

  const date = getCalendarDate(referenceTimeMs);
  return getCalendarDate(startTimeMs) === date && getCalendarDate(endTimeMs) === date
    ? formatTimeRange(startTimeMs, endTimeMs)
    : `${firstEdgeText} – ${formatTimeWithDay(endTimeMs, referenceTimeMs)}`;
}

/** "Window 6:01 – 6:24 pm", "Slow period 5:42 – 6:27 pm", or why the slack has no such range. */
export function formatSlackWindow({ window, timeMs }: Slack): string {
  if (!window) return 'No window · stays over your limit';
  // Not "all day": the search reaches 12 hours from the slack, which need not be at noon.
  if (window.startTimeMs === null && window.endTimeMs === null) {
    return 'Under your limit 12 h either side';
  }
  const range = formatWindowRange(window, timeMs);
  const name = isSlowPeriod(window) ? 'Slow period' : 'Window';
  return `${name} ${range.replace(/^(From|Until)/, (word) => word.toLowerCase())}`;
}

/** "23 min", "Over 12 h" or "Under 1 min". */
export function formatWindowDuration(window: SlackWindow): string {
  const durationMs = getWindowDurationMs(window);
  if (durationMs === Infinity) return 'Over 12 h';
  return durationMs < MINUTE_MS ? 'Under 1 min' : formatDuration(durationMs);
}

/** "Window open · 12 min left", for a window that holds `nowMs`. Null unless it has an end. */
export function formatOpenWindow(window: SlackWindow | null, nowMs: number): string | null {
  const endTimeMs = window && roundWindow(window).endTimeMs;
  if (endTimeMs === null) return null;
  const remainingMs = endTimeMs - nowMs;
  return remainingMs < MINUTE_MS
    ? 'Window closing'
    : `Window open · ${formatDuration(remainingMs)} left`;
}

/** "in 2 h 37 min", "now" or "12 min ago". */
export function formatTimeToSlack({ timeMs }: Slack, nowMs: number): string {
  if (Math.abs(timeMs - nowMs) < MINUTE_MS) return 'now';
  return timeMs > nowMs
    ? `in ${formatDuration(timeMs - nowMs)}`
    : `${formatDuration(nowMs - timeMs)} ago`;
}

/** For a single line: the time left while the slack's window is open, else the time to the slack. */
export function formatCountdown(slack: Slack, nowMs: number): string {
  const openWindow = slack.window && containsTime(slack.window, nowMs) ? slack.window : null;
  return formatOpenWindow(openWindow, nowMs) ?? formatTimeToSlack(slack, nowMs);
}

/** "±30 min" or "±1 h 15 min". */
export function formatUncertainty({ uncertaintyMin }: SlackConfidence): string {
  return `±${formatDuration(uncertaintyMin * MINUTE_MS)}`;
}

export function formatConfidence(confidence: SlackConfidence): string {
  const duration = formatDuration(confidence.uncertaintyMin * MINUTE_MS);
  return confidence.isCheckedAgainstTable
    ? `Usually within ${duration} of the official table`
    : `Modelled, not measured · may be ${duration} out`;
}

/** False on a dry bank and in still water. */
export function hasDirection({ speedMps }: Current): boolean {
  return speedMps >= STILL_SPEED_MPS;
}

function formatStillness({ isDry }: Current): string {
  return isDry ? 'Dry at this tide' : 'Almost still';
}

/** "Ebbing west, easing" */
export function formatStream(current: Current): string {
  if (!hasDirection(current)) return formatStillness(current);
  const { stream, directionDeg, trend } = current;
  return `${STREAM_VERBS[stream]} ${formatCompassName(directionDeg)}, ${trend}`;
}

/** "Ebbing 4.1 kn" */
export function formatStreamSpeed(current: Current, unit: SpeedUnit): string {
  if (!hasDirection(current)) return formatStillness(current);
  return `${STREAM_VERBS[current.stream]} ${formatSpeed(current.speedMps, unit)}`;
}

/** Replaces the symbols that a screen reader would skip or spell out. */
export function formatForSpeech(text: string): string {
  return text
    .replace(/ [→–] /g, ' to ')
    .replace(/ · /g, ', ')
    .replace(/±/g, 'plus or minus ')
    .replace(/(\d) kn\b/g, '$1 knots')
    .replace(/(\d) m\/s/g, '$1 metres per second');
}
