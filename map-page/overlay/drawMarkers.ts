import type { MapUserPosition } from '@/map/protocol/messages';
import { applyOpacity, type Palette } from '@/ui/palette';

import { clamp } from '../geometry/clamp';
import {
  convertMetresToPixels,
  convertToScreen,
  convertPositionToWorld,
  type Point,
  type View,
} from '../geometry/mercator';
import type { PlacedLabel } from '../labels/labelLayout';
import { DOT_RADIUS_PX, type SpotDot } from '../labels/spotDots';

/** Track points closer together than this on the screen are not drawn. */
const MIN_TRACK_STEP_PX = 2;

function drawCircle(
  context: CanvasRenderingContext2D,
  { x, y }: Point,
  radiusPx: number,
  color: string,
): void {
  context.beginPath();
  context.arc(x, y, radiusPx, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.fill();
}

/** Sites are round and the user's spots are diamonds, so shape tells them apart as well as colour. */
export function drawSpotDots(
  context: CanvasRenderingContext2D,
  dots: SpotDot[],
  zoom: number,
  palette: Palette,
): void {
  // Full-size dots would hide the Heads in the overview.
  const radiusPx = DOT_RADIUS_PX * clamp(zoom / 5 - 0.9, 0.7, 1);
  for (const { spot, screen, isSelected } of dots) {
    if (isSelected) {
      drawCircle(context, screen, radiusPx + 4, palette.card);
      drawCircle(context, screen, radiusPx + 3, palette.accent);
    }
    if (spot.kind === 'site') {
      drawCircle(context, screen, radiusPx, palette.card);
      drawCircle(context, screen, 0.7 * radiusPx, palette.text);
      continue;
    }
    context.beginPath();
    context.moveTo(screen.x, screen.y - radiusPx);
    context.lineTo(screen.x + radiusPx, screen.y);
    context.lineTo(screen.x, screen.y + radiusPx);
    context.lineTo(screen.x - radiusPx, screen.y);
    context.closePath();
    context.fillStyle = palette.accent;
    context.fill();
    context.lineWidth = 2;
    context.strokeStyle = palette.card;
    context.stroke();
  }
}

/** Joins each pill to its dot, since a neighbouring dot may be as close to the pill. */
export function drawLeaderLines(
  context: CanvasRenderingContext2D,
  dots: SpotDot[],
  labels: PlacedLabel[],
  palette: Palette,
): void {
  context.beginPath();
  for (const { targetId, frame } of labels) {
    const dot = targetId === undefined ? undefined : dots.find(({ spot }) => spot.id === targetId);
    if (!dot) continue;
    const { x, y } = dot.screen;
    context.moveTo(x, y);
    context.lineTo(
      clamp(x, frame.x, frame.x + frame.width),
      clamp(y, frame.y, frame.y + frame.height),
    );
  }
  context.lineCap = 'butt';
  strokeWithCasing(context, 1.25, palette.text, applyOpacity(palette.card, 0.6));
}

export function drawTappedPoint(
  context: CanvasRenderingContext2D,
  screen: Point,
  palette: Palette,
): void {
  context.beginPath();
  context.arc(screen.x, screen.y, 10, 0, 2 * Math.PI);
  strokeWithCasing(context, 2, palette.text, palette.card);
  drawCircle(context, screen, 3.5, palette.card);
  drawCircle(context, screen, 2, palette.text);
}

export function drawUserPosition(
  context: CanvasRenderingContext2D,
  view: View,
  position: MapUserPosition,
  palette: Palette,
): void {
  const screen = convertToScreen(view, convertPositionToWorld(position));
  const accuracyPx = convertMetresToPixels(view, position.accuracyM ?? 0, position.lat);
  drawCircle(context, screen, Math.max(accuracyPx, 17), applyOpacity(palette.accent, 0.2));
  drawCircle(context, screen, 10, '#00000026');
  drawCircle(context, screen, 9, '#FFFFFF');
  drawCircle(context, screen, 6.5, palette.flood);
}

/** Draws `segments`, which are in world coordinates. */
export function drawTrack(
  context: CanvasRenderingContext2D,
  view: View,
  segments: Point[][],
  palette: Palette,
): void {
  const minStep = MIN_TRACK_STEP_PX / view.scale;
  context.beginPath();
  for (const segment of segments) {
    let previous = segment[0];
    if (!previous) continue;
    const start = convertToScreen(view, previous);
    context.moveTo(start.x, start.y);
    for (const point of segment) {
      const step = Math.abs(point.x - previous.x) + Math.abs(point.y - previous.y);
      if (step < minStep && point !== segment[segment.length - 1]) continue;
      const { x, y } = convertToScreen(view, point);
      context.lineTo(x, y);
      previous = point;
    }
  }
  strokeWithCasing(context, 3.5, palette.track, palette.card);
}

function strokeWithCasing(
  context: CanvasRenderingContext2D,
  widthPx: number,
  color: string,
  casingColor: string,
): void {
  context.lineWidth = widthPx + 3;
  context.strokeStyle = casingColor;
  context.stroke();
  context.lineWidth = widthPx;
  context.strokeStyle = color;
  context.stroke();
}
