import type { CurrentMode, MapLayers } from '@/map/protocol/messages';
import { getCurrent } from '@/prediction/current';
import {
  sampleCurrentField,
  updateCurrentField,
  type BayField,
  type CurrentField,
} from '@/prediction/currentField';
import type { Bounds } from '@/prediction/geometry';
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

/**
 * Updates the `visibleBays` of `field` to `timeMs`, only inside `bounds` if they are given. The
 * layer is valid until the next update.
 */
export function createCurrentLayer(
  field: CurrentField,
  visibleBays: BayField[],
  timeMs: number,
  { currentMode, speedUnit }: MapLayers,
  bounds?: Bounds,
): WaterLayer {
  updateCurrentField({ ...field, bays: visibleBays }, timeMs, bounds);
  const coloredBays = currentMode === 'arrows' ? [] : visibleBays;
  return {
    colorFields: coloredBays.map((bay) =>
      createNodeColorField(field.model, field.bays.indexOf(bay), CURRENT_SCALE, (node) =>
        Math.sqrt(bay.eastMps[node] ** 2 + bay.northMps[node] ** 2),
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
