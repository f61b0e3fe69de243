import type { ScreenRectangle } from '@/map/protocol/messages';

import type { Point } from '../geometry/mercator';
import { doRectanglesOverlap, isRectangleInside } from '../geometry/rectangles';
import type { LabelContent } from './labelStyles';

export interface LabelCandidate extends LabelContent {
  /** Identifies the label from one frame to the next. */
  key: string;
  /** The frames that the label may take, best first. For rotated text, its bounding box. */
  frames: ScreenRectangle[];
  /** The cost of covering a point of the screen. The free frame that costs least is taken. */
  getCoverCost?(screen: Point): number;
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
}

/** Where a frame's cost is sampled, as fractions of its width. */
const SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

function findBestFrameIndex(
  { frames, getCoverCost }: LabelCandidate,
  isFree: (frame: ScreenRectangle) => boolean,
): number {
  if (!getCoverCost) return frames.findIndex(isFree);
  const costs = frames.map((frame) => {
    if (!isFree(frame)) return Infinity;
    const y = frame.y + frame.height / 2;
    return SAMPLE_FRACTIONS.reduce(
      (cost, fraction) => cost + getCoverCost({ x: frame.x + fraction * frame.width, y }),
      0,
    );
  });
  const minCost = Math.min(...costs);
  return minCost === Infinity ? -1 : costs.indexOf(minCost);
}

/**
 * Gives each candidate, in order, its best frame that lies inside `area` and is clear of
 * `obstacles` and of the labels before it. A candidate without such a frame is left out.
 * A label keeps the frame that it had in `previousLabels` while that is free, so it does not jump
 * from side to side during a pan.
 */
export function placeLabels(
  candidates: LabelCandidate[],
  { area, obstacles }: LabelSpace,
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
        : findBestFrameIndex(candidate, isFree);
    if (frameIndex >= 0) labels.push({ ...candidate, frame: frames[frameIndex], frameIndex });
  }
  return labels;
}
