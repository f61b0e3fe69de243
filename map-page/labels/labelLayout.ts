import type { ScreenRectangle } from '@/map/protocol/messages';

import { doRectanglesOverlap, isRectangleInside } from '../geometry/rectangles';
import type { LabelContent } from './labelStyles';

export interface LabelCandidate extends LabelContent {
  /** Identifies the label from one frame to the next. */
  key: string;
  /** The frames that the label may take, best first. For rotated text, its bounding box. */
  frames: ScreenRectangle[];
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

/**
 * Gives each candidate, in order, its first frame that lies inside `area` and is clear of
 * `obstacles` and of the labels before it. A candidate without such a frame is left out.
 * A label keeps the frame that it had in `previousLabels` while that is free, so it does not jump
 * from side to side during a pan.
 */
export function placeLabels(
  candidates: LabelCandidate[],
  area: ScreenRectangle,
  obstacles: ScreenRectangle[],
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

    const previousIndex = previousIndexes.get(key) ?? 0;
    const frameIndex = isFree(frames[previousIndex]) ? previousIndex : frames.findIndex(isFree);
    if (frameIndex >= 0) labels.push({ ...candidate, frame: frames[frameIndex], frameIndex });
  }
  return labels;
}
