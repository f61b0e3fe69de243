import { getCellCount, getGridCoordinates, type Grid, type LonLat } from './grid';

/** An outer ring followed by its holes. Rings may be open or closed. */
export type PolygonRings = LonLat[][];

/** A mask that is 1 in each cell whose centre is inside any of `polygons`. */
export function rasterisePolygons(grid: Grid, polygons: PolygonRings[]): Uint8Array {
  const mask = new Uint8Array(getCellCount(grid));
  for (const rings of polygons) {
    for (const [row, crossings] of findRowCrossings(grid, rings)) {
      crossings.sort((first, second) => first - second);
      const rowOffset = row * grid.columnCount;
      for (let index = 0; index < crossings.length; index += 2) {
        const start = Math.max(0, Math.ceil(crossings[index]));
        const end = Math.min(grid.columnCount, Math.ceil(crossings[index + 1]));
        if (start < end) mask.fill(1, rowOffset + start, rowOffset + end);
      }
    }
  }
  return mask;
}

/** The fractional columns at which the rings cross the centreline of each row. */
function findRowCrossings(grid: Grid, rings: PolygonRings): Map<number, number[]> {
  const crossingsByRow = new Map<number, number[]>();
  for (const ring of rings) {
    const vertices = ring.map((position) => getGridCoordinates(grid, position));
    vertices.forEach(([startColumn, startRow], index) => {
      const [endColumn, endRow] = vertices[(index + 1) % vertices.length];
      const firstRow = Math.max(0, Math.ceil(Math.min(startRow, endRow)));
      const rowLimit = Math.min(grid.rowCount, Math.ceil(Math.max(startRow, endRow)));
      for (let row = firstRow; row < rowLimit; row++) {
        const crossings = crossingsByRow.get(row) ?? [];
        const fraction = (row - startRow) / (endRow - startRow);
        crossings.push(startColumn + fraction * (endColumn - startColumn));
        crossingsByRow.set(row, crossings);
      }
    });
  }
  return crossingsByRow;
}

/**
 * Samples a Catmull-Rom spline through `vertices` at intervals of about one cell. A vertex is
 * `[lon, lat, ...attributes]`, and the attributes are interpolated with the position.
 */
export function sampleSpline(grid: Grid, vertices: number[][]): number[][] {
  const lastIndex = vertices.length - 1;
  const samples: number[][] = [];
  for (let index = 0; index < lastIndex; index++) {
    const before = vertices[Math.max(0, index - 1)];
    const [start, end] = [vertices[index], vertices[index + 1]];
    const after = vertices[Math.min(lastIndex, index + 2)];
    const sampleCount = Math.ceil(
      Math.hypot((end[0] - start[0]) / grid.lonStepDeg, (end[1] - start[1]) / grid.latStepDeg),
    );
    for (let sample = 0; sample < sampleCount; sample++) {
      const t = sample / sampleCount;
      samples.push(
        start.map((value, axis) => {
          const startTangent = (end[axis] - before[axis]) / 2;
          const endTangent = (after[axis] - value) / 2;
          const blend = t * t * (3 - 2 * t);
          const curvature = t * (1 - t) * ((1 - t) * startTangent - t * endTangent);
          return value + blend * (end[axis] - value) + curvature;
        }),
      );
    }
  }
  return [...samples, vertices[lastIndex]];
}
