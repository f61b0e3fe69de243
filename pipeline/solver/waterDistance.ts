import type { SolverGrid } from './solverGrid';

export interface WaterDistances {
  /** For each cell, the length of the shortest path to a start cell; Infinity if there is none. */
  distancesM: Float64Array;
  /** For each cell, the start cell at the end of that path; -1 if there is none. */
  nearestStartIndexes: Int32Array;
}

/** Measures paths that run along rows and columns, through open faces and passable cells only. */
export function measureWaterDistances(
  grid: SolverGrid,
  startIndexes: Iterable<number>,
  isPassable: (index: number) => boolean = () => true,
): WaterDistances {
  const { columnWidthsM, rowHeightsM, westFaceDepthsM, southFaceDepthsM } = grid;
  const columnCount = columnWidthsM.length;
  const distancesM = new Float64Array(grid.depthsM.length).fill(Infinity);
  const nearestStartIndexes = new Int32Array(grid.depthsM.length).fill(-1);
  let frontier = new Set(startIndexes);
  for (const index of frontier) {
    distancesM[index] = 0;
    nearestStartIndexes[index] = index;
  }

  // Bellman-Ford relaxation, one frontier at a time. Gains under a metre are rounding error.
  while (frontier.size > 0) {
    const nextFrontier = new Set<number>();
    for (const index of frontier) {
      const widthM = columnWidthsM[index % columnCount];
      const heightM = rowHeightsM[Math.floor(index / columnCount)];
      const neighbours = [
        [index - 1, westFaceDepthsM[index], widthM],
        [index + 1, westFaceDepthsM[index + 1], widthM],
        [index - columnCount, southFaceDepthsM[index], heightM],
        [index + columnCount, southFaceDepthsM[index + columnCount], heightM],
      ];
      for (const [neighbour, faceDepthM, stepM] of neighbours) {
        const distanceM = distancesM[index] + stepM;
        if (Number.isNaN(faceDepthM) || distanceM > distancesM[neighbour] - 1) continue;
        if (!isPassable(neighbour)) continue;
        distancesM[neighbour] = distanceM;
        nearestStartIndexes[neighbour] = nearestStartIndexes[index];
        nextFrontier.add(neighbour);
      }
    }
    frontier = nextFrontier;
  }
  return { distancesM, nearestStartIndexes };
}
