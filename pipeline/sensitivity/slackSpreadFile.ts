import { readFileSync, writeFileSync } from 'node:fs';

import type { BayId, Position } from '@/prediction/geometry';
import { findNearestGridIndex } from '@/prediction/gridSearch';
import type { GridAxes } from '@/prediction/tidalModel';

import { MAX_SHIFT_MIN } from './slackShift';

const MINUTES_PER_DIGIT = 5;
const DIGIT_RADIX = 36;
const LAND_CHARACTER = '.';
const SEARCH_RADIUS_CELLS = 2;

/** Each row, south to north, has one base-36 digit for each cell, in units of 5 minutes. */
interface SlackSpreadFile {
  lons: number[];
  lats: number[];
  rows: string[];
}

function getPath(bayId: BayId): string {
  return `pipeline/results/slack-spread-${bayId.toLowerCase()}.json`;
}

/** `spreadsMin` has one value for each grid point, NaN on land. Values are rounded up. */
export function writeSlackSpread(
  bayId: BayId,
  { lons, lats }: GridAxes,
  spreadsMin: number[],
): void {
  const digits = spreadsMin.map((spreadMin) =>
    Number.isNaN(spreadMin)
      ? LAND_CHARACTER
      : Math.ceil(Math.min(spreadMin, MAX_SHIFT_MIN) / MINUTES_PER_DIGIT).toString(DIGIT_RADIX),
  );
  const roundAxis = (axis: Float64Array): number[] =>
    Array.from(axis, (coordinateDeg) => Number(coordinateDeg.toFixed(5)));
  const file: SlackSpreadFile = {
    lons: roundAxis(lons),
    lats: roundAxis(lats),
    rows: Array.from(lats, (_, row) =>
      digits.slice(row * lons.length, (row + 1) * lons.length).join(''),
    ),
  };
  writeFileSync(getPath(bayId), `${JSON.stringify(file, null, 2)}\n`);
}

/** Returns a lookup of the nearest measured spread, which is the maximum far from any. */
export function readSlackSpread(bayId: BayId): (position: Position) => number {
  const file = JSON.parse(readFileSync(getPath(bayId), 'utf8')) as SlackSpreadFile;
  const axes = { lons: Float64Array.from(file.lons), lats: Float64Array.from(file.lats) };
  const digits = file.rows.join('');
  return (position) => {
    const index = findNearestGridIndex(
      axes,
      position,
      SEARCH_RADIUS_CELLS,
      (candidate) => digits[candidate] !== LAND_CHARACTER,
    );
    return index < 0 ? MAX_SHIFT_MIN : MINUTES_PER_DIGIT * parseInt(digits[index], DIGIT_RADIX);
  };
}
