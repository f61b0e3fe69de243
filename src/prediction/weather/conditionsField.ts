import { type BayField, type CurrentField, updateCurrentField } from '@/prediction/currentField';
import { DRY_DEPTH_M } from '@/prediction/drying';
import { getVectorDirectionDeg } from '@/prediction/geometry';
import {
  type FetchTable,
  findWaveExposure,
  type WaveExposure,
} from '@/prediction/waves/fetchTable';
import { getSeaState } from '@/prediction/waves/seaState';
import { isWindAgainstCurrent } from '@/prediction/weather/hazards';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import { sampleWeather } from '@/prediction/weather/weatherSample';

/** Each array has one entry for each node of the bay's current grid. */
interface BayConditions {
  /** NaN where the height is unknown or the bank is dry. */
  waveHeightsM: Float32Array;
  windAgainstCurrentFlags: Uint8Array;
  exposures: WaveExposure[];
}

/** Waves and wind against current at every node at one instant, for drawing. */
export interface ConditionsField {
  currentField: CurrentField;
  bays: BayConditions[];
}

/** Allocates a field. It holds no instant until `updateConditionsField` is called. */
export function createConditionsField(
  currentField: CurrentField,
  fetchTable: FetchTable,
): ConditionsField {
  const { waterMask } = currentField.model;
  return {
    currentField,
    bays: currentField.bays.map(({ nodePositions }) => ({
      waveHeightsM: new Float32Array(nodePositions.length),
      windAgainstCurrentFlags: new Uint8Array(nodePositions.length),
      exposures: nodePositions.map((position) => findWaveExposure(fetchTable, waterMask, position)),
    })),
  };
}

function updateBay(bay: BayConditions, flow: BayField, grid: WeatherGrid, timeMs: number): void {
  bay.waveHeightsM.fill(NaN);
  bay.windAgainstCurrentFlags.fill(0);
  for (let node = 0; node < bay.exposures.length; node++) {
    if (flow.waterDepthsM[node] <= DRY_DEPTH_M) continue;
    const weather = sampleWeather(grid, flow.nodePositions[node], timeMs);
    if (!weather?.wind) continue;
    const eastMps = flow.eastMps[node];
    const northMps = flow.northMps[node];
    const current = {
      speedMps: Math.sqrt(eastMps * eastMps + northMps * northMps),
      directionDeg: getVectorDirectionDeg(eastMps, northMps),
    };
    const depthM = flow.grid.depthsM[node];
    const seaState = getSeaState(bay.exposures[node], {
      wind: weather.wind,
      swell: weather.swell,
      current,
      depthM,
      tideHeightM: flow.waterDepthsM[node] - depthM,
    });
    if (seaState) bay.waveHeightsM[node] = seaState.heightM;
    if (isWindAgainstCurrent(weather.wind, current)) bay.windAgainstCurrentFlags[node] = 1;
  }
}

/** Also brings `field.currentField` to `timeMs`. */
export function updateConditionsField(
  field: ConditionsField,
  grid: WeatherGrid,
  timeMs: number,
): void {
  updateCurrentField(field.currentField, timeMs);
  field.bays.forEach((bay, index) => updateBay(bay, field.currentField.bays[index], grid, timeMs));
}
