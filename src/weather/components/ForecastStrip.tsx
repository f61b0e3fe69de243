import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conditions } from '@/prediction/weather/conditions';
import { useSettings } from '@/settings/settingsStore';
import { HOUR_MS } from '@/time/durations';
import { type DayRange, getTimeOfDay, type TimeOfDay } from '@/time/melbourneTime';
import { AppText } from '@/ui/AppText';
import { DirectionArrow } from '@/ui/DirectionArrow';
import { applyOpacity } from '@/ui/palette';
import { SwatchLegend } from '@/ui/SwatchLegend';
import { GUTTER, usePalette } from '@/ui/theme';
import { convertKnotsToMps, formatSpeedValue } from '@/units/speed';

import {
  getMissingHourColor,
  HourBar,
  HourLabel,
  HourLane,
  type HourSlot,
  PEAK_OPACITY,
} from './HourLane';

interface ForecastStripProps {
  hours: Conditions[];
  dayRange: DayRange;
}

const WIND_BAR_HEIGHT = 48;
const WAVE_BAR_HEIGHT = 28;
const STORM_BAR_HEIGHTS = { low: 0, moderate: 7, high: 14 } as const;
const LABEL_HEIGHT = 18;
/** Lower bounds of the scales, so that a light day is not drawn as tall as a gale. */
const MIN_WIND_SCALE_MPS = convertKnotsToMps(25);
const MIN_WAVE_SCALE_M = 1.5;
const AXIS_LABELS: Record<TimeOfDay, string> = {
  '06:00': '6 am',
  '12:00': 'noon',
  '18:00': '6 pm',
};

function listSlots(hours: Conditions[], { startTimeMs, endTimeMs }: DayRange): HourSlot[] {
  return Array.from({ length: (endTimeMs - startTimeMs) / HOUR_MS }, (_, index) => {
    const timeMs = startTimeMs + index * HOUR_MS;
    const conditions = hours.find((hour) => hour.timeMs === timeMs) ?? null;
    return { timeMs, conditions, isLabelled: index % 3 === 1 };
  });
}

function LaneTitle({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppText variant="caption" color="secondaryText" isBold style={styles.title}>
      {children}
    </AppText>
  );
}

/**
 * One bar an hour across the card's full width, on the time axis of the day curve. It is hidden
 * from screen readers, because the table holds the same values.
 */
export function ForecastStrip({ hours, dayRange }: ForecastStripProps): ReactElement {
  const palette = usePalette();
  const { speedUnit } = useSettings();
  const slots = listSlots(hours, dayRange);
  const windScaleMps = Math.max(
    MIN_WIND_SCALE_MPS,
    ...hours.flatMap(({ wind, gustMps }) => [wind?.speedMps ?? 0, gustMps ?? 0]),
  );
  const waveScaleM = Math.max(MIN_WAVE_SCALE_M, ...hours.map(({ waves }) => waves?.heightM ?? 0));
  const legendItems = [
    { label: 'Gusts', color: applyOpacity(palette.secondaryText, PEAK_OPACITY) },
    hours.some(({ isWindAgainstCurrent }) => isWindAgainstCurrent) && {
      label: 'Against current',
      color: palette.danger,
    },
    hours.length < slots.length && { label: 'No forecast', color: getMissingHourColor(palette) },
  ].filter((item) => item !== false);

  function renderWind(conditions: Conditions, isLabelled: boolean): ReactNode {
    const { wind, gustMps, isWindAgainstCurrent } = conditions;
    if (!wind) return <HourLabel text="?" />;
    const color = isWindAgainstCurrent ? 'danger' : 'secondaryText';
    return (
      <>
        {isLabelled && (
          <View style={styles.windLabel}>
            <DirectionArrow directionDeg={wind.fromDeg + 180} color="text" size={14} />
            <HourLabel text={formatSpeedValue(wind.speedMps, speedUnit, 0)} />
          </View>
        )}
        <HourBar
          color={palette[color]}
          height={(wind.speedMps / windScaleMps) * WIND_BAR_HEIGHT}
          peakHeight={((gustMps ?? 0) / windScaleMps) * WIND_BAR_HEIGHT}
        />
      </>
    );
  }

  function renderWaves(
    { waves, isWindAgainstCurrent }: Conditions,
    isLabelled: boolean,
  ): ReactNode {
    if (!waves) return <HourLabel text="?" />;
    return (
      <>
        {isLabelled && (
          <View style={styles.waveLabel}>
            <HourLabel text={waves.heightM.toFixed(1)} />
          </View>
        )}
        <HourBar
          color={isWindAgainstCurrent ? palette.danger : palette.secondaryText}
          height={(waves.heightM / waveScaleM) * WAVE_BAR_HEIGHT}
        />
      </>
    );
  }

  function renderStormRisk({ stormRisk }: Conditions): ReactNode {
    if (!stormRisk) return <HourLabel text="?" />;
    const color = stormRisk === 'low' ? palette.secondaryText : palette.warning;
    return <HourBar color={color} height={STORM_BAR_HEIGHTS[stormRisk]} />;
  }

  return (
    <View aria-hidden style={styles.strip}>
      <LaneTitle>Wind and gusts, {speedUnit}</LaneTitle>
      <HourLane
        slots={slots}
        height={WIND_BAR_HEIGHT + 2 * LABEL_HEIGHT + 4}
        patternHeight={WIND_BAR_HEIGHT}
        renderHour={renderWind}
      />
      <LaneTitle>Waves, m</LaneTitle>
      <HourLane
        slots={slots}
        height={WAVE_BAR_HEIGHT + LABEL_HEIGHT + 4}
        patternHeight={WAVE_BAR_HEIGHT}
        renderHour={renderWaves}
      />
      <LaneTitle>Storm risk, not a warning</LaneTitle>
      <HourLane slots={slots} height={LABEL_HEIGHT} renderHour={renderStormRisk} />
      <View style={styles.axis}>
        {slots.map(({ timeMs }) => (
          <View key={timeMs} style={styles.axisSlot}>
            {getTimeOfDay(timeMs) in AXIS_LABELS && (
              <View style={styles.axisTick}>
                <HourLabel text={AXIS_LABELS[getTimeOfDay(timeMs)]} color="secondaryText" />
              </View>
            )}
          </View>
        ))}
      </View>
      <SwatchLegend items={legendItems} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingTop: 4 },
  title: { paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 4 },
  windLabel: { flex: 1, alignItems: 'center', paddingTop: 3 },
  waveLabel: { flex: 1, paddingTop: 2 },
  axis: { flexDirection: 'row', paddingTop: 4, paddingBottom: 8 },
  axisSlot: { flex: 1 },
  axisTick: { width: 0, alignItems: 'center' },
});
