import { type ReactElement, useMemo, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { useIsAllowed } from '@/billing/entitlementStore';
import { useSelectedDay } from '@/detail/useSelectedDay';
import { useServices } from '@/services/services';
import { useLimitMps, useSettings } from '@/settings/settingsStore';
import { useTargets } from '@/spots/targets';
import { useStoredValue } from '@/storage/useStoredValue';
import { formatDate } from '@/time/formatTime';
import { addCalendarDays, type CalendarDate } from '@/time/melbourneTime';
import { ActionButton } from '@/ui/ActionButton';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { SheetTitleBar } from '@/ui/SheetTitleBar';
import { formatSpeedLimit } from '@/units/speed';

import { filtersRecord } from '../filterStore';
import { createPlanDay } from '../planDay';
import { selectPlannedTargets } from '../plannedWindows';
import type { PlannerItem } from '../plannerItems';
import { useWeekPlans } from '../useWeekPlans';
import { LockedPlanner } from './LockedPlanner';
import { PlannerList } from './PlannerList';
import { WeekStrip } from './WeekStrip';

const DAY_COUNT = 7;

function WeekPlanner(): ReactElement {
  const { DatePicker } = useServices();
  const limitText = formatSpeedLimit(useLimitMps(), useSettings().speedUnit);
  const filters = useStoredValue(filtersRecord);
  const allTargets = useTargets();
  const { date: firstDate, today, selectDate: selectFirstDate } = useSelectedDay(undefined);
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const listRef = useRef<FlatList<PlannerItem>>(null);

  const targets = useMemo(() => selectPlannedTargets(allTargets), [allTargets]);
  const days = useMemo(
    () =>
      Array.from({ length: DAY_COUNT }, (_, index) =>
        createPlanDay(addCalendarDays(firstDate, index)),
      ),
    [firstDate],
  );
  const selectedDay = days.find(({ date }) => date === selectedDate) ?? days[0];
  const plansByDate = useWeekPlans(targets, days, selectedDay);

  function togglePicker(): void {
    setIsPickerOpen(!isPickerOpen);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function startWeek(date: CalendarDate): void {
    selectFirstDate(date);
    setSelectedDate(undefined);
  }

  return (
    <>
      <SheetTitleBar
        title="Planner"
        subtitle={`${formatDate(selectedDay.date, today)} · under ${limitText}`}
        actions={
          <IconButton
            icon="calendar-outline"
            label="Choose the first day"
            color={isPickerOpen ? 'onAccent' : 'text'}
            background={isPickerOpen ? 'accent' : 'card'}
            onPress={togglePicker}
          />
        }
        toolbar={
          <WeekStrip
            days={days}
            selectedDay={selectedDay}
            today={today}
            plansByDate={plansByDate}
            filters={filters}
            onSelect={setSelectedDate}
          />
        }
      />
      <PlannerList
        ref={listRef}
        day={selectedDay}
        plans={plansByDate[selectedDay.date]}
        filters={filters}
        hasFollowedTarget={targets[0].isFollowed}
        datePicker={
          isPickerOpen ? (
            <Card isPadded>
              <DatePicker mode="date" value={firstDate} onChange={startWeek} />
              {firstDate !== today && (
                <ActionButton
                  kind="plain"
                  label="Start from today"
                  onPress={() => startWeek(today)}
                />
              )}
              <ActionButton kind="secondary" label="Done" onPress={togglePicker} />
            </Card>
          ) : null
        }
      />
    </>
  );
}

export function PlannerScreen(): ReactElement {
  return useIsAllowed('planner') ? <WeekPlanner /> : <LockedPlanner />;
}
