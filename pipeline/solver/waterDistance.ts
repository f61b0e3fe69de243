import type { SolverGrid } from './solverGrid';

/** Returns the distance to each cell from `startIndex` through open faces; Infinity if cut off. */
export function measureWaterDistancesM(grid: SolverGrid, startIndex: number): Float64Array {
  const { columnWidthsM, rowHeightsM, westFaceDepthsM, southFaceDepthsM } = grid;
  const columnCount = columnWidthsM.length;
  const distancesM = new Float64Array(grid.depthsM.length).fill(Infinity);
  distancesM[startIndex] = 0;

  // Bellman-Ford relaxation, one frontier at a time.
  let frontier = new Set([startIndex]);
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
        distancesM[neighbour] = distanceM;
        nextFrontier.add(neighbour);
      }
    }
    frontier = nextFrontier;
  }
  return distancesM;
}
