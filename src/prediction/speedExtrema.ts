import { getStream, type Stream } from '@/prediction/current';
import { type Direction, type Extremum, findNeighbour, isProminent } from '@/prediction/extrema';
import { getFlowSeries, type PredictionPoint } from '@/prediction/predictionPoint';

/** A rise or dip in speed under this share of the point's RMS speed is not a slack or a peak. */
export const RELATIVE_PROMINENCE = 0.05;

/** `lull` is a minimum after which the same stream resumes. */
export type SlackType = 'floodToEbb' | 'ebbToFlood' | 'lull';

const prominenceCache = new WeakMap<Extremum, boolean>();

export function isProminentSpeed(point: PredictionPoint, extremum: Extremum): boolean {
  let result = prominenceCache.get(extremum);
  if (result === undefined) {
    const { squaredSpeed, oscillationRmsMps } = getFlowSeries(point);
    const prominenceMps = RELATIVE_PROMINENCE * oscillationRmsMps;
    result = isProminent(squaredSpeed, extremum, prominenceMps);
    prominenceCache.set(extremum, result);
  }
  return result;
}

/** The stream at the prominent maximum next to `minimum`. */
function findAdjacentStream(
  point: PredictionPoint,
  minimum: Extremum,
  direction: Direction,
): Stream | null {
  const maximum = findNeighbour(
    getFlowSeries(point).squaredSpeed,
    minimum,
    direction,
    (extremum) => extremum.isMaximum && isProminentSpeed(point, extremum),
  );
  return maximum && getStream(point, maximum.minute);
}

/**
 * Labels a prominent minimum by the streams at the maxima on either side, which also holds for a
 * rotary current, whose minimum is not where it crosses the axis. Null for any other extremum.
 */
export function classifyMinimum(point: PredictionPoint, extremum: Extremum): SlackType | null {
  if (extremum.isMaximum || !isProminentSpeed(point, extremum)) return null;
  const streamBefore = findAdjacentStream(point, extremum, -1);
  const streamAfter = findAdjacentStream(point, extremum, 1);
  if (streamBefore === 'flood' && streamAfter === 'ebb') return 'floodToEbb';
  if (streamBefore === 'ebb' && streamAfter === 'flood') return 'ebbToFlood';
  return 'lull';
}
