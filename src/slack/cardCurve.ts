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
/** A range that ends early starts earlier, so that it shows the shape of a whole stream. */
const MIN_RANGE_MS = 8 * HOUR_MS;
/** Keeps the marker off the right edge where no window ends the range. */
const MARKER_MARGIN_MS = HOUR_MS;
const MIN_INTERVAL_COUNT = 45;
const MAX_STEP_MS = 30 * MINUTE_MS;

interface CardCurve extends TimeSpan {
  signedSpeedsMps: number[];
  windows: TimeSpan[];
}

/** Without the day curve, the range ends with the window of `slack`. */
export function getCardCurveRange(
  nowMs: number,
  slack: Slack | null,
  isDayCurveAllowed: boolean,
): TimeSpan {
  const stepTimeMs = Math.floor(nowMs / RANGE_STEP_MS) * RANGE_STEP_MS;
  const startTimeMs = stepTimeMs - HISTORY_MS;
  if (isDayCurveAllowed) return { startTimeMs, endTimeMs: startTimeMs + FULL_RANGE_MS };
  const endTimeMs =
    slack?.window?.endTimeMs ?? Math.max(slack?.timeMs ?? nowMs, stepTimeMs + MARKER_MARGIN_MS);
  return { startTimeMs: Math.min(startTimeMs, endTimeMs - MIN_RANGE_MS), endTimeMs };
}

export function createCardCurve(
  point: PredictionPoint,
  { startTimeMs, endTimeMs }: TimeSpan,
  limitMps: number,
): CardCurve {
  const durationMs = endTimeMs - startTimeMs;
  const stepMs = Math.ceil(
    durationMs / Math.max(MIN_INTERVAL_COUNT, Math.ceil(durationMs / MAX_STEP_MS)),
  );
  const samples = sampleCurrentCurve(point, startTimeMs, endTimeMs, stepMs);
  return {
    startTimeMs,
    endTimeMs,
    signedSpeedsMps: samples.map(({ signedSpeedMps }) => signedSpeedMps),
    windows: findWindowSpans(point, startTimeMs, endTimeMs, limitMps),
  };
}
