import { METRES_PER_DEGREE_LAT } from '@/prediction/geometry';

/** Longitude and latitude in degrees, WGS84, in GeoJSON order. */
export type LonLat = [lon: number, lat: number];

/** A regular raster geometry. Row 0 is the northernmost; `index = row * columnCount + column`. */
export interface Grid {
  /** Outer edge of column 0. */
  westLon: number;
  /** Outer edge of row 0. */
  northLat: number;
  lonStepDeg: number;
  latStepDeg: number;
  columnCount: number;
  rowCount: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

export function createGrid(bounds: Bounds, lonStepDeg: number, latStepDeg: number): Grid {
  const [west, south, east, north] = bounds;
  return {
    westLon: west,
    northLat: north,
    lonStepDeg,
    latStepDeg,
    columnCount: Math.round((east - west) / lonStepDeg),
    rowCount: Math.round((north - south) / latStepDeg),
  };
}

export function getGridBounds(grid: Grid): Bounds {
  const south = grid.northLat - grid.rowCount * grid.latStepDeg;
  return [grid.westLon, south, grid.westLon + grid.columnCount * grid.lonStepDeg, grid.northLat];
}

export function intersectBounds(first: Bounds, second: Bounds): Bounds {
  return [
    Math.max(first[0], second[0]),
    Math.max(first[1], second[1]),
    Math.min(first[2], second[2]),
    Math.min(first[3], second[3]),
  ];
}

export function getCellCount(grid: Grid): number {
  return grid.columnCount * grid.rowCount;
}

/** Side of a cell. The raster operations assume steps that make cells square on the ground. */
export function getCellSizeM(grid: Grid): number {
  return grid.latStepDeg * METRES_PER_DEGREE_LAT;
}

/** Longitude of the centre of `column`. */
export function getColumnLon(grid: Grid, column: number): number {
  return grid.westLon + (column + 0.5) * grid.lonStepDeg;
}

/** Latitude of the centre of `row`. */
export function getRowLat(grid: Grid, row: number): number {
  return grid.northLat - (row + 0.5) * grid.latStepDeg;
}

export function getCellCentre(grid: Grid, index: number): LonLat {
  const row = Math.floor(index / grid.columnCount);
  return [getColumnLon(grid, index - row * grid.columnCount), getRowLat(grid, row)];
}

/** Fractional column and row of a position; cell centres are integers. */
export function getGridCoordinates(grid: Grid, [lon, lat]: LonLat): [column: number, row: number] {
  return [
    (lon - grid.westLon) / grid.lonStepDeg - 0.5,
    (grid.northLat - lat) / grid.latStepDeg - 0.5,
  ];
}

/** Index of the cell that contains the position, or -1 outside the grid. */
export function getCellIndex(grid: Grid, lon: number, lat: number): number {
  const column = Math.floor((lon - grid.westLon) / grid.lonStepDeg);
  const row = Math.floor((grid.northLat - lat) / grid.latStepDeg);
  const isInside = column >= 0 && column < grid.columnCount && row >= 0 && row < grid.rowCount;
  return isInside ? row * grid.columnCount + column : -1;
}

/** A mask that is 1 in each cell whose index satisfies `predicate`. */
export function createMask(grid: Grid, predicate: (index: number) => boolean): Uint8Array {
  const mask = new Uint8Array(getCellCount(grid));
  for (let index = 0; index < mask.length; index++) mask[index] = predicate(index) ? 1 : 0;
  return mask;
}
