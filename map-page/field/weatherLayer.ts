import type { MapLayers } from '@/map/protocol/messages';
import { STORM_RISK_CLASSES } from '@/map/protocol/legends';
import type { BayField } from '@/prediction/currentField';
import { DRY_DEPTH_M } from '@/prediction/drying';
import { BOTH_BAYS_BOUNDS, containsPosition, type Bounds } from '@/prediction/geometry';
import { getGridPosition } from '@/prediction/gridSearch';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import type { GridAxes } from '@/prediction/tidalModel';
import type { FetchTable } from '@/prediction/waves/fetchTable';
import { getConditions } from '@/prediction/weather/conditions';
import { updateConditionsField, type ConditionsField } from '@/prediction/weather/conditionsField';
import { getStormRisk } from '@/prediction/weather/hazards';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import { sampleWeather, type WeatherSample } from '@/prediction/weather/weatherSample';
import { formatHeight } from '@/units/length';
import { formatSpeedValue, type SpeedUnit } from '@/units/speed';
import { getWindComponents } from '@/weather/windComponents';

import { convertWorldToPosition } from '../geometry/mercator';
import { WIND_ARROWS } from '../overlay/arrowStyles';
import {
  createColorField,
  createNodeColorField,
  type ColorField,
  type ColorScale,
} from './colorField';
import {
  createStormScale,
  createWindAgainstCurrentScale,
  WAVE_SCALE,
  WIND_SCALE,
} from './colorScales';
import { createEdgeFade } from './edgeFade';
import type { WaterLayer } from './waterLayer';

export interface WeatherSources {
  conditionsField: ConditionsField;
  fetchTable: FetchTable;
}

/** An eighth of the forecast's 0.25° cell. */
const SAMPLE_STEP_DEG = 1 / 32;
const SAMPLE_MARGIN_DEG = 0.25;
const SAMPLE_BOUNDS: Bounds = {
  west: BOTH_BAYS_BOUNDS.west - SAMPLE_MARGIN_DEG,
  south: BOTH_BAYS_BOUNDS.south - SAMPLE_MARGIN_DEG,
  east: BOTH_BAYS_BOUNDS.east + SAMPLE_MARGIN_DEG,
  north: BOTH_BAYS_BOUNDS.north + SAMPLE_MARGIN_DEG,
};

function createAxis(start: number, end: number): Float64Array {
  const length = Math.ceil((end - start) / SAMPLE_STEP_DEG) + 1;
  return Float64Array.from({ length }, (_, index) => start + index * SAMPLE_STEP_DEG);
}

/** Wind and CAPE vary slowly, so they are sampled on this grid and not at the current's nodes. */
const SAMPLE_AXES: GridAxes = {
  lons: createAxis(SAMPLE_BOUNDS.west, SAMPLE_BOUNDS.east),
  lats: createAxis(SAMPLE_BOUNDS.south, SAMPLE_BOUNDS.north),
};

const SAMPLE_EDGE_FADE = createEdgeFade(
  SAMPLE_AXES,
  () => true,
  () => true,
);

/** Lies beneath the wave layer, so that the sea beyond the model does not look calm. */
const UNKNOWN_FIELD = createColorField(
  SAMPLE_AXES,
  SAMPLE_EDGE_FADE.map(() => 255),
  WIND_SCALE,
  () => NaN,
);

const UNKNOWN_TEXT = 'unknown';

/** "15 G22": the mean speed and the gusts. */
function formatWindAndGusts(sample: WeatherSample | null, unit: SpeedUnit): string {
  if (!sample?.wind) return UNKNOWN_TEXT;
  const gustText = sample.gustMps === null ? '?' : formatSpeedValue(sample.gustMps, unit, 0);
  return `${formatSpeedValue(sample.wind.speedMps, unit, 0)} G${gustText}`;
}

function formatCape(capeJPerKg: number | null): string {
  return capeJPerKg === null ? UNKNOWN_TEXT : STORM_RISK_CLASSES[getStormRisk(capeJPerKg)].label;
}

/** Updates the `visibleBays` of the conditions field to `timeMs`, and returns the weather layer of `layers`. */
export function createWeatherLayer(
  { conditionsField, fetchTable }: WeatherSources,
  visibleBays: BayField[],
  grid: WeatherGrid,
  timeMs: number,
  layers: MapLayers,
): WaterLayer {
  const { currentField } = conditionsField;
  const bayIndexes = visibleBays.map((bay) => currentField.bays.indexOf(bay));
  const visibleField: ConditionsField = {
    currentField: { ...currentField, bays: visibleBays },
    bays: bayIndexes.map((bayIndex) => conditionsField.bays[bayIndex]),
  };
  updateConditionsField(visibleField, grid, timeMs);

  function createSampledField(
    scale: ColorScale,
    getValue: (sample: WeatherSample | null) => number | null | undefined,
  ): ColorField {
    return createColorField(
      SAMPLE_AXES,
      SAMPLE_EDGE_FADE,
      scale,
      (index) => getValue(sampleWeather(grid, getGridPosition(SAMPLE_AXES, index), timeMs)) ?? NaN,
    );
  }

  function createValueFields(): ColorField[] {
    if (layers.weatherLayer === 'wind') {
      return [createSampledField(WIND_SCALE, (sample) => sample?.wind?.speedMps)];
    }
    if (layers.weatherLayer === 'storm') {
      const scale = createStormScale(layers.colorScheme);
      return [createSampledField(scale, (sample) => sample?.capeJPerKg)];
    }
    const waveFields = bayIndexes.map((bayIndex) => {
      const { waterDepthsM } = currentField.bays[bayIndex];
      const { waveHeightsM } = conditionsField.bays[bayIndex];
      return createNodeColorField(currentField.model, bayIndex, WAVE_SCALE, (node) =>
        waterDepthsM[node] <= DRY_DEPTH_M ? null : waveHeightsM[node],
      );
    });
    return [UNKNOWN_FIELD, ...waveFields];
  }

  const flagScale = createWindAgainstCurrentScale(layers.colorScheme);
  const flagFields = bayIndexes.flatMap((bayIndex) => {
    const flags = conditionsField.bays[bayIndex].windAgainstCurrentFlags;
    return flags.includes(1)
      ? createNodeColorField(currentField.model, bayIndex, flagScale, (node) => flags[node])
      : [];
  });

  return {
    colorFields: [...createValueFields(), ...flagFields],
    getVelocity(world) {
      const position = convertWorldToPosition(world);
      const wind = sampleWeather(grid, position, timeMs)?.wind;
      if (!wind || !containsPosition(SAMPLE_BOUNDS, position)) return null;
      const { u10Mps, v10Mps } = getWindComponents(wind.speedMps, wind.fromDeg);
      return { eastMps: u10Mps ?? 0, northMps: v10Mps ?? 0 };
    },
    vectorStyle: layers.weatherLayer === 'storm' ? 'none' : WIND_ARROWS,
    formatValue(position) {
      if (!containsPosition(SAMPLE_BOUNDS, position)) return null;
      const sample = sampleWeather(grid, position, timeMs);
      if (layers.weatherLayer === 'wind') return formatWindAndGusts(sample, layers.speedUnit);
      if (layers.weatherLayer === 'storm') return formatCape(sample?.capeJPerKg ?? null);
      const point = getPredictionPoint(currentField.model, position);
      if (!point) return null;
      const waves = getConditions(point, fetchTable, grid, timeMs)?.waves;
      return waves ? formatHeight(waves.heightM) : UNKNOWN_TEXT;
    },
    hasReadouts: true,
  };
}
