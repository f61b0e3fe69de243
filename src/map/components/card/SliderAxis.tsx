import { memo, type ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import type { TimeSpan } from '@/prediction/timeSpan';
import { formatWeekday } from '@/time/formatTime';
import { addCalendarDays, getCalendarDate, getDayRange } from '@/time/melbourneTime';
import { AppText } from '@/ui/AppText';
import { usePalette } from '@/ui/theme';

interface SliderAxisProps extends TimeSpan {
  /** Spans of wind against current, drawn as bars under the curve. */
  warningSpans: TimeSpan[];
}

/** A day narrower than this fraction of the slider has no room for its name. */
const MIN_LABELLED_FRACTION = 0.13;

export const SliderAxis = memo(function SliderAxis({
  startTimeMs,
  endTimeMs,
  warningSpans,
}: SliderAxisProps): ReactElement {
  const palette = usePalette();
  const getFraction = (timeMs: number): number =>
    Math.min(1, Math.max(0, (timeMs - startTimeMs) / (endTimeMs - startTimeMs)));
  const getExtent = (span: TimeSpan): { left: DimensionValue; right: DimensionValue } => ({
    left: `${getFraction(span.startTimeMs) * 100}%`,
    right: `${(1 - getFraction(span.endTimeMs)) * 100}%`,
  });
  const days = [0, 1, 2, 3]
    .map((dayIndex) => addCalendarDays(getCalendarDate(startTimeMs), dayIndex))
    .map((date) => ({ date, ...getDayRange(date) }))
    .filter((day) => day.startTimeMs < endTimeMs);

  return (
    <View aria-hidden style={styles.axis}>
      {warningSpans.map((span) => (
        <View
          key={span.startTimeMs}
          style={[styles.warning, getExtent(span), { backgroundColor: palette.danger }]}
        />
      ))}
      {days.map((day) => (
        <View
          key={day.date}
          style={[
            styles.day,
            getExtent(day),
            day.startTimeMs >= startTimeMs && {
              borderLeftWidth: 1,
              borderColor: palette.separator,
            },
          ]}
        >
          {getFraction(day.endTimeMs) - getFraction(day.startTimeMs) > MIN_LABELLED_FRACTION && (
            <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1}>
              {formatWeekday(day.date)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { height: 21 },
  warning: { position: 'absolute', top: 1, height: 4, borderRadius: 2 },
  day: { position: 'absolute', bottom: 0, height: 15, alignItems: 'center' },
});
