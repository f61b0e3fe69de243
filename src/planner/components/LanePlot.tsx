import { memo, type ReactElement, useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { sampleCurrentCurve } from '@/prediction/current';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';
import { usePalette } from '@/ui/theme';

import { getSpanFraction, type PlanDay } from '../planDay';
import { LONG_WINDOW_MS, type PlannedWindow } from '../plannedWindows';
import { createRibbonPath } from '../streamRibbon';

export const PLOT_HEIGHT = 24;
export const STREAM_OPACITY = 0.6;
export const UNMATCHED_OPACITY = 0.3;
const OUTLINE_WIDTH = 1;
const MIN_WINDOW_WIDTH = 3;
const CURVE_STEP_MS = 12 * MINUTE_MS;

interface LanePlotProps {
  point: PredictionPoint;
  day: PlanDay;
  windows: PlannedWindow[];
  width: number;
}

/** 1 up to an hour, falling to 0 for a long window, so that weak sites do not dominate the chart. */
function getEmphasis(durationMs: number): number {
  return Math.min(1, Math.max(0, (LONG_WINDOW_MS - durationMs) / (LONG_WINDOW_MS - HOUR_MS)));
}

/** The streams as a ribbon that narrows at each slack, and the windows to scale. */
export const LanePlot = memo(function LanePlot({
  point,
  day,
  windows,
  width,
}: LanePlotProps): ReactElement {
  const palette = usePalette();
  const [floodPath, ebbPath] = useMemo(() => {
    const curve = sampleCurrentCurve(point, day.startTimeMs, day.endTimeMs, CURVE_STEP_MS);
    return [
      createRibbonPath(curve, 1, width, PLOT_HEIGHT),
      createRibbonPath(curve, -1, width, PLOT_HEIGHT),
    ];
  }, [point, day, width]);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Path d={floodPath} fill={palette.flood} fillOpacity={STREAM_OPACITY} />
      <Path d={ebbPath} fill={palette.ebb} fillOpacity={STREAM_OPACITY} />
      {windows.map(({ span, durationMs, isMatch }) => {
        const startX = getSpanFraction(day, span.startTimeMs) * width;
        const endX = getSpanFraction(day, span.endTimeMs) * width;
        const barWidth = Math.max(MIN_WINDOW_WIDTH, endX - startX);
        const emphasis = getEmphasis(durationMs);
        const barHeight = PLOT_HEIGHT * (0.6 + 0.4 * emphasis);
        const color = isMatch ? palette.slack : palette.secondaryText;
        return (
          <Rect
            key={span.startTimeMs}
            x={(startX + endX - barWidth + OUTLINE_WIDTH) / 2}
            y={(PLOT_HEIGHT - barHeight + OUTLINE_WIDTH) / 2}
            width={barWidth - OUTLINE_WIDTH}
            height={barHeight - OUTLINE_WIDTH}
            rx={Math.min(5, barWidth / 2)}
            opacity={isMatch ? 1 : UNMATCHED_OPACITY}
            fill={color}
            fillOpacity={0.2 + 0.8 * emphasis}
            stroke={color}
            strokeWidth={OUTLINE_WIDTH}
          />
        );
      })}
    </Svg>
  );
});
