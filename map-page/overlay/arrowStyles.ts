import { CURRENT_SPEED_RAMP } from '@/map/protocol/legends';
import type { ColorScheme } from '@/ui/palette';
import { convertMpsToKnots } from '@/units/speed';

import { mixColors, sampleRamp, type Rgb } from '../field/colorRamp';
import { clamp } from '../geometry/clamp';
import type { Arrow, ArrowGeometry } from './arrowLayout';

export interface ArrowStyle extends ArrowGeometry {
  /** Speeds are rounded to this step before they are coloured. */
  colorStepMps: number;
  getFillColor(speedMps: number, colorScheme: ColorScheme): string;
  getOutlineColor?(speedMps: number, colorScheme: ColorScheme): string;
}

const INK_COLORS: Record<ColorScheme, Rgb> = { light: [16, 38, 58], dark: [255, 255, 255] };
const OUTLINE_INK_FRACTIONS: Record<ColorScheme, number> = { light: 0.38, dark: 0.12 };

function formatColor(color: Rgb, opacity: number): string {
  return `rgb(${color.join(' ')} / ${opacity.toFixed(2)})`;
}

function getSpeedOpacity(speedMps: number): number {
  return clamp(0.5 + convertMpsToKnots(speedMps), 0, 1);
}

/** The arrows mode: length and colour both show the speed. */
export const CURRENT_ARROWS: ArrowStyle = {
  spacingPx: 20,
  colorStepMps: 0.05,
  minSpeedMps: 0.015,
  getLengthPx: (speedMps) => Math.min(4.5 + 11 * Math.sqrt(speedMps), 21),
  getFillColor: (speedMps) =>
    formatColor(sampleRamp(CURRENT_SPEED_RAMP, speedMps), getSpeedOpacity(speedMps)),
  // A darker edge keeps yellow legible on pale water, and a lighter one purple on dark water.
  getOutlineColor: (speedMps, colorScheme) =>
    formatColor(
      mixColors(
        sampleRamp(CURRENT_SPEED_RAMP, speedMps),
        INK_COLORS[colorScheme],
        OUTLINE_INK_FRACTIONS[colorScheme],
      ),
      clamp(convertMpsToKnots(speedMps), 0, 1),
    ),
};

/** Sparse arrows that add the direction to the colour mode. */
export const DIRECTION_ARROWS: ArrowStyle = {
  spacingPx: 28,
  colorStepMps: 0.1,
  minSpeedMps: CURRENT_ARROWS.minSpeedMps,
  getLengthPx: (speedMps) => Math.min(6 + 7 * Math.sqrt(speedMps), 15),
  getFillColor: (speedMps, colorScheme) =>
    formatColor(INK_COLORS[colorScheme], 0.7 * getSpeedOpacity(speedMps)),
};

export const WIND_ARROWS: ArrowStyle = {
  spacingPx: 40,
  colorStepMps: 2,
  minSpeedMps: 0.5,
  getLengthPx: (speedMps) => Math.min(9 + speedMps, 26),
  getFillColor: (_speedMps, colorScheme) => formatColor(INK_COLORS[colorScheme], 0.6),
};

export function drawArrows(
  context: CanvasRenderingContext2D,
  arrows: Arrow[],
  style: ArrowStyle,
  colorScheme: ColorScheme,
): void {
  // Arrows of nearly equal speed share a path, so each colour is computed and set once.
  const groups: Arrow[][] = [];
  for (const arrow of arrows)
    (groups[Math.round(arrow.speedMps / style.colorStepMps)] ??= []).push(arrow);

  context.lineWidth = 0.7;
  groups.forEach((group, step) => {
    context.beginPath();
    for (const { outline } of group) {
      const last = outline[outline.length - 1];
      context.moveTo(last.x, last.y);
      for (const { x, y } of outline) context.lineTo(x, y);
    }
    context.fillStyle = style.getFillColor(step * style.colorStepMps, colorScheme);
    context.fill();
    if (!style.getOutlineColor) return;
    context.strokeStyle = style.getOutlineColor(step * style.colorStepMps, colorScheme);
    context.stroke();
  });
}
