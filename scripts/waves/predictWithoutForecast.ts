import type { PredictionPoint } from '@/prediction/predictionPoint';
import type { FetchTable } from '@/prediction/waves/fetchTable';
import type { SeaState } from '@/prediction/waves/seaState';
import { deriveConditions } from '@/prediction/weather/conditions';
import type { Swell, Wind } from '@/prediction/weather/weatherSample';

const CALM_OCEAN: Swell = { heightM: 0, periodS: 0, fromDeg: 0 };

/** Predicts from a given wind. Without `swell` the ocean is taken as calm, not as unknown. */
export function predictWithoutForecast(
  point: PredictionPoint,
  fetchTable: FetchTable,
  timeMs: number,
  wind: Wind,
  swell: Swell = CALM_OCEAN,
): SeaState & { isWindAgainstCurrent: boolean } {
  const weather = { wind, swell, gustMps: null, capeJPerKg: null };
  const { waves, isWindAgainstCurrent } = deriveConditions(point, fetchTable, weather, timeMs);
  if (!waves) throw new Error('The sea state is unknown although wind and swell are given.');
  return { ...waves, isWindAgainstCurrent };
}
