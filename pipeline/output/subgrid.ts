import type { GridAxes } from '@/prediction/tidalModel';

/** A selection of the solver grid's columns and rows. */
export interface Subgrid extends GridAxes {
  /** For each point of the subgrid, the index of its solver cell. */
  cellIndexes: number[];
}

export function createSubgrid(axes: GridAxes, columns: number[], rows: number[]): Subgrid {
  return {
    lons: Float64Array.from(columns, (column) => axes.lons[column]),
    lats: Float64Array.from(rows, (row) => axes.lats[row]),
    cellIndexes: rows.flatMap((row) => columns.map((column) => row * axes.lons.length + column)),
  };
}

/**
 * Thins one axis. Keeps both ends, every required line, and each line without which `isGapAllowed`
 * would fail between the kept lines on its two sides.
 */
export function selectLines(
  lineCount: number,
  isRequired: (line: number) => boolean,
  isGapAllowed: (firstLine: number, lastLine: number) => boolean,
): number[] {
  const lines = [0];
  for (let line = 1; line < lineCount - 1; line++) {
    if (isRequired(line) || !isGapAllowed(lines[lines.length - 1], line + 1)) lines.push(line);
  }
  return [...lines, lineCount - 1];
}

/** Concatenates the terms of each grid point; a point without data gets zeros. */
export function packTerms(
  nodeTerms: (Float64Array | undefined)[],
  termCount: number,
): Float64Array {
  const packed = new Float64Array(nodeTerms.length * termCount);
  nodeTerms.forEach((terms, gridIndex) => packed.set(terms ?? [], gridIndex * termCount));
  return packed;
}
