import type { ColorScheme } from '@/ui/palette';

import { clamp } from '../geometry/clamp';
import type { Streak } from './flowParticles';

const STREAK_COLORS: Record<ColorScheme, string> = { light: '#12344F', dark: '#FFFFFF' };
const MAX_OPACITIES: Record<ColorScheme, number> = { light: 0.7, dark: 0.9 };

/** Streaks of similar opacity share a path, which keeps a frame to a few draw calls. */
const OPACITY_LEVEL_COUNT = 6;

/** Draws each streak with a bright head and a faint tail, so that a still frame shows direction. */
export function drawStreaks(
  context: CanvasRenderingContext2D,
  streaks: Streak[],
  colorScheme: ColorScheme,
): void {
  const levels = Array.from({ length: OPACITY_LEVEL_COUNT + 1 }, (): Streak[] => []);
  for (const streak of streaks) {
    const opacity = streak.opacity * clamp(0.45 + streak.speedMps, 0, 1);
    levels[Math.round(opacity * OPACITY_LEVEL_COUNT)].push(streak);
  }

  function strokeSegments(level: number, end: 'head' | 'tail'): void {
    context.beginPath();
    for (const streak of levels[level]) {
      context.moveTo(streak.middle.x, streak.middle.y);
      context.lineTo(streak[end].x, streak[end].y);
    }
    const opacity = (MAX_OPACITIES[colorScheme] * level) / OPACITY_LEVEL_COUNT;
    context.globalAlpha = end === 'head' ? opacity : 0.42 * opacity;
    context.lineWidth = end === 'head' ? 1.25 : 0.9;
    context.stroke();
  }

  context.strokeStyle = STREAK_COLORS[colorScheme];
  for (let level = 1; level <= OPACITY_LEVEL_COUNT; level++) {
    strokeSegments(level, 'tail');
    strokeSegments(level, 'head');
  }
  context.globalAlpha = 1;
}
