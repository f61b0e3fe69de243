import { Map as MapLibreMap, type SourceSpecification } from 'maplibre-gl';

import { CONTOUR_COLORS } from '@/map/protocol/legends';
import type { MapLayers } from '@/map/protocol/messages';

import { createBaseLayers, STIPPLE_IMAGE_ID } from './baseLayers';
import type { BaseMapData } from './baseMapData';

const SOURCE_IDS = [
  'land',
  'depthBands',
  'contours',
  'estimatedAreas',
  'dryingBanks',
  'seabed',
  'structures',
] as const;

/** Tiles of this zoom resolve about 1 m, finer than the data, so deeper zooms reuse them. */
const MAX_TILE_ZOOM = 12;

export function createBaseMap(
  container: HTMLElement,
  data: BaseMapData,
  layers: MapLayers,
): MapLibreMap {
  const sources = Object.fromEntries(
    SOURCE_IDS.map((id): [string, SourceSpecification] => [
      id,
      { type: 'geojson', data: data[id], maxzoom: MAX_TILE_ZOOM, buffer: 16, tolerance: 0.15 },
    ]),
  );
  const map = new MapLibreMap({
    container,
    style: { version: 8, sources, layers: createBaseLayers(layers), transition: { duration: 0 } },
    canvasContextAttributes: { contextType: 'webgl2' },
    validateStyle: false,
    attributionControl: false,
    renderWorldCopies: false,
    dragRotate: false,
    touchPitch: false,
    boxZoom: false,
    maxPitch: 0,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('styleimagemissing', () => {
    map.addImage(STIPPLE_IMAGE_ID, createStippleImage(), { pixelRatio: 4 });
  });
  return map;
}

/** Returns a function that applies the scheme and visibility of `layers` once the style is loaded. */
export function createLayerUpdater(map: MapLibreMap): (layers: MapLayers) => void {
  let latestLayers: MapLayers | undefined;
  let isStyleLoaded = false;

  function applyLayers(): void {
    if (!latestLayers || !isStyleLoaded) return;
    for (const { id, paint = {}, layout } of createBaseLayers(latestLayers)) {
      if (layout?.visibility) map.setLayoutProperty(id, 'visibility', layout.visibility);
      for (const [name, value] of Object.entries(paint)) map.setPaintProperty(id, name, value);
    }
  }

  map.on('webglcontextlost', () => (isStyleLoaded = false));
  map.on('style.load', () => {
    isStyleLoaded = true;
    applyLayers();
  });
  return (layers) => {
    latestLayers = layers;
    applyLayers();
  };
}

/** Draws one repeat of the staggered dots that mark estimated depths. */
function createStippleImage(): ImageData {
  const size = 32;
  const context = new OffscreenCanvas(size, size).getContext('2d')!;
  context.fillStyle = CONTOUR_COLORS.light;
  for (const center of [size / 4, (3 * size) / 4]) {
    context.beginPath();
    context.arc(center, center, 2, 0, 2 * Math.PI);
    context.fill();
  }
  return context.getImageData(0, 0, size, size);
}
