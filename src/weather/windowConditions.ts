import type { Stream } from '@/prediction/current';
import { findNextPeak } from '@/prediction/peaks';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import type { Slack } from '@/prediction/slacks';
import {
  type Conditions,
  getConditions,
  getHourlyConditions,
} from '@/prediction/weather/conditions';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';

import { getFetchTable } from './fetchTableStore';

export interface WindowConditions {
  /** At the turn. */
  conditions: Conditions;
  /** The stream that follows the slack, if wind opposes it in a forecast hour up to its peak. */
  opposedStream: Stream | null;
}

/** Null for a slack outside the forecast. */
export function getWindowConditions(
  point: PredictionPoint,
  grid: WeatherGrid,
  slack: Slack,
): WindowConditions | null {
  const fetchTable = getFetchTable();
  const conditions = getConditions(point, fetchTable, grid, slack.timeMs);
  if (!conditions) return null;

  const peakTimeMs = findNextPeak(point, slack.timeMs)?.timeMs ?? slack.timeMs;
  const opposedHour = getHourlyConditions(point, fetchTable, grid, slack.timeMs, peakTimeMs).find(
    ({ isWindAgainstCurrent }) => isWindAgainstCurrent,
  );
  return { conditions, opposedStream: opposedHour?.current.stream ?? null };
}
