/** 0 at `start`, rising linearly to 1 at `end`. Friction changes gradually, so flow shows no seam. */
export function getRampWeight(value: number, start: number, end: number): number {
  return Math.min(1, Math.max(0, (value - start) / (end - start)));
}
