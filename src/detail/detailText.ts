import { FASTER_WATER_RADIUS_M, hasFasterWaterNearby } from '@/prediction/fasterWater';
import { getPlanarDistanceM } from '@/prediction/geometry';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import { RIP_SITE } from '@/prediction/sites';
import type { SpringNeapPhase } from '@/prediction/tides';
import type { TimeSpan } from '@/prediction/timeSpan';
import { formatForSpeech } from '@/slack/slackText';
import { DAY_MS } from '@/time/durations';
import { formatTime } from '@/time/formatTime';
import { formatHeight } from '@/units/length';
import { formatSpeed, type SpeedUnit } from '@/units/speed';

import type { DaySummary } from './daySummary';

/** The survey reports no value beyond this depth. */
const SURVEY_CEILING_M = 40;
/** Includes Pope's Eye and Portsea. */
const HEADS_RADIUS_M = 8000;

export const SPRING_NEAP_TEXTS: Record<SpringNeapPhase, { name: string; meaning: string }> = {
  springs: { name: 'Springs', meaning: 'Bigger tides' },
  towardsNeaps: { name: 'Towards neaps', meaning: 'Tides shrinking' },
  neaps: { name: 'Neaps', meaning: 'Smaller tides' },
  towardsSprings: { name: 'Towards springs', meaning: 'Tides growing' },
};

/** "About 12 m deep", "Over 40 m deep" or "Dries 0.6 m (estimated)", at chart datum. */
export function formatDepth({ depthM, confidence }: PredictionPoint): string {
  const suffix = confidence.depthQuality === 'estimated' ? ' (estimated)' : '';
  if (depthM > SURVEY_CEILING_M) return `Over ${SURVEY_CEILING_M} m deep${suffix}`;
  if (confidence.depthQuality === 'deeperThanSurvey') {
    return `Drops to over ${SURVEY_CEILING_M} m`;
  }
  if (depthM < 0) return `Dries ${formatHeight(-depthM)}${suffix}`;
  const depthText = depthM < 2 ? formatHeight(depthM) : `${Math.round(depthM)} m`;
  return suffix ? `${depthText} deep${suffix}` : `About ${depthText} deep`;
}

/** What the user must know about the slack times at `point`, beyond their uncertainty. */
export function listCaveats(point: PredictionPoint): string[] {
  const { confidence, position } = point;
  const isAtHeads = getPlanarDistanceM(position, RIP_SITE) <= HEADS_RADIUS_M;
  return [
    hasFasterWaterNearby(point) &&
      `The stream runs much faster within ${FASTER_WATER_RADIUS_M} m of here.`,
    confidence.depthQuality === 'estimated' && 'Depths here are estimated, not surveyed.',
    'Wind and air pressure shift the turn at every site, the Rip included.',
    isAtHeads
      ? 'At the Heads, slack comes about 3 h from local high or low water. Don’t read it off a table of tide heights.'
      : 'Slack is when the current stops, which can be hours from high or low water.',
  ].filter((caveat) => caveat !== false);
}

/** Null for a day of 24 hours. */
export function formatClockChange({ startTimeMs, endTimeMs }: TimeSpan): string | null {
  const durationMs = endTimeMs - startTimeMs;
  if (durationMs === DAY_MS) return null;
  return durationMs > DAY_MS
    ? '25-hour day · clocks go back at 3 am'
    : '23-hour day · clocks go forward at 2 am';
}

export function formatSpokenCurve({ peaks, slacks }: DaySummary, unit: SpeedUnit): string {
  const events = [
    ...slacks.map(({ timeMs, type }) => ({ timeMs, name: type === 'lull' ? 'Lull' : 'Slack' })),
    ...peaks.map(({ timeMs, signedSpeedMps }) => ({
      timeMs,
      name: `Peak ${signedSpeedMps > 0 ? 'flood' : 'ebb'} ${formatSpeed(signedSpeedMps, unit)}`,
    })),
  ].sort((first, second) => first.timeMs - second.timeMs);
  const sentences = events.map(({ timeMs, name }) => `${name} at ${formatTime(timeMs)}`);
  return formatForSpeech(['Current through the day', ...sentences].join('. '));
}
