import type { GridAxes } from '@/prediction/tidalModel';

/** The width of the fade, in grid cells. */
const FADE_CELL_COUNT = 6;

/**
 * Returns an opacity from 0 to 255 for each grid point, which falls to 0 at the open-sea edge of
 * the data and stays full at the shore. The open sea is the water without data that is connected
 * to the grid's border.
 */
export function createEdgeFade(
  { lons, lats }: GridAxes,
  isWater: (gridIndex: number) => boolean,
  hasData: (gridIndex: number) => boolean,
): Uint8Array {
  const columnCount = lons.length;
  const distances = new Float32Array(columnCount * lats.length).fill(FADE_CELL_COUNT);
  const queue: number[] = [];
  function visitCell(row: number, column: number, distance: number): void {
    const index = row * columnCount + column;
    if (distance >= distances[index] || !isWater(index)) return;
    distances[index] = distance;
    queue.push(index);
  }

  for (let row = 0; row < lats.length; row++) {
    const step = row === 0 || row === lats.length - 1 ? 1 : columnCount - 1;
    for (let column = 0; column < columnCount; column += step) visitCell(row, column, 0);
  }
  for (const index of queue) {
    const [row, column] = [Math.floor(index / columnCount), index % columnCount];
    for (let offset = 0; offset < 9; offset++) {
      const [rowStep, columnStep] = [Math.floor(offset / 3) - 1, (offset % 3) - 1];
      const [nextRow, nextColumn] = [row + rowStep, column + columnStep];
      if (lats[nextRow] === undefined || lons[nextColumn] === undefined) continue;
      const isOpenSea = !hasData(index) && !hasData(nextRow * columnCount + nextColumn);
      const stepLength = isOpenSea ? 0 : Math.sqrt(rowStep ** 2 + columnStep ** 2);
      visitCell(nextRow, nextColumn, Math.fround(distances[index] + stepLength));
    }
  }
  return Uint8Array.from(distances, (distance) => (255 * distance) / FADE_CELL_COUNT);
}
