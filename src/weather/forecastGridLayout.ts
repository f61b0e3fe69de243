import type { Bounds, Position } from '@/prediction/geometry';

const GRID_STEP_DEG = 0.25;

function listAxisValues(minDeg: number, maxDeg: number): number[] {
  const firstIndex = Math.floor(minDeg / GRID_STEP_DEG);
  const count = Math.ceil(maxDeg / GRID_STEP_DEG) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * GRID_STEP_DEG);
}

/** The points of the global 0.25° grid that enclose `bounds`, by row from the south-west. */
export function listForecastPositions({ west, south, east, north }: Bounds): Position[] {
  const lons = listAxisValues(west, east);
  return listAxisValues(south, north).flatMap((lat) => lons.map((lon) => ({ lat, lon })));
}
