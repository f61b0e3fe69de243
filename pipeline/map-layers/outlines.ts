import { contours } from 'd3-contour';
import simplify from 'simplify-js';

import { getCellSizeM, getGridBounds, type Grid, type LonLat } from '../depth/grid';
import type { PolygonRings } from '../depth/rasterise';

export interface OutlineOptions {
  /** Rings that enclose less than this are dropped, holes included. */
  minAreaM2: number;
  /** Largest distance by which simplification may move an outline. */
  toleranceM: number;
}

/** About 1 m. */
const COORDINATE_DECIMAL_COUNT = 5;

export function roundPosition([lon, lat]: number[]): LonLat {
  return [lon, lat].map((value) => Number(value.toFixed(COORDINATE_DECIMAL_COUNT))) as LonLat;
}

/** The polygons within which `values` is at least `threshold`. */
export function traceOutlines(
  grid: Grid,
  values: Float32Array,
  threshold: number,
  { minAreaM2, toleranceM }: OutlineOptions,
): PolygonRings[] {
  const cellSizeM = getCellSizeM(grid);
  const isLargeEnough = (ring: number[][]): boolean =>
    getRingArea(ring) * cellSizeM ** 2 >= minAreaM2;
  const convertRing = (ring: number[][]): LonLat[] => {
    const points = ring.map(([x, y]) => ({
      x: snapToEdges(x, grid.columnCount),
      y: snapToEdges(y, grid.rowCount),
    }));
    return simplify(points, toleranceM / cellSizeM, true).map(({ x, y }) =>
      roundPosition([grid.westLon + x * grid.lonStepDeg, grid.northLat - y * grid.latStepDeg]),
    );
  };
  // d3-contour accepts any array-like, although its declarations name only number[].
  const { coordinates } = contours()
    .size([grid.columnCount, grid.rowCount])
    .contour(values as unknown as number[], threshold);
  return coordinates
    .filter(([outerRing]) => isLargeEnough(outerRing))
    .map((rings) => rings.filter(isLargeEnough).map(convertRing));
}

/** d3-contour bevels the corners of the raster by half a cell. */
function snapToEdges(coordinate: number, size: number): number {
  if (coordinate <= 0.5) return 0;
  return coordinate >= size - 0.5 ? size : coordinate;
}

function getRingArea(ring: number[][]): number {
  const doubleArea = ring.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = ring[(index + 1) % ring.length];
    return sum + x * nextY - nextX * y;
  }, 0);
  return Math.abs(doubleArea) / 2;
}

/** Whether the segment runs along an edge of `grid`, where it closes a ring and is no contour. */
export function isEdgeSegment(grid: Grid, start: LonLat, end: LonLat): boolean {
  const [west, south, east, north] = getGridBounds(grid);
  const edges = [roundPosition([west, south]), roundPosition([east, north])];
  return edges.some((edge) =>
    edge.some((value, axis) => start[axis] === value && end[axis] === value),
  );
}

/** Inserts evenly spaced vertices, so that no segment is longer than `maxLengthDeg`. */
export function subdivideLine(line: LonLat[], maxLengthDeg: number): LonLat[] {
  const ends = line.slice(1).flatMap((end, index) => {
    const count = Math.ceil(getLengthDeg(line[index], end) / maxLengthDeg);
    return Array.from({ length: count }, (_, step) =>
      interpolatePosition(line[index], end, (step + 1) / count),
    );
  });
  return [line[0], ...ends];
}

export function getLengthDeg(start: number[], end: number[]): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

function interpolatePosition(start: LonLat, end: LonLat, fraction: number): LonLat {
  return roundPosition(start.map((value, axis) => value + fraction * (end[axis] - value)));
}

/** Splits `line` into the longest runs of segments for which `classifySegment` gives one value. */
export function splitLine<T>(
  line: LonLat[],
  classifySegment: (start: LonLat, end: LonLat) => T,
): { value: T; line: LonLat[] }[] {
  const runs: { value: T; line: LonLat[] }[] = [];
  line.slice(1).forEach((end, index) => {
    const value = classifySegment(line[index], end);
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.value === value) lastRun.line.push(end);
    else runs.push({ value, line: [line[index], end] });
  });
  return runs;
}

/** About 25 m, close to the shoreline source's own tolerance. */
const MAX_CORNER_CUT_DEG = 0.00025;

/** One pass of Chaikin's corner cutting on a closed ring, with a bounded displacement. */
export function roundCorners(ring: LonLat[]): LonLat[] {
  const rounded = ring.slice(1).flatMap((end, index) => {
    const start = ring[index];
    const cut = Math.min(0.25, MAX_CORNER_CUT_DEG / getLengthDeg(start, end));
    return [cut, 1 - cut].map((fraction) => interpolatePosition(start, end, fraction));
  });
  return [...rounded, rounded[0]];
}
