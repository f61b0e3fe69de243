import { findNextPeak } from '@/prediction/peaks';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import type { Slack } from '@/prediction/slacks';
import type { SlackWindow } from '@/prediction/slackWindows';
import {
  formatConfidence,
  formatSlackType,
  formatSlackWindow,
  formatWindowDuration,
} from '@/slack/slackText';
import type { Target } from '@/spots/targets';
import type { Daylight } from '@/time/daylight';
import { formatDateWithYear, formatTime, formatTimeWithDay } from '@/time/formatTime';
import { getCalendarDate } from '@/time/melbourneTime';
import { formatPosition } from '@/units/coordinates';
import { formatSpeed, formatSpeedLimit, type SpeedUnit } from '@/units/speed';

export interface WindowDetails {
  target: Target;
  point: PredictionPoint;
  slack: Slack;
  limitMps: number;
  speedUnit: SpeedUnit;
}

/** "Flood 2.3 kn at 9:10 pm". Null if no peak follows within a day. */
export function formatNextPeak({ point, slack, speedUnit }: WindowDetails): string | null {
  const peak = findNextPeak(point, slack.timeMs);
  if (!peak) return null;
  const streamName = peak.signedSpeedMps > 0 ? 'Flood' : 'Ebb';
  const timeText = formatTimeWithDay(peak.timeMs, slack.timeMs);
  return `${streamName} ${formatSpeed(peak.signedSpeedMps, speedUnit)} at ${timeText}`;
}

/** How much of a window is dark. Null for one that lies wholly in daylight. */
export function formatDarkness(
  { startTimeMs, endTimeMs }: SlackWindow,
  { sunriseTimeMs, sunsetTimeMs }: Daylight,
): string | null {
  const startMs = startTimeMs ?? -Infinity;
  const endMs = endTimeMs ?? Infinity;
  if (endMs <= sunriseTimeMs || startMs >= sunsetTimeMs) return 'Night';
  if (startMs < sunriseTimeMs)
    return endMs > sunsetTimeMs ? 'Day and night' : 'Starts before sunrise';
  return endMs > sunsetTimeMs ? 'Ends after sunset' : null;
}

/** "Slack at Pope's Eye" */
export function formatWindowTitle({ target, slack }: WindowDetails): string {
  return `${slack.type === 'lull' ? 'Lull' : 'Slack'} at ${target.name}`;
}

/** The plan as plain text, complete enough for a reader who does not have the app. */
export function formatSharedWindow(details: WindowDetails): string {
  const { target, point, slack, limitMps, speedUnit } = details;
  const peakText = formatNextPeak(details);
  const durationText = slack.window ? ` (${formatWindowDuration(slack.window).toLowerCase()})` : '';
  return [
    formatWindowTitle(details),
    formatPosition(target),
    `${formatDateWithYear(getCalendarDate(slack.timeMs))}, ${formatTime(slack.timeMs)} Melbourne time`,
    formatSlackWindow(slack) + durationText,
    `Current limit: ${formatSpeedLimit(limitMps, speedUnit)}`,
    formatSlackType(slack.type),
    peakText && `Next peak: ${peakText}`,
    formatConfidence(point.confidence),
    'From Bayturn: a planning aid, not for navigation.',
  ]
    .filter(Boolean)
    .join('\n');
}
