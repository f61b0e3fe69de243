/** Finds the extrema that stepping a series minute by minute finds, without taking every step. */
import type { Series } from '@/prediction/harmonicSeries';
import { memoiseRecent } from '@/prediction/memoise';

const SCAN_STEP_MIN = 10;
/** Extrema are found and cached in blocks at fixed times, so no result depends on the query. */
const BLOCK_LENGTH_MIN = 360;
const CACHED_BLOCK_COUNT = 48;
/** How far a search looks to either side of an extremum: one semidiurnal cycle. */
export const SEARCH_REACH_MIN = 12 * 60;

export interface Extremum {
  minute: number;
  value: number;
  isMaximum: boolean;
}

/** Later (1) or earlier (-1). */
export type Direction = 1 | -1;

export interface IndexedSeries {
  getValue: Series;
  /** Converts a value to the physical quantity, such as a squared speed to a speed. */
  toMagnitude: (value: number) => number;
  getBlockExtrema: (block: number) => readonly Extremum[];
}

/**
 * Whether the slope can reach zero in or just beside an interval, given the change over that
 * interval and its two neighbours. The cubic through those samples has a slope within 0.3·|trend|
 * + 0.14·|bend| of `change` there; the bound used is wider, for the terms that a cubic omits.
 */
function canTurn(previousChange: number, change: number, nextChange: number): boolean {
  const trend = nextChange - previousChange;
  const bend = nextChange - 2 * change + previousChange;
  return change * change <= 0.125 * trend * trend + bend * bend;
}

function scanBlock(getValue: Series, block: number): Extremum[] {
  const extrema: Extremum[] = [];
  const blockStart = block * BLOCK_LENGTH_MIN;
  const valueBeforeBlock = getValue(blockStart - SCAN_STEP_MIN);
  let startValue = getValue(blockStart);
  let endValue = getValue(blockStart + SCAN_STEP_MIN);
  let previousChange = startValue - valueBeforeBlock;
  for (let start = blockStart; start < blockStart + BLOCK_LENGTH_MIN; start += SCAN_STEP_MIN) {
    const nextValue = getValue(start + 2 * SCAN_STEP_MIN);
    const change = endValue - startValue;
    if (canTurn(previousChange, change, nextValue - endValue)) {
      let before = getValue(start - 1);
      let value = startValue;
      for (let minute = start; minute < start + SCAN_STEP_MIN; minute++) {
        const after = getValue(minute + 1);
        const isMaximum = value >= before;
        if (isMaximum !== after >= value) extrema.push({ minute, value, isMaximum });
        before = value;
        value = after;
      }
    }
    previousChange = change;
    startValue = endValue;
    endValue = nextValue;
  }
  return extrema;
}

/** `getValue` must be smooth: index a squared speed, since a speed has a corner at zero. */
export function indexSeries(
  getValue: Series,
  toMagnitude = (value: number): number => value,
): IndexedSeries {
  return {
    getValue,
    toMagnitude,
    getBlockExtrema: memoiseRecent(CACHED_BLOCK_COUNT, (block: number) =>
      scanBlock(getValue, block),
    ),
  };
}

/**
 * The first accepted extremum from `fromMinute` to `toMinute`, both inclusive. The search runs
 * backwards if `toMinute` is the earlier, and scans no further than it must.
 */
export function findExtremum(
  series: IndexedSeries,
  fromMinute: number,
  toMinute: number,
  isAccepted: (extremum: Extremum) => boolean,
): Extremum | null {
  const direction = toMinute >= fromMinute ? 1 : -1;
  const endBlock = Math.floor(toMinute / BLOCK_LENGTH_MIN) + direction;
  let block = Math.floor(fromMinute / BLOCK_LENGTH_MIN);
  if (!Number.isFinite(endBlock - block)) {
    throw new RangeError(`Expected finite minutes, received ${fromMinute} and ${toMinute}.`);
  }
  for (; block !== endBlock; block += direction) {
    const extrema = series.getBlockExtrema(block);
    for (let index = 0; index < extrema.length; index++) {
      const extremum = extrema[direction === 1 ? index : extrema.length - 1 - index];
      if ((extremum.minute - toMinute) * direction > 0) return null;
      if ((extremum.minute - fromMinute) * direction >= 0 && isAccepted(extremum)) return extremum;
    }
  }
  return null;
}

/** The first accepted extremum within reach on one side of `origin`. */
export function findNeighbour(
  series: IndexedSeries,
  origin: Extremum,
  direction: Direction,
  isAccepted: (extremum: Extremum) => boolean,
): Extremum | null {
  const { minute } = origin;
  return findExtremum(
    series,
    minute + direction,
    minute + direction * SEARCH_REACH_MIN,
    isAccepted,
  );
}

/**
 * The non-null results of `convert` for the extrema with `startMinute <= minute < endMinute`.
 * Each is converted as it is found, while the series still holds the knots around it.
 */
export function collectExtrema<Result>(
  series: IndexedSeries,
  startMinute: number,
  endMinute: number,
  convert: (extremum: Extremum) => Result | null,
): Result[] {
  const results: Result[] = [];
  if (endMinute <= startMinute) return results;
  findExtremum(series, startMinute, endMinute, (extremum) => {
    const result = extremum.minute < endMinute ? convert(extremum) : null;
    if (result !== null) results.push(result);
    return false;
  });
  return results;
}

/**
 * Whether the series departs from `origin` by `prominence` on both sides before it passes that value.
 * Prominent minima and maxima alternate.
 */
export function isProminent(series: IndexedSeries, origin: Extremum, prominence: number): boolean {
  const { toMagnitude } = series;
  const sign = origin.isMaximum ? -1 : 1;
  const magnitude = toMagnitude(origin.value);
  const getDeparture = (value: number): number => sign * (toMagnitude(value) - magnitude);
  const hasProminenceTowards = (direction: Direction): boolean => {
    const decisive = findNeighbour(series, origin, direction, ({ value }) => {
      const departure = getDeparture(value);
      return departure < 0 || departure >= prominence;
    });
    return decisive !== null && getDeparture(decisive.value) > 0;
  };
  return hasProminenceTowards(1) && hasProminenceTowards(-1);
}
