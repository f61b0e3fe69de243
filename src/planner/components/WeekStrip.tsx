import { memo, type ReactElement, useDeferredValue, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatRelativeDate, formatWeekday } from '@/time/formatTime';
import type { CalendarDate } from '@/time/melbourneTime';
import { AppText } from '@/ui/AppText';
import { GUTTER, MIN_TOUCH_SIZE, RADII, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { formatCount } from '@/units/count';

import type { WindowFilters } from '../filterStore';
import type { PlanDay } from '../planDay';
import { findMatchingWindows, type TargetPlan } from '../plannedWindows';
import type { PlansByDate } from '../useWeekPlans';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 5;

interface WeekStripProps {
  days: PlanDay[];
  selectedDay: PlanDay;
  today: CalendarDate;
  plansByDate: PlansByDate;
  filters: WindowFilters;
  onSelect(date: CalendarDate): void;
}

interface DayTabProps extends Pick<WeekStripProps, 'today' | 'filters' | 'onSelect'> {
  day: PlanDay;
  plans: TargetPlan[] | undefined;
  isSelected: boolean;
}

const DayTab = memo(function DayTab({
  day,
  plans,
  isSelected,
  today,
  filters,
  onSelect,
}: DayTabProps): ReactElement {
  const palette = usePalette();
  const windows = useMemo(
    () => plans && findMatchingWindows(plans, day, filters),
    [plans, day, filters],
  );
  const dotCount = Math.min(MAX_DOT_COUNT, windows?.length ?? 0);
  const dotColor = isSelected ? palette.onAccent : palette.slack;
  const dateText = formatRelativeDate(day.date, today);
  const color = isSelected ? 'onAccent' : day.date === today ? 'accent' : 'text';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={windows ? `${dateText}, ${formatCount(windows.length, 'window')}` : dateText}
      onPress={() => onSelect(day.date)}
      style={[styles.tab, isSelected && { backgroundColor: palette.accent }]}
    >
      <AppText
        variant="caption"
        color={color === 'text' ? 'secondaryText' : color}
        maxFontSizeMultiplier={1.2}
      >
        {formatWeekday(day.date)}
      </AppText>
      <AppText variant="headline" color={color} maxFontSizeMultiplier={1.2}>
        {Number(day.date.slice(-2))}
      </AppText>
      <View style={styles.dots}>
        {Array.from({ length: dotCount }, (_, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: dotColor }]} />
        ))}
      </View>
    </Touchable>
  );
});

/** Seven days, each with a dot per matching window, up to `MAX_DOT_COUNT`. */
export function WeekStrip({
  days,
  selectedDay,
  plansByDate,
  filters,
  ...tabProps
}: WeekStripProps): ReactElement {
  // With hundreds of spots, recounting the week must not delay the selected day.
  const deferredFilters = useDeferredValue(filters);
  // On a narrow screen the strip extends into the gutters, to keep each tab a full touch target.
  const spareWidth = useWindowDimensions().width - 2 * GUTTER - days.length * MIN_TOUCH_SIZE;
  return (
    <View role="tablist" style={[styles.strip, { marginHorizontal: Math.min(0, spareWidth / 2) }]}>
      {days.map((day) => (
        <DayTab
          key={day.date}
          day={day}
          plans={plansByDate[day.date]}
          isSelected={day === selectedDay}
          filters={deferredFilters}
          {...tabProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: 8,
    borderRadius: RADII.control,
  },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 3, marginTop: 3 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.pill },
});
