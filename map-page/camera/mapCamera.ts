import type { BBox } from 'geojson';
import { LngLat, type Map as MapLibreMap } from 'maplibre-gl';

import type { MapCamera } from '@/map/protocol/messages';

import { createView, type View } from '../geometry/mercator';
import { constrainCamera } from './cameraLimits';

const MOVE_DURATION_MS = 450;
/** Keeps the shoreline that closes the land at the edge of the data off the screen. */
const EDGE_MARGIN_PX = 2;

export function getCamera(map: MapLibreMap): MapCamera {
  const { lat, lng } = map.getCenter();
  return { lat, lon: lng, zoom: map.getZoom() };
}

/** The map fills the window. Reading the window's size forces no layout. */
export function getView(map: MapLibreMap): View {
  return createView(getCamera(map), window.innerWidth, window.innerHeight);
}

export function confineCamera(map: MapLibreMap, bounds: BBox): void {
  map.setTransformConstrain(({ lat, lng }, zoom) => {
    const width = window.innerWidth + 2 * EDGE_MARGIN_PX;
    const height = window.innerHeight + 2 * EDGE_MARGIN_PX;
    const camera = constrainCamera({ lat, lon: lng, zoom }, bounds, width, height);
    return { center: new LngLat(camera.lon, camera.lat), zoom: camera.zoom };
  });
}

export function moveCamera(map: MapLibreMap, camera: MapCamera, isAnimated: boolean): void {
  const target = { center: new LngLat(camera.lon, camera.lat), zoom: camera.zoom };
  if (isAnimated) map.easeTo({ ...target, duration: MOVE_DURATION_MS });
  else map.jumpTo(target);
}
