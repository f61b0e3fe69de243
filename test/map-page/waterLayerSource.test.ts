import { getCurrent } from '@/prediction/current';
import { getPredictionPoint } from '@/prediction/predictionPoint';

import { createWaterLayerSource, SAMPLING_MARGIN_DEG } from '../../map-page/field/waterLayerSource';
import { convertPositionToWorld, createView } from '../../map-page/geometry/mercator';
import { createPageState } from '../../map-page/pageState';
import { loadBundledTidalModel } from '../support/tidalModels';

const tidalModel = loadBundledTidalModel();
const STATE = { ...createPageState(), timeMs: Date.parse('2027-01-09T08:00Z') };
const WEST_CHANNEL = { lat: -38.25, lon: 144.72 };
const SOUTH_CHANNEL = { lat: -38.325, lon: 144.85 };

function getSpeedErrorMps(getWaterLayer, position) {
  const layer = getWaterLayer(STATE, createView({ ...position, zoom: 14 }, 390, 844));
  const { eastMps, northMps } = layer.getVelocity(convertPositionToWorld(position));
  const expected = getCurrent(getPredictionPoint(tidalModel, position), STATE.timeMs);
  return Math.abs(Math.hypot(eastMps, northMps) - expected.speedMps);
}

test('the current in view equals the prediction', () => {
  expect(getSpeedErrorMps(createWaterLayerSource({ tidalModel }), WEST_CHANNEL)).toBeLessThan(
    0.002,
  );
});

test('water that a pan brings into view is evaluated', () => {
  const getWaterLayer = createWaterLayerSource({ tidalModel });
  getSpeedErrorMps(getWaterLayer, WEST_CHANNEL);
  expect(getSpeedErrorMps(getWaterLayer, SOUTH_CHANNEL)).toBeLessThan(0.002);
});

test('two grid cells fit inside the sampling margin', () => {
  const steps = tidalModel.bays
    .flatMap(({ currents }) => [currents.lons, currents.lats])
    .flatMap((axis) => Array.from(axis.subarray(1), (value, index) => value - axis[index]));
  expect(2 * Math.max(...steps)).toBeLessThanOrEqual(SAMPLING_MARGIN_DEG);
});
