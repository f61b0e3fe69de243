import { getCellSizeM, type Grid } from './grid';

type RasterSize = Pick<Grid, 'columnCount' | 'rowCount'>;

const BOX_PASS_COUNT = 3;
const SWEEP_COUNT = 40;
const OVER_RELAXATION = 1.7;

/**
 * Approximates a Gaussian blur with three box filters of half-width `radiusM`, which is also about
 * the standard deviation. `values` must not contain NaN.
 */
export function blurRaster(grid: Grid, values: ArrayLike<number>, radiusM: number): Float32Array {
  const radius = Math.round(radiusM / getCellSizeM(grid));
  const blurred = Float32Array.from(values);
  const transposed = new Float32Array(values.length);
  for (let pass = 0; pass < BOX_PASS_COUNT; pass++) {
    blurRowsAndTranspose(blurred, transposed, grid.columnCount, radius);
    blurRowsAndTranspose(transposed, blurred, grid.rowCount, radius);
  }
  return blurred;
}

function blurRowsAndTranspose(
  source: Float32Array,
  target: Float32Array,
  columnCount: number,
  radius: number,
): void {
  const rowCount = source.length / columnCount;
  const lastColumn = columnCount - 1;
  for (let row = 0; row < rowCount; row++) {
    const offset = row * columnCount;
    let sum = 0;
    for (let column = -radius; column <= radius; column++) {
      sum += source[offset + Math.min(lastColumn, Math.max(0, column))];
    }
    for (let column = 0; column < columnCount; column++) {
      target[column * rowCount + row] = sum / (2 * radius + 1);
      sum += source[offset + Math.min(lastColumn, column + radius + 1)];
      sum -= source[offset + Math.max(0, column - radius)];
    }
  }
}

/**
 * Replaces each NaN in `values`, in place, with an approximate solution of Laplace's equation that
 * has the other cells as its boundary condition. Solves on successively finer grids.
 */
export function fillGaps(size: RasterSize, values: Float32Array): void {
  const { columnCount, rowCount } = size;
  const gapIndices: number[] = [];
  for (let index = 0; index < values.length; index++) {
    if (Number.isNaN(values[index])) gapIndices.push(index);
  }
  if (gapIndices.length === 0) return;
  if (gapIndices.length === values.length) throw new Error('fillGaps: values contains only NaN');

  const coarseSize = { columnCount: Math.ceil(columnCount / 2), rowCount: Math.ceil(rowCount / 2) };
  const getCoarseIndex = (index: number): number =>
    (Math.floor(index / columnCount) >> 1) * coarseSize.columnCount + ((index % columnCount) >> 1);
  const sums = new Float32Array(coarseSize.columnCount * coarseSize.rowCount);
  const counts = new Uint8Array(sums.length);
  for (let index = 0; index < values.length; index++) {
    if (Number.isNaN(values[index])) continue;
    sums[getCoarseIndex(index)] += values[index];
    counts[getCoarseIndex(index)]++;
  }
  const coarseValues = sums.map((sum, index) => sum / counts[index]);
  fillGaps(coarseSize, coarseValues);
  for (const index of gapIndices) values[index] = coarseValues[getCoarseIndex(index)];
  relaxCells(columnCount, values, gapIndices);
}

function relaxCells(columnCount: number, values: Float32Array, indices: number[]): void {
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    for (const index of indices) {
      const column = index % columnCount;
      const west = values[column > 0 ? index - 1 : index];
      const east = values[column < columnCount - 1 ? index + 1 : index];
      const north = values[index >= columnCount ? index - columnCount : index];
      const south = values[index + columnCount < values.length ? index + columnCount : index];
      values[index] += OVER_RELAXATION * ((west + east + north + south) / 4 - values[index]);
    }
  }
}
