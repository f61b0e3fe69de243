import type { AppMessage, MapCamera, MapViewport } from '@/map/protocol/messages';

import {
  convertScaleToZoom,
  convertToScreen,
  convertZoomToScale,
  convertPositionToWorld,
  convertWorldToPosition,
  type Point,
  type View,
} from '../geometry/mercator';
import {
  createCenteredRectangle,
  doRectanglesOverlap,
  isRectangleInside,
} from '../geometry/rectangles';
import { getUncoveredArea } from '../geometry/uncoveredArea';

export type CameraCommand = Extract<
  AppMessage,
  { type: 'centerOn' | 'revealPosition' | 'fitBounds' }
>;

/** Clear space around a revealed position or fitted bounds. */
const MARGIN_PX = 44;
const MAX_FIT_ZOOM = 14;

/** Returns the camera that carries out `command`, or null if the map need not move. */
export function getTargetCamera(
  command: CameraCommand,
  view: View,
  viewport: MapViewport,
): MapCamera | null {
  const area = getUncoveredArea(view, viewport);

  function centerInArea({ x, y }: Point, zoom: number): MapCamera {
    const offsetPx = view.height / 2 - (area.y + area.height / 2);
    return { ...convertWorldToPosition({ x, y: y + offsetPx / convertZoomToScale(zoom) }), zoom };
  }

  if (command.type === 'fitBounds') {
    const { south, west, north, east } = command.bounds;
    const topLeft = convertPositionToWorld({ lat: north, lon: west });
    const bottomRight = convertPositionToWorld({ lat: south, lon: east });
    const scale = Math.min(
      Math.max(area.width - 2 * MARGIN_PX, 1) / Math.abs(bottomRight.x - topLeft.x),
      Math.max(area.height - 2 * MARGIN_PX, 1) / Math.abs(bottomRight.y - topLeft.y),
    );
    const center = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
    return centerInArea(center, Math.min(convertScaleToZoom(scale), MAX_FIT_ZOOM));
  }

  const world = convertPositionToWorld(command.position);
  if (command.type === 'centerOn') {
    return centerInArea(world, Math.max(view.zoom, command.minZoom ?? 0));
  }

  const frame = createCenteredRectangle(convertToScreen(view, world), 2 * MARGIN_PX, 2 * MARGIN_PX);
  const isVisible =
    isRectangleInside(frame, area) &&
    !viewport.controlFrames.some((control) => doRectanglesOverlap(frame, control));
  return isVisible ? null : centerInArea(world, view.zoom);
}
