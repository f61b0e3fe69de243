import type { WaterLayer } from '../field/waterLayer';
import type { LandTest } from '../geometry/landMask';
import { listLatticePoints } from '../geometry/lattice';
import {
  convertToScreen,
  isOnScreen,
  convertWorldToPosition,
  type View,
} from '../geometry/mercator';
import { createCenteredRectangle } from '../geometry/rectangles';
import { WIND_ARROWS } from '../overlay/arrowStyles';
import type { LabelCandidate } from './labelLayout';
import type { LabelMeasurer } from './labelStyles';

/** A power of two times the arrows' spacing, so that each readout takes the place of an arrow. */
const SPACING_PX = 2 * Math.SQRT2 * WIND_ARROWS.spacingPx;

/** Lists the weather layer's values at even intervals over the water. */
export function listReadoutCandidates(
  layer: WaterLayer,
  view: View,
  isOnLand: LandTest,
  measureLabel: LabelMeasurer,
): LabelCandidate[] {
  if (!layer.hasReadouts) return [];
  return listLatticePoints(view, SPACING_PX).flatMap((world) => {
    const screen = convertToScreen(view, world);
    if (!isOnScreen(view, screen) || isOnLand(world)) return [];
    const text = layer.formatValue(convertWorldToPosition(world));
    if (text === null) return [];
    const { width, height } = measureLabel({ style: 'readout', text });
    const frames = [createCenteredRectangle(screen, width, height)];
    return { style: 'readout', text, key: `readout:${world.x}:${world.y}`, frames, gapPx: 6 };
  });
}
