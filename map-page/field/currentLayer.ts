import type { CurrentMode, MapLayers } from '@/map/protocol/messages';
import { getCurrent } from '@/prediction/current';
import {
  sampleCurrentField,
  updateCurrentField,
  type CurrentField,
} from '@/prediction/currentField';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { formatSpeedValue } from '@/units/speed';

import { convertWorldToPosition } from '../geometry/mercator';
import { CURRENT_ARROWS, DIRECTION_ARROWS } from '../overlay/arrowStyles';
import { createNodeColorField } from './colorField';
import { CURRENT_SCALE } from './colorScales';
import type { WaterLayer } from './waterLayer';

const VECTOR_STYLES: Record<CurrentMode, WaterLayer['vectorStyle']> = {
  arrows: CURRENT_ARROWS,
  color: DIRECTION_ARROWS,
  flow: 'flow',
};

/** Updates `field` to `timeMs`. The layer reads it, so it is valid until the next update. */
export function createCurrentLayer(
  field: CurrentField,
  timeMs: number,
  { currentMode, speedUnit }: MapLayers,
): WaterLayer {
  updateCurrentField(field, timeMs);
  const coloredBays = currentMode === 'arrows' ? [] : field.bays;
  return {
    colorFields: coloredBays.map(({ eastMps, northMps }, bayIndex) =>
      createNodeColorField(field.model, bayIndex, CURRENT_SCALE, (node) =>
        Math.sqrt(eastMps[node] ** 2 + northMps[node] ** 2),
      ),
    ),
    getVelocity(world) {
      const velocity = { eastMps: 0, northMps: 0 };
      return sampleCurrentField(field, convertWorldToPosition(world), velocity) ? velocity : null;
    },
    vectorStyle: VECTOR_STYLES[currentMode],
    formatValue(position) {
      // The same prediction as Site Detail's, so that the two always agree.
      const point = getPredictionPoint(field.model, position);
      if (!point) return null;
      const current = getCurrent(point, timeMs);
      return current.isDry ? 'dry' : formatSpeedValue(current.speedMps, speedUnit);
    },
    hasReadouts: false,
  };
}
