import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement, useDeferredValue, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatRelativeDate, formatWeekday } from '@/time/formatTime';
import type { CalendarDate } from '@/time/melbourneTime';
import { AppText } from '@/ui/AppText';
import { applyOpacity } from '@/ui/palette';
import { GUTTER, MIN_TOUCH_SIZE, RADII, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { formatCount } from '@/units/count';

import type { WindowFilters } from '../filterStore';
import { getSpanFraction, type PlanDay } from '../planDay';
import { findMatchingWindows, type PlannedWindow, type TargetPlan } from '../plannedWindows';
import type { PlansByDate } from '../useWeekPlans';

const OVERVIEW_STOP_COUNT = 32;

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

/**
 * The opacity of each part of the day, by the number of windows that cover it. Long windows count
 * only if there is no other.
 */
function getOverviewOpacities(day: PlanDay, windows: PlannedWindow[]): number[] {
  const shortWindows = windows.filter(({ isLong }) => !isLong);
  const counts = Array<number>(OVERVIEW_STOP_COUNT).fill(0);
  for (const { span } of shortWindows.length > 0 ? shortWindows : windows) {
    const startIndex = Math.floor(getSpanFraction(day, span.startTimeMs) * OVERVIEW_STOP_COUNT);
    const endIndex = getSpanFraction(day, span.endTimeMs) * OVERVIEW_STOP_COUNT;
    for (let index = startIndex; index < endIndex; index++) counts[index] += 1;
  }
  const maxCount = Math.max(1, ...counts);
  return counts.map((count) => count / maxCount);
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
  const [firstColor, secondColor, ...otherColors] = getOverviewOpacities(day, windows ?? []).map(
    (opacity) => applyOpacity(isSelected ? palette.onAccent : palette.slack, opacity),
  );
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
      <LinearGradient
        colors={[firstColor, secondColor, ...otherColors]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={[
          styles.overview,
          {
            backgroundColor: applyOpacity(
              isSelected ? palette.onAccent : palette.secondaryText,
              0.16,
            ),
          },
        ]}
      />
    </Touchable>
  );
});

/** Seven days, each with a miniature of when its matching windows fall. */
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
  overview: { width: 32, height: 6, marginTop: 3, borderRadius: 2, overflow: 'hidden' },
});
