import type { Position } from '@/prediction/geometry';

import type { ArrowStyle } from '../overlay/arrowStyles';
import type { ColorField } from './colorField';
import type { VectorField } from './vectorField';

/** What the map shows on the water at one instant: the current, or one weather layer. */
export interface WaterLayer {
  colorFields: ColorField[];
  getVelocity: VectorField;
  /** How `getVelocity` is drawn. */
  vectorStyle: ArrowStyle | 'flow' | 'none';
  /** Returns the text for a site's pill or a readout, or null where there is no data. */
  formatValue(position: Position): string | null;
  /** Whether values are also written across the water, and not only at sites and spots. */
  hasReadouts: boolean;
}

export const EMPTY_WATER_LAYER: WaterLayer = {
  colorFields: [],
  getVelocity: () => null,
  vectorStyle: 'none',
  formatValue: () => null,
  hasReadouts: false,
};
