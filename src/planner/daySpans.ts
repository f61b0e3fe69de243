import type { Position } from '@/prediction/geometry';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { findSlacks, type Slack } from '@/prediction/slacks';
import { findWindowSpans } from '@/prediction/slackWindows';
import type { TidalModel } from '@/prediction/tidalModel';
import type { TimeSpan } from '@/prediction/timeSpan';

/** One stretch under the limit, clipped to the day. */
export interface DaySpan extends TimeSpan {
  /** The slacks within the clipped span. A weak site has several, and a span at midnight may have none. */
  slacks: Slack[];
}

/** One position's spans for one day. Null where there is no current data. */
export function findDaySpans(
  model: TidalModel,
  position: Position,
  { startTimeMs, endTimeMs }: TimeSpan,
  limitMps: number,
): DaySpan[] | null {
  const point = getPredictionPoint(model, position);
  if (!point) return null;
  const slacks = findSlacks(point, startTimeMs, endTimeMs, limitMps);
  return findWindowSpans(point, startTimeMs, endTimeMs, limitMps).map((span) => ({
    ...span,
    slacks: slacks.filter(
      ({ timeMs, window }) => window && timeMs >= span.startTimeMs && timeMs <= span.endTimeMs,
    ),
  }));
}
