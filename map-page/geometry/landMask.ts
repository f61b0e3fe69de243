import type { Position } from 'geojson';

import { projectLat, projectLon, type Point } from './mercator';

export type LandTest = (world: Point) => boolean;

/** About 60 m at the bays' latitude, which leaves a few dozen edges in a row. */
const ROW_HEIGHT = 2e-6;

/**
 * Builds an exact point-in-polygon test from closed GeoJSON rings, by the even-odd rule.
 * Edges are indexed by row, so a test visits only those near its latitude.
 */
export function createLandTest(rings: Position[][]): LandTest {
  const edgesByRow = new Map<number, number[]>();
  for (const ring of rings) {
    const xs = ring.map(([lon]) => projectLon(lon));
    const ys = ring.map(([, lat]) => projectLat(lat));
    for (let index = 1; index < ring.length; index++) {
      const lastRow = getRow(Math.max(ys[index - 1], ys[index]));
      for (let row = getRow(Math.min(ys[index - 1], ys[index])); row <= lastRow; row++) {
        const edges = edgesByRow.get(row) ?? [];
        edges.push(xs[index - 1], ys[index - 1], xs[index], ys[index]);
        edgesByRow.set(row, edges);
      }
    }
  }

  return ({ x, y }) => {
    const edges = edgesByRow.get(getRow(y));
    if (!edges) return false;
    let isInside = false;
    for (let offset = 0; offset < edges.length; offset += 4) {
      const y0 = edges[offset + 1];
      const y1 = edges[offset + 3];
      if (y0 > y === y1 > y) continue;
      const x0 = edges[offset];
      if (x < x0 + ((y - y0) / (y1 - y0)) * (edges[offset + 2] - x0)) isInside = !isInside;
    }
    return isInside;
  };
}

function getRow(y: number): number {
  return Math.floor(y / ROW_HEIGHT);
}
