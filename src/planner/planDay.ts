import { RIP_SITE } from '@/prediction/sites';
import type { TimeSpan } from '@/prediction/timeSpan';
import { type Daylight, getDaylight } from '@/time/daylight';
import { type CalendarDate, getDayRange, getInstantMs } from '@/time/melbourneTime';

export interface PlanDay extends TimeSpan, Daylight {
  date: CalendarDate;
  /** The instants of the labelled hours, which shift on the day of a clock change. */
  ticks: { timeMs: number; label: string }[];
}

const TICK_LABELS = { '06:00': '6 am', '12:00': 'noon', '18:00': '6 pm' };

/** All rows share the daylight at the Heads, which is within 5 minutes of any other in the bays. */
export function createPlanDay(date: CalendarDate): PlanDay {
  return {
    date,
    ...getDayRange(date),
    ...getDaylight(date, RIP_SITE),
    ticks: Object.entries(TICK_LABELS).map(([timeOfDay, label]) => ({
      timeMs: getInstantMs(date, timeOfDay),
      label,
    })),
  };
}

/** 0 at the start of `span` and 1 at its end. */
export function getSpanFraction({ startTimeMs, endTimeMs }: TimeSpan, timeMs: number): number {
  return (timeMs - startTimeMs) / (endTimeMs - startTimeMs);
}

export function isWithinDay({ startTimeMs, endTimeMs }: PlanDay, timeMs: number): boolean {
  return timeMs >= startTimeMs && timeMs < endTimeMs;
}

export function isInDaylight({ sunriseTimeMs, sunsetTimeMs }: Daylight, timeMs: number): boolean {
  return timeMs >= sunriseTimeMs && timeMs <= sunsetTimeMs;
}
