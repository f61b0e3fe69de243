import { type CurvePoint, getStream } from '@/prediction/current';
import { isDryAt } from '@/prediction/drying';
import {
  type Direction,
  type Extremum,
  findExtremum,
  findNeighbour,
  collectExtrema,
} from '@/prediction/extrema';
import { getFlowSeries, type PredictionPoint } from '@/prediction/predictionPoint';
import { isProminentSpeed } from '@/prediction/speedExtrema';
import { MINUTE_MS } from '@/time/durations';

const NEXT_PEAK_HORIZON_MIN = 24 * 60;

export type Peak = CurvePoint;

/** Whether `candidate` is the fastest maximum of its flood or ebb. */
function isStreamPeak(point: PredictionPoint, candidate: Extremum): boolean {
  if (!candidate.isMaximum || !isProminentSpeed(point, candidate)) return false;
  if (isDryAt(point, candidate.minute * MINUTE_MS)) return false;
  const stream = getStream(point, candidate.minute);
  const isExceededTowards = (direction: Direction): boolean => {
    const decisive = findNeighbour(
      getFlowSeries(point).squaredSpeed,
      candidate,
      direction,
      (other) =>
        other.isMaximum &&
        (other.value > candidate.value || getStream(point, other.minute) !== stream) &&
        isProminentSpeed(point, other),
    );
    return decisive !== null && getStream(point, decisive.minute) === stream;
  };
  return !isExceededTowards(-1) && !isExceededTowards(1);
}

function toPeak(point: PredictionPoint, { minute, value }: Extremum): Peak {
  const sign = getStream(point, minute) === 'flood' ? 1 : -1;
  return { timeMs: minute * MINUTE_MS, signedSpeedMps: sign * Math.sqrt(value) };
}

/** One peak for each flood and each ebb, with `startTimeMs <= timeMs < endTimeMs`. */
export function findPeaks(point: PredictionPoint, startTimeMs: number, endTimeMs: number): Peak[] {
  const { squaredSpeed } = getFlowSeries(point);
  return collectExtrema(squaredSpeed, startTimeMs / MINUTE_MS, endTimeMs / MINUTE_MS, (extremum) =>
    isStreamPeak(point, extremum) ? toPeak(point, extremum) : null,
  );
}

/** The first peak at or after `timeMs`, or null if there is none within a day. */
export function findNextPeak(point: PredictionPoint, timeMs: number): Peak | null {
  const minute = timeMs / MINUTE_MS;
  const peak = findExtremum(
    getFlowSeries(point).squaredSpeed,
    minute,
    minute + NEXT_PEAK_HORIZON_MIN,
    (extremum) => isStreamPeak(point, extremum),
  );
  return peak && toPeak(point, peak);
}
