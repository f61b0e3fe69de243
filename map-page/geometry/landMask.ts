import type { Position } from 'geojson';

import { projectLat, projectLon, type Point } from './mercator';

export type LandTest = (world: Point) => boolean;

/** About 30 m at the bays' latitude, the length of a short edge. */
const ROW_HEIGHT = 1e-6;

/**
 * Builds an exact point-in-polygon test from closed GeoJSON rings, by the even-odd rule.
 * Edges are indexed by row, so a test visits only those near its latitude.
 */
export function createLandTest(rings: Position[][]): LandTest {
  // Each edge is its lesser y, its greater y, its x at the lesser y and its slope dx/dy.
  const edgesByRow = new Map<number, number[]>();
  for (const ring of rings) {
    const xs = ring.map(([lon]) => projectLon(lon));
    const ys = ring.map(([, lat]) => projectLat(lat));
    for (let index = 1; index < ring.length; index++) {
      const [top, bottom] = ys[index - 1] < ys[index] ? [index - 1, index] : [index, index - 1];
      if (ys[top] === ys[bottom]) continue;
      const slope = (xs[bottom] - xs[top]) / (ys[bottom] - ys[top]);
      for (let row = getRow(ys[top]); row <= getRow(ys[bottom]); row++) {
        const edges = edgesByRow.get(row) ?? [];
        edges.push(ys[top], ys[bottom], xs[top], slope);
        edgesByRow.set(row, edges);
      }
    }
  }

  return ({ x, y }) => {
    const edges = edgesByRow.get(getRow(y));
    if (!edges) return false;
    let isInside = false;
    for (let offset = 0; offset < edges.length; offset += 4) {
      if (y < edges[offset] || y >= edges[offset + 1]) continue;
      if (x < edges[offset + 2] + (y - edges[offset]) * edges[offset + 3]) isInside = !isInside;
    }
    return isInside;
  };
}

function getRow(y: number): number {
  return Math.floor(y / ROW_HEIGHT);
}
