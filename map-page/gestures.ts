import type { Map as MapLibreMap } from 'maplibre-gl';

import { postToApp } from './bridge';
import { getView } from './camera/mapCamera';
import type { LandTest } from './geometry/landMask';
import { convertToWorld, convertWorldToPosition, type Point } from './geometry/mercator';

const LONG_PRESS_DELAY_MS = 500;
const LONG_PRESS_TOLERANCE_PX = 10;
/** A tap on open map waits this long, in case it is the first half of a double tap to zoom. */
const DOUBLE_TAP_DELAY_MS = 250;

/** Reports taps and long presses on the map to the app. */
export function listenToGestures(
  map: MapLibreMap,
  isOnLand: LandTest,
  findTargetId: (screen: Point) => string | null,
): void {
  const canvas = map.getCanvas();
  let pressStart: Point = { x: 0, y: 0 };
  let hasLongPressed = false;
  let longPressTimer: number | undefined;
  let tapTimer: number | undefined;

  const cancelLongPress = (): void => window.clearTimeout(longPressTimer);

  function reportLongPress(): void {
    hasLongPressed = true;
    const position = convertWorldToPosition(convertToWorld(getView(map), pressStart));
    postToApp({ type: 'longPress', position });
  }

  canvas.addEventListener('pointerdown', (event) => {
    window.clearTimeout(tapTimer);
    cancelLongPress();
    if (!event.isPrimary) return;
    hasLongPressed = false;
    pressStart = { x: event.clientX, y: event.clientY };
    longPressTimer = window.setTimeout(reportLongPress, LONG_PRESS_DELAY_MS);
  });
  canvas.addEventListener('pointermove', (event) => {
    const distancePx = Math.hypot(event.clientX - pressStart.x, event.clientY - pressStart.y);
    if (distancePx > LONG_PRESS_TOLERANCE_PX) cancelLongPress();
  });
  canvas.addEventListener('pointerup', cancelLongPress);
  canvas.addEventListener('pointercancel', cancelLongPress);
  canvas.addEventListener('contextmenu', (event) => event.preventDefault());

  map.on('dblclick', () => window.clearTimeout(tapTimer));
  map.on('click', ({ point, originalEvent }) => {
    if (hasLongPressed || originalEvent.target !== canvas) return;
    const world = convertToWorld(getView(map), point);
    const targetId = findTargetId(point);
    const tap = { position: convertWorldToPosition(world), targetId, isOnLand: isOnLand(world) };
    const reportTap = (): void => postToApp({ type: 'tap', ...tap });
    if (targetId !== null) reportTap();
    else tapTimer = window.setTimeout(reportTap, DOUBLE_TAP_DELAY_MS);
  });
}
