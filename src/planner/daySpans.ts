import { findSpanEvent } from '@/detail/daySummary';
import type { Position } from '@/prediction/geometry';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { findSlacks, type Slack } from '@/prediction/slacks';
import { findWindowSpans, type SlackWindow } from '@/prediction/slackWindows';
import type { TidalModel } from '@/prediction/tidalModel';
import type { TimeSpan } from '@/prediction/timeSpan';

/** The part of one window that lies within a day. */
export interface DaySpan extends TimeSpan {
  /** The whole window, which may cross midnight. */
  edges: SlackWindow;
  /**
   * The window's slacks within the day; a weak site has several. Failing those, its nearest slack
   * on a neighbouring day. Empty for a window without a slack, as when a bank dries.
   */
  slacks: Slack[];
}

/** One position's spans for one day. Null where there is no current data. */
export function findDaySpans(
  model: TidalModel,
  position: Position,
  day: TimeSpan,
  limitMps: number,
): DaySpan[] | null {
  const point = getPredictionPoint(model, position);
  if (!point) return null;
  const daySlacks = findSlacks(point, day.startTimeMs, day.endTimeMs, limitMps);

  return findWindowSpans(point, day.startTimeMs, day.endTimeMs, limitMps).map((span) => {
    const spanSlacks = daySlacks.filter(
      ({ timeMs, window }) => window && timeMs >= span.startTimeMs && timeMs <= span.endTimeMs,
    );
    const events = spanSlacks.length > 0 ? spanSlacks : [findSpanEvent(point, span, limitMps)];
    // A slack's own window has an open edge beyond 12 hours, even where the span shows that edge.
    const firstWindow = events[0].window ?? span;
    const lastWindow = events[events.length - 1].window ?? span;
    return {
      ...span,
      edges: {
        startTimeMs:
          span.startTimeMs > day.startTimeMs ? span.startTimeMs : firstWindow.startTimeMs,
        endTimeMs: span.endTimeMs < day.endTimeMs ? span.endTimeMs : lastWindow.endTimeMs,
      },
      slacks: events.filter((event) => event.type !== null),
    };
  });
}
