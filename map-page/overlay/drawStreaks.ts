import type { ColorScheme } from '@/ui/palette';
import { convertKnotsToMps } from '@/units/speed';

import { clamp } from '../geometry/clamp';
import type { Streak } from './flowParticles';

/** White shows on the colour field and on dark water, but not on pale water where little runs. */
const FAST_COLOR = '#FFFFFF';
const SLOW_COLORS: Record<ColorScheme, string> = { light: '#2F6F99', dark: FAST_COLOR };
const MIN_FAST_SPEED_MPS = convertKnotsToMps(0.5);

/** Streaks of similar opacity share a path, which keeps a frame to a few draw calls. */
const OPACITY_LEVEL_COUNT = 6;

/** A bright head and a faint tail show the direction in a still frame too. */
const SEGMENT_STYLES = [
  { end: 'tail', opacity: 0.42, widthPx: 0.85 },
  { end: 'head', opacity: 0.92, widthPx: 1.2 },
] as const;

function strokeStreaks(context: CanvasRenderingContext2D, streaks: Streak[], color: string): void {
  const levels = Array.from({ length: OPACITY_LEVEL_COUNT + 1 }, (): Streak[] => []);
  for (const streak of streaks) {
    const opacity = streak.opacity * clamp(0.4 + 1.3 * streak.speedMps, 0, 1);
    levels[Math.round(opacity * OPACITY_LEVEL_COUNT)].push(streak);
  }

  context.strokeStyle = color;
  for (let level = 1; level <= OPACITY_LEVEL_COUNT; level++) {
    for (const { end, opacity, widthPx } of SEGMENT_STYLES) {
      context.beginPath();
      for (const streak of levels[level]) {
        context.moveTo(streak.middle.x, streak.middle.y);
        context.lineTo(streak[end].x, streak[end].y);
      }
      context.globalAlpha = (opacity * level) / OPACITY_LEVEL_COUNT;
      context.lineWidth = widthPx;
      context.stroke();
    }
  }
  context.globalAlpha = 1;
}

export function drawStreaks(
  context: CanvasRenderingContext2D,
  streaks: Streak[],
  colorScheme: ColorScheme,
): void {
  const slowStreaks = streaks.filter(({ speedMps }) => speedMps < MIN_FAST_SPEED_MPS);
  const fastStreaks = streaks.filter(({ speedMps }) => speedMps >= MIN_FAST_SPEED_MPS);
  strokeStreaks(context, slowStreaks, SLOW_COLORS[colorScheme]);
  strokeStreaks(context, fastStreaks, FAST_COLOR);
}
