import type { Point, View } from './mercator';

/**
 * Lists world points that cover the view at about `spacingPx` (within a factor of 1.19).
 *
 * The lattice is fixed to the world, so points move with a pan. Square and staggered lattices
 * alternate at each half zoom level and each contains the coarser one, so zooming in only adds
 * points between the existing ones.
 */
export function listLatticePoints(view: View, spacingPx: number): Point[] {
  const level = Math.round(2 * Math.log2(view.scale / spacingPx));
  const isStaggered = level % 2 === 1;
  const step = 2 ** -Math.ceil(level / 2);
  const lastColumn = Math.ceil((view.left + view.width / view.scale) / step);
  const lastRow = Math.ceil((view.top + view.height / view.scale) / step);

  const points: Point[] = [];
  for (let row = Math.floor(view.top / step); row <= lastRow; row++) {
    for (let column = Math.floor(view.left / step); column <= lastColumn; column++) {
      if (isStaggered && (row + column) % 2 === 1) continue;
      points.push({ x: column * step, y: row * step });
    }
  }
  return points;
}
