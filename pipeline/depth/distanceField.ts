import { getCellSizeM, type Grid } from './grid';

/**
 * Euclidean distance from each cell to the nearest cell that is set in `mask`; Infinity if the
 * mask is empty. A column pass is followed by a lower envelope of parabolas along each row.
 */
export function computeDistancesM(grid: Grid, mask: Uint8Array): Float32Array {
  const { columnCount, rowCount } = grid;
  const distances = new Float32Array(mask.length);
  for (let index = 0; index < mask.length; index++) {
    const fromNorth = index < columnCount ? Infinity : distances[index - columnCount] + 1;
    distances[index] = mask[index] ? 0 : fromNorth;
  }
  for (let index = mask.length - columnCount - 1; index >= 0; index--) {
    distances[index] = Math.min(distances[index], distances[index + columnCount] + 1);
  }
  for (let row = 0; row < rowCount; row++) {
    const rowDistances = distances.subarray(row * columnCount, (row + 1) * columnCount);
    minimiseAlongRow(rowDistances, getCellSizeM(grid));
  }
  return distances;
}

/** Replaces each vertical distance, in cells, with the minimum distance over the row, in metres. */
function minimiseAlongRow(distances: Float32Array, cellSizeM: number): void {
  const vertical = distances.slice();
  const apexColumns = new Int32Array(distances.length);
  const rangeStarts = new Float64Array(distances.length);
  let parabolaCount = 0;
  for (let column = 0; column < distances.length; column++) {
    if (vertical[column] === Infinity) continue;
    let rangeStart = -Infinity;
    while (parabolaCount > 0) {
      const apex = apexColumns[parabolaCount - 1];
      const difference = vertical[column] ** 2 + column ** 2 - vertical[apex] ** 2 - apex ** 2;
      rangeStart = difference / (2 * (column - apex));
      if (rangeStart > rangeStarts[parabolaCount - 1]) break;
      parabolaCount--;
    }
    apexColumns[parabolaCount] = column;
    rangeStarts[parabolaCount++] = rangeStart;
  }
  if (parabolaCount === 0) return;
  for (let column = 0, parabola = 0; column < distances.length; column++) {
    while (parabola + 1 < parabolaCount && rangeStarts[parabola + 1] < column) parabola++;
    const apex = apexColumns[parabola];
    distances[column] = Math.sqrt((column - apex) ** 2 + vertical[apex] ** 2) * cellSizeM;
  }
}
