import { hasFasterWaterNearby } from '@/prediction/fasterWater';
import { getPredictionPoint } from '@/prediction/predictionPoint';

import { createSyntheticTidalModel, OPEN_WATER } from '../support/tidalModels';

/** The amplitude changes from `localMps` to `eastMps` between 88 and 175 m east of the point. */
function createPoint(localMps: number, eastMps: number, isWaterAt?: (position) => boolean) {
  const { lat, lon } = OPEN_WATER;
  const model = createSyntheticTidalModel({
    lons: [-0.004, 0.001, 0.002, 0.004].map((offset) => lon + offset),
    lats: [lat - 0.004, lat + 0.004],
    getNode: (position) => ({
      east: { M2: [position.lon > lon + 0.0015 ? eastMps : localMps, 0] },
    }),
    isWaterAt,
  });
  return getPredictionPoint(model, OPEN_WATER)!;
}

it.each([
  [0.5, 0.8, true],
  [0.5, 0.7, false],
  [0.05, 0.2, false],
])('%d m/s beside %d m/s has faster water nearby: %s', (localMps, eastMps, expected) => {
  expect(hasFasterWaterNearby(createPoint(localMps, eastMps))).toBe(expected);
});

it('ignores faster water across land', () => {
  const isWaterAt = ({ lon }) => Math.abs(lon - OPEN_WATER.lon - 0.001) > 0.0004;
  expect(hasFasterWaterNearby(createPoint(0.5, 2, isWaterAt))).toBe(false);
});
