import * as fc from 'fast-check';

import { getAngleBetweenDeg, RADIANS_PER_DEGREE } from '@/prediction/geometry';

import { createPhasor } from '../../../pipeline/harmonics/phasor';
import { findFloodDirectionDeg } from '../../../pipeline/harmonics/principalAxis';

test('the flood runs the way that the water goes while the bay rises', () => {
  const angle = fc.integer({ min: 0, max: 359 });
  const lag = fc.integer({ min: -80, max: 80 });
  fc.assert(
    fc.property(angle, angle, lag, (expectedDeg, highWaterDeg, lagDeg) => {
      const peakDeg = highWaterDeg - 90 + lagDeg;
      const east = createPhasor(Math.sin(expectedDeg * RADIANS_PER_DEGREE), peakDeg);
      const north = createPhasor(Math.cos(expectedDeg * RADIANS_PER_DEGREE), peakDeg);

      const actualDeg = findFloodDirectionDeg(east, north, createPhasor(1, highWaterDeg));

      expect(getAngleBetweenDeg(actualDeg, expectedDeg)).toBeLessThan(1e-6);
    }),
    { seed: 1 },
  );
});
