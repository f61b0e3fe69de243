import { memo, type ReactElement, useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { sampleCurrentCurve } from '@/prediction/current';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import { MINUTE_MS } from '@/time/durations';
import { usePalette } from '@/ui/theme';

import { getSpanFraction, type PlanDay } from '../planDay';
import type { PlannedWindow } from '../plannedWindows';
import { createRibbonPath } from '../streamRibbon';

export const PLOT_HEIGHT = 24;
export const STREAM_OPACITY = 0.5;
export const UNMATCHED_OPACITY = 0.3;
const LONG_WINDOW_OPACITY = 0.28;
const LONG_WINDOW_HEIGHT = 14;
const MIN_WINDOW_WIDTH = 3;
const CURVE_STEP_MS = 12 * MINUTE_MS;

interface LanePlotProps {
  point: PredictionPoint;
  day: PlanDay;
  windows: PlannedWindow[];
  width: number;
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
      {windows.map(({ span, isLong, isMatch }) => {
        const startX = getSpanFraction(day, span.startTimeMs) * width;
        const endX = getSpanFraction(day, span.endTimeMs) * width;
        const barWidth = Math.max(MIN_WINDOW_WIDTH, endX - startX);
        const barHeight = isLong ? LONG_WINDOW_HEIGHT : PLOT_HEIGHT;
        const opacity = isLong ? LONG_WINDOW_OPACITY : 1;
        return (
          <Rect
            key={span.startTimeMs}
            x={(startX + endX - barWidth) / 2}
            y={(PLOT_HEIGHT - barHeight) / 2}
            width={barWidth}
            height={barHeight}
            rx={Math.min(5, barWidth / 2)}
            fill={isMatch ? palette.slack : palette.secondaryText}
            fillOpacity={isMatch ? opacity : Math.min(opacity, UNMATCHED_OPACITY)}
          />
        );
      })}
    </Svg>
  );
});
