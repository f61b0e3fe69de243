import type { Position } from '@/prediction/geometry';

/** One forecast grid point at one hour. `null` means unknown, never calm. */
export interface WeatherCell extends Position {
  /** Eastward component of the wind at 10 m. */
  u10Mps: number | null;
  /** Northward component of the wind at 10 m. */
  v10Mps: number | null;
  gustMps: number | null;
  capeJPerKg: number | null;
  swellHeightM: number | null;
  swellPeriodS: number | null;
  swellFromDeg: number | null;
}

interface WeatherHour {
  validTimeMs: number;
  /** A rectilinear grid, in the same order in every hour. */
  cells: readonly WeatherCell[];
}

export interface WeatherGrid {
  runTimeMs: number;
  fetchedAtMs: number;
  /** Ascending by `validTimeMs`. */
  hours: readonly WeatherHour[];
}
