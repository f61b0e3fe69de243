import { addProtocol, Map as MapLibreMap, type SourceSpecification } from 'maplibre-gl';

import { CONTOUR_COLORS } from '@/map/protocol/legends';
import type { MapLayers } from '@/map/protocol/messages';

import { createBaseLayers, STIPPLE_IMAGE_ID, TILE_SOURCE_ID } from './baseLayers';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, readTile, type TileSet } from './tileSet';

const TILE_PROTOCOL = 'embedded';

export function createBaseMap(
  container: HTMLElement,
  tileSet: TileSet,
  layers: MapLayers,
): MapLibreMap {
  addProtocol(TILE_PROTOCOL, async ({ url }) => {
    const [zoom, x, y] = url.split('/').slice(-3).map(Number);
    return { data: readTile(tileSet, zoom, x, y) };
  });
  const source: SourceSpecification = {
    type: 'vector',
    tiles: [`${TILE_PROTOCOL}://tiles/{z}/{x}/{y}`],
    minzoom: MIN_TILE_ZOOM,
    maxzoom: MAX_TILE_ZOOM,
  };
  const sources = { [TILE_SOURCE_ID]: source };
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
