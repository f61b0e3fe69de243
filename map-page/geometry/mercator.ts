import type { MapCamera } from '@/map/protocol/messages';
import { RADIANS_PER_DEGREE, type Position } from '@/prediction/geometry';

/** Web Mercator coordinates from 0 to 1, or CSS pixels. In both, y increases southwards. */
export interface Point {
  x: number;
  y: number;
}

/** The mapping from world coordinates to the screen. The map never rotates or pitches. */
export interface View {
  /** World coordinates of the screen's top left corner. */
  left: number;
  top: number;
  /** CSS pixels per world unit. */
  scale: number;
  zoom: number;
  width: number;
  height: number;
}

const TILE_SIZE_PX = 512;
const EARTH_CIRCUMFERENCE_M = 40_075_017;

export function projectLon(lon: number): number {
  return lon / 360 + 0.5;
}

export function projectLat(lat: number): number {
  return 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function convertPositionToWorld({ lat, lon }: Position): Point {
  return { x: projectLon(lon), y: projectLat(lat) };
}

export function convertWorldToPosition({ x, y }: Point): Position {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}

export function convertZoomToScale(zoom: number): number {
  return TILE_SIZE_PX * 2 ** zoom;
}

export function convertScaleToZoom(scale: number): number {
  return Math.log2(scale / TILE_SIZE_PX);
}

export function convertMetresToPixels(view: View, lengthM: number, lat: number): number {
  return (lengthM * view.scale) / (EARTH_CIRCUMFERENCE_M * Math.cos(lat * RADIANS_PER_DEGREE));
}

export function createView(camera: MapCamera, width: number, height: number): View {
  const scale = convertZoomToScale(camera.zoom);
  const center = convertPositionToWorld(camera);
  return {
    left: center.x - width / 2 / scale,
    top: center.y - height / 2 / scale,
    scale,
    zoom: camera.zoom,
    width,
    height,
  };
}

export function convertToScreen(view: View, world: Point): Point {
  return { x: (world.x - view.left) * view.scale, y: (world.y - view.top) * view.scale };
}

export function convertToWorld(view: View, screen: Point): Point {
  return { x: view.left + screen.x / view.scale, y: view.top + screen.y / view.scale };
}

export function isOnScreen(view: View, { x, y }: Point, marginPx = 0): boolean {
  return (
    x >= -marginPx && x <= view.width + marginPx && y >= -marginPx && y <= view.height + marginPx
  );
}
