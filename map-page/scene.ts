import type { Map as MapLibreMap } from 'maplibre-gl';

import { UNKNOWN_WEATHER_CLASS } from '@/map/protocol/legends';

import { FIRST_CONTOUR_LAYER_ID } from './base/baseLayers';
import { getView } from './camera/mapCamera';
import type { EmbeddedData } from './embeddedData';
import { createColorFieldLayer, type ColorFieldFrame } from './field/colorFieldLayer';
import { parseHexColor } from './field/colorRamp';
import { EMPTY_WATER_LAYER } from './field/waterLayer';
import { createWaterLayerSource } from './field/waterLayerSource';
import type { LandTest } from './geometry/landMask';
import { createAnnotations, type Annotations } from './labels/annotations';
import { createVectorRenderer, isFlowAnimated } from './overlay/vectorOverlay';
import type { PageState } from './pageState';

export interface Scene {
  /** Redraws from the state in the next frame. Several calls before that frame draw once. */
  requestDraw(): void;
  findTargetId: Annotations['findTargetId'];
}

/**
 * Draws everything that changes with the state. Colour fields are a layer of the map. The overlays
 * are redrawn in each of the map's own frames, so they cannot lag behind a pan.
 */
export function createScene(
  map: MapLibreMap,
  data: EmbeddedData,
  isOnLand: LandTest,
  state: PageState,
): Scene {
  const getWaterLayer = createWaterLayerSource(data);
  const drawVectors = createVectorRenderer(map.getCanvasContainer(), isOnLand);
  const annotations = createAnnotations(map.getCanvasContainer(), data.baseMap, isOnLand);
  let renderedLayer = EMPTY_WATER_LAYER;
  let isStale = false;
  let isFrameRequested = false;
  /** True if `drawOverlays` has run since the previous animation frame. */
  let hasAdvancedFlow = false;

  function getColorFieldFrame(): ColorFieldFrame {
    const view = getView(map);
    renderedLayer = getWaterLayer(state, view);
    const unknownColor = parseHexColor(UNKNOWN_WEATHER_CLASS.colors[state.layers.colorScheme]);
    return { view, fields: renderedLayer.colorFields, unknownColor };
  }

  function drawOverlays(): void {
    const view = getView(map);
    const waterLayer = getWaterLayer(state, view);
    isStale = false;
    drawVectors(state, view, waterLayer, annotations.draw(state, view, waterLayer));
    hasAdvancedFlow = true;
  }

  function drawFrame(): void {
    isFrameRequested = false;
    const view = getView(map);
    const waterLayer = getWaterLayer(state, view);
    const haveColorsChanged =
      waterLayer !== renderedLayer &&
      waterLayer.colorFields.length + renderedLayer.colorFields.length > 0;

    if (haveColorsChanged) map.redraw();
    if (isStale) drawOverlays();
    if (!isFlowAnimated(state, waterLayer)) return;
    if (!hasAdvancedFlow) drawVectors(state, view, waterLayer, []);
    hasAdvancedFlow = false;
    requestFrame();
  }

  function requestFrame(): void {
    if (!isFrameRequested) requestAnimationFrame(drawFrame);
    isFrameRequested = true;
  }

  // MapLibre loads the style again, without custom layers, after a lost WebGL context.
  map.on('style.load', () => {
    map.addLayer(createColorFieldLayer(getColorFieldFrame), FIRST_CONTOUR_LAYER_ID);
  });
  // The map also renders when a tile arrives, which changes nothing in the overlays.
  map.on('move', () => (isStale = true));
  map.on('render', () => isStale && drawOverlays());

  return {
    requestDraw() {
      isStale = true;
      requestFrame();
    },
    findTargetId: annotations.findTargetId,
  };
}
