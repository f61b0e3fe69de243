import { sampleCurrentCurve } from '@/prediction/current';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import type { Slack } from '@/prediction/slacks';
import { findWindowSpans } from '@/prediction/slackWindows';
import type { TimeSpan } from '@/prediction/timeSpan';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';

/** The range advances in steps, so that a minute's tick moves only the marker. */
const RANGE_STEP_MS = 30 * MINUTE_MS;
const HISTORY_MS = 2 * HOUR_MS;
const FULL_RANGE_MS = 15 * HOUR_MS;
const INTERVAL_COUNT = 45;

export interface CardCurve extends TimeSpan {
  signedSpeedsMps: number[];
  windows: TimeSpan[];
}

/** Without the day curve, the range ends with the window of `slack`. */
export function getCardCurveRange(
  nowMs: number,
  slack: Slack | null,
  isDayCurveAllowed: boolean,
): TimeSpan {
  const startTimeMs = Math.floor(nowMs / RANGE_STEP_MS) * RANGE_STEP_MS - HISTORY_MS;
  const endTimeMs = isDayCurveAllowed
    ? startTimeMs + FULL_RANGE_MS
    : Math.max(nowMs, slack?.window?.endTimeMs ?? slack?.timeMs ?? nowMs);
  return { startTimeMs, endTimeMs };
}

export function createCardCurve(
  point: PredictionPoint,
  { startTimeMs, endTimeMs }: TimeSpan,
  limitMps: number,
): CardCurve {
  const stepMs = Math.ceil((endTimeMs - startTimeMs) / INTERVAL_COUNT);
  const samples = sampleCurrentCurve(point, startTimeMs, endTimeMs, stepMs);
  return {
    startTimeMs,
    endTimeMs,
    signedSpeedsMps: samples.map(({ signedSpeedMps }) => signedSpeedMps),
    windows: findWindowSpans(point, startTimeMs, endTimeMs, limitMps),
  };
}
