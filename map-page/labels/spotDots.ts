import type { MapSpot } from '@/map/protocol/messages';
import { SITES } from '@/prediction/sites';

import {
  convertToScreen,
  isOnScreen,
  convertPositionToWorld,
  type Point,
  type View,
} from '../geometry/mercator';

export interface ProjectedSpot extends MapSpot {
  world: Point;
}

export interface SpotDot {
  spot: ProjectedSpot;
  screen: Point;
  isSelected: boolean;
}

export const DOT_RADIUS_PX = 6.5;

const MIN_DOT_DISTANCE_PX = 2 * DOT_RADIUS_PX;
/** With more dots than this on the screen, the rest keep `CROWDED_DOT_DISTANCE_PX` apart. */
const CROWDED_DOT_COUNT = 60;
const CROWDED_DOT_DISTANCE_PX = 30;

/** Followed sites come first, then other sites, followed spots and other spots. */
function getPriority({ id, kind, isFollowed }: MapSpot): number {
  const siteIndex = SITES.findIndex((site) => site.id === id);
  const group = (kind === 'site' ? 0 : 2) + (isFollowed ? 0 : 1);
  return group * SITES.length + Math.max(siteIndex, 0);
}

/** Projects `spots` and sorts them by their claim to space on the screen. */
export function prepareSpots(spots: MapSpot[]): ProjectedSpot[] {
  return spots
    .map((spot) => ({ spot, priority: getPriority(spot) }))
    .sort((a, b) => a.priority - b.priority)
    .map(({ spot }) => ({ ...spot, world: convertPositionToWorld(spot) }));
}

/** Lists the dots on the screen in order of priority, without those that an earlier dot crowds. */
export function selectSpotDots(
  spots: ProjectedSpot[],
  selectedId: string | null,
  view: View,
): SpotDot[] {
  const dots: SpotDot[] = [];
  const pointsByCell = new Map<number, Point[]>();
  const getCellKey = ({ x, y }: Point, columnOffset = 0, rowOffset = 0): number =>
    (Math.floor(y / CROWDED_DOT_DISTANCE_PX) + rowOffset) * 1024 +
    (Math.floor(x / CROWDED_DOT_DISTANCE_PX) + columnOffset);

  function hasNeighbour(screen: Point, distancePx: number): boolean {
    for (let offset = 0; offset < 9; offset++) {
      const key = getCellKey(screen, (offset % 3) - 1, Math.floor(offset / 3) - 1);
      for (const { x, y } of pointsByCell.get(key) ?? []) {
        if ((x - screen.x) ** 2 + (y - screen.y) ** 2 < distancePx ** 2) return true;
      }
    }
    return false;
  }

  function addDot(spot: ProjectedSpot): void {
    const screen = convertToScreen(view, spot.world);
    if (!isOnScreen(view, screen, DOT_RADIUS_PX)) return;
    const isCrowded = dots.length >= CROWDED_DOT_COUNT;
    if (hasNeighbour(screen, isCrowded ? CROWDED_DOT_DISTANCE_PX : MIN_DOT_DISTANCE_PX)) return;
    const key = getCellKey(screen);
    pointsByCell.set(key, [...(pointsByCell.get(key) ?? []), screen]);
    dots.push({ spot, screen, isSelected: spot.id === selectedId });
  }

  const selectedSpot = spots.find((spot) => spot.id === selectedId);
  if (selectedSpot) addDot(selectedSpot);
  spots.forEach(addDot);
  return dots;
}
