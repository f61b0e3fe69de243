import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';
import { fromZonedTime } from 'date-fns-tz';

import { HOUR_MS, MINUTE_MS } from './durations';

/** A Melbourne calendar date in the form `yyyy-MM-dd`. */
export type CalendarDate = string;

/** A Melbourne time of day in the form `HH:mm`. */
export type TimeOfDay = string;

export interface DayRange {
  startTimeMs: number;
  /** Exclusive. 23 or 25 hours after `startTimeMs` on a daylight-saving change. */
  endTimeMs: number;
}

const TIME_ZONE = 'Australia/Melbourne';

// The instant-to-wall-clock functions of date-fns-tz pass through the device's zone and are one
// hour out inside that zone's daylight-saving gap, so this direction reads Intl directly.
const hourFormatter = new Intl.DateTimeFormat('en-US', {
  timeZone: TIME_ZONE,
  hour: 'numeric',
  hour12: false,
});

// Intl is slow on Hermes, and Melbourne's offset changes only on a whole UTC hour.
const offsetMsByUtcHour = new Map<number, number>();

export function getUtcOffsetMs(timeMs: number): number {
  const utcHour = Math.floor(timeMs / HOUR_MS);
  let offsetMs = offsetMsByUtcHour.get(utcHour);
  if (offsetMs === undefined) {
    const date = new Date(timeMs);
    const localHour = parseInt(hourFormatter.format(date), 10);
    offsetMs = ((localHour - date.getUTCHours() + 24) % 24) * HOUR_MS;
    offsetMsByUtcHour.set(utcHour, offsetMs);
  }
  return offsetMs;
}

function formatWallClock(timeMs: number): string {
  return new Date(timeMs + getUtcOffsetMs(timeMs)).toISOString();
}

export function getCalendarDate(timeMs: number): CalendarDate {
  return formatWallClock(timeMs).slice(0, 10);
}

export function getTimeOfDay(timeMs: number): TimeOfDay {
  return formatWallClock(timeMs).slice(11, 16);
}

export function getInstantMs(date: CalendarDate, timeOfDay: TimeOfDay): number {
  return fromZonedTime(`${date}T${timeOfDay}:00`, TIME_ZONE).getTime();
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function countCalendarDays(fromDate: CalendarDate, toDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

export function getDayRange(date: CalendarDate): DayRange {
  return {
    startTimeMs: getInstantMs(date, '00:00'),
    endTimeMs: getInstantMs(addCalendarDays(date, 1), '00:00'),
  };
}

/** True during both passes of the hour that repeats when daylight saving ends. */
export function isInRepeatedHour(timeMs: number): boolean {
  return getUtcOffsetMs(timeMs - HOUR_MS) > getUtcOffsetMs(timeMs + HOUR_MS);
}

export function floorToMinute(timeMs: number): number {
  return Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
}
