import type { ScreenRectangle } from '@/map/protocol/messages';

import type { Point } from '../geometry/mercator';
import { doRectanglesOverlap, isRectangleInside } from '../geometry/rectangles';
import type { LabelContent } from './labelStyles';

export interface LabelCandidate extends LabelContent {
  /** Identifies the label from one frame to the next. */
  key: string;
  /** The frames that the label may take, best first. For rotated text, its bounding box. */
  frames: ScreenRectangle[];
  /** Frames that lie more on this surface go before the others. */
  preferredSurface?: 'land' | 'water';
  /** Clear space that the label needs around itself. */
  gapPx: number;
  angleRad?: number;
  /** The site or spot that a tap on the label opens. */
  targetId?: string;
}

export interface PlacedLabel extends LabelCandidate {
  frame: ScreenRectangle;
  frameIndex: number;
}

export interface LabelSpace {
  area: ScreenRectangle;
  obstacles: ScreenRectangle[];
  isOnLand(screen: Point): boolean;
}

/** Where a frame is tested for land, as fractions of its width. */
const SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

function findBestFrameIndex(
  { frames, preferredSurface }: LabelCandidate,
  isFree: (frame: ScreenRectangle) => boolean,
  isOnLand: LabelSpace['isOnLand'],
): number {
  if (!preferredSurface) return frames.findIndex(isFree);
  const scores = frames.map((frame) => {
    if (!isFree(frame)) return -1;
    const y = frame.y + frame.height / 2;
    return SAMPLE_FRACTIONS.filter(
      (fraction) =>
        isOnLand({ x: frame.x + fraction * frame.width, y }) === (preferredSurface === 'land'),
    ).length;
  });
  const bestScore = Math.max(...scores);
  return bestScore < 0 ? -1 : scores.indexOf(bestScore);
}

/**
 * Gives each candidate, in order, its best frame that lies inside `area` and is clear of
 * `obstacles` and of the labels before it. A candidate without such a frame is left out.
 * A label keeps the frame that it had in `previousLabels` while that is free, so it does not jump
 * from side to side during a pan.
 */
export function placeLabels(
  candidates: LabelCandidate[],
  { area, obstacles, isOnLand }: LabelSpace,
  previousLabels: PlacedLabel[],
): PlacedLabel[] {
  const previousIndexes = new Map(previousLabels.map(({ key, frameIndex }) => [key, frameIndex]));
  const labels: PlacedLabel[] = [];
  for (const candidate of candidates) {
    const { frames, gapPx, key } = candidate;
    const isFree = (frame: ScreenRectangle): boolean =>
      isRectangleInside(frame, area) &&
      !obstacles.some((obstacle) => doRectanglesOverlap(frame, obstacle)) &&
      !labels.some((label) => doRectanglesOverlap(frame, label.frame, gapPx));

    const previousIndex = previousIndexes.get(key);
    const frameIndex =
      previousIndex !== undefined && isFree(frames[previousIndex])
        ? previousIndex
        : findBestFrameIndex(candidate, isFree, isOnLand);
    if (frameIndex >= 0) labels.push({ ...candidate, frame: frames[frameIndex], frameIndex });
  }
  return labels;
}
