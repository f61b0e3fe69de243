import { type CurvePoint, sampleCurrentCurve } from '@/prediction/current';
import { findDrySpans } from '@/prediction/drying';
import { findPeaks, type Peak } from '@/prediction/peaks';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import { findSlacks, type Slack } from '@/prediction/slacks';
import { findWindowAt, findWindowSpans, type SlackWindow } from '@/prediction/slackWindows';
import type { TimeSpan } from '@/prediction/timeSpan';
import { MINUTE_MS } from '@/time/durations';

const CURVE_STEP_MS = 10 * MINUTE_MS;

/** A slack, or a window that holds none, such as the last minutes before a bank dries. */
export type DayEvent = Slack | { timeMs: number; type: null; window: SlackWindow };

export interface DaySummary extends TimeSpan {
  curve: CurvePoint[];
  peaks: Peak[];
  windowSpans: TimeSpan[];
  drySpans: TimeSpan[];
  /** The slacks within the day. */
  slacks: Slack[];
  /** `slacks`, and one event for each other window that overlaps the day, in time order. */
  events: DayEvent[];
}

/** The event for a span without a slack in the day. Its slack may lie across midnight. */
export function findSpanEvent(point: PredictionPoint, span: TimeSpan, limitMps: number): DayEvent {
  const middleMinute = Math.round((span.startTimeMs + span.endTimeMs) / 2 / MINUTE_MS);
  const window = findWindowAt(point, middleMinute, limitMps) ?? span;
  const slacksBefore = findSlacks(
    point,
    window.startTimeMs ?? span.startTimeMs,
    span.startTimeMs,
    limitMps,
  );
  const slacksAfter = findSlacks(
    point,
    span.endTimeMs,
    window.endTimeMs ?? span.endTimeMs,
    limitMps,
  );
  return slacksBefore.pop() ?? slacksAfter[0] ?? { timeMs: span.startTimeMs, type: null, window };
}

export function createDaySummary(
  point: PredictionPoint,
  { startTimeMs, endTimeMs }: TimeSpan,
  limitMps: number,
): DaySummary {
  const slacks = findSlacks(point, startTimeMs, endTimeMs, limitMps);
  const windowSpans = findWindowSpans(point, startTimeMs, endTimeMs, limitMps);
  const otherEvents = windowSpans
    .filter((span) =>
      slacks.every(({ timeMs }) => timeMs < span.startTimeMs || timeMs > span.endTimeMs),
    )
    .map((span) => findSpanEvent(point, span, limitMps));
  return {
    startTimeMs,
    endTimeMs,
    curve: sampleCurrentCurve(point, startTimeMs, endTimeMs, CURVE_STEP_MS),
    peaks: findPeaks(point, startTimeMs, endTimeMs),
    windowSpans,
    drySpans: findDrySpans(point, startTimeMs, endTimeMs),
    slacks,
    events: [...slacks, ...otherEvents].sort((first, second) => first.timeMs - second.timeMs),
  };
}
