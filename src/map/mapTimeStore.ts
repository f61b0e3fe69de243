import { proxy, useSnapshot } from 'valtio';

import { useIsAllowed } from '@/billing/entitlementStore';
import type { TimeSpan } from '@/prediction/timeSpan';
import { clockStore, useNowMs } from '@/services/clockStore';
import { DAY_MS, HOUR_MS } from '@/time/durations';
import { floorToMinute, getCalendarDate, getDayRange } from '@/time/melbourneTime';

interface MapTimeState {
  /** Null follows the clock. */
  selectedTimeMs: number | null;
  /** The start of the slider. Null follows the clock. */
  rangeStartMs: number | null;
  isPlaying: boolean;
}

const RANGE_DURATION_MS = 3 * DAY_MS;

export const mapTimeStore = proxy<MapTimeState>({
  selectedTimeMs: null,
  rangeStartMs: null,
  isPlaying: false,
});

function createRange(rangeStartMs: number | null, nowMs: number): TimeSpan {
  // Starting on the hour keeps the curve unchanged from one minute to the next.
  const startTimeMs = rangeStartMs ?? Math.floor(nowMs / HOUR_MS) * HOUR_MS;
  return { startTimeMs, endTimeMs: startTimeMs + RANGE_DURATION_MS };
}

/** Selects `timeMs`, clamped to the slider. */
export function scrubMapTime(timeMs: number): void {
  const { startTimeMs, endTimeMs } = createRange(mapTimeStore.rangeStartMs, clockStore.nowMs);
  mapTimeStore.rangeStartMs = startTimeMs;
  mapTimeStore.selectedTimeMs = floorToMinute(Math.min(endTimeMs, Math.max(startTimeMs, timeMs)));
  if (timeMs >= endTimeMs) mapTimeStore.isPlaying = false;
}

export function stepMapTime(durationMs: number): void {
  scrubMapTime((mapTimeStore.selectedTimeMs ?? clockStore.nowMs) + durationMs);
}

/** Selects any instant. The slider moves to that day if it does not hold the instant. */
export function jumpToMapTime(timeMs: number): void {
  const { startTimeMs, endTimeMs } = createRange(mapTimeStore.rangeStartMs, clockStore.nowMs);
  if (timeMs < startTimeMs || timeMs > endTimeMs) {
    mapTimeStore.rangeStartMs = getDayRange(getCalendarDate(timeMs)).startTimeMs;
  }
  mapTimeStore.isPlaying = false;
  scrubMapTime(timeMs);
}

export function resetMapTime(): void {
  Object.assign(mapTimeStore, { selectedTimeMs: null, rangeStartMs: null, isPlaying: false });
}

export function setIsPlaying(isPlaying: boolean): void {
  const { startTimeMs, endTimeMs } = createRange(mapTimeStore.rangeStartMs, clockStore.nowMs);
  if (isPlaying && mapTimeStore.selectedTimeMs === endTimeMs) scrubMapTime(startTimeMs);
  mapTimeStore.isPlaying = isPlaying;
}

/** The instant that the map shows. Below the Currents tier it is always now. */
export function useMapTime(): { timeMs: number; isNow: boolean } {
  const nowMs = useNowMs();
  const { selectedTimeMs } = useSnapshot(mapTimeStore);
  const isAllowed = useIsAllowed('mapTime');
  return isAllowed && selectedTimeMs !== null
    ? { timeMs: selectedTimeMs, isNow: false }
    : { timeMs: nowMs, isNow: true };
}

export function useSliderRange(): TimeSpan {
  return createRange(useSnapshot(mapTimeStore).rangeStartMs, useNowMs());
}
