import { memoiseRecent } from '@/prediction/memoise';

import type { BaseMapData } from '../base/baseMapData';
import type { LandTest } from '../geometry/landMask';
import {
  convertToScreen,
  convertZoomToScale,
  isOnScreen,
  convertPositionToWorld,
  type Point,
  type View,
} from '../geometry/mercator';
import { createCenteredRectangle } from '../geometry/rectangles';
import type { LabelCandidate } from './labelLayout';
import type { LabelMeasurer } from './labelStyles';

interface LineAnchor {
  world: Point;
  /** Between -90° and 90°, so that text along the line is upright. */
  angleRad: number;
}

interface ContourAnchor extends LineAnchor {
  key: string;
  text: string;
}

const SPACING_PX = 240;
const LABEL_LENGTH_PX = 30;
/** The least ratio of chord to arc under a label. */
const MIN_STRAIGHTNESS = 0.96;
/** Keeps depth labels sparse where contours crowd together. */
const GAP_PX = 34;
/** The survey saturates here, so deeper contours are estimates and carry no number. */
const SURVEY_CEILING_M = 40;

/** Finds straight stretches of `labelLength` on `line`, at least `spacing` apart along it. */
export function findLineAnchors(line: Point[], spacing: number, labelLength: number): LineAnchor[] {
  const distances = [0];
  for (let index = 1; index < line.length; index++) {
    const step = Math.hypot(line[index].x - line[index - 1].x, line[index].y - line[index - 1].y);
    distances.push(distances[index - 1] + step);
  }

  let index = 1;
  /** Successive calls must not go back along the line. */
  function advanceTo(distance: number): Point {
    while (distances[index] < distance) index++;
    const fraction = (distance - distances[index - 1]) / (distances[index] - distances[index - 1]);
    const [from, to] = [line[index - 1], line[index]];
    return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
  }

  const anchors: LineAnchor[] = [];
  let distance = spacing / 4;
  while (distance + labelLength < distances[line.length - 1]) {
    const start = advanceTo(distance);
    const world = advanceTo(distance + labelLength / 2);
    const end = advanceTo(distance + labelLength);
    const [dx, dy] = [end.x - start.x, end.y - start.y];
    const isStraight = Math.hypot(dx, dy) >= MIN_STRAIGHTNESS * labelLength;
    if (isStraight) anchors.push({ world, angleRad: Math.atan(dy / dx) });
    distance += isStraight ? spacing : labelLength;
  }
  return anchors;
}

export type ContourLabelSource = (view: View, measureLabel: LabelMeasurer) => LabelCandidate[];

/** Anchors are found once per whole zoom level, so labels stay on their line during a pan. */
export function createContourLabelSource(
  contours: BaseMapData['contours'],
  isOnLand: LandTest,
): ContourLabelSource {
  const getAnchors = memoiseRecent(3, (zoom: number): ContourAnchor[] => {
    const scale = convertZoomToScale(zoom);
    return contours.features.flatMap(({ geometry, properties }, lineIndex) => {
      const { depthM, isEstimated } = properties;
      if (isEstimated && depthM > SURVEY_CEILING_M) return [];
      const line = geometry.coordinates.map(([lon, lat]) => convertPositionToWorld({ lat, lon }));
      const text = `${isEstimated ? '≈' : ''}${depthM} m`;
      return findLineAnchors(line, SPACING_PX / scale, LABEL_LENGTH_PX / scale)
        .filter(({ world }) => !isOnLand(world))
        .map((anchor, index) => ({ ...anchor, text, key: `depth:${zoom}:${lineIndex}:${index}` }));
    });
  });

  return (view, measureLabel) => {
    return getAnchors(Math.round(view.zoom))
      .filter(({ world }) => isOnScreen(view, convertToScreen(view, world)))
      .map(({ world, angleRad, key, text }) => {
        const { width, height } = measureLabel({ style: 'depth', text });
        const side = Math.hypot(width, height);
        const frames = [createCenteredRectangle(convertToScreen(view, world), side, side)];
        return { style: 'depth', text, key, frames, gapPx: GAP_PX, angleRad };
      });
  };
}
