import { getVectorDirectionDeg, type Position } from '@/prediction/geometry';
import { findAxisIndex } from '@/prediction/gridSearch';
import { memoiseByObject } from '@/prediction/memoise';
import type { WeatherCell, WeatherGrid } from '@/prediction/weather/weatherGrid';
import { HOUR_MS } from '@/time/durations';

/** Nothing later than this after the model run is shown. */
export const FORECAST_HORIZON_MS = 48 * HOUR_MS;
/** A value is unknown unless known cells carry at least this share of the interpolation weight. */
const MIN_KNOWN_WEIGHT = 0.5;

export interface Wind {
  speedMps: number;
  fromDeg: number;
}

export interface Swell {
  heightM: number;
  periodS: number;
  fromDeg: number;
}

/** `null` means unknown. */
export interface WeatherSample {
  wind: Wind | null;
  gustMps: number | null;
  capeJPerKg: number | null;
  /** Offshore of the position, whether or not it reaches the position. */
  swell: Swell | null;
}

interface GridLayout {
  timesMs: number[];
  lats: number[];
  lons: number[];
  /** Index into an hour's cells for `row * lons.length + column`. */
  cellIndexes: number[];
}

/** The two axis indexes around a value, and the weight of the upper one. */
interface Bracket {
  lower: number;
  upper: number;
  fraction: number;
}

const getLayout = memoiseByObject((grid: WeatherGrid): GridLayout => {
  const cells = grid.hours[0]?.cells ?? [];
  const toAxis = (values: number[]): number[] => [...new Set(values)].sort((a, b) => a - b);
  const lats = toAxis(cells.map((cell) => cell.lat));
  const lons = toAxis(cells.map((cell) => cell.lon));
  const cellIndexes = lats.flatMap((lat) =>
    lons.map((lon) => cells.findIndex((cell) => cell.lat === lat && cell.lon === lon)),
  );
  return { timesMs: grid.hours.map((hour) => hour.validTimeMs), lats, lons, cellIndexes };
});

/** A value beyond either end of the axis takes that end. */
function findBracket(axis: number[], value: number): Bracket {
  const lower = findAxisIndex(axis, value);
  if (lower < 0) return { lower: 0, upper: 0, fraction: 0 };
  if (lower === axis.length - 1 || value === axis[lower]) {
    return { lower, upper: lower, fraction: 0 };
  }
  const fraction = (value - axis[lower]) / (axis[lower + 1] - axis[lower]);
  return { lower, upper: lower + 1, fraction };
}

/**
 * Cells inside the bays hold no ocean swell, so this takes the highest swell in the first row at
 * or south of the position that has any.
 */
function findOffshoreSwell(
  layout: GridLayout,
  cells: readonly WeatherCell[],
  rows: Bracket,
  columns: Bracket,
): Swell | null {
  let swell: Swell | null = null;
  for (let row = rows.lower; row >= 0 && !swell; row--) {
    for (let column = columns.lower; column <= columns.upper; column++) {
      const cell = cells[layout.cellIndexes[row * layout.lons.length + column]];
      if (!cell) continue;
      const { swellHeightM: heightM, swellPeriodS: periodS, swellFromDeg: fromDeg } = cell;
      if (heightM === null || periodS === null || fromDeg === null) continue;
      if (!swell || heightM > swell.heightM) swell = { heightM, periodS, fromDeg };
    }
  }
  return swell;
}

/**
 * Interpolates in space and time. Null outside the forecast's hours and past its horizon. Wind
 * speed is interpolated apart from direction, so that a front does not average to a calm.
 */
export function sampleWeather(
  grid: WeatherGrid,
  position: Position,
  timeMs: number,
): WeatherSample | null {
  const layout = getLayout(grid);
  const { timesMs, lats, lons, cellIndexes } = layout;
  const lastTimeMs = Math.min(timesMs[timesMs.length - 1], grid.runTimeMs + FORECAST_HORIZON_MS);
  if (!(timeMs >= timesMs[0] && timeMs <= lastTimeMs)) return null;

  const hours = findBracket(timesMs, timeMs);
  const rows = findBracket(lats, position.lat);
  const columns = findBracket(lons, position.lon);
  const wind = { weight: 0, speed: 0, east: 0, north: 0 };
  const gust = { weight: 0, sum: 0 };
  const cape = { weight: 0, sum: 0 };
  for (let corner = 0; corner < 8; corner++) {
    const weight =
      (corner & 4 ? hours.fraction : 1 - hours.fraction) *
      (corner & 2 ? rows.fraction : 1 - rows.fraction) *
      (corner & 1 ? columns.fraction : 1 - columns.fraction);
    if (weight === 0) continue;
    const { cells } = grid.hours[corner & 4 ? hours.upper : hours.lower];
    const row = corner & 2 ? rows.upper : rows.lower;
    const column = corner & 1 ? columns.upper : columns.lower;
    const cell = cells[cellIndexes[row * lons.length + column]];
    if (!cell) continue;
    const { u10Mps, v10Mps, gustMps, capeJPerKg } = cell;
    if (u10Mps !== null && v10Mps !== null) {
      wind.weight += weight;
      wind.speed += weight * Math.sqrt(u10Mps * u10Mps + v10Mps * v10Mps);
      wind.east += weight * u10Mps;
      wind.north += weight * v10Mps;
    }
    if (gustMps !== null) {
      gust.weight += weight;
      gust.sum += weight * gustMps;
    }
    if (capeJPerKg !== null) {
      cape.weight += weight;
      cape.sum += weight * capeJPerKg;
    }
  }

  const nearestHour = grid.hours[hours.fraction < 0.5 ? hours.lower : hours.upper];
  return {
    wind:
      wind.weight < MIN_KNOWN_WEIGHT
        ? null
        : {
            speedMps: wind.speed / wind.weight,
            fromDeg: getVectorDirectionDeg(-wind.east, -wind.north),
          },
    gustMps: gust.weight < MIN_KNOWN_WEIGHT ? null : gust.sum / gust.weight,
    capeJPerKg: cape.weight < MIN_KNOWN_WEIGHT ? null : cape.sum / cape.weight,
    swell: findOffshoreSwell(layout, nearestHour.cells, rows, columns),
  };
}
