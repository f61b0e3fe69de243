import * as fc from 'fast-check';

import { createAxisEdges } from '../../../pipeline/solver/gridAxis';

const METRES_PER_DEGREE = 100_000;

test('no cell between two equal stops exceeds their size, and the edges span the stops', () => {
  const size = fc.integer({ min: 50, max: 900 });
  fc.assert(
    fc.property(size, size, (fineM, coarseM) => {
      const stops = [
        [0, coarseM],
        [0.1, fineM],
        [0.2, fineM],
      ];

      const edges = createAxisEdges(stops, METRES_PER_DEGREE);

      const sizesM = edges.slice(1).map((edge, cell) => (edge - edges[cell]) * METRES_PER_DEGREE);
      expect(Math.max(...sizesM.filter((_, cell) => edges[cell] >= 0.1))).toBeLessThan(
        fineM + 1e-6,
      );
      expect(edges[0]).toBe(0);
      expect(edges.at(-1)).toBeCloseTo(0.2, 9);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('stops out of order are refused', () => {
  const stops = [
    [1, 100],
    [0, 100],
  ];

  expect(() => createAxisEdges(stops, METRES_PER_DEGREE)).toThrow('0 follows 1');
});
