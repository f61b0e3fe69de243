import { METRES_PER_DEGREE_LAT, METRES_PER_DEGREE_LON } from '@/prediction/geometry';
import {
  getFlowSeries,
  getPredictionPoint,
  type PredictionPoint,
} from '@/prediction/predictionPoint';
import { crossesLand } from '@/prediction/waterMask';

export const FASTER_WATER_RADIUS_M = 200;
const BEARING_COUNT = 8;
const MIN_SPEED_RATIO = 1.5;
/** A stream with this RMS speed peaks at about the default limit of 0.5 kn at springs. */
const MIN_RMS_SPEED_MPS = 0.15;

/**
 * Whether the tidal stream 200 m away is at least 1.5 times as fast in any direction, as at the
 * edge of a channel. The point's windows then overstate the time that a drifting diver has.
 */
export function hasFasterWaterNearby(point: PredictionPoint): boolean {
  const { model, position } = point;
  const thresholdMps = Math.max(
    MIN_RMS_SPEED_MPS,
    MIN_SPEED_RATIO * getFlowSeries(point).oscillationRmsMps,
  );
  return Array.from({ length: BEARING_COUNT }).some((_, index) => {
    const bearingRad = (2 * Math.PI * index) / BEARING_COUNT;
    const neighbour = getPredictionPoint(model, {
      lat: position.lat + (FASTER_WATER_RADIUS_M * Math.cos(bearingRad)) / METRES_PER_DEGREE_LAT,
      lon: position.lon + (FASTER_WATER_RADIUS_M * Math.sin(bearingRad)) / METRES_PER_DEGREE_LON,
    });
    return (
      neighbour !== null &&
      getFlowSeries(neighbour).oscillationRmsMps >= thresholdMps &&
      !crossesLand(model.waterMask, position, neighbour.position)
    );
  });
}
