import { createCurrentField } from '@/prediction/currentField';
import { createConditionsField } from '@/prediction/weather/conditionsField';

import type { EmbeddedData } from '../embeddedData';
import type { View } from '../geometry/mercator';
import type { PageState } from '../pageState';
import { createCurrentLayer } from './currentLayer';
import { isGridInView } from './gridCoordinates';
import { EMPTY_WATER_LAYER, type WaterLayer } from './waterLayer';
import { createWeatherLayer, type WeatherSources } from './weatherLayer';

/** Returns a function that computes the state's water layer, once for each change of its inputs. */
export function createWaterLayerSource(
  data: EmbeddedData,
): (state: PageState, view: View) => WaterLayer {
  const currentField = createCurrentField(data.tidalModel);
  let weatherSources: WeatherSources | undefined;
  let layer = EMPTY_WATER_LAYER;
  let previousInputs: unknown[] = [];

  function createWeatherSources(): WeatherSources {
    const { fetchTable } = data;
    return { fetchTable, conditionsField: createConditionsField(currentField, fetchTable) };
  }

  return ({ timeMs, layers, weatherGrid }, view) => {
    const visibleBays = currentField.bays.filter(({ grid }) => isGridInView(grid, view));
    const inputs = [timeMs, layers, weatherGrid, visibleBays.length, ...visibleBays];
    if (timeMs === null || inputs.every((input, index) => input === previousInputs[index])) {
      return layer;
    }
    previousInputs = inputs;
    if (layers.weatherLayer === 'none' || weatherGrid === null) {
      layer = createCurrentLayer(currentField, visibleBays, timeMs, layers);
    } else {
      weatherSources ??= createWeatherSources();
      layer = createWeatherLayer(weatherSources, visibleBays, weatherGrid, timeMs, layers);
    }
    return layer;
  };
}
