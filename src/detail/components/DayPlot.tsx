import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import type { TimeSpan } from '@/prediction/timeSpan';
import { useLimitMps } from '@/settings/settingsStore';
import type { Daylight } from '@/time/daylight';
import { applyOpacity, type Palette } from '@/ui/palette';
import { usePalette } from '@/ui/theme';

import { AXIS_Y, type ChartScale, PLOT_HEIGHT } from '../chartScale';
import type { DaySummary } from '../daySummary';
import { SpeedLineChart } from './SpeedLineChart';

interface DayPlotProps {
  day: DaySummary;
  daylight: Daylight;
  scale: ChartScale;
}

export function getShadeColors(palette: Palette): Record<'night' | 'dry' | 'window', string> {
  return {
    night: palette.night,
    dry: applyOpacity(palette.shoreline, 0.5),
    window: applyOpacity(palette.slack, 0.24),
  };
}

/** Everything on the day's chart that stays still while the user scrubs. */
export const DayPlot = memo(function DayPlot({ day, daylight, scale }: DayPlotProps): ReactElement {
  const palette = usePalette();
  const limitMps = useLimitMps();
  const { width, getX, getY } = scale;
  const shadeColors = getShadeColors(palette);
  const nightSpans = [
    { startTimeMs: day.startTimeMs, endTimeMs: daylight.sunriseTimeMs },
    { startTimeMs: daylight.sunsetTimeMs, endTimeMs: day.endTimeMs },
  ];

  function renderSpans(spans: TimeSpan[], shade: keyof typeof shadeColors): ReactElement[] {
    return spans.map(({ startTimeMs, endTimeMs }) => (
      <Rect
        key={startTimeMs}
        testID={`${shade}-shade`}
        x={getX(startTimeMs)}
        width={getX(endTimeMs) - getX(startTimeMs)}
        height={PLOT_HEIGHT}
        fill={shadeColors[shade]}
      />
    ));
  }

  return (
    <View aria-hidden style={styles.plot}>
      <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
        {renderSpans(nightSpans, 'night')}
        {renderSpans(day.drySpans, 'dry')}
        {renderSpans(day.windowSpans, 'window')}
        <Line x2={width} y1={AXIS_Y} y2={AXIS_Y} stroke={palette.separator} />
        {[getY(limitMps), getY(-limitMps)].map((y) => (
          <Line
            key={y}
            testID="limit-line"
            x2={width}
            y1={y}
            y2={y}
            stroke={palette.slack}
            strokeOpacity={0.7}
            strokeDasharray="2 4"
          />
        ))}
      </Svg>
      <SpeedLineChart curve={day.curve} scale={scale} />
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
});
