import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLimitMps, useSettings } from '@/settings/settingsStore';
import { getCalendarDate, getInstantMs } from '@/time/melbourneTime';
import { AppText } from '@/ui/AppText';
import { SwatchLegend } from '@/ui/SwatchLegend';
import { GUTTER, usePalette } from '@/ui/theme';
import { formatSpeedLimit } from '@/units/speed';

import { type ChartScale, getLabelLeft } from '../chartScale';
import type { DaySummary } from '../daySummary';
import { formatClockChange } from '../detailText';
import { getShadeColors } from './DayPlot';

const LABEL_WIDTH = 56;

/** The hour labels and the legend under the day's plot. */
export const DayAxis = memo(function DayAxis({
  day,
  scale,
}: {
  day: DaySummary;
  scale: ChartScale;
}): ReactElement {
  const palette = usePalette();
  const limitText = formatSpeedLimit(useLimitMps(), useSettings().speedUnit);
  const shadeColors = getShadeColors(palette);
  const date = getCalendarDate(day.startTimeMs);
  const clockChangeText = formatClockChange(day);
  const ticks = [
    { timeMs: getInstantMs(date, '03:00'), label: '3 am' },
    { timeMs: getInstantMs(date, '06:00'), label: '6' },
    { timeMs: getInstantMs(date, '09:00'), label: '9' },
    { timeMs: getInstantMs(date, '12:00'), label: 'noon' },
    { timeMs: getInstantMs(date, '15:00'), label: '3' },
    { timeMs: getInstantMs(date, '18:00'), label: '6' },
    { timeMs: getInstantMs(date, '21:00'), label: '9 pm' },
  ];
  const legendItems = [
    { label: 'Flood ↑', color: palette.flood },
    { label: 'Ebb ↓', color: palette.ebb },
    { label: `Under ${limitText}`, color: shadeColors.window },
    { label: 'Night', color: shadeColors.night },
    ...(day.drySpans.length > 0 ? [{ label: 'Dry', color: shadeColors.dry }] : []),
  ];
  return (
    <View style={styles.axis}>
      <View aria-hidden style={styles.ticks}>
        {ticks.map(({ timeMs, label }) => (
          <AppText
            key={timeMs}
            variant="caption"
            color="secondaryText"
            isBold
            maxFontSizeMultiplier={1.2}
            style={[
              styles.tick,
              { left: getLabelLeft(scale.getX(timeMs), LABEL_WIDTH, scale.width) },
            ]}
          >
            {label}
          </AppText>
        ))}
      </View>
      <SwatchLegend items={legendItems} />
      {clockChangeText && (
        <AppText variant="caption" color="warning" isBold style={styles.clockChange}>
          {clockChangeText}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { gap: 6, paddingTop: 6, paddingBottom: 12 },
  ticks: { height: 20 },
  tick: { position: 'absolute', width: LABEL_WIDTH, textAlign: 'center' },
  clockChange: { paddingHorizontal: GUTTER, textAlign: 'center' },
});
