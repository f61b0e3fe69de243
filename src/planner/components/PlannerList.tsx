import { type ReactElement, type Ref, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useNowMs } from '@/services/clockStore';
import { ActionButton } from '@/ui/ActionButton';
import { AppText } from '@/ui/AppText';
import { EmptyState } from '@/ui/EmptyState';
import { LoadingState } from '@/ui/LoadingState';
import { SectionTitle } from '@/ui/SectionTitle';
import { useSheetScrollProps } from '@/ui/Sheet';
import { GUTTER } from '@/ui/theme';
import { useLayoutWidth } from '@/ui/useLayoutWidth';
import { formatCount } from '@/units/count';
import { useForecastRefreshControl } from '@/weather/useForecastRefreshControl';

import { hasFilter, NO_FILTERS, updateFilters, type WindowFilters } from '../filterStore';
import { isWithinDay, type PlanDay } from '../planDay';
import { findMatchingWindows, type TargetPlan } from '../plannedWindows';
import {
  createChartItems,
  createListItems,
  type PlannerItem,
  type WindowOrder,
} from '../plannerItems';
import { CHART_INSET, ChartAxis } from './ChartAxis';
import { ChartLane } from './ChartLane';
import { ChartLegend } from './ChartLegend';
import { FilterBar } from './FilterBar';
import { WindowListHeading } from './WindowListHeading';
import { WindowRow } from './WindowRow';

const MAX_LABELLED_LANE_COUNT = 7;
const FOOTNOTE =
  'Melbourne time. Tide only: wind and air pressure shift the turn. Check the water before you go in.';

interface PlannerListProps {
  ref: Ref<FlatList<PlannerItem>>;
  day: PlanDay;
  /** Undefined while the day is being predicted. */
  plans: TargetPlan[] | undefined;
  filters: WindowFilters;
  datePicker: ReactElement | null;
  hasFollowedTarget: boolean;
}

function NoWindows({ isFiltered }: { isFiltered: boolean }): ReactElement {
  return isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      title="No window fits your filters"
      message="Try another day."
    >
      <ActionButton
        kind="secondary"
        label="Clear filters"
        onPress={() => updateFilters(NO_FILTERS)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="water-outline"
      title="No window on this day"
      message="Try another day, other sites, or a higher current limit in Settings."
    />
  );
}

export function PlannerList({
  ref,
  day,
  plans,
  filters,
  datePicker,
  hasFollowedTarget,
}: PlannerListProps): ReactElement {
  const nowMs = useNowMs();
  const scrollProps = useSheetScrollProps(0);
  const refreshControl = useForecastRefreshControl();
  const [width, handleLayout] = useLayoutWidth();
  const [order, setOrder] = useState<WindowOrder>('time');
  const [isChartExpanded, setIsChartExpanded] = useState(false);
  const [arePassedShown, setArePassedShown] = useState(false);

  const windows = useMemo(
    () => findMatchingWindows(plans ?? [], day, filters),
    [plans, day, filters],
  );
  const passedBeforeMs = !arePassedShown && isWithinDay(day, nowMs) ? nowMs : 0;
  const items = useMemo(
    () =>
      plans
        ? [
            ...createChartItems(plans, isChartExpanded),
            ...createListItems(windows, order, passedBeforeMs),
          ]
        : [],
    [plans, isChartExpanded, windows, order, passedBeforeMs],
  );
  const hasTimeLabels = (plans?.length ?? 0) <= MAX_LABELLED_LANE_COUNT;

  function renderItem({ item }: { item: PlannerItem }): ReactElement {
    switch (item.type) {
      case 'axis':
        return <ChartAxis day={day} isFirst={item.isFirst} />;
      case 'lane':
        return (
          <ChartLane
            plan={item.plan}
            day={day}
            filters={filters}
            width={width}
            hasTimeLabels={hasTimeLabels}
          />
        );
      case 'legend':
        return (
          <ChartLegend
            day={day}
            isFiltered={hasFilter(filters)}
            hiddenLaneCount={item.hiddenLaneCount}
            onExpand={() => setIsChartExpanded(true)}
          />
        );
      case 'listHeading':
        return (
          <WindowListHeading windowCount={windows.length} order={order} onChangeOrder={setOrder} />
        );
      case 'passedToggle':
        return (
          <ActionButton
            kind="plain"
            label={`Show ${formatCount(item.passedCount, 'earlier window')}`}
            onPress={() => setArePassedShown(true)}
          />
        );
      case 'noWindows':
        return <NoWindows isFiltered={hasFilter(filters)} />;
      case 'longHeading':
        return (
          <View style={styles.longHeading}>
            <SectionTitle>{item.title}</SectionTitle>
          </View>
        );
      case 'window':
        return <WindowRow window={item.window} day={day} />;
    }
  }

  return (
    <FlatList
      {...scrollProps}
      ref={ref}
      data={items}
      renderItem={renderItem}
      refreshControl={refreshControl}
      initialNumToRender={16}
      windowSize={7}
      ListHeaderComponent={
        <View onLayout={handleLayout} style={styles.header}>
          {datePicker}
          <FilterBar filters={filters} />
          {!hasFollowedTarget && (
            <AppText variant="caption" color="secondaryText" style={styles.hint}>
              All sites. Follow yours to see only those.
            </AppText>
          )}
        </View>
      }
      ListEmptyComponent={<LoadingState message="Finding the windows…" />}
      ListFooterComponent={
        plans && (
          <AppText variant="caption" color="secondaryText" style={styles.footnote}>
            {FOOTNOTE}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 12 },
  hint: { paddingHorizontal: CHART_INSET, marginBottom: -4 },
  longHeading: { marginTop: 20 },
  footnote: { marginTop: 12, paddingHorizontal: GUTTER },
});
