import { createCurrentField } from '@/prediction/currentField';
import type { Bounds } from '@/prediction/geometry';
import { createConditionsField } from '@/prediction/weather/conditionsField';

import type { EmbeddedData } from '../embeddedData';
import { convertToWorld, convertWorldToPosition, type View } from '../geometry/mercator';
import type { PageState } from '../pageState';
import { createCurrentLayer } from './currentLayer';
import { isGridInView } from './gridCoordinates';
import { EMPTY_WATER_LAYER, type WaterLayer } from './waterLayer';
import { createWeatherLayer, type WeatherSources } from './weatherLayer';

/** The colour field's spline reads nodes up to two cells beyond the screen. */
export const SAMPLING_MARGIN_DEG = 0.04;

function getSampledBounds(view: View): Bounds {
  const northWest = convertWorldToPosition(convertToWorld(view, { x: 0, y: 0 }));
  const southEast = convertWorldToPosition(convertToWorld(view, { x: view.width, y: view.height }));
  return {
    west: northWest.lon - SAMPLING_MARGIN_DEG,
    north: northWest.lat + SAMPLING_MARGIN_DEG,
    east: southEast.lon + SAMPLING_MARGIN_DEG,
    south: southEast.lat - SAMPLING_MARGIN_DEG,
  };
}

function containsBounds(outer: Bounds, { west, north, east, south }: Bounds): boolean {
  return west >= outer.west && east <= outer.east && south >= outer.south && north <= outer.north;
}

/** Returns a function that computes the state's water layer, once for each change of its inputs. */
export function createWaterLayerSource(
  data: EmbeddedData,
): (state: PageState, view: View) => WaterLayer {
  const currentField = createCurrentField(data.tidalModel);
  let weatherSources: WeatherSources | undefined;
  let layer = EMPTY_WATER_LAYER;
  let previousInputs: unknown[] = [];
  /** Where `layer` is valid. Undefined is everywhere. */
  let validBounds: Bounds | undefined;

  function createWeatherSources(): WeatherSources {
    const { fetchTable } = data;
    return { fetchTable, conditionsField: createConditionsField(currentField, fetchTable) };
  }

  return ({ timeMs, layers, weatherGrid }, view) => {
    const visibleBays = currentField.bays.filter(({ grid }) => isGridInView(grid, view));
    const inputs = [timeMs, layers, weatherGrid, visibleBays.length, ...visibleBays];
    const sampledBounds = getSampledBounds(view);
    const isChanged = inputs.some((input, index) => input !== previousInputs[index]);
    const isViewCovered = !validBounds || containsBounds(validBounds, sampledBounds);
    if (timeMs === null || (!isChanged && isViewCovered)) return layer;
    previousInputs = inputs;
    if (layers.weatherLayer === 'none' || weatherGrid === null) {
      // A scrub evaluates only the view. The first move after it evaluates the rest, once.
      validBounds = isChanged ? sampledBounds : undefined;
      layer = createCurrentLayer(currentField, visibleBays, timeMs, layers, validBounds);
    } else {
      validBounds = undefined;
      weatherSources ??= createWeatherSources();
      layer = createWeatherLayer(weatherSources, visibleBays, weatherGrid, timeMs, layers);
    }
    return layer;
  };
}
