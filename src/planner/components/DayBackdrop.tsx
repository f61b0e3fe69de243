import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { usePalette } from '@/ui/theme';

import { getSpanFraction, type PlanDay } from '../planDay';

/** The distance of `timeMs` from the left edge of a view that spans `day`. */
export function getDayOffset(day: PlanDay, timeMs: number): DimensionValue {
  return `${getSpanFraction(day, timeMs) * 100}%`;
}

/** Night and the hour lines, drawn behind a row so that they run down the chart. */
export function DayBackdrop({ day }: { day: PlanDay }): ReactElement {
  const palette = usePalette();
  const night = { backgroundColor: palette.night };
  return (
    <View style={styles.backdrop}>
      <View
        style={[styles.band, night, { left: 0, width: getDayOffset(day, day.sunriseTimeMs) }]}
      />
      <View style={[styles.band, night, { left: getDayOffset(day, day.sunsetTimeMs), right: 0 }]} />
      {day.ticks.map(({ timeMs }) => (
        <View
          key={timeMs}
          style={[
            styles.band,
            styles.hourLine,
            { left: getDayOffset(day, timeMs), backgroundColor: palette.separator },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  band: { position: 'absolute', top: 0, bottom: 0 },
  hourLine: { width: StyleSheet.hairlineWidth },
});
