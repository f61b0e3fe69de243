import type { ScreenRectangle } from '@/map/protocol/messages';
import { SECOND_MS } from '@/time/durations';

import type { WaterLayer } from '../field/waterLayer';
import type { LandTest } from '../geometry/landMask';
import type { View } from '../geometry/mercator';
import { getDistanceToRectangle } from '../geometry/rectangles';
import type { PageState } from '../pageState';
import { layOutArrows } from './arrowLayout';
import { drawArrows } from './arrowStyles';
import { drawStreaks } from './drawStreaks';
import { advanceFlow, type Flow } from './flowParticles';
import { createOverlayContext, resetOverlay } from './overlayCanvas';

/** No arrow is centred on or beside one of `labelFrames`. */
export type VectorRenderer = (
  state: PageState,
  view: View,
  waterLayer: WaterLayer,
  labelFrames: ScreenRectangle[],
) => void;

/** After a longer pause the flow resumes where it stopped. */
const MAX_STEP_MS = 50;
const LABEL_GAP_PX = 3;

export function isFlowAnimated(state: PageState, waterLayer: WaterLayer): boolean {
  return waterLayer.vectorStyle === 'flow' && state.isActive && !state.layers.isMotionReduced;
}

/** Creates a canvas in `parent`, and returns the function that draws arrows or flow on it. */
export function createVectorRenderer(parent: HTMLElement, isOnLand: LandTest): VectorRenderer {
  const context = createOverlayContext(parent);
  const flow: Flow = { particles: [], view: null };
  let previousTimeMs = 0;

  return (state, view, waterLayer, labelFrames) => {
    const { vectorStyle, getVelocity } = waterLayer;
    const { colorScheme } = state.layers;

    resetOverlay(context, view);
    if (vectorStyle === 'flow') {
      const timeMs = performance.now();
      const stepMs = Math.min(timeMs - previousTimeMs, MAX_STEP_MS);
      previousTimeMs = timeMs;
      const elapsedS = isFlowAnimated(state, waterLayer) ? stepMs / SECOND_MS : 0;
      drawStreaks(context, advanceFlow(flow, view, getVelocity, isOnLand, elapsedS), colorScheme);
    } else if (vectorStyle !== 'none') {
      const arrows = layOutArrows(view, getVelocity, isOnLand, vectorStyle).filter(({ center }) =>
        labelFrames.every((frame) => getDistanceToRectangle(center, frame) > LABEL_GAP_PX),
      );
      drawArrows(context, arrows, vectorStyle, colorScheme);
    }
  };
}
