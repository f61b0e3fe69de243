import type { ScreenRectangle } from '@/map/protocol/messages';
import { RIP_SITE } from '@/prediction/sites';

import type { Point } from '../geometry/mercator';
import { createCenteredRectangle, getDistanceToRectangle } from '../geometry/rectangles';
import type { LabelCandidate, PlacedLabel } from './labelLayout';
import type { LabelContent, LabelMeasurer, LabelSize } from './labelStyles';
import { DOT_RADIUS_PX, type SpotDot } from './spotDots';

/** Half of a 44 pt touch target. */
const TOUCH_RADIUS_PX = 22;
const MIN_PILL_ZOOM = 8.7;
const PILL_OFFSET_PX = DOT_RADIUS_PX + 5;

/** Lists the frames to the right, left, top and bottom of `anchor`, then those at its corners. */
export function listFramesAround(
  anchor: Point,
  { width, height }: LabelSize,
  offsetPx: number,
): ScreenRectangle[] {
  const [shiftX, shiftY] = [width / 2 + offsetPx, height / 2 + offsetPx];
  const cornerShiftX = width / 2 - height / 2;
  return [
    [shiftX, 0],
    [-shiftX, 0],
    [0, -shiftY],
    [0, shiftY],
    [cornerShiftX, -shiftY],
    [-cornerShiftX, -shiftY],
    [cornerShiftX, shiftY],
    [-cornerShiftX, shiftY],
  ].map(([x, y]) => createCenteredRectangle({ x: anchor.x + x, y: anchor.y + y }, width, height));
}

/** In the overview, a pill for every site would cover the bays. */
export function hasPill({ spot, isSelected }: SpotDot, zoom: number): boolean {
  const isProminent =
    isSelected || spot.id === RIP_SITE.id || (spot.kind === 'site' && spot.isFollowed);
  return isProminent || zoom >= MIN_PILL_ZOOM;
}

export function createPillCandidate(
  { spot, screen, isSelected }: SpotDot,
  value: string | undefined,
  measureLabel: LabelMeasurer,
  getCoverCost: LabelCandidate['getCoverCost'],
): LabelCandidate {
  const style = isSelected ? 'selectedPill' : 'pill';
  const content: LabelContent = { style, text: spot.name, value };
  const frames = listFramesAround(screen, measureLabel(content), PILL_OFFSET_PX);
  const key = `spot:${spot.id}`;
  return { ...content, key, frames, getCoverCost, gapPx: 3, targetId: spot.id };
}

/** Returns the site or spot whose dot or pill is nearest to `screen`, within a thumb's reach. */
export function findTargetId(screen: Point, dots: SpotDot[], labels: PlacedLabel[]): string | null {
  let targetId: string | null = null;
  let nearestPx = Infinity;
  function considerTarget(id: string, distancePx: number, maxDistancePx: number): void {
    if (distancePx > maxDistancePx || distancePx >= nearestPx) return;
    targetId = id;
    nearestPx = distancePx;
  }

  for (const { targetId: id, frame } of labels) {
    if (id === undefined) continue;
    considerTarget(id, getDistanceToRectangle(screen, frame), TOUCH_RADIUS_PX - frame.height / 2);
  }
  for (const dot of dots) {
    const distancePx = Math.hypot(screen.x - dot.screen.x, screen.y - dot.screen.y);
    considerTarget(dot.spot.id, distancePx - DOT_RADIUS_PX, TOUCH_RADIUS_PX - DOT_RADIUS_PX);
  }
  return targetId;
}
