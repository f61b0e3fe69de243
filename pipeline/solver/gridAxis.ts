import type { SpacingStop } from '../bays/bayConfiguration';

const INTEGRATION_STEP_COUNT = 1000;

/**
 * Returns ascending cell edges in degrees, from the first stop to the last. No cell is larger than
 * the largest size that `stops` give within it.
 */
export function createAxisEdges(stops: readonly SpacingStop[], metresPerDegree: number): number[] {
  const coordinatesDeg = [stops[0][0]];
  const cumulativeCellCounts = [0];
  let cellCount = 0;
  for (let stop = 1; stop < stops.length; stop++) {
    const [startDeg, startSizeM] = stops[stop - 1];
    const [endDeg, endSizeM] = stops[stop];
    if (endDeg <= startDeg) {
      throw new Error(`Spacing stops must ascend, but ${endDeg} follows ${startDeg}.`);
    }
    const stepDeg = (endDeg - startDeg) / INTEGRATION_STEP_COUNT;
    for (let step = 1; step <= INTEGRATION_STEP_COUNT; step++) {
      const sizeM = startSizeM + ((endSizeM - startSizeM) * (step - 0.5)) / INTEGRATION_STEP_COUNT;
      cellCount += (stepDeg * metresPerDegree) / sizeM;
      coordinatesDeg.push(startDeg + step * stepDeg);
      cumulativeCellCounts.push(cellCount);
    }
  }

  const wholeCellCount = Math.ceil(cellCount);
  let step = 1;
  return Array.from({ length: wholeCellCount + 1 }, (_, edge) => {
    const target = (edge / wholeCellCount) * cellCount;
    while (cumulativeCellCounts[step] < target) step++;
    const fraction =
      (target - cumulativeCellCounts[step - 1]) /
      (cumulativeCellCounts[step] - cumulativeCellCounts[step - 1]);
    return coordinatesDeg[step - 1] + fraction * (coordinatesDeg[step] - coordinatesDeg[step - 1]);
  });
}
