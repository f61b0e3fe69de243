import type { BBox } from 'geojson';

import type { MapCamera } from '@/map/protocol/messages';

import { clamp } from '../geometry/clamp';
import {
  convertScaleToZoom,
  convertZoomToScale,
  projectLat,
  projectLon,
  convertPositionToWorld,
  convertWorldToPosition,
} from '../geometry/mercator';

/** The Heads, from Point Lonsdale to Portsea, in the part of a phone's screen above the card. */
export const DEFAULT_CAMERA: MapCamera = { lat: -38.33, lon: 144.672, zoom: 10.6 };

const MAX_ZOOM = 15;

/** The camera's centre stays over the bays and their approaches. */
const CENTER_LIMITS = { west: 144.33, south: -38.75, east: 145.6, north: -37.8 };

/** Returns the nearest camera that is centred on the bays and shows nothing outside `bounds`. */
export function constrainCamera(
  camera: MapCamera,
  bounds: BBox,
  width: number,
  height: number,
): MapCamera {
  const [left, right] = [projectLon(bounds[0]), projectLon(bounds[2])];
  const [top, bottom] = [projectLat(bounds[3]), projectLat(bounds[1])];
  const minZoom = convertScaleToZoom(Math.max(width / (right - left), height / (bottom - top)));
  const zoom = clamp(camera.zoom, minZoom, MAX_ZOOM);
  const halfWidth = width / 2 / convertZoomToScale(zoom);
  const halfHeight = height / 2 / convertZoomToScale(zoom);
  const center = convertPositionToWorld({
    lat: clamp(camera.lat, CENTER_LIMITS.south, CENTER_LIMITS.north),
    lon: clamp(camera.lon, CENTER_LIMITS.west, CENTER_LIMITS.east),
  });
  const position = convertWorldToPosition({
    x: clamp(center.x, left + halfWidth, right - halfWidth),
    y: clamp(center.y, top + halfHeight, bottom - halfHeight),
  });
  return { ...position, zoom };
}
