import { formatDuration } from '@/time/formatTime';

import { LONG_WINDOW_MS, type PlannedWindow, type TargetPlan } from './plannedWindows';

export type WindowOrder = 'time' | 'length';

/** The chart and the window list are rows of one virtualised list. */
export type PlannerItem = { key: string } & (
  | { type: 'axis'; isFirst: boolean }
  | { type: 'lane'; plan: TargetPlan }
  | { type: 'legend'; hiddenLaneCount: number }
  | { type: 'listHeading' }
  | { type: 'passedToggle'; passedCount: number }
  | { type: 'noWindows' }
  | { type: 'longHeading'; title: string }
  | { type: 'window'; window: PlannedWindow }
);

/** The chart shows this many rows until it is expanded, and then repeats its axis at this interval. */
const LANE_PAGE_SIZE = 14;

export function createChartItems(plans: TargetPlan[], isExpanded: boolean): PlannerItem[] {
  const shownPlans = isExpanded ? plans : plans.slice(0, LANE_PAGE_SIZE);
  const items: PlannerItem[] = [];
  shownPlans.forEach((plan, index) => {
    if (index % LANE_PAGE_SIZE === 0) {
      items.push({ key: `axis ${index}`, type: 'axis', isFirst: index === 0 });
    }
    items.push({ key: `lane ${plan.target.id}`, type: 'lane', plan });
  });
  items.push({ key: 'legend', type: 'legend', hiddenLaneCount: plans.length - shownPlans.length });
  return items;
}

function compareWindows(order: WindowOrder, first: PlannedWindow, second: PlannedWindow): number {
  if (order === 'length' && first.durationMs !== second.durationMs) {
    return first.durationMs > second.durationMs ? -1 : 1;
  }
  return first.timeMs - second.timeMs;
}

function createWindowItem(window: PlannedWindow): PlannerItem {
  return { key: `window ${window.target.id} ${window.span.startTimeMs}`, type: 'window', window };
}

/**
 * In time order, the long windows of weak sites follow in their own section. Windows that ended
 * before `passedBeforeMs` are counted in one item instead.
 */
export function createListItems(
  windows: PlannedWindow[],
  order: WindowOrder,
  passedBeforeMs: number,
): PlannerItem[] {
  const shownWindows = windows
    .filter(({ span }) => span.endTimeMs >= passedBeforeMs)
    .sort((first, second) => compareWindows(order, first, second));
  const passedCount = windows.length - shownWindows.length;
  const isInLongSection = ({ isLong }: PlannedWindow): boolean => isLong && order === 'time';
  const longItems = shownWindows.filter(isInLongSection).map(createWindowItem);
  const longTitle = `Slow for more than ${formatDuration(LONG_WINDOW_MS)}`;

  const items: PlannerItem[] = [{ key: 'listHeading', type: 'listHeading' }];
  if (windows.length === 0) items.push({ key: 'noWindows', type: 'noWindows' });
  if (passedCount > 0) items.push({ key: 'passedToggle', type: 'passedToggle', passedCount });
  return items.concat(
    shownWindows.filter((window) => !isInLongSection(window)).map(createWindowItem),
    longItems.length > 0 ? [{ key: 'longHeading', type: 'longHeading', title: longTitle }] : [],
    longItems,
  );
}
