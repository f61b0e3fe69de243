import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { formatRelativeDate, formatWeekday } from '@/time/formatTime';
import type { CalendarDate } from '@/time/melbourneTime';
import { AppText } from '@/ui/AppText';
import { GUTTER, MIN_TOUCH_SIZE, RADII, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { formatCount } from '@/units/count';

import type { WindowFilters } from '../filterStore';
import { getSpanFraction, type PlanDay } from '../planDay';
import { findMatchingWindows, type PlannedWindow, type TargetPlan } from '../plannedWindows';
import type { PlansByDate } from '../useWeekPlans';

const OVERVIEW_WIDTH = 30;
const OVERVIEW_HEIGHT = 6;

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

/** Fills each one-point column that a window covers. Long windows count only if there is no other. */
function createOverviewPath(day: PlanDay, windows: PlannedWindow[]): string {
  const shortWindows = windows.filter(({ isLong }) => !isLong);
  const columns = new Set<number>();
  for (const { span } of shortWindows.length > 0 ? shortWindows : windows) {
    const endX = getSpanFraction(day, span.endTimeMs) * OVERVIEW_WIDTH;
    const startX = Math.floor(getSpanFraction(day, span.startTimeMs) * OVERVIEW_WIDTH);
    for (let x = startX; x < endX; x++) columns.add(x);
  }
  return [...columns].map((x) => `M${x} 0h1v${OVERVIEW_HEIGHT}h-1z`).join('');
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
  const windows = plans && findMatchingWindows(plans, day, filters);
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
      <View style={styles.overview}>
        <Svg width={OVERVIEW_WIDTH} height={OVERVIEW_HEIGHT}>
          <Rect
            width={OVERVIEW_WIDTH}
            height={OVERVIEW_HEIGHT}
            fill={isSelected ? palette.onAccent : palette.secondaryText}
            fillOpacity={0.2}
          />
          {windows && windows.length > 0 && (
            <Path
              d={createOverviewPath(day, windows)}
              fill={isSelected ? palette.onAccent : palette.slack}
            />
          )}
        </Svg>
      </View>
    </Touchable>
  );
});

/** Seven days, each with a miniature of when its matching windows fall. */
export function WeekStrip({
  days,
  selectedDay,
  plansByDate,
  ...tabProps
}: WeekStripProps): ReactElement {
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
  overview: { marginTop: 3, borderRadius: 2, overflow: 'hidden' },
});
