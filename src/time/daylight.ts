import { getTimes } from 'suncalc';

import { type CalendarDate, getCalendarDate, getInstantMs } from './melbourneTime';

export interface Daylight {
  sunriseTimeMs: number;
  sunsetTimeMs: number;
}

interface Observer {
  lat: number;
  lon: number;
}

export function getDaylight(date: CalendarDate, { lat, lon }: Observer): Daylight {
  const { sunrise, sunset } = getTimes(new Date(getInstantMs(date, '12:00')), lat, lon);
  if (!sunrise || !sunset) {
    throw new RangeError(`No sunrise or sunset on date ${date} at lat ${lat}`);
  }
  return { sunriseTimeMs: sunrise.getTime(), sunsetTimeMs: sunset.getTime() };
}

export function isSunUp(timeMs: number, observer: Observer): boolean {
  const { sunriseTimeMs, sunsetTimeMs } = getDaylight(getCalendarDate(timeMs), observer);
  return timeMs >= sunriseTimeMs && timeMs <= sunsetTimeMs;
}
